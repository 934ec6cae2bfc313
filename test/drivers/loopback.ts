import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

import { HUB_TOKEN, standInHub } from '../../dev/stand-ins/network/hub';

const asFarRequest = ({ method, url, headers }, body = '') => ({
  method,
  url: new URL(url, `http://${headers.host}`),
  headers: new Headers(headers),
  body,
});

/** Serves a stand-in on a free loopback port. Like a real device, it sends no CORS headers. */
export async function serveOnLoopback(farEnd) {
  let isSilent = false;
  const server = createServer(async (request, response) => {
    const { status, headers, body } = farEnd.answer(asFarRequest(request, await text(request)));
    if (!isSilent) response.writeHead(status, headers).end(body);
  });
  const sockets = new WebSocketServer({ server });
  sockets.on('connection', (socket, request) => {
    const peer = { send: (frame) => isSilent || socket.send(frame), close: () => socket.close() };
    const far = farEnd.accept(peer, asFarRequest(request));
    if (!far) return socket.terminate();
    socket.on('message', (frame) => isSilent || far.onText(String(frame)));
    socket.on('close', far.onClose);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...farEnd,
    address: `127.0.0.1:${server.address().port}`,
    socketCount: () => sockets.clients.size,
    /** Sockets stay open, and nothing passes either way. */
    setSilent: (silent) => void (isSilent = silent),
    stop: async () => {
      farEnd.hangUp?.();
      sockets.clients.forEach((socket) => socket.terminate());
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** A Home Assistant on loopback. It takes the options of `standInHub`, and has all its methods. */
export async function startHub(options = {}) {
  return { ...(await serveOnLoopback(standInHub(options))), token: options.token ?? HUB_TOKEN };
}
