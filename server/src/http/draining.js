/**
 * Node closes only the connections that are idle when shutdown starts. This
 * closes the others after their response, not at the keep-alive timeout.
 */
export function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
