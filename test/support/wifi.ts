import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * One phone's Wi-Fi: a loopback relay to a test's own server that can go bad.
 * `down` resets connections, `silent` shows bars and passes nothing, `deadSocket` does that to
 * WebSockets alone, and `lostReplies` delivers each request and then cuts the connection.
 */
export async function startWifi(serverUrl) {
  let target = new URL(serverUrl);
  let mode = 'good';
  const cuts = new Set();

  const relay = createServer(phone => {
    if (mode === 'down') return phone.destroy();
    const server = connect(Number(target.port), target.hostname);
    let isWebSocket = false;
    // TCP never skips bytes, so a connection that has lost some stays dead.
    let isDead = false;
    const passes = () => !(isDead ||= mode === 'silent' || (mode === 'deadSocket' && isWebSocket));
    const cut = () => {
      cuts.delete(cut);
      phone.destroy();
      server.destroy();
    };

    cuts.add(cut);
    phone.on('data', data => {
      isWebSocket ||= /^upgrade: websocket/im.test(data.toString('latin1'));
      if (passes()) server.write(data);
    });
    server.on('data', data => {
      if (mode === 'lostReplies') cut();
      else if (passes()) phone.write(data);
    });
    server.on('end', () => passes() && phone.end());
    server.setNoDelay().on('error', cut);
    phone.setNoDelay().on('error', cut).on('close', cut);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const cutConnections = () => cuts.forEach(cut => cut());
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cutConnections,
    set(nextMode) {
      mode = nextMode;
      if (mode === 'down') cutConnections();
    },
    /** Sends new connections to another server, as a load balancer would. */
    pointAt(url) {
      target = new URL(url);
    },
    async stop() {
      cutConnections();
      await new Promise(resolve => relay.close(resolve));
    },
  };
}
