import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Problem } from '@/helpers/outcome';

import { FormContext } from './form';
import { IconLine } from './IconLine';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ProblemLine({ problem }: { problem: Problem }): ReactNode {
  useAnnouncement(problem);
  return problem ? (
    <IconLine role="alert" icon="triangle-exclamation" tone="danger" text={problem} />
  ) : null;
}

export function Labelled({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="tag" tone="quiet">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface Props extends InputProps {
  /** For text that is wrong until it is finished: its problem waits for Save. */
  isPatient?: boolean;
  beside?: ReactNode;
}

/** An input under its label and over its problem. Children go below both. */
export function Field({ isPatient, beside, children, ...input }: Props): ReactNode {
  const showsProblem = use(FormContext)?.wasRefused || (!isPatient && input.value.trim());
  return (
    <Labelled label={input.label}>
      <View className="flex-row items-center gap-2">
        <Input className="flex-1" {...input} />
        {beside}
      </View>
      <ProblemLine problem={showsProblem ? input.problem : undefined} />
      {children}
    </Labelled>
  );
}
