import {AirportReport} from 'components/arrival/AirportReport';
import {ArrivalWeatherSummary} from 'components/arrival/ArrivalWeatherSummary';
import {LockedArrivalCard} from 'components/arrival/LockedArrivalCard';
import {RecentArrivalsSection} from 'components/arrival/RecentArrivalsSection';
import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {RowCard} from 'components/content/RowCard';
import {MissingDataState} from 'components/forecast/MissingDataState';
import {ArticleRow} from 'components/learn/ArticleRow';
import {ProSection} from 'components/pro/ProSection';
import {useHasInFlightView} from 'hooks/useHasInFlightView';
import {useNow} from 'hooks/useNow';
import type {ReactNode} from 'react';
import type {AirportWeather, FlightDetail} from 'types/generated/api';
import {
  describeArrivalTime,
  describeMissingWeather,
  describeTimeDifference,
  getMissingWeatherReason,
} from 'utils/arrival/arrivalText';
import {getArrivalAirport, isArrivalAirportUnknown} from 'utils/flights/flightSummary';
import {describeForecastAge, describeModelRun} from 'utils/forecast/forecastText';

interface ArrivalSectionProps {
  detail: FlightDetail;
  weather: AirportWeather | null;
  nowMs: number;
}

function WeatherSection({detail: {flight}, weather, nowMs}: ArrivalSectionProps): ReactNode {
  if (!weather) {
    const reason = getMissingWeatherReason(flight, nowMs);
    return (
      <MissingDataState
        flightId={flight.id}
        reason={reason}
        {...describeMissingWeather(reason, flight)}
      />
    );
  }
  const {modelRunAt, validAt} = weather;
  const ageText = describeForecastAge(flight, modelRunAt, nowMs);
  return (
    <>
      {flight.divertedTo && (
        <NoticeBanner
          icon="git-branch-outline"
          tone="moderate"
          text={`This flight was diverted, so this is the weather in ${flight.divertedTo.city}.`}
        />
      )}
      {ageText !== null && <NoticeBanner icon="time-outline" text={ageText} />}
      <ArrivalWeatherSummary
        heading={describeArrivalTime(flight, validAt, nowMs)}
        weather={weather}
      />
    </>
  );
}

function DestinationSections({detail, weather, nowMs}: ArrivalSectionProps): ReactNode {
  const {flight} = detail;
  const {title, text} = describeTimeDifference(flight, nowMs);
  const hasRecentArrivals = flight.hasLiveStatus && flight.divertedTo === null;
  const isInFlight = useHasInFlightView(flight);
  const hasReport = weather !== null || hasRecentArrivals;
  return (
    <>
      <RowCard>
        <ListRow leading={<IconTile icon="globe-outline" />} title={title} subtitle={text} />
      </RowCard>
      {hasReport && (
        <ProSection
          detail={detail}
          lockedCard={!isInFlight && <LockedArrivalCard hasRecentArrivals={hasRecentArrivals} />}>
          {pro => (
            <>
              {weather && pro.hourlyWeather.length > 0 && (
                <AirportReport airport={getArrivalAirport(flight)} weather={weather} pro={pro} />
              )}
              {hasRecentArrivals && <RecentArrivalsSection arrivals={pro.recentArrivals} />}
            </>
          )}
        </ProSection>
      )}
      {isInFlight && (
        <RowCard>
          <ArticleRow articleId="circling" />
          <ArticleRow articleId="sounds" />
        </RowCard>
      )}
    </>
  );
}

export function ArrivalTab({detail}: {detail: FlightDetail}): ReactNode {
  const nowMs = useNow();
  const hasDestination =
    detail.flight.status !== 'cancelled' && !isArrivalAirportUnknown(detail.flight);
  const weather = hasDestination ? detail.arrivalWeather : null;
  return (
    <>
      <WeatherSection detail={detail} weather={weather} nowMs={nowMs} />
      {hasDestination && <DestinationSections detail={detail} weather={weather} nowMs={nowMs} />}
      <DisclaimerFooter notes={weather ? [describeModelRun(weather.modelRunAt, nowMs)] : []} />
    </>
  );
}
