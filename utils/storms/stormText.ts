// Phrases about one storm or advisory. They are lower case, so that they fit inside a sentence.
import type {
  Forecast,
  RelativeMotion,
  RouteSide,
  StormMotion,
  StormProximity,
  Units,
} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {formatMinuteRange} from 'utils/forecast/forecastText';
import {formatDuration} from 'utils/time';
import {convertDistance, DISTANCE_UNITS, formatSpeed} from 'utils/units';

export const ROUTING_TEXT = 'Pilots route around storms';
export const STORM_UNCERTAINTY_NOTE = 'A forecast storm can form some way off, or not at all.';

type StormPosition = Pick<StormProximity, 'minDistanceKm' | 'routeSide'>;
type FlightLength = Pick<Forecast, 'airborneMinutes'>;

const SIDE_PHRASES: Record<Exclude<RouteSide, 'onRoute'>, string> = {
  left: 'to your left',
  right: 'to your right',
  behind: 'behind you as you leave',
  ahead: 'beyond your destination',
};

const MOTION_PHRASES: Record<Exclude<RelativeMotion, 'stationary'>, string> = {
  toward: 'moving toward the route',
  away: 'moving away from the route',
  along: 'moving parallel to the route',
  across: 'moving across the route',
};

export function isOnRoute(storm: Pick<StormProximity, 'minDistanceKm'>): boolean {
  return storm.minDistanceKm < RULES.stormOnRouteRadiusKm;
}

/** "about 18 km to your right" or "on the direct route". Distances round down. */
export function describeStormPosition(storm: StormPosition, units: Units): string {
  if (storm.routeSide === 'onRoute' || isOnRoute(storm)) {
    return 'on the direct route';
  }
  const distance = Math.floor(convertDistance(storm.minDistanceKm, units));
  return `about ${distance} ${DISTANCE_UNITS[units]} ${SIDE_PHRASES[storm.routeSide]}`;
}

/** "near Cedar Rapids" or "near the arrival airport". */
export function describeStormLocation(storm: StormProximity): string {
  return storm.atAirport ? `near the ${storm.atAirport} airport` : storm.locationText;
}

/** "at takeoff", "at landing", or a duration followed by `suffix`: "3 h 15 min in". */
export function describePassingTime(atMin: number, flight: FlightLength, suffix = 'in'): string {
  if (atMin < 1) {
    return 'at takeoff';
  }
  return atMin >= flight.airborneMinutes ? 'at landing' : `${formatDuration(atMin)} ${suffix}`;
}

/** "20–45 min in", "in the first 20 min" or "in the last 20 min". */
export function describePassingPeriod(
  startMin: number,
  endMin: number,
  flight: FlightLength,
): string {
  if (startMin === endMin) {
    return describePassingTime(startMin, flight);
  }
  const duration = formatDuration(endMin - startMin);
  if (endMin >= flight.airborneMinutes) {
    return startMin < 1 ? 'from takeoff to landing' : `in the last ${duration}`;
  }
  return startMin < 1 ? `in the first ${duration}` : `${formatMinuteRange({startMin, endMin})} in`;
}

/** "moving away from the route at about 30 km/h". */
export function describeStormMotion(motion: StormMotion, side: RouteSide, units: Units): string {
  if (motion.relativeToRoute === 'stationary') {
    return 'barely moving';
  }
  const passesAirport = motion.relativeToRoute === 'across' && side !== 'onRoute';
  const phrase = passesAirport ? 'moving past the airport' : MOTION_PHRASES[motion.relativeToRoute];
  return `${phrase} at about ${formatSpeed(motion.speedKmh, units)}`;
}
