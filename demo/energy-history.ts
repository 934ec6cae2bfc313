import type { EnergyInterval } from '@/services/device-driver';

export function simulatedEnergyHistory(_period: { start: number; end: number }): EnergyInterval[] {
  return [];
}
