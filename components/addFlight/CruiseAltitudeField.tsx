import {FlightFormInput} from 'components/addFlight/FlightFormInput';
import type {ReactNode} from 'react';
import {formatCruiseFl} from 'utils/addFlight/flightInput';

/** The optional altitude. Its placeholder is the estimate that applies while it is empty. */
export function CruiseAltitudeField({estimatedCruiseFl}: {estimatedCruiseFl?: number}): ReactNode {
  return (
    <FlightFormInput
      name="cruiseFl"
      label="Cruising altitude in feet"
      placeholder={
        estimatedCruiseFl ? `About ${formatCruiseFl(estimatedCruiseFl)}` : 'We’ll estimate it'
      }
      inputMode="numeric"
    />
  );
}
