import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo on loopback: no telemetry, no version check and no Bonjour announcement. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

type ExpoOptions = { cwd: string; env?: Record<string, string> };

export function spawnExpo(args: string[], { cwd, env }: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[], options: ExpoOptions): Promise<void> {
  const [code] = await once(spawnExpo(args, options), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
