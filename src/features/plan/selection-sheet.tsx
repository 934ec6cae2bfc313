import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickControls } from '@/components/devices/quick-controls';
import { RoundButton } from '@/components/ui/round-button';
import { Sheet } from '@/components/ui/sheet';

import { GroupControls, useSelectionTitle } from './group-controls';
import type { Selecting } from './use-selection';

const GRABBER_HEIGHT = 24;

/** On a phone, the controls of what is picked. */
export function SelectionSheet({ plan }: { plan: Selecting }): ReactElement {
  const { t } = useTranslation();
  const { selection, showsControls, select, openDevice, setCovered } = plan;
  const title = useSelectionTitle(selection);
  const close = (): void => select(null);
  return (
    <Sheet
      bare
      visible={selection !== null && showsControls}
      title={title}
      onClose={close}
      onLayout={({ nativeEvent }) => setCovered(nativeEvent.layout.height + GRABBER_HEIGHT)}
    >
      {selection?.type === 'device' && <QuickControls deviceId={selection.id} onLeave={close} />}
      {selection && selection.type !== 'device' && (
        <GroupControls
          selection={selection}
          onOpen={openDevice}
          onLeave={close}
          closeButton={<RoundButton icon={mdiClose} tone="sunken" label={t('common.close')} onPress={close} />}
        />
      )}
    </Sheet>
  );
}
