import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from '@/components/ui/screen';

import { PreferenceRows } from './preference-rows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.sections.Settings')} leading="menu">
      <ScreenScroll>
        <PreferenceRows />
      </ScreenScroll>
    </Screen>
  );
}
