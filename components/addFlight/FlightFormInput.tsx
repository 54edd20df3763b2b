import {LabeledInput} from 'components/form/LabeledInput';
import type {ComponentProps, ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import type {ManualFlightValues} from 'utils/addFlight/flightForms';

const MAX_INPUT_LENGTH = 20;

type InputName = 'flightNumber' | 'cruiseFl';

interface FlightFormInputProps extends Omit<
  ComponentProps<typeof LabeledInput>,
  'value' | 'onChangeText'
> {
  name: InputName;
}

/** A typed field of the surrounding flight form. It holds a code, so nothing corrects it. */
export function FlightFormInput({name, ...inputProps}: FlightFormInputProps): ReactNode {
  return (
    <Controller<ManualFlightValues, InputName>
      name={name}
      render={({field, fieldState}) => (
        <LabeledInput
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          errorText={fieldState.error?.message}
          maxLength={MAX_INPUT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          {...inputProps}
        />
      )}
    />
  );
}
