import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {ActionButton} from 'components/content/ActionButton';
import {BottomSheet} from 'components/content/BottomSheet';
import {parseISO} from 'date-fns/parseISO';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {DateTimePickerProps} from 'services/dateTimePicker';
import {useTheme} from 'theme/useTheme';
import {convertToUtcInstant, getLocalTime} from 'utils/addFlight/localTime';
import {getDeviceDate} from 'utils/time';

type PickerMode = DateTimePickerProps['mode'];

/**
 * A time is picked in UTC, where daylight saving skips no hour. A date is picked at noon in the
 * phone's zone, so that the calendar marks the user's today.
 */
function encodeValue(mode: PickerMode, value: string): {value: Date; timeZoneName?: string} {
  return mode === 'time'
    ? {value: new Date(convertToUtcInstant(value)), timeZoneName: 'UTC'}
    : {value: parseISO(`${value}T12:00`)};
}

function decodeValue(mode: PickerMode, date: Date): string {
  return mode === 'time' ? getLocalTime(date.getTime(), 'UTC') : getDeviceDate(date.getTime());
}

function AndroidPickerDialog({mode, value, onConfirm, onDismiss}: DateTimePickerProps): ReactNode {
  // Opening the dialog again would reset the user's selection, so new callbacks must not do that.
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...encodeValue(mode, value),
      mode,
      onValueChange: (_, date) => handleConfirm(decodeValue(mode, date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

function IosPickerSheet({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...encodeValue(mode, selectedValue)}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={theme.tones.primary.fill}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelectedValue(decodeValue(mode, date))}
        style={styles.picker}
      />
      <ActionButton label="Done" onPress={() => onConfirm(selectedValue)} />
    </BottomSheet>
  );
}

/** The system's picker: a dialog on Android, and a calendar or wheels in a sheet on iOS. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
