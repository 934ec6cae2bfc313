import { mdiCloudLockOutline, mdiCloudOffOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useSession } from '@/stores/hooks';
import type { CloudSync } from '@/stores/sync/sync';

type OwnersCloudProps = { title: string; children: (sync: CloudSync) => ReactElement };

/** Shows a screen that acts on the owner's own data, which is out of reach from inside the demo. */
export function OwnersCloud({ title, children }: OwnersCloudProps): ReactElement {
  const { t } = useTranslation();
  const { sync, homes } = useSession();
  const isDemo = useStore(homes.state, ({ demo }) => demo !== null);
  if (sync && !isDemo) return children(sync);
  return (
    <Screen title={title}>
      <ScreenScroll>
        {sync ? (
          <EmptyState icon={mdiCloudLockOutline} title={t('sync.demo.title')} message={t('sync.demo.message')}>
            <Button label={t('sync.demo.action')} onPress={homes.leaveDemo} />
          </EmptyState>
        ) : (
          <EmptyState icon={mdiCloudOffOutline} tint="quiet" title={t('sync.noServer')} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
