import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { memo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { DragHandle } from '@/components/DragList';
import { Tap } from '@/components/Tap';
import { shadows } from '@/constants/shadows';
import type { RailMarks } from '@/planning/rail';
import type { Step } from '@/planning/records';

import { RailNotes, RailStop } from './Rail';
import { StepFace, stepSentence } from './StepFace';
import type { StepCommands } from './useStepCommands';

/** During a drag, the times that each step would have after the drop, by step id. */
export type Preview = Observable<Record<string, string>>;

const moveActions = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props extends RailMarks {
  step: Step;
  times: string;
  preview$: Preview;
  isFirst: boolean;
  isLifted: boolean;
  commands: StepCommands;
  onGrab(): void;
}

export const StepRow = memo(function StepRow(props: Props): ReactNode {
  const { step, times, isFirst, isLifted, commands, onGrab, newDay, clockChange } = props;
  const movable = {
    accessibilityActions: moveActions,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      commands.moveBy(step, nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };

  return (
    <>
      {(newDay ?? clockChange) && <RestingNotes {...props} />}
      <RailStop marker="ahead" isFirst={isFirst}>
        <View
          className={`select-none flex-row rounded-2xl border-2 bg-card ${isLifted ? 'border-accent' : 'border-card'}`}
          style={isLifted ? shadows.floating : shadows.card}
        >
          <Tap
            aria-label={stepSentence(step, times)}
            onPress={() => commands.open(step)}
            className="flex-1 flex-row items-center gap-2.5 py-2 pl-2.5"
            {...movable}
          >
            <StepFace step={step} times={<LiveTimes {...props} />} />
          </Tap>
          <DragHandle aria-label={`Reorder ${step.name}`} onGrab={onGrab} {...movable} />
        </View>
      </RailStop>
    </>
  );
});

/** The only part of a row that renders as a drag goes by. */
function LiveTimes({ preview$, step, times }: Props): ReactNode {
  return useValue(() => preview$[step.id]?.get() ?? times);
}

/** A day's divider would travel with its row and mislead, so it hides during a drag. */
function RestingNotes({ preview$, step, newDay, clockChange, isFirst }: Props): ReactNode {
  const isDragging = useValue(() => preview$[step.id]?.get() !== undefined);
  return (
    <View style={{ opacity: isDragging ? 0 : 1 }}>
      <RailNotes newDay={newDay} clockChange={clockChange} isFirst={isFirst} />
    </View>
  );
}
