import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Screen } from '@/components/ui/screen';

import { type Progress, STEPS } from './setup-draft';

type StepScreenProps = { step: Progress['step']; onBack?: () => void; footer: ReactNode; children: ReactNode };

export function StepScreen({ step, onBack, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const current = STEPS.indexOf(step);
  return (
    <Screen
      title={t(`editor.setup.titles.${step}`)}
      subtitle={t('editor.setup.step', { step: current + 1, steps: STEPS.length })}
      onLeave={onBack}
      footer={footer}
      actions={
        <View aria-hidden className="flex-row gap-1">
          {STEPS.map((each, at) => (
            <View
              key={each}
              className={twMerge(
                'h-1.5 w-2.5 rounded-full bg-ink',
                at === current && 'w-6',
                at > current && 'opacity-20',
              )}
            />
          ))}
        </View>
      }
    >
      {children}
    </Screen>
  );
}
