import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer } from './testServer.js';

/** Resolves to startTestServer's result, with all the `routes` it registered. */
export async function startServerWithRouteTable(options) {
  const routes = [];
  function recordRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method: methods, url }) => {
      for (const method of [methods].flat()) {
        routes.push({ method, url, name: `${method} ${url}` });
      }
    });
  }
  subscribe('fastify.initialization', recordRoutes);
  try {
    return { ...(await startTestServer(options)), routes };
  } finally {
    unsubscribe('fastify.initialization', recordRoutes);
  }
}

export function isPublicRoute({ url }) {
  return /^\/(health$|openapi\.json$|oauth\/|sign-in\/|\.well-known\/)/.test(
    url,
  );
}

export function isDeskRoute({ url }) {
  return url.startsWith('/desk/');
}

export function listReadRoutes(routes) {
  return routes.filter(
    route =>
      route.method === 'GET' && !isPublicRoute(route) && !isDeskRoute(route),
  );
}
