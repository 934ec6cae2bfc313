import { useForm } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { failureMessage } from '@/components/feedback/messages';
import { Button } from '@/components/ui/button';
import { HaloDisc } from '@/components/ui/disc';
import { Notice } from '@/components/ui/notice';
import { ScreenScroll } from '@/components/ui/screen';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import { i18n, useLanguage } from '@/lib/i18n';
import { toDriverFailure } from '@/services/driver-failure';

import { StepScreen } from '../flow/step-screen';
import type { StepProps } from '../flow/steps';
import { driverEmblem } from '../parts/integrations';
import { PrivacyNote } from '../parts/privacy-note';
import { SignInTextField } from './sign-in-text-field';
import { usePair } from './use-pair';

/** The general wording of these two speaks of a device that is already connected. */
function signInMessage(failure: unknown): string {
  const { code, advice } = toDriverFailure(failure);
  const isReworded = !advice && (code === 'unauthorized' || code === 'timeout');
  return isReworded ? i18n.t(`pairing.signIn.${code}`) : failureMessage(failure);
}

export function SignInStep({ source, failure: firstFailure }: StepProps<'signIn'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { definition, input, name } = source;
  const { fields } = definition;
  const [failure, setFailure] = useState(firstFailure);
  const { pair, isPairing } = usePair(source, setFailure);
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map((field) => [field.name, input[field.name] ?? ''])),
    onSubmit: ({ value }) => {
      setFailure(undefined);
      pair(value);
    },
  });
  const isDirty = useIsDirty(form);
  const submit = (): void => void form.handleSubmit();
  const problem = failure ? signInMessage(failure) : undefined;
  const fieldAtFault = fields.find((field) => field.name === toDriverFailure(failure).field);

  return (
    <StepScreen
      title={name ?? definition.title[language]}
      subtitle={definition.description[language]}
      isDirty={isDirty}
      footer={
        <>
          {problem !== undefined && !fieldAtFault && <Notice level="error" message={problem} />}
          <Button label={t('pairing.connect')} busy={isPairing} onPress={submit} />
        </>
      }
    >
      <ScreenScroll className="gap-4">
        <HaloDisc {...driverEmblem(definition)} />
        {fields.map((field) => (
          <form.Field
            key={field.name}
            name={field.name}
            validators={{
              onSubmit: ({ value }) => (field.optional || value.trim() ? undefined : t('pairing.signIn.required')),
            }}
          >
            {({ state, handleChange }) => (
              <SignInTextField
                field={field}
                value={state.value}
                error={state.meta.errors[0] ?? (field === fieldAtFault ? problem : undefined)}
                onSubmitEditing={submit}
                onChangeText={(text) => {
                  setFailure(undefined);
                  handleChange(text);
                }}
              />
            )}
          </form.Field>
        ))}
        {fields.some(({ type }) => type === 'secret') && <PrivacyNote />}
      </ScreenScroll>
    </StepScreen>
  );
}
