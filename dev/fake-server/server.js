import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createFakeBackend } from './backend';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*, Authorization',
  'Access-Control-Allow-Methods': '*',
};

/** Serves the in-memory backend on loopback. `POST /switches` sets its switches. */
export async function startFakeServer({ port = 0, ...backendOptions } = {}) {
  const backend = createFakeBackend(backendOptions);

  async function answerRequest(request) {
    const body = JSON.parse((await text(request)) || 'null');
    if (request.method === 'OPTIONS') return { status: 204 };
    if (request.url === '/switches') return { status: 200, body: Object.assign(backend.switches, body) };
    return backend.handleRequest({
      method: request.method,
      url: request.url,
      authorization: request.headers.authorization,
      body,
    });
  }

  const server = createServer((request, response) =>
    answerRequest(request).then(
      ({ status, body }) =>
        response
          .writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' })
          .end(JSON.stringify(body)),
      () => response.destroy(),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { apiUrl: `http://127.0.0.1:${server.address().port}`, backend, stop: () => server.close() };
}
