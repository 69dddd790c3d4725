import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View, useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/colors';

interface Theme {
  isDark: boolean;
  colors: Palette;
  variables: ReturnType<typeof vars>;
}

const themeOf = (colors: Palette): Theme => ({
  isDark: colors === palettes.dark,
  colors,
  variables: vars(colors),
});
const light = themeOf(palettes.light);
const dark = themeOf(palettes.dark);

const ThemeContext = createContext(light);

export const useTheme = (): Theme => use(ThemeContext);

/** Gives colour classes their values. A Modal needs a scope of its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
    </View>
  );
}

interface Props extends PropsWithChildren {
  appearance: 'system' | 'light' | 'dark';
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const system = useColorScheme();
  const theme = (appearance === 'system' ? system : appearance) === 'dark' ? dark : light;

  // These two reach what the system draws: the keyboard, and the window behind the app.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
