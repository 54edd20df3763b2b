import type {ArticleId} from 'content/articleIds';
import {ARTICLE_ID_BY_CAUSE} from 'content/causeArticles';
import type {Forecast, Segment} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {countMinutes, isBumpy} from 'utils/forecast/forecastPeriods';
import {
  describeRide,
  formatApproximateDuration,
  listRemainingPeriods,
  type RideOutlook,
} from 'utils/inFlight/inFlightText';

/** A patch this near in time can be the one that is felt, since the timeline is an estimate. */
const TIMING_TOLERANCE_MINUTES = 15;

export const CREW_RESPONSE_TEXT =
  'Bumps are a routine part of flying. Crews usually turn on the seat belt sign, and may change speed or altitude to find calmer air.';

const UNKNOWN_BUMPS: RideOutlook = {
  headline: 'We have no forecast for these bumps',
  text: 'Their cause and length are unknown to us. Most patches pass within minutes, and some last longer.',
};

const POST_FORECAST_BUMPS: RideOutlook = {
  headline: 'Bumps are common late in a flight',
  text: 'Our forecast has ended, so their cause is unknown. Lower down, wind and rising warm air often make the last minutes bumpy.',
};

const UNFORECAST_BUMPS: RideOutlook = {
  headline: 'These bumps weren’t in the forecast',
  text: 'That’s common: many patches of uneven air are too small for a weather model to see. Most pass within minutes, and some last longer.',
};

function findNearestPatch(forecast: Forecast, elapsedMinutes: number): Segment | undefined {
  function countMinutesAway({startMin, endMin}: Segment): number {
    return Math.max(startMin - elapsedMinutes, elapsedMinutes - endMin);
  }
  return forecast.segments
    .filter(segment => isBumpy(segment) && countMinutesAway(segment) <= TIMING_TOLERANCE_MINUTES)
    .sort((first, second) => countMinutesAway(first) - countMinutesAway(second))[0];
}

function describeCause({causeText}: Segment): string {
  return `The likely cause is ${causeText ?? 'uneven air'}.`;
}

/** The answer to "It’s bumpy now". */
export function explainBumps(forecast: Forecast | null, elapsedMinutes: number): RideOutlook {
  if (forecast && elapsedMinutes >= forecast.airborneMinutes) {
    return POST_FORECAST_BUMPS;
  }
  const current = forecast && listRemainingPeriods(forecast, elapsedMinutes)[0];
  if (!forecast || !current?.intensity) {
    return UNKNOWN_BUMPS;
  }
  if (isBumpy(current)) {
    const {headline, text} = describeRide(forecast, elapsedMinutes);
    return {
      headline: 'Bumps were forecast here',
      text: `${describeCause(current)} Expect ${headline.toLowerCase()}. ${text}`,
    };
  }
  const patch = findNearestPatch(forecast, elapsedMinutes);
  if (!patch) {
    return UNFORECAST_BUMPS;
  }
  const timing = patch.startMin > elapsedMinutes ? 'early' : 'late';
  const duration = formatApproximateDuration(countMinutes(patch));
  return {
    headline: 'Bumps were forecast near here',
    text: `This may be the ${patch.intensity} patch, a little ${timing}. ${describeCause(patch)} It was forecast to last ${duration}.`,
  };
}

/** Two explainers: for the phase of the flight, the next bumps or the storms, else general ones. */
export function selectExplainers(forecast: Forecast | null, elapsedMinutes: number): ArticleId[] {
  if (!forecast) {
    return ['turbulence', 'wingFlex'];
  }
  const cause = forecast.segments.find(
    segment => isBumpy(segment) && segment.endMin > elapsedMinutes,
  )?.cause;
  const isDescending = elapsedMinutes >= forecast.airborneMinutes - RULES.rampMinutes;
  const hasStormAhead = forecast.storms?.some(storm => storm.endMin > elapsedMinutes);
  const candidates: (ArticleId | null)[] = [
    elapsedMinutes < RULES.rampMinutes || isDescending ? 'sounds' : null,
    cause ? ARTICLE_ID_BY_CAUSE[cause] : null,
    isDescending ? 'circling' : null,
    hasStormAhead ? 'stormAvoidance' : null,
    'wingFlex',
    'turbulence',
  ];
  return [...new Set(candidates.filter(articleId => articleId !== null))].slice(0, 2);
}
