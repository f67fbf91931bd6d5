import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './testServer';

/** Starts one server for a Vitest file: `const server = await setUpTestServer()`. */
export async function setUpTestServer(options = {}) {
  const server = await startTestServer(options);
  afterEach(() => {
    server.clock.offsetMs = 0;
  });
  afterAll(() => server.stop());
  return server;
}
