import { useObservable } from '@legendapp/state/react';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DragList } from '@/components/DragList';
import { useToast } from '@/components/Toast';
import { useStack } from '@/navigation/routes';
import { railMarks, stepTimes } from '@/planning/rail';
import { activity, moved, stepListProblem, type Owner } from '@/planning/steps';
import { useApp } from '@/state/context';

import { QuickAdd } from './QuickAdd';
import { RailEnd } from './Rail';
import { RowTimesContext, StepRow } from './StepRow';
import { useStepCommands } from './useStepCommands';
import { useTimeline } from './useTimeline';
import type { UnsentLine } from './useUnsentLine';

export interface StepListProps {
  owner: Owner;
  onUnsentLine: UnsentLine['set'];
  header: ReactElement;
  /** For the rail's last row. A template has none. */
  target?: { time: string; onPress(): void };
  onScroll(offset: number): void;
}

export function StepList(props: StepListProps): ReactNode {
  const { owner, header, target, onUnsentLine, onScroll } = props;
  const { device } = useApp();
  const navigation = useStack();
  const toast = useToast();
  const { steps, anchor } = useTimeline(owner);
  const commands = useStepCommands(owner, anchor);
  const marks = useMemo(() => railMarks(steps, anchor), [steps, anchor]);
  const preview$ = useObservable<Record<string, string>>({});
  const times = useMemo(
    () => ({ saved: stepTimes(steps, anchor), preview$ }),
    [steps, anchor, preview$],
  );
  const [isTyping, setTyping] = useState(false);

  // An Undo that outlived the editor could change a plan that is active again.
  useEffect(() => () => toast((shown) => (shown?.undo ? undefined : shown)), [toast]);

  function add(sheet: 'StepSheet' | 'TravelSheet'): void {
    const noRoom = stepListProblem([...steps, activity('', 0, 0)], owner);
    if (noRoom) toast({ text: noRoom });
    else navigation.navigate(sheet, { owner });
  }

  return (
    <RowTimesContext value={times}>
      <DragList
        items={steps}
        header={<View className="gap-3 pb-3">{header}</View>}
        renderItem={({ item, drag, isActive }) => {
          const index = steps.indexOf(item);
          return (
            <StepRow
              step={item}
              isFirst={index === 0}
              isLifted={isActive}
              commands={commands}
              onGrab={drag}
              {...marks[index]}
            />
          );
        }}
        onHover={(from, to) => {
          device.tick();
          preview$.set(stepTimes(moved(steps, from, to), anchor));
        }}
        onDrop={(from, to) => {
          if (steps[from]) commands.moveBy(steps[from], to - from);
          preview$.set({});
        }}
        onScroll={onScroll}
        staysAtEnd={isTyping}
        footer={
          <>
            <RailEnd {...target} marks={marks.at(-1)} isFirst={steps.length === 0} />
            <QuickAdd owner={owner} onUnsentLine={onUnsentLine} onTyping={setTyping} />
            <View className="flex-row flex-wrap gap-2">
              <Button
                label="Add activity"
                icon="plus"
                className="grow"
                onPress={() => add('StepSheet')}
              />
              <Button
                label="Add travel"
                icon="route"
                className="grow"
                onPress={() => add('TravelSheet')}
              />
            </View>
          </>
        }
      />
    </RowTimesContext>
  );
}
