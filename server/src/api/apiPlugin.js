import { Refusal, requireRole } from '@brimful/rules';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { findUserByAccessToken } from '../auth/accessTokens.js';
import { addApiHeaders, getBearerToken } from '../http/headers.js';
import {
  UNAUTHENTICATED_PROBLEM,
  UNAVAILABLE_PROBLEM,
} from '../http/problems.js';
import { addChangeRoutes } from './changeRoutes.js';
import { addDetailRoutes } from './detailRoutes.js';
import { addHistoryRoutes } from './historyRoutes.js';
import { addListRoutes } from './listRoutes.js';
import { addSyncRoutes } from './syncRoutes.js';

const MAX_CONNECTION_WAITER_COUNT = 1000;
const PREFLIGHT_CACHE_SECONDS = 7200;

/**
 * Sets `request.session` to `{ user, company }`. A route's config may waive
 * sign-in with `isPublic`, or narrow it with `roles`.
 */
async function authorizeRequest(pool, request) {
  const { isPublic, roles } = request.routeOptions.config;
  if (isPublic) {
    return;
  }
  const token = getBearerToken(request);
  request.session = token && (await findUserByAccessToken(pool, token));
  if (!request.session) {
    throw new Refusal(UNAUTHENTICATED_PROBLEM);
  }
  if (roles) {
    requireRole(request.session.user, roles);
  }
}

async function addPublicRoutes(app, { pool }) {
  const options = { config: { isPublic: true }, schema: { security: [] } };
  app.get('/openapi.json', options, async () => app.swagger());
  app.get('/health', { ...options, logLevel: 'warn' }, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}

/** Every route that the app calls. */
export async function apiPlugin(app, { pool, corsOrigins }) {
  // Response schemas only document: rows are already shaped by their SELECT lists.
  app.setSerializerCompiler(() => body => JSON.stringify(body));
  app.decorateRequest('session', null);
  app.addHook('onRequest', addApiHeaders);
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PATCH'],
      exposedHeaders: ['Brimful-Api', 'Retry-After'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });
  }
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  app.addHook('onRequest', async request => {
    if (pool.waitingCount >= MAX_CONNECTION_WAITER_COUNT) {
      throw new Refusal(UNAVAILABLE_PROBLEM);
    }
    await authorizeRequest(pool, request);
  });

  for (const routes of [
    addPublicRoutes,
    addChangeRoutes,
    addSyncRoutes,
    addListRoutes,
    addDetailRoutes,
    addHistoryRoutes,
  ]) {
    await app.register(routes, { pool });
  }
}
