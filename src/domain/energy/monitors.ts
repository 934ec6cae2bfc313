import type { Device } from '@domaplan/records';

/** Energy monitors, and after them other devices that count their own energy, such as metering plugs. */
export function monitorsOf(devices: readonly Device[]): Device[] {
  const isMonitor = ({ kind }: Device): boolean => kind === 'energyMonitor';
  return [
    ...devices.filter(isMonitor),
    ...devices.filter((device) => !isMonitor(device) && device.capabilities.includes('energyKwh')),
  ];
}
