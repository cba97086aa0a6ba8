import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards to `smtpUrl`. While stalled, it accepts connections and says nothing. */
export async function startSmtpProxy(smtpUrl) {
  const { hostname, port } = new URL(smtpUrl);
  const stalledSockets = [];
  let isStalled = false;

  function forwardSocket(socket) {
    pipeline(socket, connect(port, hostname), socket, () => {});
  }

  const server = createServer(socket => {
    if (isStalled) {
      stalledSockets.push(socket);
    } else {
      forwardSocket(socket);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${server.address().port}`,
    getStalledCount: () => stalledSockets.length,
    stallConnections() {
      isStalled = true;
    },
    resumeConnections() {
      isStalled = false;
      stalledSockets.splice(0).forEach(forwardSocket);
    },
    stop: () => server.close(),
  };
}
