import { jsonReply, memoryNetwork } from '../../../dev/stand-ins/network/far-end';
import { HUSQVARNA_LOGIN, standInHusqvarna } from '../../../dev/stand-ins/network/husqvarna';
import { connect, pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { automowerDriver } from '.';

withFakeTime();

const MINUTE = 60_000;
const [SIGN_IN, API, EVENTS] = Object.keys(standInHusqvarna().hosts);
/** Half of a key's 10,000 a month, so that two phones fit. */
const DAILY_SHARE = 10_000 / 31 / 2;

async function connectAccount() {
  const server = standInHusqvarna();
  const network = memoryNetwork(server.hosts);
  const definition = automowerDriver(network);
  const connection = await connect(definition, { key: ` ${HUSQVARNA_LOGIN.key}\n`, secret: HUSQVARNA_LOGIN.secret });
  return { server, network, definition, mower: connection.list[0], ...connection };
}

test('connecting costs one sign-in and one read, and keeps no part of the login in the clear', async () => {
  const { server, driver, saved, mower } = await connectAccount();
  watch(driver, [mower]);
  await pass(MINUTE);
  expect(server.requests).toEqual(['/v1/oauth2/token', '/v1/mowers']);
  expect(JSON.stringify([{ ...saved[0], secret: null }, mower])).not.toMatch(/stand-in|token/);
});

test('commands go a second apart, and their outcome is pushed', async () => {
  const { server, driver, mower } = await connectAccount();
  const heard = watch(driver, [mower]);
  const receipts = await settled(
    Promise.all(['start', 'pause', 'dock'].map((order) => driver.send(mower, 'mow', order))),
  );
  expect(receipts).toEqual(Array(3).fill('accepted'));
  expect(server.actions).toEqual([
    { type: 'Start', attributes: { duration: 180 } },
    { type: 'Pause' },
    { type: 'ParkUntilNextSchedule' },
  ]);
  expect(heard.reports.map(({ values }) => values.activity)).toEqual(['docked', 'mowing', 'paused', 'returning']);
});

describe('a day stays inside the quota', () => {
  test('with a sleep every two minutes, and a retry every 15 s', async () => {
    const { server, driver, reopen, mower } = await connectAccount();
    driver.close();
    for (let wake = 0; wake < 720; wake++) {
      const woken = reopen();
      watch(woken, [mower]);
      for (let retry = 0; retry < 8; retry++) await Promise.all([woken.readState(mower), pass(15_000)]);
      woken.close();
    }
    expect(server.requests.length).toBeLessThan(DAILY_SHARE);
  });

  test('with a server that fails every read', async () => {
    const { network, driver, mower } = await connectAccount();
    const answer = jest.fn(() => jsonReply({}, 429));
    network.hosts.set(API, { answer });
    const heard = watch(driver, [mower]);
    await pass(24 * 60 * MINUTE);
    expect(answer.mock.calls.length).toBeLessThan(DAILY_SHARE);
    expect(heard.failures.at(-1).code).toBe('quota');
  });
});

test('the token is renewed once its day is over, and saved', async () => {
  const { server, driver, saved, mower } = await connectAccount();
  const heard = watch(driver, [mower]);
  await pass(25 * 60 * MINUTE);
  expect([server.requests.filter((path) => path.endsWith('token')).length, saved.length, heard.failures]).toEqual([
    2,
    2,
    [],
  ]);
});

test('with no events, reads still tell of a mower that drops out', async () => {
  const { server, network, driver, mower } = await connectAccount();
  network.hosts.delete(EVENTS);
  const heard = watch(driver, [mower]);
  server.mowers[0].attributes.metadata.connected = false;
  await pass(11 * MINUTE);
  expect([heard.reports.map(({ reachable }) => reachable), heard.failures]).toEqual([[true, false], []]);
});

test.each([
  ['ERROR', 'MOWING', 'error'],
  ['STOPPED', 'NOT_APPLICABLE', 'error'],
  ['IN_OPERATION', 'CHARGING', 'charging'],
  ['RESTRICTED', 'NOT_APPLICABLE', 'docked'],
  ['IN_OPERATION', 'SOMETHING_NEW', undefined],
])('%s and %s shows as %s', async (state, activity, shown) => {
  const { server, driver, mower } = await connectAccount();
  const heard = watch(driver, [mower]);
  await pass(0);
  server.push({ id: mower.handle, type: 'mower-event-v2', attributes: { mower: { state, activity } } });
  await pass(0);
  expect(heard.last().values).toEqual({ activity: shown, battery: 92 });
});

test('a ghost mower is not listed', async () => {
  const { server, driver } = await connectAccount();
  server.mowers.push({ id: '0-0', attributes: {} });
  await pass(MINUTE);
  expect((await settled(driver.listDevices())).map(({ name }) => name)).toEqual(['Clover']);
});

test('a mistyped repair leaves the working connection alone', async () => {
  const { definition, driver, mower } = await connectAccount();
  await expect(settled(definition.pair({ ...HUSQVARNA_LOGIN, secret: 'typo' }))).rejects.toMatchObject({
    field: 'secret',
  });
  expect(await settled(driver.readState(mower))).toMatchObject({ reachable: true });
});

test.each([
  [jsonReply({ access_token: 'a', expires_in: 9, scope: 'iam:read' }), /Connect the Automower Connect API/],
  [jsonReply({ error: 'invalid_request', error_code: 'simultaneous.logins' }, 400), /quota/],
])('a sign-in that is not about the secret says its own cause', async (reply, message) => {
  const definition = automowerDriver(memoryNetwork({ [SIGN_IN]: { answer: () => reply } }));
  await expect(settled(definition.pair(HUSQVARNA_LOGIN))).rejects.toThrow(message);
});
