import { type Integration, INTEGRATIONS } from '@domaplan/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { kindOf } from '@/components/devices/kinds';
import { useDeviceAllowance } from '@/components/premium/use-premium';
import { Card } from '@/components/ui/card';
import { Disc } from '@/components/ui/disc';
import { Notice } from '@/components/ui/notice';
import { Row, RowGroup } from '@/components/ui/rows';
import { ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useHome } from '@/stores/hooks';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import { driversOf, integrationStep, type Step } from '../flow/steps';
import { usePermitted } from '../flow/use-permitted';
import { driverEmblem } from '../parts/integrations';
import { useHubs } from '../parts/use-hubs';
import { IntegrationCard } from './integration-card';

export function IntegrationStep(): ReactElement {
  const { t } = useTranslation();
  const { drivers } = useHome();
  const { goal, open } = useFlow();
  const hubs = useHubs();
  const allowance = useDeviceAllowance();
  const permitted = usePermitted();
  const [asking, setAsking] = useState<Integration>();

  function pick(integration: Integration, next: Step): void {
    setAsking(integration);
    void permitted(integration, next).then(open);
  }

  return (
    <StepScreen title={t(`pairing.goal.${goal.type}`)} subtitle={t('pairing.how')}>
      <ScreenScroll>
        {goal.device && (
          <Card className="flex-row items-center gap-3 rounded-3xl">
            <Disc {...kindOf(goal.device)} />
            <View className="flex-1 gap-0.5">
              <Text variant="label">{goal.device.name}</Text>
              <Text variant="caption">
                {t(`pairing.purpose.${goal.type}`, { way: t(`pairing.integration.${goal.device.integration}`) })}
              </Text>
            </View>
          </Card>
        )}
        <View className="flex-row flex-wrap gap-3">
          {INTEGRATIONS.filter((each) => driversOf(drivers, each).length > 0).map((integration) => (
            <IntegrationCard
              key={integration}
              integration={integration}
              busy={asking === integration}
              onPress={() => pick(integration, integrationStep(drivers, integration))}
            />
          ))}
        </View>
        {goal.type !== 'connect' && hubs.length > 0 && (
          <RowGroup title={t('pairing.alreadyConnected')}>
            {hubs.map(({ connection, definition, devices }) => (
              <Row
                key={connection.id}
                {...driverEmblem(definition)}
                label={connection.name}
                detail={t('pairing.deviceCount', { count: devices.length })}
                onPress={() => pick(definition.integration, { name: 'devices', connection, definition })}
              />
            ))}
          </RowGroup>
        )}
        {goal.type === 'add' && allowance > 0 && allowance < Infinity && (
          <Notice message={t('pairing.allowance', { count: allowance })} />
        )}
        <Text variant="caption" className="px-1">
          {t('pairing.compatibility')}
        </Text>
      </ScreenScroll>
    </StepScreen>
  );
}
