import { mdiCheck } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { joinFacts } from '@/components/controls/words';
import { describeDevice, kindOf, typeName } from '@/components/devices/kinds';
import { Icon } from '@/components/ui/icon';
import { UNLINKED_DEVICE } from '@/domain/devices/live-device';
import { useLanguage } from '@/lib/i18n';
import type { FoundDevice } from '@/services/device-driver';

import { ResultRow } from '../parts/result-row';
import type { DeviceCandidate } from './use-candidates';

/** What it is doing, which helps to tell one lamp from the next. */
export function statusOf(found: FoundDevice): string | undefined {
  const { values, reachable } = found;
  if (reachable && Object.keys(values).length === 0) return undefined;
  const status = reachable ? 'online' : 'offline';
  return describeDevice(found, { ...UNLINKED_DEVICE, status, values, reported: values, fresh: true }).summary;
}

type CandidateRowProps = {
  candidate: DeviceCandidate;
  role: 'checkbox' | 'radio';
  checked: boolean;
  /** Left out for one that cannot be chosen. */
  onPress?: () => void;
};

export function CandidateRow({ candidate, role, checked, onPress }: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { found, standing, device } = candidate;
  const row = { emblem: kindOf(found), name: found.name };
  const nameOnPlan = device?.name !== found.name && device?.name;
  const detail = joinFacts(
    standing === 'new'
      ? [typeName(found), statusOf(found)]
      : [t(`pairing.${standing}`), nameOnPlan, found.incompatible?.[language]],
  );
  if (!onPress) return <ResultRow {...row} detail={detail} />;

  const tick = twMerge(
    'size-7 items-center justify-center',
    role === 'radio' ? 'rounded-full' : 'rounded-[10px]',
    checked ? 'bg-ink' : 'border-[1.5px] border-quiet',
  );
  return (
    <ResultRow
      {...row}
      detail={detail}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      trailing={<View className={tick}>{checked && <Icon path={mdiCheck} size={18} color="onInk" />}</View>}
    />
  );
}
