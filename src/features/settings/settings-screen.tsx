import {
  mdiClockOutline,
  mdiExitToApp,
  mdiHomeSearchOutline,
  mdiInformationOutline,
  mdiStarFourPointsOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOpenUpgrade } from '@/components/premium/use-premium';
import { SyncRows } from '@/components/sync';
import { Column, Columns } from '@/components/ui/columns';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useLanguage } from '@/lib/i18n';
import { useHasTwoColumns } from '@/lib/layout';
import { useAppNavigation } from '@/lib/navigation';
import { useSession } from '@/stores/hooks';

import { PreferenceRows } from './preference-rows';
import { DeletePropertyRow, PropertyRows } from './property-rows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const hasTwoColumns = useHasTwoColumns();
  const openUpgrade = useOpenUpgrade();
  const { homes, entitlement } = useSession();
  const isDemo = useStore(homes.state, ({ demo }) => demo !== null);
  const isPremium = useStore(entitlement.state, ({ premium }) => premium);
  return (
    <Screen title={t('shell.sections.Settings')} leading="menu">
      <ScreenScroll className={hasTwoColumns ? 'max-w-[1040px]' : undefined}>
        <Columns>
          <Column>
            <PropertyRows />
            <PreferenceRows />
            {!isDemo && <SyncRows />}
          </Column>
          <Column>
            <RowGroup title="Domaplan">
              <Row
                icon={mdiStarFourPointsOutline}
                tint="tintEnergy"
                label={t('shell.premium')}
                value={t(isPremium ? 'shell.settings.unlocked' : 'shell.settings.free')}
                onPress={() => openUpgrade()}
              />
              {isDemo ? (
                <Row
                  icon={mdiExitToApp}
                  tint="tintMower"
                  label={t('shell.demo.exit')}
                  detail={t('shell.demo.backHome')}
                  onPress={homes.leaveDemo}
                />
              ) : (
                <Row
                  icon={mdiHomeSearchOutline}
                  tint="tintMower"
                  label={t('shell.demo.try')}
                  onPress={() => void homes.enterDemo(language)}
                />
              )}
              <Row
                icon={mdiInformationOutline}
                tint="tintSpa"
                label={t('shell.about.title')}
                onPress={() => navigation.navigate('About')}
              />
              <Row
                icon={mdiClockOutline}
                tint="tintThermostat"
                label={t('shell.settings.automation')}
                detail={t('scenarios.whileOpen')}
              />
            </RowGroup>
            {!isDemo && <DeletePropertyRow />}
          </Column>
        </Columns>
      </ScreenScroll>
    </Screen>
  );
}
