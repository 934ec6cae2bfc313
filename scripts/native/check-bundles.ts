import { readFileSync } from 'node:fs';
import path from 'node:path';

import { check } from './check';

const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_ONLY = /^\/?(dev|test|bench|scripts|server)\/|\.test\.tsx?$/;

type Metadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };

export function checkBundles(folder: string): void {
  const read = (file: string): Buffer => readFileSync(path.join(folder, file));
  const { fileMetadata } = JSON.parse(read('metadata.json').toString()) as Metadata;
  for (const platform of ['ios', 'android'] as const) {
    const { bundle } = fileMetadata[platform];
    const { sources } = JSON.parse(read(`${bundle}.map`).toString()) as { sources: string[] };
    const own = sources.filter((source) => !source.includes('node_modules/'));
    check(`${platform} is Hermes bytecode`, read(bundle).toString('hex', 0, 8), HERMES_MAGIC);
    check(
      `${platform} has the real services`,
      own.some((source) => /^\/?adapters\/services\.ts$/.test(source)),
    );
    check(
      `${platform} has nothing from dev/ or test/`,
      own.filter((source) => DEVELOPMENT_ONLY.test(source)),
      [],
    );
    check(
      `${platform} has only the icons that it uses`,
      sources.filter((source) => source.includes('@mdi/js')),
      [],
    );
  }
}
