import { useFonts } from 'expo-font';
import { createContext, use, type ReactNode } from 'react';
import { Text } from 'react-native';

import { glyphs, type IconName } from '@/constants/glyphs';

import { tones, type Tone } from './Text';

/** True once the font has loaded or failed to: every icon has a text or a label beside it. */
export const useIconFont = (): boolean =>
  useFonts({ icons: require('../../assets/icons.ttf') }).some(Boolean);

/** A phone does not redraw text when its font arrives, so icons wait for this. */
export const HasIconsContext = createContext(false);

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 16, tone = 'body' }: Props): ReactNode {
  if (!use(HasIconsContext)) return null;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`select-none ${tones[tone]}`}
      style={{ fontFamily: 'icons', fontSize: size }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
