import { memoryNetwork } from '../../../dev/stand-ins/network/far-end';
import { describeContract } from '../../../test/drivers/contract';
import { faultyNetwork, NETWORK_FAULTS } from '../../../test/drivers/faulty-network';
import { connect, pass, settled, withFakeTime } from '../../../test/drivers/harness';
import { cameraDriver } from '.';

const JPEG = new Uint8Array([0xff, 0xd8, 1, 2, 3, 0xff, 0xd9]);
const PAGES = { '/still.jpg': JPEG, '/live.m3u8': '#EXTM3U\n', '/': '<html></html>' };
const LOGIN = { username: 'viewer', password: 'p@ss 100%' };

function start() {
  const camera = { password: LOGIN.password, requests: 0 };
  const answer = ({ url, headers }) => {
    camera.requests++;
    if (headers.get('authorization') !== `Basic ${btoa(`viewer:${camera.password}`)}`) {
      return { status: 401, body: '', headers: { 'www-authenticate': 'Basic realm="camera"' } };
    }
    return url.pathname in PAGES ? { status: 200, body: PAGES[url.pathname] } : { status: 404, body: '' };
  };
  const { network, ...faults } = faultyNetwork(memoryNetwork({ 'cam.local': { answer, accept: () => undefined } }));
  const input = { address: 'cam.local/still.jpg', ...LOGIN };
  return { ...faults, camera, input, definition: cameraDriver(network), revoke: () => (camera.password = 'changed') };
}

describeContract('A camera by address', { start, faults: NETWORK_FAULTS, hasLogin: true });

describe('a camera by address', () => {
  withFakeTime();

  test('takes its login from a pasted address, and keeps every password in the secret alone', async () => {
    const address = ' HTTP://viewer:p%40ss%20100%@cam.local/still.jpg?channel=2&pwd=hunter2 ';
    const { saved, list } = await connect(start().definition, { address });
    expect(JSON.stringify([{ ...saved[0], secret: null }, list])).not.toMatch(/hunter2|viewer|100%/);
  });

  test('tells two channels of a recorder apart, whatever password their addresses hold', async () => {
    const keyOf = async (query) =>
      (await settled(start().definition.pair({ ...LOGIN, address: `cam.local/still.jpg?${query}` }))).key;
    expect(await keyOf('channel=1&pwd=a')).toBe(await keyOf('channel=1&pwd=b'));
    expect(await keyOf('channel=1&pwd=a')).not.toBe(await keyOf('channel=2&pwd=a'));
  });

  test.each([
    ['rtsp://cam.local/stream', /through Home Assistant/],
    ['cam.local', /gives no picture/],
    ['cam.local/nothing', /gives no picture/],
  ])('says what to do about %s', async (address, advice) => {
    await expect(settled(start().definition.pair({ ...LOGIN, address }))).rejects.toThrow(advice);
  });

  test('hands an HLS address to the player with its login', async () => {
    const { driver, list } = await connect(start().definition, { ...LOGIN, address: 'cam.local/live.m3u8' });
    expect(await (await driver.cameraSource(list[0])).openStream()).toEqual({
      uri: 'http://cam.local/live.m3u8',
      headers: { Authorization: `Basic ${btoa('viewer:p@ss 100%')}` },
    });
  });

  test('renews its still while watched, tells of a stall, and asks for nothing once unwatched', async () => {
    const { definition, input, camera, inflict } = start();
    const { driver, list } = await connect(definition, input);
    const seen = [];
    const stop = (await driver.cameraSource(list[0])).watch({
      onFrame: (uri) => seen.push(uri),
      onFailure: ({ code }) => seen.push(code),
    });
    await pass(2_000);
    expect(seen).toEqual(Array(3).fill('data:image/jpeg;base64,/9gBAgP/2Q=='));
    inflict('silence');
    await pass(11_000);
    expect(seen.at(-1)).toBe('timeout');
    inflict(null);
    await pass(4_000);
    expect(seen.at(-1)).toBe(seen[0]);
    stop();
    const { requests } = camera;
    await pass(60_000);
    expect(camera.requests).toBe(requests);
  });
});
