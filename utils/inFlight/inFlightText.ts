// The sentences of the in-flight view. None says that the plane has taken off or landed.
import type {Forecast, Intensity} from 'types/generated/api';
import {
  countMinutes,
  type ForecastPeriod,
  groupByIntensity,
  isBumpy,
  listPeriods,
  type PeriodGroup,
} from 'utils/forecast/forecastPeriods';
import type {Takeoff, TimelinePosition} from 'utils/inFlight/inFlightTimeline';
import {capitalizeText} from 'utils/text';
import {formatAirportTime, formatDuration} from 'utils/time';

/** Within this time the next bumps are the headline. Before it, the smooth air is. */
const BUMP_NOTICE_MINUTES = 20;
/** A longer time is rounded, since the forecast is not that exact. */
const MAX_EXACT_MINUTES = 30;
const ROUNDING_STEP_MINUTES = 5;

const INTENSITY_NOUNS: Record<Intensity, string> = {
  smooth: 'smooth air',
  light: 'light bumps',
  moderate: 'moderate bumps',
  rough: 'rough air',
};

export interface RideOutlook {
  headline: string;
  text: string;
}

/** "about a minute", "about 12 minutes" or "about 1 h 20 min". */
export function formatApproximateDuration(minutes: number): string {
  const stepMinutes = minutes > MAX_EXACT_MINUTES ? ROUNDING_STEP_MINUTES : 1;
  const roundedMinutes = Math.round(minutes / stepMinutes) * stepMinutes;
  if (roundedMinutes <= 1) {
    return 'about a minute';
  }
  return `about ${roundedMinutes < 60 ? `${roundedMinutes} minutes` : formatDuration(roundedMinutes)}`;
}

export function joinSentences(...sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** The period at `elapsedMinutes`, then those after it. */
export function listRemainingPeriods(forecast: Forecast, elapsedMinutes: number): ForecastPeriod[] {
  return listPeriods(forecast).filter(period => period.endMin > elapsedMinutes);
}

/** What comes after a bumpy patch. It names the strongest bumps before smooth air or a gap. */
function describeFollowingGroups(followingGroups: PeriodGroup[]): string {
  const [next] = followingGroups;
  if (!next) {
    return 'That lasts until landing.';
  }
  if (next.intensity === null) {
    return 'We have no forecast for the part after that.';
  }
  const duration = formatApproximateDuration(countMinutes(next));
  if (next.intensity === 'smooth') {
    return followingGroups.length === 1
      ? 'Then smooth to landing.'
      : `Then smooth for ${duration}.`;
  }
  const endMin = followingGroups.find(group => !isBumpy(group))?.startMin ?? Infinity;
  const isRoughLater =
    next.intensity !== 'rough' &&
    followingGroups.some(group => group.intensity === 'rough' && group.startMin < endMin);
  const isSmoothAfter = followingGroups[1]?.intensity === 'smooth';
  const suffix = isRoughLater ? ', with rough air later' : '';
  return `Then ${INTENSITY_NOUNS[next.intensity]} for ${duration}${isSmoothAfter ? ', and smooth after that' : suffix}.`;
}

/** The first bumpy patch of `groups`: how long, why, and what follows. Empty without one. */
function describeNextPatch(groups: PeriodGroup[], prefix = ''): string {
  const index = groups.findIndex(isBumpy);
  const patch = groups[index];
  const segment = patch?.periods[0];
  if (!patch || !segment?.intensity) {
    return '';
  }
  const duration = formatApproximateDuration(countMinutes(patch));
  const cause = segment.causeText === null ? '' : `, from ${segment.causeText}`;
  return joinSentences(
    capitalizeText(`${prefix}${INTENSITY_NOUNS[segment.intensity]} for ${duration}${cause}.`),
    describeFollowingGroups(groups.slice(index + 1)),
  );
}

function describeSmoothAir(remainingMinutes: number, laterGroups: PeriodGroup[]): RideOutlook {
  const [next] = laterGroups;
  const remaining = formatApproximateDuration(remainingMinutes);
  if (!next) {
    return {
      headline: 'Looking smooth from here to landing',
      text: `${capitalizeText(remaining)} to go. A few small bumps are normal on any flight.`,
    };
  }
  if (isBumpy(next) && remainingMinutes <= BUMP_NOTICE_MINUTES) {
    const subject = next.intensity === 'rough' ? 'Rough air' : 'Bumps';
    return {headline: `${subject} expected in ${remaining}`, text: describeNextPatch(laterGroups)};
  }
  const headline = `Looking smooth for ${remaining}`;
  if (isBumpy(next)) {
    return {headline, text: describeNextPatch(laterGroups, 'Next, ')};
  }
  const gapText = `After that, we have no forecast for ${formatApproximateDuration(countMinutes(next))}.`;
  return {headline, text: joinSentences(gapText, describeNextPatch(laterGroups, 'Later, '))};
}

function describeGap(remainingMinutes: number, laterGroups: PeriodGroup[]): RideOutlook {
  return {
    headline: 'No forecast for this part of the flight',
    text: joinSentences(
      laterGroups.length > 0
        ? `How it will feel is unknown for ${formatApproximateDuration(remainingMinutes)}.`
        : 'How it will feel is unknown from here to landing.',
      describeNextPatch(laterGroups, 'Later, '),
    ),
  };
}

/** The ride at `elapsedMinutes` after takeoff, the next bumpy patch, and what follows it. */
export function describeRide(forecast: Forecast, elapsedMinutes: number): RideOutlook {
  const [current, ...laterGroups] = groupByIntensity(
    listRemainingPeriods(forecast, elapsedMinutes),
  );
  if (!current) {
    return {
      headline: 'That’s as far as the forecast goes',
      text: 'Flights often take a little longer than planned, because of winds or a wait for the runway. Your crew has the latest arrival time.',
    };
  }
  const remainingMinutes = current.endMin - elapsedMinutes;
  if (current.intensity === null) {
    return describeGap(remainingMinutes, laterGroups);
  }
  if (current.intensity === 'smooth') {
    return describeSmoothAir(remainingMinutes, laterGroups);
  }
  const subject = capitalizeText(INTENSITY_NOUNS[current.intensity]);
  return {
    headline: `${subject} for ${formatApproximateDuration(remainingMinutes)}`,
    text: describeFollowingGroups(laterGroups),
  };
}

/** The outlook before the estimated takeoff. */
export function describeStart(forecast: Forecast, takeoff: Takeoff, timeZone: string): RideOutlook {
  const [first] = groupByIntensity(listPeriods(forecast));
  return {
    headline: `Takeoff expected around ${formatAirportTime(takeoff.atMs, timeZone)}`,
    text: first?.intensity
      ? `The flight should begin with ${formatApproximateDuration(countMinutes(first))} of ${INTENSITY_NOUNS[first.intensity]}.`
      : 'We have no forecast for the start of the flight.',
  };
}

export function describePosition({phase, elapsedMinutes}: TimelinePosition): string {
  if (phase !== 'enRoute') {
    return 'Estimated timeline';
  }
  return `Estimate · ${elapsedMinutes > 0 ? `${formatDuration(elapsedMinutes)} in` : 'first minute'}`;
}

export function describeTakeoffBasis({atMs, source}: Takeoff, timeZone: string): string {
  const time = formatAirportTime(atMs, timeZone);
  return source === 'estimate' ? `Assumes takeoff at ${time}` : `Timed from takeoff at ${time}`;
}
