import type { Billing } from '@/services/billing';

export function createBilling(): Billing {
  return {};
}
