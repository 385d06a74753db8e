import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the production web build on a free loopback port. */
export async function serveBuild(folder = 'dist') {
  // Without maxAge a browser caches by a file's age, which would favour an older build.
  const server = createServer(sirv(folder, { single: true, maxAge: 3600 }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
