import type { CarScreen } from '@/services/car-screen';

export function standInCarScreen(): CarScreen {
  return {};
}
