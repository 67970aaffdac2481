import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {text as readText} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {waitUntil} from '../waitUntil';

/** Listens on a free loopback port. */
async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on('connection', socket => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const destroyConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    port: server.address().port,
    destroyConnections,
    closeServer: async () => {
      destroyConnections();
      await once(server.close(), 'close');
    },
  };
}

/** A real SMTP server. `behaviors` maps a recipient to `reject` or `hang`. */
export async function startSmtpServer() {
  const messages = [];
  const behaviors = new Map();
  const attemptedAddresses = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) => {
      attemptedAddresses.push(address);
      const behavior = behaviors.get(address);
      if (behavior !== 'hang') {
        callback(behavior && new Error(`Mailbox ${address} is unavailable`));
      }
    },
    onData: async (stream, {envelope}, callback) => {
      const recipients = envelope.rcptTo.map(({address}) => address);
      messages.push({
        recipients,
        ...(await PostalMime.parse(await readText(stream))),
      });
      callback();
    },
  }).on('error', () => undefined);
  const {port, closeServer} = await listenOnLoopback(smtpServer.server);
  const listMessages = address =>
    messages.filter(({recipients}) => recipients.includes(address));

  /** Removes and returns the oldest message to `address`, once there is one. */
  async function takeMessage(address) {
    await waitUntil(() => expect(listMessages(address)).not.toEqual([]));
    const [message] = messages.splice(
      messages.indexOf(listMessages(address)[0]),
      1,
    );
    return message;
  }

  const takeCode = async address =>
    (await takeMessage(address)).text.match(/^\d{6}$/m)[0];

  return {
    url: `smtp://127.0.0.1:${port}`,
    behaviors,
    attemptedAddresses,
    listMessages,
    takeMessage,
    takeCode,
    confirmEmail: async user => {
      await user.post('/me/email-code');
      return user.post('/me/confirm-email', {code: await takeCode(user.email)});
    },
    closeServer,
  };
}

/**
 * A real HTTP server. `statuses` maps a recipient's id to the response status.
 */
export async function startRelayServer() {
  const requests = [];
  const statuses = new Map();
  const {port, closeServer} = await listenOnLoopback(
    http.createServer(async (request, response) => {
      const rawBody = await readText(request);
      const body = JSON.parse(rawBody);
      requests.push({
        path: request.url,
        headers: request.headers,
        rawBody,
        body,
      });
      response
        .writeHead(statuses.get(body.recipient.id) ?? 204, {
          Location: '/redirected',
        })
        .end();
    }),
  );
  const listRequests = user =>
    requests.filter(({body}) => body.recipient.id === user.id);
  return {
    url: `http://127.0.0.1:${port}/relay`,
    statuses,
    listRequests,
    /**
     * Waits until the requests for `user` have exactly `expectedKinds`, and
     * returns them.
     */
    waitForKinds: (user, expectedKinds) =>
      waitUntil(() => {
        expect(listRequests(user).map(({body}) => body.kind)).toEqual(
          expectedKinds,
        );
        return listRequests(user);
      }),
    closeServer,
  };
}

/** A TCP proxy in front of the database, which a test can make unavailable. */
export async function startDatabaseProxy(databaseUrl) {
  const {hostname, port: databasePort} = new URL(databaseUrl);
  let isAvailable = true;
  const {port, destroyConnections, closeServer} = await listenOnLoopback(
    net.createServer({noDelay: true}, socket => {
      if (!isAvailable) {
        socket.destroy();
        return;
      }
      const upstream = net.connect({
        host: hostname,
        port: Number(databasePort || 5432),
        noDelay: true,
      });
      for (const [source, target] of [
        [socket, upstream],
        [upstream, socket],
      ]) {
        source
          .on('error', () => undefined)
          .on('close', () => target.destroy())
          .pipe(target);
      }
    }),
  );
  return {
    url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${port}`}).href,
    setAvailable: value => {
      isAvailable = value;
      destroyConnections();
    },
    closeServer,
  };
}
