import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { memo, type ReactNode } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TapShield } from '@/components/TapShield';
import { PlanScreen } from '@/screens/plans/PlanScreen';
import { PlanSheet } from '@/screens/plans/PlanSheet';
import { StepSheet } from '@/screens/steps/StepSheet';
import { TravelSheet } from '@/screens/steps/TravelSheet';
import { RenameTemplateSheet, SaveTemplateSheet } from '@/screens/templates/nameSheets';
import { TemplateEditor } from '@/screens/templates/TemplateEditor';

import type { Routes } from './routes';
import { Scene } from './Scene';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();

const sheetOptions: StackNavigationOptions = {
  presentation: 'transparentModal',
  // The sheet moves its own panel and scrim.
  cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
  cardOverlayEnabled: false,
  gestureEnabled: false,
  transitionSpec: {
    open: { animation: 'timing', config: { duration: 260, easing: Easing.out(Easing.cubic) } },
    close: { animation: 'timing', config: { duration: 220, easing: Easing.in(Easing.quad) } },
  },
};

// `getComponent` leaves each screen's modules unloaded until it first opens.
export const Screens = memo(function Screens(): ReactNode {
  const stillness = useReducedMotion() ? ({ animation: 'none' } as const) : undefined;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...stillness }}
      screenLayout={({ route, children }) => <Scene route={route}>{children}</Scene>}
      layout={({ children, state }) => (
        <>
          {children}
          <TapShield scene={state.routes[state.index]?.key} />
        </>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Plan"
        getComponent={() => PlanScreen}
        getId={({ params }) => params.planId}
      />
      <Stack.Screen name="Template" getComponent={() => TemplateEditor} />
      <Stack.Group screenOptions={{ ...sheetOptions, animation: 'fade', ...stillness }}>
        <Stack.Screen name="PlanSheet" getComponent={() => PlanSheet} />
        <Stack.Screen name="StepSheet" getComponent={() => StepSheet} />
        <Stack.Screen name="TravelSheet" getComponent={() => TravelSheet} />
        <Stack.Screen name="SaveTemplateSheet" getComponent={() => SaveTemplateSheet} />
        <Stack.Screen name="RenameTemplateSheet" getComponent={() => RenameTemplateSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
