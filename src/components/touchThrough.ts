import { StyleSheet, type ViewStyle } from 'react-native';

const style: ViewStyle = { pointerEvents: 'box-none' };

/** For a view that only positions its children. The web honours this value in a style sheet alone. */
export const touchThrough = StyleSheet.create({ style }).style;
