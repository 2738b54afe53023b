import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** Serves `fetch` on a free loopback port. When it rejects, the connection is cut. */
export async function listen(fetch: (request: Request) => Promise<Response>) {
  const server = createServer(async (incoming, outgoing) => {
    const hangUp = new AbortController();
    outgoing.once('close', () => hangUp.abort());
    try {
      const body = await buffer(incoming);
      const reply = await fetch(
        new Request(url + incoming.url, {
          method: incoming.method,
          headers: incoming.headers as Record<string, string>,
          body: body.length > 0 ? new Uint8Array(body) : undefined,
          signal: hangUp.signal,
        }),
      );
      outgoing.statusCode = reply.status;
      reply.headers.forEach((value, name) => outgoing.setHeader(name, value));
      outgoing.end(Buffer.from(await reply.arrayBuffer()));
    } catch (error) {
      outgoing.destroy(error as Error);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
