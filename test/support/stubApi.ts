export function createErrorResponse(status, code, field = null) {
  return Response.json({code, message: `stubbed ${code}`, field}, {status});
}

/**
 * An API without a server, for screen tests. `routes` maps "GET /flights" to a JSON body, or to a
 * function of `{query, body}` that returns a JSON body, a `Response` or nothing (204).
 */
export function createStubApi(routes = {}) {
  const requests = [];

  async function answerRequest(request) {
    const url = new URL(request.url);
    const text = await request.text();
    const call = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
    };
    requests.push(call);
    if (!(call.route in routes)) {
      return createErrorResponse(503, 'serviceUnavailable');
    }
    const handler = routes[call.route];
    const result = typeof handler === 'function' ? await handler(call) : handler;
    if (result === undefined) {
      return new Response(null, {status: 204});
    }
    return result instanceof Response ? result : Response.json(result);
  }

  return {url: 'http://api.invalid', fetch: answerRequest, routes, requests};
}
