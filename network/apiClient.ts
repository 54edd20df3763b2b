import {ConnectionError, ServerError} from 'network/errors';
import {runWithTimeout} from 'network/timeout';
import createClient, {type Client} from 'openapi-fetch';
import type {AppServices} from 'services/appServices';
import {useSessionStore} from 'stores/sessionStore';
import type {ErrorResponse, paths} from 'types/generated/api';

// Adding a flight can wait for both the flight source and the weather source, 10 s each.
const REQUEST_TIMEOUT_MS = 25_000;

export type ApiClient = Client<paths>;

/**
 * Reads the body too, so that the timeout covers it. Expo's `fetch` resolves at the headers, and on
 * Android the read of an interrupted body never settles, even after an abort.
 */
async function fetchWholeResponse(
  services: AppServices,
  request: Request,
  signal: AbortSignal,
): Promise<Response> {
  const response = await services.fetch(request, {signal});
  const {status, headers} = response;
  // The constructor rejects even an empty body for status 204.
  return new Response((await response.text()) || null, {status, headers});
}

async function fetchWithTimeout(services: AppServices, request: Request): Promise<Response> {
  try {
    return await runWithTimeout(REQUEST_TIMEOUT_MS, signal =>
      fetchWholeResponse(services, request, signal),
    );
  } catch (error) {
    throw new ConnectionError(`${request.method} ${request.url} got no response`, {cause: error});
  }
}

async function readServerError(request: Request, response: Response): Promise<ServerError> {
  if (response.headers.get('Content-Type') === 'application/json') {
    return new ServerError((await response.json()) as ErrorResponse);
  }
  const message = `${request.url} returned status ${response.status} without a JSON body`;
  return new ServerError({code: 'serviceUnavailable', message, field: null});
}

/** Creates a typed client whose calls reject with a `ServerError` or a `ConnectionError`. */
export function createApiClient(services: AppServices): ApiClient {
  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    fetch: request => fetchWithTimeout(services, request),
  });
  client.use({
    async onRequest({request}) {
      const token = await services.tokenStorage.readToken();
      if (token) {
        request.headers.set('Authorization', `Bearer ${token}`);
      }
    },
    async onResponse({request, response}) {
      if (response.ok) {
        return;
      }
      const error = await readServerError(request, response);
      if (error.code === 'unauthorized' && useSessionStore.getState().account) {
        useSessionStore.setState({isTokenExpired: true});
      }
      throw error;
    },
  });
  return client;
}

/** Returns the body of a call to an endpoint that always sends one. */
export async function readBody<Body>(
  call: Promise<{data?: Body; response: Response}>,
): Promise<Body> {
  const {data, response} = await call;
  if (data === undefined) {
    throw new ConnectionError(`the response with status ${response.status} has no body`);
  }
  return data;
}
