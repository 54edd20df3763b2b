import {type ApiClient, readBody} from 'network/apiClient';
import type {FlightRepository} from 'network/flightRepository';

export function createAccountFlightRepository(api: ApiClient): FlightRepository {
  return {
    listFlights: async () => (await readBody(api.GET('/flights'))).flights,
    loadFlight: flightId => readBody(api.GET('/flights/{flightId}', {params: {path: {flightId}}})),
    addFlight: request => readBody(api.POST('/flights', {body: request})),
    updateFlight: (flightId, changes) =>
      readBody(api.PATCH('/flights/{flightId}', {params: {path: {flightId}}, body: changes})),
    deleteFlight: async flightId => {
      await api.DELETE('/flights/{flightId}', {params: {path: {flightId}}});
    },
  };
}
