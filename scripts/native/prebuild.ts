import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../expo-cli';

const COPIED = ['package.json', 'app.config.ts', 'react-native.config.js', 'tsconfig.json', 'modules'];
const LINKED = ['node_modules', 'adapters', 'assets', 'plugins', 'src'];

export type Project = {
  pathOf(file: string): string;
  read(file: string): string;
  /** The folder of each package whose native code the build takes in, by name. */
  linkedPackages(platform: 'ios' | 'android'): Record<string, string>;
  /** The pods of Expo modules, as `use_expo_modules!` resolves them with the Podfile's `exclude` option. */
  resolveExpoPods(): string[];
};

/** The command-line arguments that Expo's CocoaPods script derives from `use_expo_modules!(exclude: [...])`. */
function parseExcludeOption(podfile: string): string[] {
  const packageNames = /use_expo_modules!\(exclude: \[(.+)]\)/.exec(podfile)?.[1]?.match(/[^', ]+/g);
  return packageNames ? ['--exclude', ...packageNames] : [];
}

function openProject(folder: string, variables: Record<string, string>): Project {
  function autolinking<T>(command: string, platform: string, options: string[] = []): T {
    const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, ...options, '--json'];
    return JSON.parse(
      execFileSync(process.execPath, args, { cwd: folder, env: { ...process.env, ...variables }, encoding: 'utf8' }),
    ) as T;
  }

  return {
    pathOf: (file) => path.join(folder, file),
    read: (file) => readFileSync(path.join(folder, file), 'utf8'),
    linkedPackages: (platform) => {
      const modules = autolinking<Record<string, { path: string }>>('search', platform === 'ios' ? 'apple' : platform);
      const { dependencies } = autolinking<{ dependencies: Record<string, { root: string }> }>(
        'react-native-config',
        platform,
      );
      return Object.fromEntries([
        ...Object.entries(modules).map(([name, module]) => [name, module.path]),
        ...Object.entries(dependencies).map(([name, { root }]) => [name, root]),
      ]);
    },
    resolveExpoPods: () => {
      const options = parseExcludeOption(readFileSync(path.join(folder, 'ios/Podfile'), 'utf8'));
      const { modules } = autolinking<{ modules: { pods: { podName: string }[] }[] }>('resolve', 'apple', options);
      return modules.flatMap(({ pods }) => pods.map(({ podName }) => podName));
    },
  };
}

/** Prebuild rewrites package.json and any ios/ and android/ that are there, so it works on a copy. */
export async function withPrebuild(
  root: string,
  variables: Record<string, string>,
  inspect: (project: Project) => Promise<void>,
): Promise<void> {
  const folder = mkdtempSync(path.join(tmpdir(), 'domaplan-prebuild-'));
  try {
    for (const name of COPIED) cpSync(path.join(root, name), path.join(folder, name), { recursive: true });
    for (const name of LINKED) symlinkSync(path.join(root, name), path.join(folder, name), 'junction');
    await runExpo(['prebuild', '--no-install'], { cwd: folder, env: { CI: '1', ...variables } });
    await inspect(openProject(folder, variables));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
