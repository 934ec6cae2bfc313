import { execFile } from 'node:child_process';

import { standInShelly } from '../dev/stand-ins/network/shelly';
import { serveOnLoopback, startHub } from '../test/drivers/loopback';

function probe(args, secret = '') {
  const env = { ...process.env, PROBE_SECRET: secret };
  return new Promise((resolve) =>
    execFile(process.execPath, ['--import', 'tsx', 'scripts/probe.ts', ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

let hub, shelly;
beforeAll(
  async () => ([hub, shelly] = await Promise.all([startHub(), serveOnLoopback(standInShelly({ password: 'shed' }))])),
);
afterAll(() => Promise.all([hub.stop(), shelly.stop()]));

test('it prints what a driver sees over a real socket', async () => {
  const [ofHub, ofShelly] = await Promise.all([
    probe(['home-assistant', hub.address], hub.token),
    probe(['shelly', shelly.address], 'shed'),
  ]);
  expect(JSON.parse(ofHub.stdout)).toContainEqual({
    handle: expect.stringContaining('switch.kettle'),
    name: 'Kettle',
    kind: 'plug',
    room: 'Kitchen',
    reachable: true,
    capabilities: ['on', 'powerW', 'energyKwh'],
    values: { on: false, powerW: 0, energyKwh: 41.2 },
  });
  expect(JSON.parse(ofShelly.stdout).map(({ name }) => name)).toEqual(['Garden pump', 'Workshop meter']);
});

test('a failure is one line that holds no secret', async () => {
  const { code, stdout, stderr } = await probe(['home-assistant', hub.address], 'old-token');
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toBe(
    'unauthorized: Home Assistant refused this token. Paste all of it, or create a new one in your profile.\n',
  );
});
