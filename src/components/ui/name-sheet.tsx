import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cleanName } from '@/domain/records/name';

import { nameError } from '../feedback/messages';
import { boundTo } from './bound-to';
import { Button } from './button';
import { useDismissGuard } from './dismiss-guard';
import { Sheet } from './sheet';
import { TextField } from './text-field';
import { useIsDirty } from './use-is-dirty';

type NameFormProps = {
  name: string;
  /** Returns whether it was saved; if not, the sheet stays open with what was typed. */
  onSave: (name: string) => boolean;
  onClose: () => void;
};

function NameForm({ name, onSave, onClose }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name },
    onSubmit: ({ value }) => {
      if (onSave(cleanName(value.name))) onClose();
    },
  });
  useDismissGuard(useIsDirty(form));
  const submit = (): void => void form.handleSubmit();
  return (
    <>
      <form.Field name="name" validators={{ onSubmit: ({ value }) => nameError(value) }}>
        {(field) => (
          <TextField label={t('common.name')} {...boundTo(field)} onSubmitEditing={submit} selectTextOnFocus />
        )}
      </form.Field>
      <Button label={t('common.save')} onPress={submit} />
    </>
  );
}

/** Renames anything, by the one rule for names. */
export function NameSheet({
  visible,
  title,
  ...form
}: NameFormProps & { visible: boolean; title: string }): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}
