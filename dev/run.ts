import { once } from 'node:events';

import { spawnExpo } from '../scripts/expo-cli';
import { publishCanvasKit } from './canvaskit';
import { serveCloud } from './stand-ins/cloud/serve';

async function run(port: number): Promise<void> {
  publishCanvasKit();
  const stopCloud = await serveCloud(port);
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(port), ...process.argv.slice(2)], {
    cwd: __dirname,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  console.log(`Domaplan:  http://localhost:${port}\nStand-ins: http://localhost:${port}/dev`);
  const [code] = await once(expo, 'exit');
  await stopCloud();
  process.exitCode = code ?? 0;
}

void run(Number(process.env.APP_PORT ?? 8081));
