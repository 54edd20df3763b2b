import {ConnectionError, ServerError} from 'network/errors';
import createClient, {type Client} from 'openapi-fetch';
import type {AppServices} from 'services/appServices';
import {useSessionStore} from 'stores/sessionStore';
import type {ErrorResponse, paths} from 'types/generated/api';

// Adding a flight can wait for both the flight source and the weather source, 10 s each.
const REQUEST_TIMEOUT_MS = 25_000;

export type ApiClient = Client<paths>;

/** Expo's `fetch` resolves at the headers. This resolves when the whole body has arrived. */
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
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await new Promise((resolve, reject) => {
      // On Android, the read of an interrupted body never settles, even after an abort.
      controller.signal.addEventListener('abort', () =>
        reject(new Error(`the request exceeded ${REQUEST_TIMEOUT_MS} ms`)),
      );
      fetchWholeResponse(services, request, controller.signal).then(resolve, reject);
    });
  } catch (error) {
    throw new ConnectionError(`${request.method} ${request.url} got no response`, {cause: error});
  } finally {
    clearTimeout(timeoutId);
  }
}

async function readServerError(request: Request, response: Response): Promise<ServerError> {
  if (response.headers.get('Content-Type') === 'application/json') {
    return new ServerError((await response.json()) as ErrorResponse);
  }
  const message = `a proxy answered ${request.url} with status ${response.status}`;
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
