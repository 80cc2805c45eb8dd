import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface AnalyticsRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: { installId: string; events: { screen: string; event: string }[] };
  /** Stays open until the test ends it. */
  response: ServerResponse;
}

/** Starts a loopback endpoint that hands each request to the test to answer. */
export async function startAnalyticsServer() {
  const requests: AnalyticsRequest[] = [];
  const requestEmitter = new EventEmitter();
  let nextIndex = 0;

  const server = createServer(async (request, response) => {
    const bodyText = await text(request).catch(() => null);
    if (bodyText === null) return;
    requests.push({ url: request.url, headers: request.headers, body: JSON.parse(bodyText), response });
    requestEmitter.emit('request');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/usage`,
    requests,
    async waitForRequest(): Promise<AnalyticsRequest> {
      if (nextIndex === requests.length) await once(requestEmitter, 'request');
      return requests[nextIndex++]!;
    },
    /** Resolves once the next new connection has been reset, before any of its request is read. */
    refuseNextConnection: () =>
      new Promise<void>(resolve =>
        server.prependOnceListener('connection', socket => {
          socket.resetAndDestroy();
          resolve();
        }),
      ),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
