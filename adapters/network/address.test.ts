import fc from 'fast-check';

import { DriverFailure } from '@/services/driver-failure';

import { isLocalHost, parseAddress } from './address';

const parse = (typed) => parseAddress(typed, { defaultPort: 8123, field: 'address' }).href;

test.each([
  ['192.168.1.20', 'http://192.168.1.20:8123/'],
  [' 192,168,1,20 : 8124 ', 'http://192.168.1.20:8124/'],
  ['192.168.001.020', 'http://192.168.1.20:8123/'],
  ['10.0.0.5:80', 'http://10.0.0.5/'],
  ['10.0.0.5:443', 'https://10.0.0.5/'],
  ['HomeAssistant. Local', 'http://homeassistant.local:8123/'],
  ['homeassistant:8123', 'http://homeassistant:8123/'],
  ['HTTP://172.16.0.2:8123/lovelace/0?edit=1', 'http://172.16.0.2:8123/lovelace/0?edit=1'],
  ['ws://hub.lan:8123/api/websocket', 'http://hub.lan:8123/api/websocket'],
  ['fd00::20', 'http://[fd00::20]:8123/'],
  ['[::1]:9000', 'http://[::1]:9000/'],
  ['admin:p@ss@192.168.1.9:81/snap.jpg', 'http://admin:p%40ss@192.168.1.9:81/snap.jpg'],
  ['home.example.org', 'https://home.example.org/'],
  ['home.example.org:8123', 'https://home.example.org:8123/'],
])('%j is %s', (typed, url) => expect(parse(typed)).toBe(url));

test.each([
  '',
  'my hub',
  '192.168.1',
  '192.168.1.300',
  '192.168..1',
  '8123',
  'hub:99999',
  'ftp://hub',
  'http://',
  'a!b',
])('%j is not an address', (typed) =>
  expect(() => parse(typed)).toThrow(expect.objectContaining({ code: 'badAddress', field: 'address' })),
);

test.each([
  'http://home.example.org',
  'http://203.0.113.7',
  'ws://172.32.0.1',
  'http://192.168.1.20.example.org',
  'http://192.168.1.20@example.org',
  'http://hub.local.example.org',
  'http://0xcb007107',
  'http://[::ffff:203.0.113.7]',
])('%s is outside the home, so it must be encrypted', (typed) =>
  expect(() => parse(typed)).toThrow(expect.objectContaining({ code: 'insecureAddress' })),
);

test('any text gives a safe address or a named failure', () => {
  const piece = fc.constantFrom(
    'http://',
    'https://',
    '192.168.',
    '1.',
    '20',
    ':',
    '@',
    '/',
    '\\',
    '.local',
    'a.org',
    '[',
    '#',
  );
  const typed = fc.array(fc.oneof(piece, fc.string({ maxLength: 2 }))).map((pieces) => pieces.join(''));
  const isHandled = (text) => {
    try {
      const { protocol, hostname } = parseAddress(text);
      return protocol === 'https:' || isLocalHost(hostname);
    } catch (error) {
      return error instanceof DriverFailure;
    }
  };
  fc.assert(fc.property(typed, isHandled), { seed: 5, numRuns: 2_000 });
});
