import { AxiosError } from 'axios';

/** Throw it from a handler to answer with an error status. */
export class Refusal extends Error {
  constructor(status, body = {}) {
    super(`Refused with status ${status}`);
    this.status = status;
    this.body = { code: 'refused', message: 'Refused.', fields: {}, ...body };
  }
}

/** Throw it from a handler to lose the response. */
export class ConnectionFailure extends Error {}

const findHandler = (handlers, route) => {
  for (const [pattern, handler] of Object.entries(handlers)) {
    const match = route.match(new RegExp(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`));
    if (match) return { handler, id: match[1] };
  }
  throw new Refusal(404, { code: 'not_found' });
};

/**
 * Returns an in-memory server. `handlers` maps a route such as 'GET /places/:id' to a response body,
 * or to a function of `{ id, params, body, headers }` that returns one.
 */
export const createFakeServer = (handlers = {}) => {
  const server = {
    handlers: { 'GET /healthz': { status: 'ok' }, 'GET /feed': { items: [] }, ...handlers },
    isReachable: true,
    requests: [],
    /** Returns the requests to `route`, such as 'GET /places', oldest first. */
    getRequests: (route) => server.requests.filter((request) => request.route === route),
    httpAdapter: async (config) => {
      const route = `${config.method.toUpperCase()} ${config.url}`;
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { route, params: config.params ?? {}, body, headers: config.headers };
      try {
        if (!server.isReachable) throw new ConnectionFailure();
        server.requests.push(request);
        const { handler, id } = findHandler(server.handlers, route);
        const data = typeof handler === 'function' ? await handler({ ...request, id }) : handler;
        return { status: 200, headers: {}, data, config };
      } catch (error) {
        const response = error instanceof Refusal ? { status: error.status, data: error.body } : undefined;
        throw new AxiosError(error.message, undefined, config, undefined, response);
      }
    },
  };
  return server;
};
