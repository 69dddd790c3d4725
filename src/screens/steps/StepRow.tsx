import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { createContext, memo, use, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type PressableProps } from 'react-native';

import { DragHandle } from '@/components/DragList';
import { Tap } from '@/components/Tap';
import { shadows } from '@/constants/shadows';
import type { RailMarks } from '@/planning/rail';
import type { Step } from '@/planning/records';

import { RailNotes, RailStop } from './Rail';
import { StepFace, stepSentence } from './StepFace';
import type { StepCommands } from './useStepCommands';

type TimesById = Record<string, string>;

interface RowTimes {
  saved: TimesById;
  /** During a drag, the times that a drop would give. Otherwise empty. */
  preview$?: Observable<TimesById>;
}

/** One edit can change the times of all fifty rows, so they go past the rows to the parts that show them. */
export const RowTimesContext = createContext<RowTimes>({ saved: {} });

const moveActions = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props extends RailMarks {
  step: Step;
  isFirst: boolean;
  isLifted: boolean;
  commands: StepCommands;
  onGrab(): void;
}

export const StepRow = memo(function StepRow(props: Props): ReactNode {
  const { step, isFirst, isLifted, commands, onGrab, newDay, clockChange } = props;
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
          <SpokenTap
            step={step}
            onPress={() => commands.open(step)}
            className="flex-1 flex-row items-center gap-2.5 py-2 pl-2.5"
            {...movable}
          >
            <StepFace step={step} times={<LiveTimes step={step} />} />
          </SpokenTap>
          <DragHandle aria-label={`Reorder ${step.name}`} onGrab={onGrab} {...movable} />
        </View>
      </RailStop>
    </>
  );
});

function SpokenTap({ step, ...tap }: Pick<Props, 'step'> & PressableProps): ReactNode {
  return <Tap aria-label={stepSentence(step, use(RowTimesContext).saved[step.id])} {...tap} />;
}

/** The only part of a row that renders as a drag goes by. */
function LiveTimes({ step: { id } }: Pick<Props, 'step'>): ReactNode {
  const { saved, preview$ } = use(RowTimesContext);
  return useValue(() => preview$?.[id]?.get() ?? saved[id]);
}

/** A day's divider would travel with its row and mislead, so it hides during a drag. */
function RestingNotes({ step, ...notes }: Props): ReactNode {
  const { preview$ } = use(RowTimesContext);
  const isDragging = useValue(() => preview$?.[step.id]?.get() !== undefined);
  return <RailNotes {...notes} isHidden={isDragging} />;
}
