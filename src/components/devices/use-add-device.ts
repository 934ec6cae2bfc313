import { useAppNavigation } from '@/lib/navigation';

import { usePremiumGate } from '../premium/use-premium';

/** What every Add device button does. At the free limit it opens the upgrade sheet. */
export function useAddDevice(): () => void {
  const navigation = useAppNavigation();
  const gate = usePremiumGate();
  return () => gate('devices', () => navigation.navigate('AddDevice'));
}
