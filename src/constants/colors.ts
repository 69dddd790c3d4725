import { flavors, type ColorFormat } from '@catppuccin/palette';

const latte = flavors.latte.colors;
const mocha = flavors.mocha.colors;

const tint = ({ rgb: { r, g, b } }: ColorFormat, alpha: number): string =>
  `rgba(${r}, ${g}, ${b}, ${alpha})`;

const light = {
  page: latte.base.hex,
  card: '#ffffff',
  inset: latte.mantle.hex,
  strong: '#000000',
  body: latte.text.hex,
  quiet: latte.subtext1.hex,
  divider: 'rgba(0, 0, 0, 0.08)',
  rail: latte.surface2.hex,
  accent: latte.peach.hex,
  // Latte's own peach and red do not reach 4.5:1 as text.
  accentText: '#9e3800',
  accentTint: tint(latte.peach, 0.16),
  now: latte.sapphire.hex,
  ink: mocha.crust.hex,
  inkTint: tint(mocha.crust, 0.18),
  danger: '#b30c30',
  dangerTint: tint(latte.red, 0.12),
  warningTint: tint(latte.yellow, 0.22),
  scrim: tint(mocha.crust, 0.5),
};

export type Palette = typeof light;

const dark: Palette = {
  page: mocha.base.hex,
  card: mocha.surface0.hex,
  inset: mocha.mantle.hex,
  strong: '#ffffff',
  body: mocha.text.hex,
  quiet: mocha.subtext1.hex,
  divider: 'rgba(255, 255, 255, 0.08)',
  rail: mocha.surface2.hex,
  accent: mocha.peach.hex,
  accentText: mocha.peach.hex,
  accentTint: tint(mocha.peach, 0.16),
  now: mocha.sapphire.hex,
  ink: mocha.crust.hex,
  inkTint: tint(mocha.crust, 0.18),
  danger: mocha.red.hex,
  dangerTint: tint(mocha.red, 0.16),
  warningTint: tint(mocha.yellow, 0.16),
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Each role is also a class name, as in `bg-card` or `text-quiet`. */
export const palettes = { light, dark };
