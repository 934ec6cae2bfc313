import type { CarScreen } from '@/services/car-screen';

export function createCarScreen(): CarScreen | null {
  return {};
}
