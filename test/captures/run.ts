import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const folder = process.argv[2] ?? '';
if (!folder || !['captures', 'plans'].some((part) => existsSync(path.join(folder, part)))) {
  console.error('Usage: npm run test:captures -- DIR, where DIR holds captures/ and plans/.');
  process.exit(2);
}

const checks = readdirSync(__dirname)
  .filter((file) => file.endsWith('.test.ts'))
  .map((file) => path.join(__dirname, file));
const { status } = spawnSync(process.execPath, ['--import', 'tsx', '--test', '--test-reporter=spec', ...checks], {
  stdio: 'inherit',
  env: { ...process.env, CAPTURES_DIR: path.resolve(folder) },
});
process.exit(status ?? 1);
