import type { Wish } from '@/domain/devices/wish';
import type { SendReceipt } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import { atMost } from '../../network/waiting';
import type { Entity, ServiceCall } from './entity';
import { profileOf } from './profiles';
import type { HubSession } from './session';
import { TEXTS } from './texts';
import type { TimedRuns } from './timed-runs';

/** Some integrations answer only once the shutter has arrived, and Stop must not wait for that. */
const REFUSAL_WITHIN_MS = 1_500;

function callService(
  session: HubSession,
  entity: Entity,
  { service, data, target = entity }: ServiceCall,
): Promise<unknown> {
  const [name, domain = entity.domain] = service.split('.').reverse();
  return session.ask({
    type: 'call_service',
    domain,
    service: name,
    target: { entity_id: target.id },
    service_data: data,
  });
}

export async function sendWish(session: HubSession, entity: Entity, wish: Wish, runs: TimedRuns): Promise<SendReceipt> {
  // The hub answers such a call with success, and does nothing.
  if (entity.state === 'unavailable') throw new DriverFailure('unreachable', { advice: TEXTS.unavailable });
  const profile = profileOf(entity);
  if (!profile?.describe(entity, session.unit()).capabilities.includes(wish.control))
    throw new DriverFailure('refused');
  const call = profile.call(entity, wish, session.unit());

  // The new state often comes before the answer, so the run is noted first.
  if (wish.control === 'runMinutes') runs.start(entity, Number(wish.value));
  else runs.forget(entity);
  const answer = callService(session, entity, call);
  answer.catch(() => runs.forget(entity));
  if (entity.platform === 'hydrawise') {
    answer.then(() => callService(session, entity, { service: 'homeassistant.update_entity' })).catch(() => undefined);
  }

  if (!call.isSlow) return answer.then(() => 'sent');
  return (
    (await atMost(
      REFUSAL_WITHIN_MS,
      answer.then((): SendReceipt => 'accepted'),
    )) ?? 'sent'
  );
}
