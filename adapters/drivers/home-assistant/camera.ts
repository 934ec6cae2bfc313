import { z } from 'zod';

import type { CameraSource } from '@/services/device-driver';

import { readReply } from '../../network/http';
import type { Network } from '../../network/network';
import type { Supervisor } from '../../network/supervisor';
import { httpCameraSource } from '../camera/http-source';
import { supports } from './entity';
import type { HubSession } from './session';

const STREAMS = 2;
const SIGNATURE_SECONDS = 60;
const hubPath = z.string().startsWith('/');

/** Pictures come from addresses that the hub signs, so the token itself never goes over HTTP. */
export async function hubCamera(network: Network, hub: Supervisor<HubSession>, handle: string): Promise<CameraSource> {
  const stillAddress = (): Promise<string> =>
    hub.run(async (session) => {
      const path = `/api/camera_proxy/${(await session.group(handle)).lead.id}`;
      const signed = await session.ask({ type: 'auth/sign_path', path, expires: SIGNATURE_SECONDS });
      return session.address + readReply(z.object({ path: hubPath }), signed).path;
    });

  const openStream: CameraSource['openStream'] = () =>
    hub.run(async (session) => {
      const stream = await session.ask({ type: 'camera/stream', entity_id: (await session.group(handle)).lead.id });
      return { uri: session.address + readReply(z.object({ url: hubPath }), stream).url };
    });

  const { lead, address } = await hub.run(async (session) => ({
    ...(await session.group(handle)),
    address: session.address,
  }));
  const stills = httpCameraSource(network, { url: stillAddress, preload: network.imageLoaderFor?.(address) });
  return supports(lead, STREAMS) ? { ...stills, openStream } : stills;
}
