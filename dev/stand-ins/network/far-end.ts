import { createEmitter } from '@/lib/emitter';

import type { Network, Service, ServiceType, Socket } from '../../../adapters/network/network';

export type FarRequest = { method: string; url: URL; headers: Headers; body: string };
export type FarReply = { status: number; body: string | Uint8Array<ArrayBuffer>; headers?: Record<string, string> };

/** The device's side of a protocol, with no transport: a browser runs it in memory, and tests serve it on loopback. */
export type FarEnd = {
  answer(request: FarRequest): FarReply;
  /** Undefined turns the socket down. */
  accept(peer: Socket, request: FarRequest): { onText(text: string): void; onClose(): void } | undefined;
};

export const jsonReply = (body: unknown, status = 200): FarReply => ({ status, body: JSON.stringify(body) });

type MemoryNetwork = Network & {
  /** By host, with its port. */
  hosts: Map<string, FarEnd>;
  /** Replaces all that is announced over mDNS. */
  announce(services: readonly (Service & { type: ServiceType })[]): void;
  /** Sockets and scans. */
  openCount(): number;
};

const later = (work: () => void): void => void Promise.resolve().then(work);

/** A network on which only these hosts exist. */
export function memoryNetwork(farEnds: Record<string, FarEnd> = {}): MemoryNetwork {
  const hosts = new Map(Object.entries(farEnds));
  const open = new Set<unknown>();
  const announcing = createEmitter();
  let services: Parameters<MemoryNetwork['announce']>[0] = [];

  return {
    hosts,
    openCount: () => open.size,
    announce: (next) => {
      services = next;
      announcing.emit();
    },
    browse: (type, onService) => {
      const tell = (): void => services.forEach((each) => open.has(tell) && each.type === type && onService(each));
      const stop = announcing.subscribe(tell);
      open.add(tell);
      later(tell);
      return () => {
        open.delete(tell);
        stop();
      };
    },
    fetch: async (address, { method = 'GET', headers, body }) => {
      const url = new URL(address);
      const reply = hosts
        .get(url.host)
        ?.answer({ method, url, headers: new Headers(headers), body: String(body ?? '') });
      if (!reply) throw new TypeError('Failed to fetch');
      return new Response(reply.body, reply);
    },
    openSocket: (address, listener, headers) => {
      const url = new URL(address);
      let far: ReturnType<FarEnd['accept']>;
      const whileOpen = (work: () => void): void => later(() => open.has(listener) && work());
      const close = (): void =>
        whileOpen(() => {
          open.delete(listener);
          far?.onClose();
          listener.onClose();
        });
      open.add(listener);
      whileOpen(() => {
        const peer = { close, send: (text: string) => whileOpen(() => listener.onText(text)) };
        far = hosts.get(url.host)?.accept(peer, { method: 'GET', url, headers: new Headers(headers), body: '' });
        if (far) listener.onOpen();
        else close();
      });
      return { close, send: (text) => whileOpen(() => far?.onText(text)) };
    },
  };
}
