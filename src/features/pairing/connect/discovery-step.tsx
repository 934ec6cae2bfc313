import { mdiCheckCircle } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/components/controls/words';
import { Icon } from '@/components/ui/icon';
import { ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';
import { useHome } from '@/stores/hooks';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import { driversOf, pairingStep, type StepProps } from '../flow/steps';
import { DriverRows } from '../parts/driver-rows';
import { Headline } from '../parts/headline';
import { driverEmblem, INTEGRATION_EMBLEMS } from '../parts/integrations';
import { Radar } from '../parts/radar';
import { ResultRow } from '../parts/result-row';
import { Tips, useHasWaited } from '../parts/tips';
import { type Hub, useHubs } from '../parts/use-hubs';
import { type Heard, useAnnouncements } from './use-announcements';

function AnnouncementRow({ heard, hubs }: { heard: Heard; hubs: readonly Hub[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const flow = useFlow();
  const { definition, key, name, input, incompatible } = heard;
  const row = { name, emblem: driverEmblem(definition) };
  const connection = hubs.find((hub) => hub.definition === definition && hub.connection.key === key)?.connection;

  if (incompatible)
    return <ResultRow {...row} detail={joinFacts([t('pairing.incompatible'), incompatible[language]])} />;
  if (connection) {
    return (
      <ResultRow
        {...row}
        detail={joinFacts([definition.title[language], t('pairing.state.connected')])}
        trailing={<Icon path={mdiCheckCircle} size={26} color="green" />}
        onPress={() => flow.open({ name: 'devices', connection, definition })}
      />
    );
  }
  return (
    <ResultRow
      {...row}
      detail={definition.title[language]}
      trailing={
        <View className="rounded-full bg-accent px-3.5 py-2">
          <Text variant="control" className="text-on-accent">
            {t('pairing.connect')}
          </Text>
        </View>
      }
      onPress={() => flow.open(pairingStep({ definition, input, name }))}
    />
  );
}

export function DiscoveryStep({ integration }: StepProps<'discovery'>): ReactElement {
  const { t } = useTranslation();
  const flow = useFlow();
  const definitions = driversOf(useHome().drivers, integration);
  const announcements = useAnnouncements(integration);
  const hubs = useHubs();
  const count = announcements.length;
  const isFruitless = useHasWaited() && count === 0;
  const searching = t(isFruitless ? 'pairing.search.nothingYet' : 'pairing.search.running');

  return (
    <StepScreen title={t(`pairing.integration.${integration}`)}>
      <ScreenScroll>
        {definitions.some(({ discover }) => discover) && (
          <>
            <Headline
              title={count > 0 ? t('pairing.search.found', { count }) : searching}
              message={t(count > 0 ? 'pairing.search.goesOn' : 'pairing.search.network')}
            >
              <Radar
                size={216}
                icon={INTEGRATION_EMBLEMS[integration].icon}
                finds={announcements.flatMap(({ definition, incompatible }) =>
                  incompatible ? [] : driverEmblem(definition),
                )}
              />
            </Headline>
            {count > 0 && (
              <View className="gap-2.5">
                {announcements.map((heard) => (
                  <AnnouncementRow key={heard.id} heard={heard} hubs={hubs} />
                ))}
              </View>
            )}
            {isFruitless && <Tips topic="discovery" />}
          </>
        )}
        <DriverRows
          title={t('pairing.search.manual')}
          definitions={definitions}
          onSelect={(definition) => flow.open(pairingStep({ definition, input: {} }))}
        />
      </ScreenScroll>
    </StepScreen>
  );
}
