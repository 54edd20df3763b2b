import {zodResolver} from '@hookform/resolvers/zod';
import {useNow} from 'hooks/useNow';
import {useRouteEstimate} from 'hooks/useRouteEstimate';
import {getErrorText, ServerError} from 'network/errors';
import {useEffect} from 'react';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import type {FlightSummary, ManualSchedule} from 'types/generated/api';
import {
  createManualFlightSchema,
  type ManualFlightValues,
  MISSING_TIME_TEXT,
  type ValidManualFlight,
} from 'utils/addFlight/flightForms';
import {parseCruiseFl} from 'utils/addFlight/flightInput';
import {type ManualArrival, resolveArrival} from 'utils/addFlight/manualArrival';
import {type CalendarDate, countMinutesBetween, getDeviceDate} from 'utils/time';

const SCHEDULE_FIELDS = ['origin', 'destination', 'date', 'departureTime', 'arrivalTime'] as const;
const FORM_FIELDS = [...SCHEDULE_FIELDS, 'flightNumber', 'cruiseFl'] as const;

interface ScheduleFormOptions {
  defaultValues: ManualFlightValues;
  /** The flight that is being edited. Its duration replaces the route's estimate. */
  savedFlight?: FlightSummary;
  saveSchedule: (schedule: ManualSchedule, values: ValidManualFlight) => Promise<unknown>;
}

export interface ScheduleForm {
  form: UseFormReturn<ManualFlightValues, unknown, ValidManualFlight>;
  today: CalendarDate;
  arrival: ManualArrival | null;
  estimatedCruiseFl: number | undefined;
  submitForm: () => void;
}

function findErrorField(error: unknown): keyof ManualFlightValues | undefined {
  return FORM_FIELDS.find(name => error instanceof ServerError && error.field === name);
}

/** The state of the form that enters or edits a manual flight. */
export function useScheduleForm({
  defaultValues,
  savedFlight,
  saveSchedule,
}: ScheduleFormOptions): ScheduleForm {
  const today = getDeviceDate(useNow());
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createManualFlightSchema(today, savedFlight?.date)),
  });
  const {control, clearErrors, setError} = form;
  const [origin, destination, date, departureTime, arrivalTime] = useWatch({
    control,
    name: SCHEDULE_FIELDS,
  });
  const estimate = useRouteEstimate(origin, destination).data;
  const arrival = resolveArrival(
    {origin, destination, date, departureTime, arrivalTime},
    savedFlight
      ? countMinutesBetween(savedFlight.schedDep, savedFlight.schedArr)
      : estimate?.blockMinutes,
  );

  // A time can be wrong because of the date or the route, so its error ends when those change.
  useEffect(() => {
    clearErrors(departureTime ? ['departureTime', 'arrivalTime'] : 'arrivalTime');
  }, [clearErrors, origin, destination, date, departureTime, estimate]);

  async function saveValues(values: ValidManualFlight): Promise<void> {
    const shownArrivalTime = arrival?.time ?? values.arrivalTime;
    if (shownArrivalTime === null) {
      setError('arrivalTime', {message: MISSING_TIME_TEXT});
      return;
    }
    const schedule = {
      date: values.date,
      departureTime: values.departureTime,
      arrivalDate: arrival?.date,
      arrivalTime: shownArrivalTime,
      cruiseFl: parseCruiseFl(values.cruiseFl),
    };
    try {
      await saveSchedule(schedule, values);
    } catch (error) {
      setError(findErrorField(error) ?? 'root', {message: getErrorText(error)});
    }
  }

  return {
    form,
    today,
    arrival,
    estimatedCruiseFl: estimate?.cruiseFl,
    submitForm: () => void form.handleSubmit(saveValues)(),
  };
}
