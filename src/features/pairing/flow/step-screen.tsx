import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/screen';
import { useBackPress } from '@/components/ui/use-back-press';

import { useFlow } from './flow-context';

type StepScreenProps = ComponentProps<typeof Screen> & { hasTypedText?: boolean };

/** A screen whose Back, on it and on Android, goes to the step before. */
export function StepScreen({ hasTypedText, onLeave, ...screen }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const flow = useFlow();

  async function leave(): Promise<void> {
    const { keep: cancel, ...words } = t('common.discard', { returnObjects: true });
    const question = { ...words, cancel, destructive: true };
    if (!hasTypedText || (await confirm(question))) (onLeave ?? flow.back)();
  }

  useBackPress(useIsFocused(), leave);
  return <Screen {...screen} onLeave={leave} />;
}
