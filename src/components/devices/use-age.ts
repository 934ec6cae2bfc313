import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/format';

import { useNow } from './use-now';

/** How long ago something was, such as "12 min". Null for less than a minute, or never. */
export function useAge(since: number | null): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const minutes = (now - (since ?? now)) / 60_000;
  if (minutes < 1) return null;
  const [unit, amount] =
    minutes < 60
      ? (['minutes', minutes] as const)
      : minutes < 48 * 60
        ? (['hours', minutes / 60] as const)
        : (['days', minutes / (24 * 60)] as const);
  return t(`devices.time.${unit}`, { amount: format.number(Math.floor(amount)) });
}
