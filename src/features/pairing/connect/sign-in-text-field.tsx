import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/round-button';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/lib/i18n';
import type { SignInField } from '@/services/device-driver';

type SignInTextFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { field: SignInField };

export function SignInTextField({ field, ...input }: SignInTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isRevealed, setIsRevealed] = useState(false);
  const label = field.label[language];
  return (
    <TextField
      {...input}
      label={field.optional ? t('pairing.signIn.optional', { label }) : label}
      help={field.help?.[language]}
      placeholder={field.example}
      inputMode={field.type === 'address' ? 'url' : 'text'}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="go"
      secureTextEntry={field.type === 'secret' && !isRevealed}
      trailing={
        field.type === 'secret' && (
          <RoundButton
            icon={isRevealed ? mdiEyeOffOutline : mdiEyeOutline}
            tone="plain"
            color="quiet"
            className="-mr-2"
            label={t(isRevealed ? 'pairing.signIn.hide' : 'pairing.signIn.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}
