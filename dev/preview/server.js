import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, createServer, preview } from 'vite';

const HOST = '127.0.0.1';

const BASE_CONFIG = {
  configFile: fileURLToPath(new URL('./vite.config.js', import.meta.url)),
  logLevel: 'warn',
  clearScreen: false,
};

/** Serves the values that the page reads at run time, so one build suits any server. */
function createSettingsPlugin({ serverUrl, getLatestMail = () => null }) {
  const routes = {
    '/preview.json': () => ({
      serverUrl: typeof serverUrl === 'function' ? serverUrl() : serverUrl,
    }),
    '/latest-mail.json': getLatestMail,
  };

  function addRoutes({ middlewares }) {
    for (const [path, getBody] of Object.entries(routes)) {
      middlewares.use(path, (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.setHeader('Cache-Control', 'no-store');
        response.end(JSON.stringify(getBody()));
      });
    }
  }

  return {
    name: 'preview-settings',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}

function describeServer(server) {
  return {
    url: new URL(server.resolvedUrls.local[0]).origin,
    stop: () => server.close(),
  };
}

/** Starts the development server. Resolves to `{ url, stop }`; rejects if `port` is in use. */
export async function startPreviewServer({ port, serverUrl, getLatestMail }) {
  const server = await createServer({
    ...BASE_CONFIG,
    plugins: [createSettingsPlugin({ serverUrl, getLatestMail })],
    server: { host: HOST, port, strictPort: true },
  });
  try {
    await server.listen();
  } catch (error) {
    await server.close();
    throw error;
  }
  return describeServer(server);
}

/** Builds the preview for production, replacing the contents of `outputDirectory`. */
export async function buildPreview(outputDirectory) {
  await build({
    ...BASE_CONFIG,
    build: { outDir: resolve(outputDirectory), emptyOutDir: true },
  });
}

/**
 * Serves a build on an ephemeral port, and resolves to `{ url, stop }`. `serverUrl`
 * may be a function, for an API that needs the preview's `url` before it starts.
 */
export async function servePreviewBuild({
  outputDirectory,
  serverUrl,
  getLatestMail,
}) {
  const server = await preview({
    ...BASE_CONFIG,
    plugins: [createSettingsPlugin({ serverUrl, getLatestMail })],
    build: { outDir: resolve(outputDirectory) },
    preview: { host: HOST, port: 0 },
  });
  return describeServer(server);
}
