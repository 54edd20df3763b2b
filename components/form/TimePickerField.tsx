import {PickerField, type PickerFieldProps} from 'components/form/PickerField';
import {useRuntime} from 'hooks/useRuntime';
import {type ReactNode, useState} from 'react';
import {formatLocalTime, type LocalTime} from 'utils/addFlight/localTime';

const INITIAL_PICKER_TIME = '12:00';

interface TimePickerFieldProps extends Pick<
  PickerFieldProps,
  'label' | 'valueSuffix' | 'caption' | 'errorText'
> {
  value: LocalTime | null;
  onChange: (time: LocalTime) => void;
}

export function TimePickerField({value, onChange, ...fieldProps}: TimePickerFieldProps): ReactNode {
  const {DateTimePicker} = useRuntime().services;
  const [isPicking, setIsPicking] = useState(false);

  function confirmTime(time: LocalTime): void {
    setIsPicking(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value && formatLocalTime(value)}
        placeholder="Set time"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={value ?? INITIAL_PICKER_TIME}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
