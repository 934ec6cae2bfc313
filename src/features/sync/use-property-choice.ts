import { create } from 'zustand';

import { useHomeView } from '@/stores/hooks';

const usePostponed = create<{ propertyIds: string | null }>(() => ({ propertyIds: null }));

type PropertyChoice = { isNeeded: boolean; isAsking: boolean; ask(): void; postpone(): void };

/** The question of which property to use. Put off, it returns at the next launch, or when the properties change. */
export function usePropertyChoice(): PropertyChoice {
  const properties = useHomeView((view) => view.properties);
  const propertyIds = properties.map(({ id }) => id).join();
  const isPostponed = usePostponed((postponed) => postponed.propertyIds === propertyIds);
  const isNeeded = properties.length > 1;
  return {
    isNeeded,
    isAsking: isNeeded && !isPostponed,
    ask: () => usePostponed.setState({ propertyIds: null }),
    postpone: () => usePostponed.setState({ propertyIds }),
  };
}
