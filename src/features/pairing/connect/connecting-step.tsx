import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/ui/screen';
import { useLanguage } from '@/lib/i18n';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import type { StepProps } from '../flow/steps';
import { FailureState } from '../parts/failure-state';
import { Headline } from '../parts/headline';
import { Radar } from '../parts/radar';
import { usePair } from './use-pair';

/** Pairs with nothing to type. If that fails and the driver has a form, the form takes over. */
export function ConnectingStep({ source }: StepProps<'connecting'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const flow = useFlow();
  const { definition, input, name } = source;
  const [failure, setFailure] = useState<unknown>();
  const { pair } = usePair(source, (error) =>
    definition.fields.length > 0 ? flow.replace({ name: 'signIn', source, failure: error }) : setFailure(error),
  );
  const start = useEffectEvent(() => pair(input));
  useEffect(() => {
    if (!failure) start();
  }, [failure]);

  return (
    <StepScreen title={name ?? definition.title[language]}>
      <ScreenScroll className="pt-6">
        {failure ? (
          <FailureState failure={failure} onRetry={() => setFailure(undefined)} />
        ) : (
          <Headline title={t('pairing.state.connecting')} message={definition.description[language]}>
            <Radar icon={definition.icon} />
          </Headline>
        )}
      </ScreenScroll>
    </StepScreen>
  );
}
