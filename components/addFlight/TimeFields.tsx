import {NoticeBanner} from 'components/content/NoticeBanner';
import {FieldPair} from 'components/form/FieldPair';
import {TimePickerField} from 'components/form/TimePickerField';
import type {ReactNode} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import type {Airport} from 'types/generated/api';
import type {ManualFlightValues} from 'utils/addFlight/flightForms';
import {formatDayOffset} from 'utils/addFlight/localTime';
import {
  describeArrival,
  getArrivalErrorText,
  type ManualArrival,
} from 'utils/addFlight/manualArrival';

function formatZoneCaption(airport: Airport | null): string {
  return airport ? `Local time at ${airport.iata}` : 'Local time';
}

interface TimeFieldsProps {
  arrival: ManualArrival | null;
  /** Says where the arrival time comes from, until the user sets it. */
  prefillNote: string;
}

/** The departure and arrival times of the surrounding form, and the duration between them. */
export function TimeFields({arrival, prefillNote}: TimeFieldsProps): ReactNode {
  const {control} = useFormContext<ManualFlightValues>();
  const [origin, destination] = useWatch({control, name: ['origin', 'destination']});
  const departureTime = useController({control, name: 'departureTime'});
  const arrivalTime = useController({control, name: 'arrivalTime'});
  const durationErrorText = arrival ? getArrivalErrorText(arrival) : undefined;
  const isPrefilled = arrivalTime.field.value === null;
  return (
    <>
      <FieldPair>
        <TimePickerField
          label="Departure time"
          caption={formatZoneCaption(origin)}
          value={departureTime.field.value}
          onChange={departureTime.field.onChange}
          errorText={departureTime.fieldState.error?.message}
        />
        <TimePickerField
          label="Arrival time"
          caption={formatZoneCaption(destination)}
          value={arrival?.time ?? arrivalTime.field.value}
          valueSuffix={arrival?.dayOffset ? formatDayOffset(arrival.dayOffset) : undefined}
          onChange={arrivalTime.field.onChange}
          errorText={durationErrorText ?? arrivalTime.fieldState.error?.message}
        />
      </FieldPair>
      {arrival && durationErrorText === undefined && (
        <NoticeBanner
          icon="time-outline"
          text={describeArrival(arrival) + (isPrefilled ? ` ${prefillNote}` : '')}
        />
      )}
    </>
  );
}
