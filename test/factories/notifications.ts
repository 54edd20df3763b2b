import {createFlight, createFlightDetail} from 'test/factories/flights';

const TIME_BY_KIND = {
  preflight: '2027-07-15T16:40:00Z',
  reminder: '2027-07-15T17:40:00Z',
  landed: '2027-07-16T01:05:00Z',
  alert: '2027-07-15T16:00:00Z',
};

/** A message of the flight that `createFlight` builds. */
export function createMessage(kind, overrides = {}) {
  const {flightId = 'flight-1'} = overrides;
  return {
    id: `${flightId}:${kind}`,
    flightId,
    kind,
    state: kind === 'alert' ? 'sent' : 'pending',
    scheduledFor: TIME_BY_KIND[kind],
    title: `Title of ${kind}`,
    body: `Body of ${kind}`,
    ...overrides,
  };
}

/** A flight with a pending preflight report and reminder. */
export function createDetailWithMessages(flightOverrides = {}) {
  const flight = createFlight(flightOverrides);
  const notifications = ['preflight', 'reminder'].map(kind =>
    createMessage(kind, {flightId: flight.id}),
  );
  return createFlightDetail({flight, notifications});
}

export function listKinds(messages) {
  return messages.map(message => message.kind);
}
