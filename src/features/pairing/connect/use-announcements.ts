import type { Integration } from '@domaplan/records';
import { useEffect, useState } from 'react';

import type { Announcement, DriverDefinition } from '@/services/device-driver';
import { useHome } from '@/stores/hooks';

import { driversOf } from '../flow/steps';

export type Heard = Announcement & { id: string; definition: DriverDefinition };

/** What an integration's drivers discover while the screen shows, in the order that it was first heard. */
export function useAnnouncements(integration: Integration): Heard[] {
  const { drivers } = useHome();
  const [heard, setHeard] = useState<ReadonlyMap<string, Heard>>(new Map());
  useEffect(() => {
    const searches = driversOf(drivers, integration).map((definition) =>
      definition.discover?.((announcement) => {
        const id = `${definition.id}/${announcement.key}`;
        setHeard((known) => new Map(known).set(id, { ...announcement, id, definition }));
      }),
    );
    return () => searches.forEach((stop) => stop?.());
  }, [drivers, integration]);
  return [...heard.values()];
}
