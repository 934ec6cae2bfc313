import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { boundTo } from '@/components/ui/bound-to';
import { Button } from '@/components/ui/button';
import { useDismissGuard } from '@/components/ui/dismiss-guard';
import { Sheet } from '@/components/ui/sheet';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import type { Wall } from '@/domain/editor/walls';
import { distance } from '@/domain/geometry';

import { MetresField } from '../parts/metres-field';
import type { Studio } from '../studio';
import { faultMessage, lengthText, readLength } from '../words';

const SHORTEST_WALL = 0.05;

type LengthProps = { studio: Studio; wall: Wall; onClose: () => void };

function LengthForm({ studio, wall, onClose }: LengthProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { length: lengthText(distance(wall.from, wall.to)) },
    onSubmit: ({ value, formApi }) => {
      if (studio.setLength(wall, readLength(value.length, SHORTEST_WALL).length)) return onClose();
      const { fault } = studio.state.getState();
      if (fault) formApi.setFieldMeta('length', (meta) => ({ ...meta, errorMap: { onSubmit: faultMessage(fault) } }));
    },
  });
  useDismissGuard(useIsDirty(form));
  const submit = (): void => void form.handleSubmit();
  return (
    <>
      <form.Field name="length" validators={{ onSubmit: ({ value }) => readLength(value, SHORTEST_WALL).error }}>
        {(field) => <MetresField label={t('editor.length')} {...boundTo(field)} onSubmitEditing={submit} />}
      </form.Field>
      <Button label={t('common.save')} onPress={submit} />
    </>
  );
}

export function LengthSheet({ wall, ...form }: Omit<LengthProps, 'wall'> & { wall: Wall | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={wall !== null} title={t('editor.typeLength')} onClose={form.onClose}>
      {wall && <LengthForm {...form} wall={wall} />}
    </Sheet>
  );
}
