import {zodResolver} from '@hookform/resolvers/zod';
import type {UseQueryResult} from '@tanstack/react-query';
import {useDebouncedValue} from 'hooks/useDebouncedValue';
import {useLegSearch} from 'hooks/useLegSearch';
import {useNow} from 'hooks/useNow';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import type {LegList} from 'types/generated/api';
import {
  createLegSearchSchema,
  type LegQuery,
  type LegSearchValues,
} from 'utils/addFlight/flightForms';
import {type CalendarDate, getDeviceDate} from 'utils/time';

const DEBOUNCE_DELAY_MS = 400;

interface LegSearchFormState {
  form: UseFormReturn<LegSearchValues, unknown, LegQuery>;
  values: LegSearchValues;
  today: CalendarDate;
  isValid: boolean;
  search: UseQueryResult<LegList>;
  submitForm: () => void;
}

/** The search form and its results. Valid input searches by itself; invalid input never does. */
export function useLegSearchForm(): LegSearchFormState {
  const today = getDeviceDate(useNow());
  const schema = createLegSearchSchema(today);
  const form = useForm({
    defaultValues: {mode: 'number', flightNumber: '', origin: null, destination: null, date: today},
    resolver: zodResolver(schema),
  });
  const [mode, flightNumber, origin, destination, date] = useWatch({
    control: form.control,
    name: ['mode', 'flightNumber', 'origin', 'destination', 'date'],
  });
  const values = {mode, flightNumber, origin, destination, date};
  const [debouncedNumber, skipDebounce] = useDebouncedValue(flightNumber, DEBOUNCE_DELAY_MS);
  const query = schema.safeParse(values).data ?? null;
  const search = useLegSearch(flightNumber === debouncedNumber ? query : null);

  function startSearch(): void {
    skipDebounce();
    if (search.isError) {
      void search.refetch();
    }
  }

  return {
    form,
    values,
    today,
    isValid: query !== null,
    search,
    submitForm: () => void form.handleSubmit(startSearch)(),
  };
}
