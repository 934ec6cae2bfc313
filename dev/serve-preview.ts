import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { serveCloud } from './stand-ins/cloud/serve';

/** Serves what `npm run build:preview` made. Port 0 picks a free one. */
export async function servePreview(port: number): Promise<Server> {
  const server = createServer(sirv(path.join(__dirname, 'dist'), { single: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

if (require.main === module) {
  const port = Number(new URL(process.argv[2] ?? '').port);
  void serveCloud(port).then(() => servePreview(port));
}
