import {ConnectionError, ServerError} from 'network/errors';
import createClient, {type Client} from 'openapi-fetch';
import type {AppServices} from 'services/appServices';
import {useSessionStore} from 'stores/sessionStore';
import type {ErrorResponse, paths} from 'types/generated/api';

// Adding a flight can wait for both the flight source and the weather source, 10 s each.
const REQUEST_TIMEOUT_MS = 25_000;

export type ApiClient = Client<paths>;

async function fetchWithTimeout(services: AppServices, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await services.fetch(request, {signal: controller.signal});
  } catch (error) {
    throw new ConnectionError(`${request.method} ${request.url} got no response`, {cause: error});
  } finally {
    clearTimeout(timeoutId);
  }
}

async function readServerError(response: Response): Promise<ServerError> {
  if (response.headers.get('Content-Type') === 'application/json') {
    return new ServerError((await response.json()) as ErrorResponse);
  }
  const message = `a proxy answered ${response.url} with status ${response.status}`;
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
    async onResponse({response}) {
      if (response.ok) {
        return;
      }
      const error = await readServerError(response);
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
    throw new ConnectionError(`${response.url} answered without a body`);
  }
  return data;
}
