import { useCallback } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';

import { readJson, writeCache } from '@/lib/storage';
import { useHome } from '@/stores/hooks';

const useChoices = create<Record<string, string>>(() => ({}));

/** A choice of how to look at this home's plan. It stays on this phone. */
export function useRemembered<T extends string>(
  name: string,
  schema: z.ZodType<T>,
): [T | undefined, (value: T) => void] {
  const { storage, instanceId } = useHome();
  const key = `plan/${name}`;
  const chosen = useChoices((choices) => choices[instanceId + key] as T | undefined);
  const choose = useCallback(
    (value: T) => {
      writeCache(storage, key, value);
      useChoices.setState({ [instanceId + key]: value });
    },
    [storage, instanceId, key],
  );
  return [chosen ?? readJson(storage, key, schema), choose];
}
