import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { View, type TextStyle, type ViewStyle } from 'react-native';
import DatePicker, { type DateType } from 'react-native-ui-datepicker';

import type { Palette } from '@/constants/colors';
import { formatDay } from '@/helpers/formatTime';
import { DAY, type Day } from '@/helpers/zone';

import { Icon } from './Icon';
import { useTheme } from './theme';

// The picker works in the engine's local time, which may be stale. Only calendar dates cross over.
const toPicker = (day: Day): DateType => dayjs(formatDay(day, 'YYYY-MM-DD 12:00')).toDate();
const fromPicker = (date: DateType): Day => Date.parse(dayjs(date).format('YYYY-MM-DD')) / DAY;

function stylesFor(colors: Palette): Record<string, ViewStyle | TextStyle> {
  const label: TextStyle = { color: colors.strong, fontSize: 15, fontWeight: '600' };
  const heading: TextStyle = { ...label, fontSize: 16, fontWeight: '700' };
  const target: ViewStyle = {
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  };
  const arrow: ViewStyle = { ...target, borderRadius: 22, backgroundColor: colors.accentTint };
  return {
    button_prev: arrow,
    button_next: arrow,
    month_selector: target,
    year_selector: target,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: { ...label, color: colors.quiet, fontSize: 13 },
    day: { borderRadius: 12 },
    day_label: label,
    today: { borderWidth: 2, borderColor: colors.accentText },
    selected: { backgroundColor: colors.accent, borderWidth: 0 },
    selected_label: { color: colors.ink, fontWeight: '800' },
    disabled: { opacity: 0.35 },
  };
}

interface Props {
  day: Day;
  today: Day;
  onPick(day: Day): void;
}

export function Calendar({ day, today, onPick }: Props): ReactNode {
  const { colors } = useTheme();
  const date = useMemo(() => toPicker(day), [day]);
  return (
    // Nearly as wide as the sheet, so that seven days of 44 fit on the narrowest phone.
    <View className="-mx-2.5 rounded-card bg-card">
      <DatePicker
        mode="single"
        date={date}
        onChange={(picked) => onPick(fromPicker(picked.date))}
        disabledDates={(other) => fromPicker(other) < today}
        firstDayOfWeek={(getCalendars()[0].firstWeekday ?? 1) - 1}
        disableMonthPicker
        disableYearPicker
        styles={stylesFor(colors)}
        components={{
          IconPrev: <Icon name="chevron-left" size={14} tone="accent" />,
          IconNext: <Icon name="chevron-right" size={14} tone="accent" />,
        }}
      />
    </View>
  );
}
