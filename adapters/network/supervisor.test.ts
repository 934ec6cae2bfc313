import { createEmitter } from '@/lib/emitter';
import { DriverFailure } from '@/services/driver-failure';

import { supervise } from './supervisor';

const RETRY_POLICY = { pingEveryMs: 60_000, firstRetryMs: 5_000, slowestRetryMs: 300_000 };

const createFailingConnect = (code) => jest.fn(() => Promise.reject(new DriverFailure(code)));

/** Subscribes, and waits for the first connection attempt to settle. */
async function startSupervisor(connect) {
  const reconnections = createEmitter();
  const supervisor = supervise({ connectivity: { onReconnect: reconnections.subscribe } }, connect, RETRY_POLICY);
  const unsubscribe = supervisor.subscribe([], { onReport() {}, onAlive() {}, onLost() {} });
  await jest.advanceTimersByTimeAsync(0);
  return { unsubscribe, close: supervisor.close, emitReconnect: reconnections.emit };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('when the network returns', () => {
  it('connects without waiting for the back-off', async () => {
    const connect = createFailingConnect('unreachable');
    const { emitReconnect } = await startSupervisor(connect);
    emitReconnect();
    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('restarts the back-off from its shortest delay', async () => {
    const connect = createFailingConnect('unreachable');
    const { emitReconnect } = await startSupervisor(connect);
    await jest.advanceTimersByTimeAsync(RETRY_POLICY.slowestRetryMs);
    emitReconnect();
    connect.mockClear();
    await jest.advanceTimersByTimeAsync(RETRY_POLICY.firstRetryMs);
    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('pings an open session, whose socket may belong to the previous network', async () => {
    const session = { channel: { closed: new Promise(() => {}) }, ping: jest.fn(), watch: () => () => {} };
    const { emitReconnect } = await startSupervisor(async () => session);
    emitReconnect();
    expect(session.ping).toHaveBeenCalledTimes(1);
  });

  it('does not resend rejected credentials', async () => {
    const connect = createFailingConnect('unauthorized');
    const { emitReconnect } = await startSupervisor(connect);
    emitReconnect();
    expect(connect).toHaveBeenCalledTimes(1);
  });

  it.each(['unsubscribe', 'close'])('does not connect after %s', async (method) => {
    const connect = createFailingConnect('unreachable');
    const supervisor = await startSupervisor(connect);
    supervisor[method]();
    supervisor.emitReconnect();
    expect(connect).toHaveBeenCalledTimes(1);
  });
});
