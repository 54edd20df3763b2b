import {DayChooser} from 'components/form/DayChooser';
import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import type {FlightFormValues} from 'utils/addFlight/flightForms';
import type {CalendarDate} from 'utils/time';

/** The date of the surrounding flight form. It is validated as soon as it is chosen. */
export function DepartureDayField({today}: {today: CalendarDate}): ReactNode {
  const {control, setValue} = useFormContext<FlightFormValues>();
  const {field, fieldState} = useController({control, name: 'date'});
  return (
    <DayChooser
      label="Departure date"
      today={today}
      value={field.value}
      onChange={date => setValue('date', date, {shouldDirty: true, shouldValidate: true})}
      errorText={fieldState.error?.message}
    />
  );
}
