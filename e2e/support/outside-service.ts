import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface OutsideCall {
  method: string;
  /** The address that the server meant, as `https://HOST/PATH`. */
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A loopback stand-in for outside services. Give its `url` to a server as `UPSTREAM_URL`. */
export async function startOutsideService(
  answer: (call: OutsideCall) => Response | undefined | Promise<Response | undefined>,
) {
  const calls: OutsideCall[] = [];
  const server = createServer(async (request, response) => {
    const { method = 'GET', headers } = request;
    const call = {
      method,
      headers,
      url: new URL(`https:/${request.url}`),
      body: await text(request),
    };
    calls.push(call);
    const reply = (await answer(call)) ?? new Response('Not Found', { status: 404 });
    response.writeHead(reply.status, [...reply.headers].flat());
    response.end(Buffer.from(await reply.arrayBuffer()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
