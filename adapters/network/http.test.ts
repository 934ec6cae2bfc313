import { jsonReply } from '../../dev/stand-ins/network/far-end';
import { nodeNetwork } from '../../scripts/node-network';
import { serveOnLoopback } from '../../test/drivers/loopback';
import { openChannel } from './channel';
import { requestJson } from './http';

test('nothing unencrypted reaches the transport for an address outside the home', async () => {
  const network = { fetch: jest.fn(), openSocket: jest.fn() };
  const { signal } = new AbortController();
  await expect(requestJson(network, 'http://home.example.org')).rejects.toMatchObject({ code: 'insecureAddress' });
  expect(() => openChannel(network, 'http://203.0.113.7/rpc', { signal })).toThrow('insecureAddress');
  expect([network.fetch.mock.calls, network.openSocket.mock.calls]).toEqual([[], []]);
});

test('a redirect is not followed', async () => {
  const answer = jest.fn(({ url }) =>
    url.pathname === '/' ? { status: 307, headers: { location: '/elsewhere' } } : jsonReply({}),
  );
  const device = await serveOnLoopback({ answer });
  const { status } = await requestJson(nodeNetwork, `http://${device.address}/`).finally(device.stop);
  expect([status, answer.mock.calls.length]).toEqual([307, 1]);
});
