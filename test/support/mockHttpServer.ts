import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Runs a loopback server for the current test file, reset before each test. */
export function setUpMockHttpServer() {
  let handleResponse;
  const mock = {
    url: '',
    requests: [],
    respondWith(status, body) {
      handleResponse = response =>
        response
          .writeHead(status, {
            'content-type': 'application/json',
            connection: 'close',
          })
          .end(JSON.stringify(body));
    },
    dropConnections() {
      handleResponse = response => response.destroy();
    },
    neverRespond() {
      handleResponse = () => {};
    },
  };
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    mock.requests.push({ url, headers, body: await text(request) });
    handleResponse(response);
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mock.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    mock.requests = [];
    mock.respondWith(500, {});
  });
  afterAll(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return mock;
}
