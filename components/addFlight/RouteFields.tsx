import {AirportSearchModal} from 'components/addFlight/AirportSearchModal';
import {FieldPair} from 'components/form/FieldPair';
import {PickerField} from 'components/form/PickerField';
import {useRuntime} from 'hooks/useRuntime';
import {cacheAirport} from 'network/airportQueries';
import {type ReactNode, useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import type {Airport} from 'types/generated/api';
import type {FlightFormValues} from 'utils/addFlight/flightForms';

interface AirportFieldProps {
  name: 'origin' | 'destination';
  label: string;
  searchTitle: string;
}

function AirportField({name, label, searchTitle}: AirportFieldProps): ReactNode {
  const {queryClient} = useRuntime();
  const {control, getValues, trigger} = useFormContext<FlightFormValues>();
  const {field, fieldState} = useController({control, name});
  const [isSearching, setIsSearching] = useState(false);

  function selectAirport(airport: Airport): void {
    setIsSearching(false);
    cacheAirport(queryClient, airport);
    field.onChange(airport);
    // The destination shows the error for equal airports, whichever of the two changed.
    void trigger(getValues('destination') ? [name, 'destination'] : name);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={field.value?.iata ?? null}
        placeholder="Choose"
        caption={field.value?.city ?? 'City or airport'}
        errorText={fieldState.error?.message}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <AirportSearchModal
          title={searchTitle}
          onSelect={selectAirport}
          onDismiss={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

/** The two airports of the surrounding flight form. */
export function RouteFields(): ReactNode {
  return (
    <FieldPair>
      <AirportField name="origin" label="From" searchTitle="Flying from" />
      <AirportField name="destination" label="To" searchTitle="Flying to" />
    </FieldPair>
  );
}
