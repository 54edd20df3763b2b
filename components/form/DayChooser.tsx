import {ErrorMessage} from 'components/content/ErrorMessage';
import {PressableArea} from 'components/core/PressableArea';
import {AppText} from 'components/text/AppText';
import {useRuntime} from 'hooks/useRuntime';
import {type ReactNode, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {CONTROL_RADIUS} from 'theme/metrics';
import {useIsLargeText} from 'theme/useFontScale';
import {createThemedStyles} from 'theme/useTheme';
import {
  addCalendarDays,
  type CalendarDate,
  formatCalendarDate,
  formatRelativeDate,
} from 'utils/time';

interface DayOptionProps {
  title: string;
  caption: string;
  isSelected: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

function DayOption({title, caption, isSelected, isInvalid, onPress}: DayOptionProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      role="radio"
      aria-label={title}
      aria-valuetext={caption}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isLargeText ? styles.wideOption : styles.columnOption,
        isSelected && styles.selected,
        isInvalid && styles.invalid,
      ]}>
      <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'default'} align="center">
        {title}
      </AppText>
      <AppText variant="caption" color={isSelected ? 'primary' : 'secondary'} align="center">
        {caption}
      </AppText>
    </PressableArea>
  );
}

function formatOtherDay(date: CalendarDate, today: CalendarDate): string {
  const isThisYear = formatCalendarDate(date, 'yyyy') === formatCalendarDate(today, 'yyyy');
  return formatCalendarDate(date, isThisYear ? undefined : 'MMM d, yyyy');
}

interface DayChooserProps {
  label: string;
  today: CalendarDate;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  errorText?: string;
}

/** Today, tomorrow or any date from the picker. The form, not the picker, limits the range. */
export function DayChooser({label, today, value, onChange, errorText}: DayChooserProps): ReactNode {
  const {DateTimePicker} = useRuntime().services;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isPicking, setIsPicking] = useState(false);
  const presetDates = [today, addCalendarDays(today, 1)];
  const isOtherDay = !presetDates.includes(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(date: CalendarDate): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={label} style={[styles.group, !isLargeText && styles.row]}>
        {presetDates.map(date => (
          <DayOption
            key={date}
            title={formatRelativeDate(date, today)}
            caption={formatCalendarDate(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <DayOption
          title="Other day"
          caption={isOtherDay ? formatOtherDay(value, today) : 'Pick a date'}
          isSelected={isOtherDay}
          isInvalid={isOtherDay && errorText !== undefined}
          onPress={openPicker}
        />
      </View>
      {errorText !== undefined && <ErrorMessage text={errorText} />}
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={label}
          value={value}
          onConfirm={confirmDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {gap: 6},
  group: {gap: 8},
  row: {flexDirection: 'row'},
  option: {
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  columnOption: {flex: 1, justifyContent: 'center'},
  wideOption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
  selected: {borderColor: theme.tones.primary.fill, backgroundColor: theme.tones.primary.tint},
  invalid: {borderColor: theme.tones.destructive.fill, backgroundColor: theme.surface},
}));
