import type { Device, Scenario } from '@domaplan/records';

import { failureMessage } from '@/components/feedback/messages';
import { isControl } from '@/domain/devices/capabilities';
import { mustAsk } from '@/domain/widgets/quick-actions';
import { i18n } from '@/lib/i18n';
import type { CarScreen } from '@/services/car-screen';
import { failedDevicesMessage } from '@/stores/automation/run-message';
import type { Session } from '@/stores/session';

import { ownerHome } from '../owner-home';
import { entranceQuestion } from '../take-press';
import type { Tile } from '../widget-content';
import { areOutOfReach } from './car-grid';

function tell(car: CarScreen, title: string, message: string): void {
  void car.prompt({ title, message, dismiss: i18n.t('widgets.car.ok') });
}

function askToOpen(car: CarScreen, { name }: Device): Promise<boolean> {
  return car.prompt({ ...entranceQuestion(name), dismiss: i18n.t('common.cancel') });
}

export function tellOutOfReach(car: CarScreen): void {
  tell(car, i18n.t('widgets.car.outOfReach.title'), i18n.t('widgets.car.outOfReach.message'));
}

export async function pressFavorite(session: Session, car: CarScreen, tile: Tile): Promise<void> {
  const { commands, retry } = ownerHome(session);
  const { device, main, status, summary } = tile;
  if (status === 'offline') {
    const failure = await retry(device.id);
    if (failure) tell(car, device.name, failureMessage(failure));
    return;
  }
  if (status === 'unlinked' || !main) return tell(car, device.name, summary);
  if (mustAsk(device, main) && !(await askToOpen(car, device))) return;
  const result = await commands.send(device.id, main.control, main.value, 'car');
  if (result.outcome === 'failed') tell(car, device.name, failureMessage(result.failure));
}

export async function pressScenario(session: Session, car: CarScreen, scenario: Scenario): Promise<void> {
  const home = ownerHome(session);
  if (areOutOfReach(home, [scenario])) return tellOutOfReach(car);
  const { deviceById } = home.records.view.getState();
  for (const { deviceId, control, value } of scenario.actions) {
    const device = deviceById.get(deviceId);
    const opens = device && isControl(control) && mustAsk(device, { control, value });
    if (opens && !(await askToOpen(car, device))) return;
  }
  const { ran, failed } = await session.automation.run(home, scenario.id);
  const failedIds = failed.map(({ deviceId }) => deviceId);
  if (ran) tell(car, scenario.name, failedDevicesMessage(failedIds, deviceById) ?? i18n.t('widgets.car.ran'));
}
