import type { Device } from '@domaplan/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { controlName } from '@/components/controls/words';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { offeredControls } from '@/domain/devices/capabilities';
import type { FoundDevice } from '@/services/device-driver';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import { CandidateList, type Offer } from './candidate-list';
import { CandidateRow } from './candidate-row';
import type { DeviceCandidate } from './use-candidates';

type ChooseOneProps = { offer: Offer; type: 'replace' | 'set'; device: Device };

/** Picks the hardware behind a device that the plan already has, so the free limit has no say. */
export function ChooseOne({ offer, type, device }: ChooseOneProps): ReactElement {
  const { t } = useTranslation();
  const flow = useFlow();
  const { candidates, linker } = offer;
  const isOwnMatch = (each: DeviceCandidate): boolean => each.standing === 'waiting' && each.device.id === device.id;
  const isFree = (each: DeviceCandidate): boolean => each.standing === 'new' || isOwnMatch(each);
  const [handle, setHandle] = useState(type === 'set' ? candidates.find(isOwnMatch)?.found.handle : undefined);
  const chosen = candidates.find((each) => each.found.handle === handle && isFree(each))?.found;

  async function link(found: FoundDevice): Promise<void> {
    const lost = offeredControls(device).filter((control) => !found.capabilities.includes(control));
    const words = { name: found.name, controls: lost.map((control) => controlName(control)).join(', ') };
    if (lost.length > 0 && !(await confirm(t('pairing.fewerControls', { returnObjects: true, ...words })))) return;
    const pair = { deviceId: device.id, found };
    if (!(type === 'replace' ? linker.replace(pair) : linker.setUp([pair]))) return;
    showToast({ message: t(`pairing.one.${type}.done`, { name: device.name }) });
    flow.exit();
  }

  return (
    <StepScreen
      title={offer.title}
      subtitle={t(`pairing.one.${type}.question`, { name: device.name })}
      footer={
        <Button
          tone={type === 'set' && candidates.some(isOwnMatch) ? 'sunken' : 'accent'}
          label={t(`pairing.one.${type}.action`, { name: device.name })}
          disabled={!chosen}
          onPress={() => chosen && void link(chosen)}
        />
      }
    >
      <CandidateList
        offer={offer}
        renderRow={(candidate) => (
          <CandidateRow
            candidate={candidate}
            role="radio"
            checked={candidate.found === chosen}
            onPress={isFree(candidate) ? () => setHandle(candidate.found.handle) : undefined}
          />
        )}
      />
    </StepScreen>
  );
}
