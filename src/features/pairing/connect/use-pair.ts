import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { haptics } from '@/lib/haptics';
import type { Pairing, SignInInput } from '@/services/device-driver';
import { useHome } from '@/stores/hooks';

import { useFlow } from '../flow/flow-context';
import type { Source } from '../flow/steps';

type Pairer = { pair(input: SignInInput): void; isPairing: boolean };

/** Pairs, keeps the connection and moves on. An answer that comes after the owner has left the step is dropped. */
export function usePair({ definition, repairs }: Source, onFailure: (failure: unknown) => void): Pairer {
  const { t } = useTranslation();
  const { connections } = useHome();
  const flow = useFlow();
  // A home network needs no internet, and the typed secret must not linger in the cache.
  const { mutate, isPending } = useMutation({
    mutationFn: (input: SignInInput) => definition.pair(input),
    networkMode: 'always',
    gcTime: 0,
  });

  async function keep(pairing: Pairing): Promise<void> {
    // After a slip in the address, the links would send their commands to another device.
    if (repairs && repairs.key !== pairing.key) {
      const names = { before: repairs.name, now: pairing.name };
      if (!(await confirm(t('pairing.signIn.other', { returnObjects: true, ...names })))) return;
    }
    const connection = await connections.add(definition.id, pairing, repairs?.id);
    haptics.success();
    if (!repairs) return flow.replace({ name: 'devices', connection, definition });
    showToast({ message: t('pairing.connections.repaired', { name: connection.name }) });
    flow.back();
  }

  return {
    isPairing: isPending,
    pair: (input) => mutate(input, { onSuccess: (pairing) => void keep(pairing).catch(onFailure), onError: onFailure }),
  };
}
