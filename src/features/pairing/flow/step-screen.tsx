import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useLeaveGuard } from '@/components/feedback/use-leave-guard';
import { confirmDiscard } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/screen';
import { useBackPress } from '@/components/ui/use-back-press';

import { useFlow } from './flow-context';

type StepScreenProps = ComponentProps<typeof Screen> & { isDirty?: boolean };

/** A screen whose Back, on it and on Android, goes to the step before. */
export function StepScreen({ isDirty = false, onLeave, ...screen }: StepScreenProps): ReactElement {
  const flow = useFlow();
  // A deep link or the browser's Back removes the whole route, bypassing `leave`.
  useLeaveGuard(isDirty);

  async function leave(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) (onLeave ?? flow.back)();
  }

  useBackPress(useIsFocused(), leave);
  return <Screen {...screen} onLeave={leave} />;
}
