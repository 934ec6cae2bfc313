import { failureMessage } from '@/components/feedback/messages';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import type { WidgetPress } from '@/domain/widgets/links';
import { i18n } from '@/lib/i18n';
import type { Home } from '@/stores/home';

export function entranceQuestion(name: string): { title: string; message: string; action: string } {
  return {
    title: i18n.t('devices.entrance.title', { name }),
    message: i18n.t('devices.entrance.message'),
    action: i18n.t('devices.value.move.open'),
  };
}

/** Carries out a widget's press while the app is on screen, where it can ask first and tell of a failure. */
export async function takePress({ commands, records, retry }: Home, press: WidgetPress): Promise<void> {
  if (press.action === 'retry') {
    const failure = await retry(press.deviceId);
    if (failure) showToast({ message: failureMessage(failure), isError: true });
  }
  if (press.action !== 'send' && press.action !== 'ask') return;
  const device = records.view.getState().deviceById.get(press.deviceId);
  if (!device || (press.action === 'ask' && !(await confirm(entranceQuestion(device.name))))) return;
  const result = await commands.send(device.id, press.control, press.value, 'widget');
  if (result.outcome === 'failed') showToast({ message: failureMessage(result.failure), isError: true });
}
