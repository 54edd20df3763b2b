import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {MissingDataState} from 'components/forecast/MissingDataState';
import {useNow} from 'hooks/useNow';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {describeMissingForecast, getMissingForecastReason} from 'utils/forecast/missingForecast';

/** Says why a flight has no forecast, and offers the next step. */
export function MissingForecast({flight}: {flight: FlightSummary}): ReactNode {
  const reason = getMissingForecastReason(flight, useNow());
  return (
    <>
      <MissingDataState
        flightId={flight.id}
        reason={reason}
        {...describeMissingForecast(reason, flight)}
      />
      <DisclaimerFooter />
    </>
  );
}
