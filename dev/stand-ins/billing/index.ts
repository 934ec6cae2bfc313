import type { Billing } from '@/services/billing';

export function standInBilling(): Billing {
  return {};
}
