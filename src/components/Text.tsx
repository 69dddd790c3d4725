import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

const variants = {
  countdown: 'text-[38px] font-extrabold',
  display: 'text-[28px] font-bold',
  day: 'text-[24px] font-bold',
  headline: 'text-[22px] font-bold',
  title: 'text-[20px] font-bold',
  subtitle: 'text-[18px] font-bold',
  row: 'text-[16px] font-bold',
  label: 'text-[15px] font-semibold',
  body: 'text-[15px]',
  caption: 'text-[14px] font-semibold',
  detail: 'text-[13px]',
  tag: 'text-[13px] font-semibold',
  tab: 'text-[11px] font-bold',
};

export const tones = {
  strong: 'text-strong',
  body: 'text-body',
  quiet: 'text-quiet',
  accent: 'text-accentText',
  danger: 'text-danger',
  /** On accent or sapphire. */
  ink: 'text-ink',
};

export type Tone = keyof typeof tones;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'strong',
  className = '',
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      className={`min-w-0 max-w-full ${variants[variant]} ${tones[tone]} ${className}`}
      style={tabularFigures}
      maxFontSizeMultiplier={2}
      {...rest}
    />
  );
}
