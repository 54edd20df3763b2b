import {DepartureDayField} from 'components/addFlight/DepartureDayField';
import {FlightFormInput} from 'components/addFlight/FlightFormInput';
import {LegOptionList} from 'components/addFlight/LegOptionList';
import {LegSearchFailure} from 'components/addFlight/LegSearchFailure';
import {RouteFields} from 'components/addFlight/RouteFields';
import {ActionButton} from 'components/content/ActionButton';
import {EmptyState} from 'components/content/EmptyState';
import {SegmentedControl} from 'components/content/SegmentedControl';
import {SkeletonCards} from 'components/content/SkeletonCards';
import {useLegSearchForm} from 'hooks/useLegSearchForm';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import type {FlightFormValues} from 'utils/addFlight/flightForms';

const MODE_OPTIONS = [
  {value: 'number', label: 'Flight number'},
  {value: 'route', label: 'Route'},
] as const;

const MODE_HINTS = {
  number: {
    title: 'It’s on your ticket',
    text: 'Look for the airline’s code and a few digits on your booking or boarding pass.',
  },
  route: {
    title: 'No number needed',
    text: 'Choose both airports and we’ll list that day’s nonstop flights.',
  },
};

interface LegSearchFormProps {
  onEnterManually: (values: FlightFormValues) => void;
}

/** Finds a scheduled leg by flight number or by route. */
export function LegSearchForm({onEnterManually}: LegSearchFormProps): ReactNode {
  const {form, values, today, isValid, search, submitForm} = useLegSearchForm();
  const {mode} = values;
  const hasHint = !form.formState.errors.date && !isValid;
  const enterManually = (): void => onEnterManually(values);

  const fields = (
    <>
      <SegmentedControl
        label="Search by"
        options={MODE_OPTIONS}
        value={mode}
        onChange={nextMode => form.setValue('mode', nextMode)}
      />
      {mode === 'route' ? (
        <RouteFields />
      ) : (
        <FlightFormInput
          name="flightNumber"
          label="Your flight number"
          placeholder="UA 523"
          variant="display"
          autoFocus
          returnKeyType="search"
          onSubmitEditing={submitForm}
        />
      )}
      <DepartureDayField today={today} />
    </>
  );

  const footer =
    search.error && !search.data ? (
      <LegSearchFailure
        error={search.error}
        isRouteSearch={mode === 'route'}
        onRetry={submitForm}
        onEnterManually={enterManually}
      />
    ) : (
      <>
        {isValid && !search.data && <SkeletonCards count={1} />}
        {!isValid && <ActionButton label="Find flight" onPress={submitForm} />}
        <ActionButton
          label={search.data ? 'Not listed? Enter it yourself' : 'Enter it yourself'}
          emphasis="plain"
          onPress={enterManually}
        />
        {hasHint && <EmptyState {...MODE_HINTS[mode]} />}
      </>
    );

  return (
    <FormProvider {...form}>
      <LegOptionList legs={search.data?.legs ?? []} header={fields} footer={footer} />
    </FormProvider>
  );
}
