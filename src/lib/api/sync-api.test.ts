import { createSyncApi } from './sync-api';

const apiOver = (fetch) => createSyncApi({ url: '', fetch }, async () => ({ token: 'token' }));

it('gives up on a server that never answers', async () => {
  jest.useFakeTimers();
  const silent = (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const outcome = expect(apiOver(silent).readChanges()).rejects.toMatchObject({ code: 'offline' });
  await jest.advanceTimersByTimeAsync(30_000);
  await outcome;
  jest.useRealTimers();
});

it('passes on how long the server asks it to wait', async () => {
  const busy = async () => new Response('Slow down', { status: 429, headers: { 'retry-after': '90' } });
  await expect(apiOver(busy).readChanges()).rejects.toMatchObject({ code: 'server', retryAfterMs: 90_000 });
});

it('takes a captive portal’s page for no answer at all, on every call', async () => {
  const { close, ...calls } = apiOver(async () => new Response('<html>Welcome aboard</html>'));
  for (const call of Object.values(calls)) await expect(call({})).rejects.toMatchObject({ code: 'offline' });
});
