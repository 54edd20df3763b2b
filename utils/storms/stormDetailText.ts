// Sentences for the screen of one storm.
import {INTENSITY_LABELS} from 'content/intensityText';
import type {
  AirportRole,
  FlightSummary,
  Forecast,
  StormProximity,
  Units,
} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import type {LabeledValue, TitledText} from 'types/text';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {describeStormPosition, isOnRoute, ROUTING_TEXT} from 'utils/storms/stormText';
import {formatAirportTime, formatDuration, MINUTE_MS} from 'utils/time';
import {formatAltitude, formatDistance} from 'utils/units';

const CLOUD_TOP_STEP_FT = 1000;

const AIRPORT_TEXTS: Record<AirportRole, string> = {
  departure:
    'With a storm near the airport, crews usually wait on the ground until it moves on, or leave in another direction. Your flight may start a little late.',
  arrival:
    'With a storm near the airport, crews usually circle until it moves on, or come in from another side. They plan fuel for waiting, and for landing elsewhere if it lingers.',
};

/** What crews usually do about a storm at this distance. */
export function describeCrewResponse(storm: StormProximity): TitledText {
  if (storm.atAirport) {
    return {title: ROUTING_TEXT, text: AIRPORT_TEXTS[storm.atAirport]};
  }
  if (isOnRoute(storm)) {
    return {
      title: ROUTING_TEXT,
      text: 'The direct route is only the shortest line between your airports. Crews see storms on radar far ahead and usually go around, which can add some turns and a few minutes.',
    };
  }
  if (storm.minDistanceKm < RULES.stormRoutingRadiusKm) {
    return {
      title: ROUTING_TEXT,
      text: 'This distance is from the direct route. Crews see storms on radar and usually steer wide of them, so you may notice a few gentle turns.',
    };
  }
  return {
    title: 'Pilots keep an eye on it',
    text: 'Crews follow a storm like this on radar, and usually turn a little if they want more room. You may see tall clouds, or distant flashes at night.',
  };
}

/** The time of the closest pass, on the nearer airport's clock first, and the time spent nearby. */
export function describeClockTime(
  storm: StormProximity,
  flight: FlightSummary,
  takeoffMs: number,
  units: Units,
): TitledText {
  const {origin, distanceKm} = flight;
  const destination = getArrivalAirport(flight);
  const passingMs = takeoffMs + storm.atMin * MINUTE_MS;
  const [nearer, farther] =
    storm.alongTrackKm <= distanceKm / 2 ? [origin, destination] : [destination, origin];
  const nearerTime = formatAirportTime(passingMs, nearer.timeZone);
  const fartherTime = formatAirportTime(passingMs, farther.timeZone);
  const conversion = nearerTime === fartherTime ? '' : `That’s ${fartherTime} in ${farther.city}. `;
  const radius = formatDistance(RULES.stormReportRadiusKm, units);
  return {
    title: `Around ${nearerTime} ${nearer.city} time`,
    text: `${conversion}The storm is within ${radius} of you for about ${formatNearbyDuration(storm)}.`,
  };
}

function formatNearbyDuration(storm: StormProximity): string {
  return formatDuration(Math.max(1, storm.nearbyMinutes));
}

function formatCloudTop(altitudeFt: number | null): string {
  return altitudeFt === null
    ? 'Unknown'
    : formatAltitude(Math.round(altitudeFt / CLOUD_TOP_STEP_FT) * CLOUD_TOP_STEP_FT);
}

export function listStormStats(storm: StormProximity): LabeledValue[] {
  const {topAltitudeFt, nearbyIntensity} = storm;
  return [
    {value: formatNearbyDuration(storm), label: 'to pass it'},
    {value: formatCloudTop(topAltitudeFt), label: 'cloud tops'},
    {
      value: nearbyIntensity ? INTENSITY_LABELS[nearbyIntensity] : 'Unknown',
      label:
        nearbyIntensity === 'smooth' || nearbyIntensity === 'rough' ? 'air nearby' : 'bumps nearby',
    },
  ];
}

/** What follows the storm at `stormIndex`. */
export function describeFollowingStorm(
  storms: StormProximity[],
  stormIndex: number,
  units: Units,
): Record<'title' | 'subtitle', string> {
  const [storm, nextStorm] = storms.slice(stormIndex);
  if (!storm || !nextStorm) {
    return {title: 'The last one', subtitle: 'in this forecast'};
  }
  const gapMinutes = nextStorm.atMin - storm.atMin;
  return {
    title: `Next: ${gapMinutes < 1 ? 'at the same time' : `${formatDuration(gapMinutes)} later`}`,
    subtitle: describeStormPosition(nextStorm, units),
  };
}

/** For a storm index that `forecast` lacks. The same storm may still exist at a lower index. */
export function explainMissingStorm(forecast: Forecast | null): TitledText {
  return forecast?.storms && !forecast.isStormCoveragePartial
    ? {
        title: 'The forecast has been updated',
        text: 'It lists fewer storms than before. Forecast storms often shift or fade as newer weather data arrives.',
      }
    : {
        title: 'Storm details not available',
        text: 'We have no data on this storm at the moment, so we can’t say either way.',
      };
}
