import {CruiseAltitudeField} from 'components/addFlight/CruiseAltitudeField';
import {DepartureDayField} from 'components/addFlight/DepartureDayField';
import {FlightFormInput} from 'components/addFlight/FlightFormInput';
import {RouteFields} from 'components/addFlight/RouteFields';
import {ScheduleFormFooter} from 'components/addFlight/ScheduleFormFooter';
import {TimeFields} from 'components/addFlight/TimeFields';
import {SectionHeading} from 'components/content/SectionHeading';
import {ScrollPage} from 'components/core/ScrollPage';
import {useAddAndOpenFlight} from 'hooks/useAddAndOpenFlight';
import {useRuntime} from 'hooks/useRuntime';
import {useScheduleForm} from 'hooks/useScheduleForm';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import type {FlightFormValues} from 'utils/addFlight/flightForms';
import {parseFlightNumber} from 'utils/addFlight/flightInput';
import {getDeviceDate} from 'utils/time';

/** Adds a flight from the details on a ticket. Its props are what a search carried over. */
export function ManualFlightForm(initialValues: Partial<FlightFormValues>): ReactNode {
  const {clock} = useRuntime().services;
  const addition = useAddAndOpenFlight();
  const {form, today, arrival, estimatedCruiseFl, submitForm} = useScheduleForm({
    defaultValues: {
      origin: initialValues.origin ?? null,
      destination: initialValues.destination ?? null,
      date: initialValues.date ?? getDeviceDate(clock.getTime()),
      departureTime: null,
      arrivalTime: null,
      flightNumber: initialValues.flightNumber ?? '',
      cruiseFl: '',
    },
    saveSchedule: (schedule, {origin, destination, flightNumber}) =>
      addition.mutateAsync({
        leg: {
          kind: 'manual',
          origin: origin.icao,
          destination: destination.icao,
          flightNumber: parseFlightNumber(flightNumber),
          schedule,
        },
      }),
  });

  return (
    <FormProvider {...form}>
      <ScrollPage>
        <RouteFields />
        <DepartureDayField today={today} />
        <TimeFields
          arrival={arrival}
          prefillNote="The arrival is our estimate; tap it to match your ticket."
        />
        <SectionHeading title="If you know them" note="Optional" />
        <FlightFormInput name="flightNumber" label="Flight number" placeholder="Like UA 523" />
        <CruiseAltitudeField estimatedCruiseFl={estimatedCruiseFl} />
        <ScheduleFormFooter
          label="Save flight"
          isSaved={addition.isSuccess}
          onSubmit={submitForm}
        />
      </ScrollPage>
    </FormProvider>
  );
}
