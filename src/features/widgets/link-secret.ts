import type { Services } from '@/services/services';

const KEY = 'widget-link-secret';

/** Signs this installation's widget links. A secure store that fails leaves a secret that is good for one run. */
export async function loadLinkSecret({ secrets, newId }: Services): Promise<string> {
  const kept = await secrets.get(KEY).catch(() => null);
  if (kept !== null) return kept;
  const secret = newId();
  await secrets.set(KEY, secret).catch(() => undefined);
  return secret;
}
