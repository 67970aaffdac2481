import {once} from 'node:events';
import {createServer} from 'node:http';
import {systemClock} from '../../domain/clock';
import {createNetwork} from './network';
import {sendRequest} from './sendRequest';

let server, network;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  network = createNetwork(
    `http://127.0.0.1:${server.address().port}/vestline/`,
  );
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('a request that gets no response is unreachable after 10 s', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  const response = sendRequest(
    {httpClient: network.httpClient, clock: systemClock},
    {url: '/me', responseKey: 'id'},
  );
  await once(server, 'request');
  jest.advanceTimersByTime(10_000);

  await expect(response).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.stringContaining('timeout of 10000ms'),
  });
});

test("the socket connects below the path of the server's address", async () => {
  const socket = network.openSocket({
    getToken: () => 'token',
    onConnectionChange: jest.fn(),
    onEvent: jest.fn(),
  });
  const [request, connection] = await once(server, 'upgrade');
  socket.closeSocket();
  connection.destroy();

  expect(request.url).toMatch(/^\/vestline\/socket\.io\/\?/);
});
