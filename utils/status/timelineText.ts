// The wording of each status event in the Pro timeline.
import type {Tone} from 'theme/colors';
import type {Airport, FlightSummary, TimelineEvent} from 'types/generated/api';
import type {TitledText} from 'types/text';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {describeTimeShift, formatTimeBeside} from 'utils/status/statusText';
import {capitalizeText} from 'utils/text';

interface EventText extends TitledText {
  tone: Tone;
}

export type TimelineEntry = TimelineEvent & EventText;

function describeAssignment(noun: string, event: TimelineEvent, airport: Airport): EventText {
  const {oldValue, newValue} = event;
  return oldValue === null
    ? {title: `${noun} ${newValue} assigned`, text: `In ${airport.city}`, tone: 'primary'}
    : {title: `${noun} changed to ${newValue}`, text: `Was ${oldValue}`, tone: 'moderate'};
}

function describeDelay(event: TimelineEvent, {timeZone}: Airport): EventText {
  const oldTime = event.oldValue ?? event.newValue;
  const shift = describeTimeShift(oldTime, event.newValue);
  const verb = event.airportRole === 'arrival' ? 'Arriving' : 'Leaving';
  return {
    title: `${verb} ${shift?.label ?? 'at a new time'}`,
    text: `Now ${formatTimeBeside(event.newValue, oldTime, timeZone)}`,
    tone: shift?.tone ?? 'primary',
  };
}

function describeDivertEvent(event: TimelineEvent, flight: FlightSummary): EventText {
  const {divertedTo, destination} = flight;
  const airportName = event.newValue === divertedTo?.iata ? divertedTo.city : event.newValue;
  return {
    title: `Diverted to ${airportName || 'another airport'}`,
    text: `Instead of ${event.oldValue ?? destination.iata}`,
    tone: 'moderate',
  };
}

function describeEvent(
  event: TimelineEvent,
  flight: FlightSummary,
  arrivalAirport: Airport,
): EventText {
  const isArrival = event.airportRole === 'arrival';
  const airport = isArrival ? arrivalAirport : flight.origin;
  switch (event.kind) {
    case 'gate':
    case 'terminal': {
      const noun = isArrival ? `Arrival ${event.kind}` : capitalizeText(event.kind);
      return describeAssignment(noun, event, airport);
    }
    case 'belt':
      return describeAssignment('Baggage belt', event, airport);
    case 'delay':
      return describeDelay(event, airport);
    case 'divert':
      return describeDivertEvent(event, flight);
    case 'cancel':
      return {title: 'Flight canceled', text: 'Your airline can help rebook', tone: 'moderate'};
    case 'board': {
      const text = flight.gateDep ? `Gate ${flight.gateDep}` : `In ${airport.city}`;
      return {title: 'Boarding', text, tone: 'primary'};
    }
    case 'depart':
      return {title: 'Left the gate', text: `In ${airport.city}`, tone: 'primary'};
    case 'takeoff':
      return {title: 'Took off', text: `From ${airport.city}`, tone: 'primary'};
    case 'land':
      return {title: 'Landed', text: `In ${arrivalAirport.city}`, tone: 'smooth'};
  }
}

/** `events` are newest first. Those before a diversion refer to the planned destination. */
export function listTimelineEntries(
  events: TimelineEvent[],
  flight: FlightSummary,
): TimelineEntry[] {
  const diversionIndex = events.findIndex(({kind}) => kind === 'divert');
  return events.map((event, index) => {
    const precedesDiversion = diversionIndex >= 0 && index > diversionIndex;
    const arrivalAirport = precedesDiversion ? flight.destination : getArrivalAirport(flight);
    return {...event, ...describeEvent(event, flight, arrivalAirport)};
  });
}
