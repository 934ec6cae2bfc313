import { mdiHelpCircleOutline } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showTab, useAppNavigation } from '@/lib/navigation';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** For a screen whose device or room was deleted, perhaps on another phone. One that is already leaving stays blank. */
export function GoneScreen({ list }: { list: 'Devices' | 'Zones' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  return (
    <Screen title={t(`shell.sections.${list}`)}>
      {isFocused && (
        <EmptyState icon={mdiHelpCircleOutline} tint="quiet" title={t('common.refused.gone')}>
          <Button label={t('devices.backToList')} onPress={() => showTab(navigation, list)} />
        </EmptyState>
      )}
    </Screen>
  );
}
