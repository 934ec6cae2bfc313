import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { nameError } from '@/components/feedback/messages';
import { Illustration } from '@/components/illustrations/illustration';
import { boundTo } from '@/components/ui/bound-to';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { cleanName } from '@/domain/records/name';

import { StepScreen } from './step-screen';

const IDEAS = ['home', 'holiday', 'flat'] as const;

type NameStepProps = { name: string; onType: (typed: string) => void; onDone: (name: string) => void };

export function NameStep({ name, onType, onDone }: NameStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name }, onSubmit: ({ value }) => onDone(cleanName(value.name)) });
  const submit = (): void => void form.handleSubmit();
  return (
    <StepScreen step="name" footer={<Button label={t('common.continue')} onPress={submit} />}>
      <ScreenScroll>
        <Illustration name="plan" className="-ml-5 h-[131px] w-[200px]" />
        <View className="gap-2">
          <Text variant="display">{t('editor.setup.question')}</Text>
          <Text className="text-quiet-on-sky">{t('editor.setup.promise')}</Text>
        </View>
        <form.Field
          name="name"
          validators={{ onSubmit: ({ value }) => nameError(value) }}
          listeners={{ onChange: ({ value }) => onType(value) }}
        >
          {(field) => (
            <View className="gap-3">
              <TextField label={t('common.name')} {...boundTo(field)} returnKeyType="next" onSubmitEditing={submit} />
              <View className="flex-row flex-wrap gap-2">
                {IDEAS.map((idea) => t(`editor.setup.ideas.${idea}`)).map((idea) => (
                  <Chip key={idea} tone="raised" label={idea} onPress={() => field.handleChange(idea)} />
                ))}
              </View>
            </View>
          )}
        </form.Field>
      </ScreenScroll>
    </StepScreen>
  );
}
