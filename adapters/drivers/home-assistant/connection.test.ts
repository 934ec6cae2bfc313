import { memoryNetwork } from '../../../dev/stand-ins/network/far-end';
import { HUB_TOKEN, standInHub } from '../../../dev/stand-ins/network/hub';
import { faultyNetwork } from '../../../test/drivers/faulty-network';
import { connect, pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { homeAssistantDriver } from '.';

withFakeTime();

const HOME = '192.168.1.20:8123';
const service = (uuid, ip, txt = {}) => ({
  type: 'home-assistant',
  name: 'Home',
  addresses: [ip],
  port: 8123,
  txt: { uuid, location_name: 'Stand-in home', ...txt },
});

function home() {
  const hub = standInHub();
  const network = memoryNetwork({ [HOME]: hub, 'homeassistant.local:8123': hub, 'home.example.org': hub });
  network.announce([service('ours', '192.168.1.20')]);
  return { hub, network, definition: homeAssistantDriver(network) };
}

async function paired(input = {}) {
  const { hub, network, definition } = home();
  const { driver, reopen, saved, devices } = await connect(definition, { address: HOME, token: HUB_TOKEN, ...input });
  driver.close();
  return { hub, network, saved, readLamp: () => settled(reopen().readState(devices['Reading lamp'])) };
}

describe('pairing', () => {
  test('takes an address and a token as they were pasted', async () => {
    const input = {
      address: ` http://${HOME}/lovelace/0 `,
      token: '"Bearer stand-in-\ntoken" ',
      remoteAddress: 'Home.example.org/',
    };
    expect(await settled(home().definition.pair(input))).toEqual({
      key: 'ours',
      name: 'Stand-in home',
      settings: { address: `http://${HOME}`, remoteAddress: 'https://home.example.org', uuid: 'ours' },
      secret: HUB_TOKEN,
    });
  });

  test.each([
    [{ address: '192.168.1.21' }, 'unreachable', 'address'],
    [{ address: 'http://home.example.org' }, 'insecureAddress', 'address'],
    [{ token: 'stand-in' }, 'unauthorized', 'token'],
    [{ remoteAddress: `http://${HOME}` }, 'insecureAddress', 'remoteAddress'],
    [{ remoteAddress: 'typo.example.org' }, 'unreachable', 'remoteAddress'],
  ])('%j fails as %s, at its field', async (input, code, field) => {
    const pairing = home().definition.pair({ address: HOME, token: HUB_TOKEN, ...input });
    await expect(settled(pairing)).rejects.toMatchObject({ code, field });
  });

  test('what does not greet as a hub is sent nothing', async () => {
    const { network, definition } = home();
    const onText = jest.fn();
    network.hosts.set(HOME, { accept: (peer) => (peer.send('{"hello":"printer"}'), { onText, onClose: jest.fn() }) });
    await expect(settled(definition.pair({ address: HOME, token: HUB_TOKEN }))).rejects.toMatchObject({
      code: 'badReply',
    });
    expect(onText).not.toHaveBeenCalled();
  });

  test('discovery offers hubs at local addresses, by the key that pairing gives', async () => {
    const { network, definition } = home();
    network.announce([
      service('ours', '192.168.1.20'),
      service('outside', '203.0.113.7'),
      service('secure', '192.168.1.9', { internal_url: 'https://ha.example.org:8123' }),
    ]);
    const found = [];
    definition.discover(({ key, input }) => found.push([key, input.address]));
    await pass(0);
    expect(found).toEqual([
      ['ours', `http://${HOME}`],
      ['secure', 'https://ha.example.org:8123'],
    ]);
  });
});

describe('finding the hub again', () => {
  test('it follows the hub to a new address, and the hub that took the old one gets nothing', async () => {
    const { hub, network, saved, readLamp } = await paired();
    const stranger = standInHub();
    network.hosts.set(HOME, stranger).set('192.168.1.77:8123', hub);
    network.announce([service('theirs', '192.168.1.20'), service('ours', '192.168.1.77')]);
    expect(await readLamp()).toMatchObject({ reachable: true });
    expect(saved.at(-1)).toMatchObject({
      settings: { address: 'http://192.168.1.77:8123', uuid: 'ours' },
      secret: HUB_TOKEN,
    });
    expect(stranger.received).toEqual([]);
  });

  test('a claim to be the hub counts for nothing while the hub is still in its place', async () => {
    const { network, readLamp } = await paired();
    const pretender = standInHub();
    network.hosts.set('192.168.1.66:8123', pretender);
    network.announce([service('ours', '192.168.1.66'), service('ours', '192.168.1.20')]);
    await readLamp();
    expect(pretender.received).toEqual([]);
  });

  test.each([HOME, 'homeassistant.local:8123'])('a friend’s hub at %s never gets the token', async (address) => {
    const friend = standInHub();
    const visit = ({ network, readLamp }) => {
      network.hosts.set(address, friend);
      network.announce([service('theirs', '192.168.1.20')]);
      return readLamp();
    };
    await expect(visit(await paired({ address }))).rejects.toThrow(/token was not sent/);
    expect(await visit(await paired({ address, remoteAddress: 'home.example.org' }))).toMatchObject({
      reachable: true,
    });
    expect(friend.received).toEqual([]);
  });

  test('away from home it uses the second address, and keeps the first', async () => {
    const { network, saved, readLamp } = await paired({ remoteAddress: 'home.example.org' });
    network.hosts.delete(HOME);
    network.announce([]);
    expect(await readLamp()).toMatchObject({ reachable: true });
    expect(saved).toHaveLength(1);
  });

  test('at home, it still connects when mDNS and the internet are silent', async () => {
    const { network, readLamp } = await paired({ remoteAddress: 'home.example.org' });
    network.hosts.set('home.example.org', { accept: () => ({ onText: jest.fn(), onClose: jest.fn() }) });
    network.announce([]);
    expect(await readLamp()).toMatchObject({ reachable: true });
  });
});

describe('a hub that comes and goes', () => {
  async function watched() {
    const { hub, network } = home();
    const faulty = faultyNetwork(network);
    const { driver, devices } = await connect(homeAssistantDriver(faulty.network), { address: HOME, token: HUB_TOKEN });
    const lamp = devices['Reading lamp'];
    const heard = watch(driver, [lamp]);
    await pass(0);
    return { hub, driver, lamp, heard, inflict: faulty.inflict };
  }

  test('it vouches for quiet devices, and notices silence within 40 s', async () => {
    const { heard, inflict } = await watched();
    await pass(60_000);
    expect([heard.alive, heard.reports.length]).toEqual([2, 1]);
    inflict('silence');
    await pass(40_000);
    expect(heard.failures.map(({ code }) => code)).toEqual(['timeout']);
  });

  test('a change during an outage arrives afterwards, and a command from it never does', async () => {
    const { hub, driver, lamp, heard, inflict } = await watched();
    inflict('dropped');
    await expect(settled(driver.send(lamp, 'brightness', 5))).rejects.toMatchObject({ code: 'unreachable' });
    hub.set('light.reading_lamp', 'off');
    inflict(null);
    await pass(5_000);
    expect([heard.last().values, hub.calls]).toEqual([{ on: false }, []]);
  });

  test('a revoked token is offered once', async () => {
    const { hub, heard } = await watched();
    hub.received.length = 0;
    hub.hangUp('another-token');
    await pass(600_000);
    expect(hub.received).toHaveLength(1);
    expect(heard.failures.at(-1).advice.en).toMatch(/no longer accepts the token/);
  });
});
