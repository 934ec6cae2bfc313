import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Base64 } from 'js-base64';
import { z } from 'zod';

import { CONTROLS } from '../devices/capabilities';

const PREFIX = 'domaplan://widget/';

const pressSchema = z.union([
  z.object({
    /** `ask` sends only once the owner has agreed. */
    action: z.enum(['send', 'ask']),
    deviceId: z.string(),
    control: z.enum(CONTROLS),
    value: z.union([z.number(), z.boolean(), z.string()]),
  }),
  z.object({ action: z.enum(['retry', 'show']), deviceId: z.string() }),
  z.object({ action: z.literal('setUp') }),
]);

export type WidgetPress = z.infer<typeof pressSchema>;

export function needsScreen({ action }: WidgetPress): boolean {
  return action !== 'send' && action !== 'retry';
}

function signed(payload: string, secret: string): string {
  return `${PREFIX}${payload}/${bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(payload)))}`;
}

/** Any app or web page can open a `domaplan://` link, so a widget's is signed. One that leaks is good for that press alone. */
export function linkTo(press: WidgetPress, secret: string): string {
  return signed(Base64.encodeURL(JSON.stringify(press)), secret);
}

/** Null for a link that was not made with this secret. */
export function pressIn(link: string, secret: string): WidgetPress | null {
  const [payload = ''] = link.slice(PREFIX.length).split('/');
  if (link !== signed(payload, secret)) return null;
  return pressSchema.safeParse(JSON.parse(Base64.decode(payload))).data ?? null;
}
