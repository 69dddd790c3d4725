import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { Agenda } from '@/planning/plans';
import type { Owner } from '@/planning/steps';

export type TabRoutes = {
  Plans: { segment: keyof Agenda } | undefined;
  Templates: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The editor for a draft, and the detail for any other plan. */
  Plan: { planId: string };
  Template: { templateId: string };
  PlanSheet:
    | { purpose: 'new'; templateId?: string; planId?: undefined }
    | { purpose: 'edit' | 'duplicate'; planId: string; templateId?: undefined };
  StepSheet: { owner: Owner; stepId?: string; name?: string };
  TravelSheet: { owner: Owner; stepId?: string };
  SaveTemplateSheet: { planId: string };
  RenameTemplateSheet: { templateId: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export const useStack = (): StackNavigationProp<Routes> => useNavigation();
