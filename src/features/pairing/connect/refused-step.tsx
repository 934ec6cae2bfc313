import { mdiCogOutline } from '@mdi/js';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HaloDisc } from '@/components/ui/disc';
import { ScreenScroll } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useSession } from '@/stores/hooks';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import type { StepProps } from '../flow/steps';
import { Headline } from '../parts/headline';
import { INTEGRATION_EMBLEMS } from '../parts/integrations';
import { NumberedCard } from '../parts/tips';

export function RefusedStep({ permission, next }: StepProps<'refused'>): ReactElement {
  const { t } = useTranslation();
  const { permissions, activity } = useSession().services;
  const flow = useFlow();
  const [isInSettings, setIsInSettings] = useState(false);

  async function askAgain(): Promise<void> {
    setIsInSettings(false);
    if (await permissions.request(permission)) flow.replace(next);
    else showToast({ message: t('pairing.refused.still'), isError: true });
  }

  // Android's prompt also sends the app to the background, so asking on every return would never end.
  const onReturn = useEffectEvent(askAgain);
  useEffect(() => {
    if (isInSettings) return activity.subscribe((active) => active && void onReturn());
  }, [activity, isInSettings]);

  function openSettings(): void {
    setIsInSettings(true);
    permissions.openSettings();
  }

  return (
    <StepScreen
      title={t(`pairing.integration.${permission}`)}
      footer={
        <>
          <Button icon={mdiCogOutline} label={t('pairing.refused.openSettings')} onPress={openSettings} />
          <Button tone="sunken" label={t('common.retry')} onPress={askAgain} />
        </>
      }
    >
      <ScreenScroll className="pt-4">
        <Headline title={t(`pairing.refused.${permission}.title`)} message={t(`pairing.refused.${permission}.why`)}>
          <HaloDisc {...INTEGRATION_EMBLEMS[permission]} />
        </Headline>
        <NumberedCard
          title={t('pairing.refused.how')}
          lines={[t('pairing.refused.first'), t(`pairing.refused.${permission}.allow`), t('pairing.refused.last')]}
        />
      </ScreenScroll>
    </StepScreen>
  );
}
