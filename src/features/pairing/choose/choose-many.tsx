import { mdiCheckAll } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAllowance, useOpenUpgrade } from '@/components/premium/use-premium';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useAppNavigation } from '@/lib/navigation';
import type { FoundDevice } from '@/services/device-driver';

import { useFlow } from '../flow/flow-context';
import { StepScreen } from '../flow/step-screen';
import { CandidateList, type Offer } from './candidate-list';
import { CandidateRow } from './candidate-row';
import { NameAndKind } from './name-and-kind';
import type { DeviceCandidate } from './use-candidates';

const newAmong = (candidates: readonly DeviceCandidate[]): FoundDevice[] =>
  candidates.flatMap(({ standing, found }) => (standing === 'new' ? [found] : []));

/** One ticked device is named and then placed by hand; several are placed by their rooms. */
export function ChooseMany({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = useFlow();
  const allowance = useDeviceAllowance();
  const openUpgrade = useOpenUpgrade();
  const addable = newAmong(offer.candidates);
  const isOnlyChoice = addable.length === 1 && offer.radarIcon === undefined && allowance > 0;
  const [ticked, setTicked] = useState(() => new Set(isOnlyChoice ? addable.map(({ handle }) => handle) : []));
  const [isNaming, setIsNaming] = useState(false);
  const chosen = addable.filter(({ handle }) => ticked.has(handle));
  const count = chosen.length;
  const areTicked = (devices: readonly FoundDevice[]): boolean => devices.every(({ handle }) => ticked.has(handle));

  function withinAllowance(wanted: number, proceed: () => void): void {
    if (wanted > allowance) openUpgrade('devices', proceed);
    else proceed();
  }

  function toggle(devices: readonly FoundDevice[]): void {
    const next = new Set(ticked);
    const clears = areTicked(devices);
    devices.forEach(({ handle }) => (clears ? next.delete(handle) : next.add(handle)));
    withinAllowance(clears ? 0 : next.size, () => setTicked(next));
  }

  function add(devices: readonly FoundDevice[], onAdded: (deviceIds: string[]) => void): void {
    // Sync may have brought more devices since these were ticked.
    withinAllowance(devices.length, () => {
      const deviceIds = offer.linker.add(devices);
      if (deviceIds) onAdded(deviceIds);
    });
  }

  const addOne = (named: FoundDevice): void =>
    add([{ ...named, room: null }], ([deviceId = '']) => navigation.replace('PlaceDevice', { deviceId }));
  const addAll = (): void => add(chosen, (deviceIds) => flow.replace({ name: 'placed', deviceIds }));

  function tickAllButton(members: readonly DeviceCandidate[], room?: string): ReactElement | null {
    const devices = newAmong(members);
    if (devices.length < 2) return null;
    const action = areTicked(devices) ? 'none' : 'all';
    const label = t(`pairing.choose.${action}`);
    const onPress = (): void => toggle(devices);
    if (room === undefined) return <Chip tone="raised" icon={mdiCheckAll} label={label} onPress={onPress} />;
    const short = t(`pairing.choose.room.${action}`);
    return <Button tone="plain" size="small" label={short} aria-label={`${short}, ${room}`} onPress={onPress} />;
  }

  function mainButton(): ReactElement {
    if (addable.length === 0) return <Button tone="sunken" label={t('common.done')} onPress={flow.exit} />;
    if (count > 1) return <Button label={t('pairing.choose.addMany', { count })} onPress={addAll} />;
    return <Button label={t('common.continue')} disabled={count === 0} onPress={() => setIsNaming(true)} />;
  }

  if (isNaming && chosen[0]) return <NameAndKind found={chosen[0]} onAdd={addOne} onBack={() => setIsNaming(false)} />;
  return (
    <StepScreen
      title={offer.title}
      subtitle={t(addable.length > 0 ? 'pairing.choose.many' : 'pairing.choose.nothingNew')}
      footer={mainButton()}
    >
      <CandidateList
        offer={offer}
        renderAction={tickAllButton}
        renderRow={(candidate) => (
          <CandidateRow
            candidate={candidate}
            role="checkbox"
            checked={ticked.has(candidate.found.handle)}
            onPress={candidate.standing === 'new' ? () => toggle([candidate.found]) : undefined}
          />
        )}
      />
    </StepScreen>
  );
}
