export const NETWORK_FAULTS = ['silence', 'dropped', 'cut', 'oversized', 'malformed'];

const MEGABYTE = new Uint8Array(1_000_000).fill(32);
const HUGE_FRAME = JSON.stringify({ padding: 'x'.repeat(17_000_000) });
const LOGIN_PAGE = '<html><body>Sign in to the guest network</body></html>';

const SPOILED_FRAMES = {
  cut: (text) => text.slice(0, text.length / 2) || '{',
  oversized: () => HUGE_FRAME,
  malformed: () => LOGIN_PAGE,
};

/** Wraps a `memoryNetwork`, so that every request and socket can be spoiled in the same ways. */
export function faultyNetwork(inner) {
  let fault = null;
  const sockets = new Set();
  const requests = new Set();

  /** Counts as open until its signal aborts, or until the function that it returns is called. */
  function hold(signal, onAbort) {
    const request = {};
    requests.add(request);
    signal.addEventListener('abort', () => requests.delete(request) && onAbort(new Error('aborted')));
    return () => void requests.delete(request);
  }

  function endlessBody(signal) {
    let release;
    return new ReadableStream({
      start: (stream) => void (release = hold(signal, (error) => stream.error(error))),
      pull: (stream) => stream.enqueue(MEGABYTE),
      cancel: () => release(),
    });
  }

  function cutBody(whole) {
    return new ReadableStream({
      start: (stream) => stream.enqueue(new Uint8Array(whole, 0, whole.byteLength >> 1)),
      pull: (stream) => stream.error(new TypeError('terminated')),
    });
  }

  const network = {
    browse: inner.browse,
    fetch: async (url, init) => {
      init.signal.throwIfAborted();
      if (fault === 'silence') return new Promise((_, reject) => hold(init.signal, reject));
      if (fault === 'dropped') throw new TypeError('fetch failed');
      const response = await inner.fetch(url, init);
      if (fault === 'cut') return new Response(cutBody(await response.arrayBuffer()), response);
      if (fault === 'oversized') return new Response(endlessBody(init.signal), response);
      return fault === 'malformed' ? new Response(LOGIN_PAGE, response) : response;
    },
    openSocket: (url, listener, headers) => {
      const onText = (text) =>
        fault === 'silence' || fault === 'dropped' || listener.onText(SPOILED_FRAMES[fault]?.(text) ?? text);
      const socket = inner.openSocket(url, { ...listener, onText }, headers);
      sockets.add(socket);
      if (fault === 'dropped') socket.close();
      return { close: socket.close, send: (text) => fault === 'silence' || socket.send(text) };
    },
  };

  return {
    network,
    openCount: () => inner.openCount() + requests.size,
    /** Null mends the network. */
    inflict: (next) => {
      fault = next;
      if (fault === 'dropped') sockets.forEach((socket) => socket.close());
    },
  };
}
