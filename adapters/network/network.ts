import type { Unsubscribe } from '@/lib/emitter';
import type { Connectivity } from '@/services/connectivity';

export type SocketListener = {
  onOpen(): void;
  onText(text: string): void;
  /** Also when the socket never opened. */
  onClose(): void;
};

export type Socket = { send(text: string): void; close(): void };

/** Each must be listed in `NSBonjourServices`, as `_<type>._tcp`. */
export type ServiceType = 'home-assistant' | 'shelly' | 'http';

/** What a device says of itself over mDNS. Anyone on the network can say anything. */
export type Service = { name: string; addresses: readonly string[]; port: number; txt: Record<string, string> };

/** The transports that network drivers are handed. Drivers use them through `http.ts` and `channel.ts`. */
export type Network = {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listener: SocketListener, headers?: Record<string, string>): Socket;
  browse(type: ServiceType, onService: (service: Service) => void): Unsubscribe;
  /** Absent in Node, which has no network change events. */
  connectivity?: Connectivity;
  /** Only in a browser, which may show another origin's pictures but not fetch them: a way to wait until one has loaded. */
  imageLoaderFor?(origin: string): ((url: string) => Promise<void>) | undefined;
};

/** Wires up a phone's, a browser's or Node's WebSocket. */
export function listenTo(socket: WebSocket, listener: SocketListener): Socket {
  socket.onopen = listener.onOpen;
  socket.onmessage = ({ data }) => listener.onText(String(data));
  socket.onerror = listener.onClose;
  socket.onclose = listener.onClose;
  return socket;
}
