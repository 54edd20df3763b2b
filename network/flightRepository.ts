import type {
  FlightChanges,
  FlightCreateRequest,
  FlightCreateResult,
  FlightDetail,
  FlightSummary,
} from 'types/generated/api';

/** Where flights are kept: in the account on the server, or on the device for a guest. */
export interface FlightRepository {
  listFlights: () => Promise<FlightSummary[]>;
  loadFlight: (flightId: string) => Promise<FlightDetail>;
  addFlight: (request: FlightCreateRequest) => Promise<FlightCreateResult>;
  updateFlight: (flightId: string, changes: FlightChanges) => Promise<FlightDetail>;
  deleteFlight: (flightId: string) => Promise<void>;
}
