import path from 'node:path';

import { loadProjectEnv } from '@expo/env';

import { readReleaseSettings } from '../../adapters/release-settings';
import { runExpo } from '../expo-cli';
import { checkAndroid } from './check-android';
import { checkBundles } from './check-bundles';
import { checkIos } from './check-ios';
import { withPrebuild } from './prebuild';

const ROOT = path.join(__dirname, '../..');
const BUNDLES = path.join(ROOT, 'dist/native');

async function checkProjects(title: string, variables: Record<string, string>): Promise<void> {
  const settings = readReleaseSettings({ ...process.env, ...variables });
  await withPrebuild(ROOT, variables, async (project) => {
    console.log(`\n${title}`);
    checkIos(project, settings);
    await checkAndroid(project, settings);
  });
}

async function build(): Promise<void> {
  loadProjectEnv(ROOT, { mode: 'production' });
  const { appleHome, carPlay, syncUrl } = readReleaseSettings(process.env);
  await checkProjects('With the release settings', {});
  await checkProjects('With every switch the other way', {
    EXPO_PUBLIC_APPLE_HOME: String(!appleHome),
    EXPO_PUBLIC_CARPLAY: String(!carPlay),
    EXPO_PUBLIC_SYNC_URL: syncUrl ? '' : 'https://sync.example.com',
  });
  await runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', BUNDLES], { cwd: ROOT });
  console.log('\nThe release bundles');
  checkBundles(BUNDLES);
  console.log(process.exitCode ? '\nThe native build failed the checks marked ✗.' : '\nThe native build passed.');
}

build().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
