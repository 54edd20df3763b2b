// The facts and sentences of the Aircraft tab.
import type {FlightDetail, FlightSummary, Units} from 'types/generated/api';
import type {LabeledValue, TitledText} from 'types/text';
import {isAwaitingDeparture} from 'utils/aircraft/inboundLeg';
import {formatDuration} from 'utils/time';
import {FEET_PER_FLIGHT_LEVEL, formatAltitude, formatCount, formatDistance} from 'utils/units';

/** `ageYears` is a difference of calendar years, so 0 and 1 are too coarse to state as numbers. */
function formatAircraftAge(ageYears: number): string {
  if (ageYears < 1) {
    return 'Under a year';
  }
  return ageYears === 1 ? 'About a year' : formatCount(ageYears, 'year');
}

/** The known facts only. */
export function listAircraftFacts({aircraft, aircraftAgeYears}: FlightDetail): LabeledValue[] {
  const facts: LabeledValue[] = [];
  if (aircraft?.reg) {
    facts.push({value: aircraft.reg, label: 'registration'});
  }
  if (aircraftAgeYears !== null) {
    facts.push({value: formatAircraftAge(aircraftAgeYears), label: 'old'});
  }
  if (aircraft?.firstFlightYear) {
    facts.push({value: String(aircraft.firstFlightYear), label: 'first flight'});
  }
  return facts;
}

export function listFlightFacts(flight: FlightSummary, units: Units): LabeledValue[] {
  return [
    {value: formatDistance(flight.distanceKm, units), label: 'direct route'},
    {
      value: formatAltitude(flight.cruiseFl * FEET_PER_FLIGHT_LEVEL),
      label: flight.isCruiseFlEstimated ? 'cruise (estimate)' : 'cruising altitude',
    },
    {value: formatDuration(flight.blockMinutes), label: 'gate to gate'},
  ];
}

export function describeMissingAircraft(flight: FlightSummary, nowMs: number): TitledText {
  if (!flight.hasLiveStatus) {
    return {
      title: 'Your aircraft',
      text: 'We can’t look up the aircraft of a flight you entered yourself. Your booking usually names the type.',
    };
  }
  return isAwaitingDeparture(flight, nowMs)
    ? {
        title: 'Aircraft not assigned yet',
        text: 'Airlines usually choose the aircraft a day or two before departure. Its type and age will appear here.',
      }
    : {title: 'Aircraft not known', text: 'No aircraft was reported for this flight.'};
}
