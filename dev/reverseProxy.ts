import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {pipeline, type Duplex} from 'node:stream';

const HOST = '127.0.0.1';

interface ReverseProxy {
  url: string;
  closeProxy: () => void;
}

const ignoreError = (): void => undefined;

function addProxyHeader({
  headers,
}: http.IncomingMessage): http.IncomingHttpHeaders {
  return {...headers, 'x-forwarded-proto': 'https'};
}

/** Stands in for the TLS proxy that the production server requires. */
export async function startReverseProxy(
  getUpstreamPort: () => number,
): Promise<ReverseProxy> {
  const forwardRequest: http.RequestListener = (request, response) => {
    const options = {
      host: HOST,
      port: getUpstreamPort(),
      method: request.method,
      path: request.url,
      headers: addProxyHeader(request),
      agent: false,
    };
    const upstreamRequest = http.request(options, upstreamResponse => {
      const {statusCode = 502, headers} = upstreamResponse;
      response.writeHead(statusCode, headers);
      pipeline(upstreamResponse, response, ignoreError);
    });
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  };

  function forwardUpgrade(request: http.IncomingMessage, socket: Duplex): void {
    const headerLines = Object.entries(addProxyHeader(request)).map(
      ([name, value]) => `${name}: ${String(value)}\r\n`,
    );
    const upstreamSocket = net.connect(getUpstreamPort(), HOST);
    upstreamSocket.write(
      `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
    );
    pipeline(socket, upstreamSocket, socket, ignoreError);
  }

  const server = http
    .createServer(forwardRequest)
    .on('upgrade', forwardUpgrade);
  await once(server.listen(0, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as net.AddressInfo).port}`,
    closeProxy: () => server.close().closeAllConnections(),
  };
}
