import type { Device, Integration } from '@domaplan/records';

import { failureMessage } from '@/components/feedback/messages';
import { applyOrExplain } from '@/components/feedback/use-edit';
import { typeName } from '@/components/devices/kinds';
import { showToast } from '@/components/ui/toast';
import { placeByRoom } from '@/domain/pairing/place-by-room';
import type { Change } from '@/domain/records/change';
import { fitName } from '@/domain/records/name';
import { haptics } from '@/lib/haptics';
import type { FoundDevice } from '@/services/device-driver';
import type { Home } from '@/stores/home';

type Pair = { deviceId: string; found: FoundDevice };

/** Ties the plan's devices to those of one connection. Where a save is refused, it says why and gives null or false. */
export type Linker = {
  /** Each goes to the room that its `room` names, or to the tray. Gives the new ids. */
  add(chosen: readonly FoundDevice[]): string[] | null;
  replace(pair: Pair): boolean;
  /** Only links: the records belong to every phone, and stay as they are. */
  setUp(pairs: readonly Pair[]): boolean;
};

export function createLinker(
  { records, connections, newId }: Home,
  connectionId: string,
  integration: Integration,
): Linker {
  const hardwareOf = ({ capabilities, traits, fingerprint }: FoundDevice): Partial<Device> => ({
    integration,
    capabilities,
    traits,
    fingerprint,
  });

  function save(pairs: readonly Pair[], changes: readonly Change[]): boolean {
    const undo = applyOrExplain(records, changes);
    if (!undo) return false;
    try {
      connections.link(pairs.map(({ deviceId, found }) => ({ deviceId, connectionId, handle: found.handle })));
    } catch (error) {
      applyOrExplain(records, undo);
      showToast({ message: failureMessage(error), isError: true });
      return false;
    }
    haptics.success();
    return true;
  }

  return {
    setUp: (pairs) => save(pairs, []),
    replace: (pair) => save([pair], [{ type: 'device', id: pair.deviceId, fields: hardwareOf(pair.found) }]),
    add: (chosen) => {
      const view = records.view.getState();
      const places = placeByRoom(
        view,
        chosen.map(({ room }) => room),
      );
      const pairs = chosen.map((found) => ({ deviceId: newId(), found }));
      const changes = pairs.map(({ deviceId, found }, at): Change => {
        // Devices are listed by age, so each gets a millisecond of its own.
        const createdAt = new Date(Date.now() + at).toISOString();
        const name = fitName(found.name) || typeName(found);
        const fields = {
          ...hardwareOf(found),
          ...places[at],
          propertyId: view.property?.id,
          name,
          kind: found.kind,
          createdAt,
        };
        return { type: 'device', id: deviceId, fields };
      });
      return save(pairs, changes) ? pairs.map(({ deviceId }) => deviceId) : null;
    },
  };
}
