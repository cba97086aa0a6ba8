import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { apiPlugin } from './api/apiPlugin.js';
import { OPEN_API_OPTIONS } from './api/openApi.js';
import { APP_CLIENT } from './auth/clients.js';
import { signInPlugin } from './auth/signInPlugin.js';
import { deskPlugin } from './desk/deskPlugin.js';
import { closeConnectionsOnShutdown } from './http/draining.js';
import { getLoggerOptions } from './http/logging.js';
import {
  NOT_FOUND_PROBLEM,
  handleError,
  sendProblem,
} from './http/problems.js';

// The time allowed to receive a request, which may be a 50 MB import.
const REQUEST_TIMEOUT_MS = 300_000;

/**
 * Resolves to the Fastify app, not yet listening. The caller owns `pool` and
 * `mailer`, and closes them after the app.
 */
export async function buildApp({
  pool,
  mailer,
  publicUrl,
  oauthClients = [APP_CLIENT],
  corsOrigins = [],
  trustProxy = false,
  logger = false,
}) {
  const app = Fastify({
    logger: getLoggerOptions(logger),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    sendProblem(reply, NOT_FOUND_PROBLEM),
  );
  closeConnectionsOnShutdown(app);

  await app.register(swagger, OPEN_API_OPTIONS);
  await app.register(signInPlugin, { pool, mailer, publicUrl, oauthClients });
  await app.register(apiPlugin, { pool, corsOrigins });
  await app.register(deskPlugin, { pool });
  return app;
}
