import {NoticeBanner} from 'components/content/NoticeBanner';
import {RowCard} from 'components/content/RowCard';
import {MarkLandedButton} from 'components/flights/MarkLandedButton';
import {CalmingActions} from 'components/inFlight/CalmingActions';
import {InFlightCard} from 'components/inFlight/InFlightCard';
import {TakeoffControls} from 'components/inFlight/TakeoffControls';
import {ArticleRow} from 'components/learn/ArticleRow';
import {useNow} from 'hooks/useNow';
import {useTakeoff} from 'hooks/useTakeoff';
import type {ReactNode} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {isArrivalAirportUnknown} from 'utils/flights/flightSummary';
import {explainBumps, selectExplainers} from 'utils/inFlight/bumpExplanation';
import {locateOnTimeline} from 'utils/inFlight/inFlightTimeline';

interface InFlightViewProps {
  flight: FlightSummary;
  /** Without a forecast there is no timeline, and the calming actions remain. */
  forecast: Forecast | null;
}

export function InFlightView({flight, forecast: storedForecast}: InFlightViewProps): ReactNode {
  // Until the airport of a diversion is known, the forecast is for a route that is not flown.
  const forecast = isArrivalAirportUnknown(flight) ? null : storedForecast;
  const takeoff = useTakeoff(flight);
  const airborneMinutes = forecast?.airborneMinutes ?? flight.blockMinutes;
  const position = locateOnTimeline(takeoff, airborneMinutes, useNow());
  return (
    <>
      {flight.status === 'diverted' && (
        <NoticeBanner
          icon="git-branch-outline"
          text={`This flight is now going to ${flight.divertedTo?.city ?? 'another airport'}, so the forecast may not match its path.`}
        />
      )}
      {forecast && (
        <InFlightCard
          forecast={forecast}
          position={position}
          takeoff={takeoff}
          timeZone={flight.origin.timeZone}>
          <TakeoffControls flight={flight} takeoff={takeoff} />
          {position.phase === 'afterEnd' && !flight.hasLiveStatus && (
            <MarkLandedButton flight={flight} />
          )}
        </InFlightCard>
      )}
      <CalmingActions bumpExplanation={explainBumps(forecast, position.elapsedMinutes)} />
      <RowCard>
        {selectExplainers(forecast, position.elapsedMinutes).map(articleId => (
          <ArticleRow key={articleId} articleId={articleId} />
        ))}
      </RowCard>
    </>
  );
}
