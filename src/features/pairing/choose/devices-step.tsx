import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { HaloDisc } from '@/components/ui/disc';
import { ScreenScroll } from '@/components/ui/screen';
import type { DriverDefinition } from '@/services/device-driver';
import { useHome } from '@/stores/hooks';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import { repairStep, type StepProps } from '../flow/steps';
import { FailureState } from '../parts/failure-state';
import { Headline } from '../parts/headline';
import { driverEmblem } from '../parts/integrations';
import { Radar } from '../parts/radar';
import { Tips, useHasWaited } from '../parts/tips';
import { ChooseMany } from './choose-many';
import { ChooseOne } from './choose-one';
import { createLinker } from './linker';
import { type Listing, useCandidates } from './use-candidates';

function NoDevicesYet({ definition, listing }: { definition: DriverDefinition; listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { candidates, isScanning, reload } = listing;
  const isFruitless = useHasWaited() && isScanning;
  if (candidates && !isScanning) {
    return (
      <>
        <Headline title={t('pairing.search.none')}>
          <HaloDisc {...driverEmblem(definition)} />
        </Headline>
        <Tips topic={definition.integration} />
        <Button label={t('pairing.search.again')} onPress={reload} />
      </>
    );
  }
  return (
    <>
      <Headline
        title={t(isFruitless ? 'pairing.search.nothingYet' : 'pairing.search.running')}
        message={isScanning ? t('pairing.search.nearby') : undefined}
      >
        <Radar icon={definition.icon} />
      </Headline>
      {isFruitless && <Tips topic={definition.integration} />}
    </>
  );
}

export function DevicesStep({ connection, definition }: StepProps<'devices'>): ReactElement {
  const home = useHome();
  const { goal, open } = useFlow();
  const listing = useCandidates(connection.id);
  const { candidates, failure, isScanning, reload } = listing;

  if (failure || !candidates?.length) {
    const repair = definition.fields.length > 0 ? () => open(repairStep(definition, connection)) : undefined;
    return (
      <StepScreen title={connection.name}>
        <ScreenScroll className="pt-6">
          {failure ? (
            <FailureState failure={failure} onRetry={reload} onRepair={repair} />
          ) : (
            <NoDevicesYet definition={definition} listing={listing} />
          )}
        </ScreenScroll>
      </StepScreen>
    );
  }

  const offer = {
    title: connection.name,
    candidates,
    radarIcon: isScanning ? definition.icon : undefined,
    linker: createLinker(home, connection.id, definition.integration),
  };
  return goal.device ? <ChooseOne offer={offer} {...goal} /> : <ChooseMany offer={offer} />;
}
