import type { Observable } from '@legendapp/state';
import { useObservable, useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { startLine } from '@/planning/rail';
import type { Owner } from '@/planning/steps';
import { totalMinutes } from '@/planning/timeline';

import { PushedPage } from '../frame/PushedPage';
import { StepList, type StepListProps } from './StepList';
import { useTimeline } from './useTimeline';

/** How far the list scrolls before the summary's first line is out of view. */
const START_LINE_DEPTH = 40;

interface Props extends Omit<StepListProps, 'onScroll'> {
  title: string;
  corner: ReactNode;
  footer: ReactNode;
}

/** The page of both editors. Once the start has scrolled away, it takes the title's place. */
export function EditorPage({ title, corner, footer, ...list }: Props): ReactNode {
  const isScrolled$ = useObservable(false);
  return (
    <PushedPage
      title={<Title owner={list.owner} atRest={title} isScrolled$={isScrolled$} />}
      corner={corner}
      footer={footer}
    >
      <StepList {...list} onScroll={(offset) => isScrolled$.set(offset > START_LINE_DEPTH)} />
    </PushedPage>
  );
}

interface TitleProps {
  owner: Owner;
  atRest: string;
  isScrolled$: Observable<boolean>;
}

function Title({ owner, atRest, isScrolled$ }: TitleProps): ReactNode {
  const { steps, anchor } = useTimeline(owner);
  return useValue(isScrolled$) ? startLine(totalMinutes(steps), anchor) : atRest;
}
