import {type ApiClient, readBody} from 'network/apiClient';
import {ServerError} from 'network/errors';
import type {FlightRepository} from 'network/flightRepository';
import type {Clock} from 'services/clock';
import {
  deleteGuestFlight,
  readGuestFlight,
  readGuestSummaries,
  writeGuestFlight,
} from 'stores/guestFlightStorage';
import type {StoredRecord} from 'stores/recordStorage';
import type {FlightChanges, FlightDetail} from 'types/generated/api';
import {isFlightListed, isSameLeg} from 'utils/flights/flightSummary';
import {createKeyedQueue} from 'utils/keyedQueue';

async function requireGuestFlight(flightId: string): Promise<StoredRecord<FlightDetail>> {
  const record = await readGuestFlight(flightId);
  if (!record) {
    const message = `no guest flight has the id ${flightId}`;
    throw new ServerError({code: 'notFound', message, field: null});
  }
  return record;
}

/** The device holds the flights. The server only computes their status and forecast. */
export function createGuestFlightRepository(api: ApiClient, clock: Clock): FlightRepository {
  // Without the queue, a slow refresh could overwrite a later change or restore a deleted flight.
  const runInOrder = createKeyedQueue();

  async function refreshFlight(
    detail: FlightDetail,
    changes?: FlightChanges,
  ): Promise<FlightDetail> {
    const refreshedDetail = await readBody(
      api.POST('/guest/flights/refresh', {body: {detail, changes}}),
    );
    await writeGuestFlight(refreshedDetail, clock.getTime());
    return refreshedDetail;
  }

  async function loadFlight(flightId: string): Promise<FlightDetail> {
    const {value: detail} = await requireGuestFlight(flightId);
    return isFlightListed(detail.flight, clock.getTime()) ? refreshFlight(detail) : detail;
  }

  async function updateFlight(flightId: string, changes: FlightChanges): Promise<FlightDetail> {
    const {value: detail, savedAtMs} = await requireGuestFlight(flightId);
    if (changes.schedule || changes.isLanded) {
      return refreshFlight(detail, changes);
    }
    // The notification choice involves no server rule, so it also works offline.
    const notifyEnabled = changes.notifyEnabled ?? detail.flight.notifyEnabled;
    const changedDetail = {...detail, flight: {...detail.flight, notifyEnabled}};
    await writeGuestFlight(changedDetail, savedAtMs);
    return changedDetail;
  }

  return {
    listFlights: readGuestSummaries,
    loadFlight: flightId => runInOrder(flightId, () => loadFlight(flightId)),
    updateFlight: (flightId, changes) =>
      runInOrder(flightId, () => updateFlight(flightId, changes)),
    deleteFlight: flightId => runInOrder(flightId, () => deleteGuestFlight(flightId)),
    async addFlight(request) {
      const detail = await readBody(api.POST('/guest/flights', {body: request}));
      const flights = await readGuestSummaries();
      const existingFlight = flights.find(flight => isSameLeg(flight, detail.flight));
      if (existingFlight) {
        return {detail: (await requireGuestFlight(existingFlight.id)).value, isNew: false};
      }
      await writeGuestFlight(detail, clock.getTime());
      return {detail, isNew: true};
    },
  };
}
