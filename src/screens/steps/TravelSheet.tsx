import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { Button, RoundButton } from '@/components/Button';
import { Field, ProblemLine } from '@/components/Field';
import { useDraft } from '@/components/form';
import { IconLine } from '@/components/IconLine';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import type { ScreenProps } from '@/navigation/routes';
import { placeProblem } from '@/planning/plans';
import { durationProblem, ownerIds, stepNameProblem } from '@/planning/steps';
import { modeNames, pinnedPlace, travelName, typedPlace } from '@/planning/travel';
import {
  newTrip,
  readMargin,
  readTravelMinutes,
  travelInfoOf,
  tripOf,
} from '@/planning/travelForm';
import { useApp } from '@/state/context';

import { ReminderFields, reminderOf } from './ReminderFields';
import { StepForm, useOpenedStep } from './StepForm';
import { useTrip } from './useTrip';

export function TravelSheet({ route }: ScreenProps<'TravelSheet'>): ReactNode {
  const { owner, stepId } = route.params;
  const { read, device } = useApp();
  const { isDark } = useTheme();
  const step = useOpenedStep(owner, stepId);
  const minutesInput = useRef<TextInput>(null);

  const { trip, locating, estimating, reroute, ...editing } = useTrip(() => {
    if (step?.travel) return tripOf(step.travel);
    const { planId, templateId } = ownerIds(owner);
    const event = planId ? read.plan(planId) : read.template(templateId ?? '');
    return newTrip(read.preferences(), event?.location ?? '');
  });
  const { origin, destination, mode } = trip;
  const usualName = travelName(mode, destination.label);
  const { values, change, isChanged } = useDraft(() => ({
    // The name follows the mode and the destination until the user gives it another.
    ownName: step?.name === usualName ? undefined : step?.name,
    ...reminderOf(step, read.preferences()),
  }));
  const { ownName: name = usualName, ...reminding } = values;

  const { value: minutes = NaN, problem: minutesProblem } = readTravelMinutes(trip.minutes);
  const { value: buffer = NaN, problem: bufferProblem } = readMargin(trip.buffer);
  const durationMin = minutes + buffer;
  const hasSum = !Number.isNaN(durationMin);
  const travel = travelInfoOf(trip, minutes, buffer);

  return (
    <StepForm
      owner={owner}
      step={step}
      content={{ name, kind: 'travel', durationMin, ...reminding, travel }}
      isChanged={isChanged || editing.isChanged}
    >
      <Field
        label="From"
        placeholder="Where you leave from"
        value={origin.label}
        problem={placeProblem(origin.label)}
        onChangeText={(text) => reroute({ origin: typedPlace(text) })}
        beside={
          <RoundButton
            label="Use current location"
            icon="location-crosshairs"
            look="tinted"
            onPress={editing.locate}
          />
        }
      >
        {locating.isRunning && (
          <IconLine role="status" icon="location-crosshairs" text="Finding your location…" />
        )}
        <ProblemLine problem={locating.problem} />
      </Field>
      <Field
        label="To"
        placeholder="Where you are going"
        value={destination.label}
        problem={placeProblem(destination.label)}
        onChangeText={(text) => reroute({ destination: typedPlace(text) })}
      >
        {device.TripMap && (origin.coordinates ?? destination.coordinates) && (
          <>
            <View className="mt-1 h-36 overflow-hidden rounded-row">
              <device.TripMap
                origin={origin.coordinates}
                destination={destination.coordinates}
                isDark={isDark}
                onPick={(point) => reroute({ destination: pinnedPlace(destination, point) })}
              />
            </View>
            <IconLine icon="location-dot" text="Tap the map to place the destination." />
          </>
        )}
      </Field>
      <Segments
        label="Travel mode"
        options={modeNames}
        value={mode}
        onChange={(next) => reroute({ mode: next })}
      />
      <Field
        ref={minutesInput}
        label="Travel minutes"
        inputMode="numeric"
        selectTextOnFocus
        value={trip.minutes}
        problem={hasSum ? durationProblem(durationMin) : minutesProblem}
        onChangeText={editing.typeMinutes}
        beside={
          <Button
            label="Estimate"
            icon={estimating.isRunning ? 'hourglass-half' : 'route'}
            look="tinted"
            aria-busy={estimating.isRunning}
            className="w-3/5"
            onPress={() => editing.estimate(() => minutesInput.current?.focus())}
          />
        }
      >
        <ProblemLine problem={estimating.problem} />
      </Field>
      <Field
        label="Buffer minutes"
        inputMode="numeric"
        selectTextOnFocus
        value={trip.buffer}
        problem={bufferProblem}
        onChangeText={editing.typeBuffer}
        beside={
          <Text variant="caption" tone="body" className="w-3/5 text-center">
            {hasSum && `${minutes} + ${buffer} buffer = ${durationMin} min`}
          </Text>
        }
      />
      <Field
        label="Name"
        value={name}
        problem={stepNameProblem(name)}
        onChangeText={(ownName) => change({ ownName })}
      />
      <ReminderFields {...reminding} onChange={change} />
    </StepForm>
  );
}
