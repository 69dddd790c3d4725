import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  /** The name of each value, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[14px] bg-divider p-0.5"
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`grow items-center justify-center rounded-row border-2 px-2 ${option === value ? 'border-accent bg-card' : 'border-transparent'}`}
        >
          <Text
            variant="label"
            tone={option === value ? 'accent' : 'body'}
            className="min-w-14 text-center"
          >
            {options[option]}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
