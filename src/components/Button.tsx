import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import type { IconName } from '@/constants/glyphs';

import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';

const looks = {
  primary: { fill: 'bg-accent', tone: 'ink' },
  tinted: { fill: 'bg-accentTint', tone: 'accent' },
  plain: { fill: 'bg-card', tone: 'strong' },
  danger: { fill: 'bg-dangerTint', tone: 'danger' },
  bare: { fill: '', tone: 'body' },
} satisfies Record<string, { fill: string; tone: Tone }>;

interface Props extends PressableProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof looks;
}

export function Button({ label, icon, look = 'plain', className = '', ...rest }: Props): ReactNode {
  const { fill, tone } = looks[look];
  return (
    <Tap
      aria-label={label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-2xl px-3 py-3.5 ${fill} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

interface RoundProps extends Props {
  icon: IconName;
}

/** An icon alone. The label is for screen readers. */
export function RoundButton({ label, icon, look = 'plain', ...rest }: RoundProps): ReactNode {
  const { fill, tone } = looks[look];
  return (
    <Tap
      aria-label={label}
      className={`h-[46px] w-[46px] items-center justify-center rounded-full ${fill}`}
      {...rest}
    >
      <Icon name={icon} size={18} tone={tone} />
    </Tap>
  );
}
