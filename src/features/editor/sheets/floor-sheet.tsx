import { type Floor, LIMITS } from '@domaplan/records';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper } from '@/components/controls/stepper';
import { nameError } from '@/components/feedback/messages';
import { boundTo } from '@/components/ui/bound-to';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { useDismissGuard } from '@/components/ui/dismiss-guard';
import { Notice } from '@/components/ui/notice';
import { Row, SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import { cleanName } from '@/domain/records/name';
import { useFormat } from '@/lib/format';

import type { Studio } from '../studio';

const LEVELS = { min: LIMITS.lowestLevel, max: LIMITS.highestLevel, step: 1 };

type FloorProps = { studio: Studio; floor: Floor; onClose: () => void };

function FloorForm({ studio, floor, onClose }: FloorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { floors, rooms, devices } = studio.view.getState();
  const others = floors.filter(({ id }) => id !== floor.id);
  const form = useForm({
    defaultValues: { name: floor.name, level: floor.level, hasOutline: floor.outline !== null },
    onSubmit: ({ value }) => studio.floors.change(floor, { ...value, name: cleanName(value.name) }) && onClose(),
  });
  useDismissGuard(useIsDirty(form));

  function levelError(level: number): string | undefined {
    const name = others.find((other) => other.level === level && level !== floor.level)?.name;
    return name && t('editor.floors.levelTaken', { name });
  }

  async function remove(): Promise<void> {
    const isEmpty = ![...rooms, ...devices].some(({ floorId }) => floorId === floor.id);
    const question = {
      title: t('editor.floors.deleteTitle', { name: floor.name }),
      message: t('editor.floors.deleteMessage'),
      action: t('common.delete'),
      destructive: true,
    };
    if (!isEmpty && !(await confirm(question))) return;
    onClose();
    studio.floors.remove(floor);
  }

  return (
    <>
      <form.Field name="name" validators={{ onSubmit: ({ value }) => nameError(value) }}>
        {(field) => <TextField label={t('common.name')} {...boundTo(field)} />}
      </form.Field>
      <form.Field name="level" validators={{ onChange: ({ value }) => levelError(value) }}>
        {({ state, handleChange }) => (
          <>
            <Row
              label={t('editor.floors.level')}
              detail={t('editor.floors.levelHelp')}
              className="px-1 py-0"
              trailing={
                <Stepper label={t('editor.floors.level')} range={LEVELS} value={state.value} onChange={handleChange}>
                  <Text variant="heading" aria-live="polite" className="min-w-6 text-center tabular-nums">
                    {format.number(state.value)}
                  </Text>
                </Stepper>
              }
            />
            {state.meta.errors[0] !== undefined && <Notice level="error" message={state.meta.errors[0]} />}
          </>
        )}
      </form.Field>
      <form.Field name="hasOutline">
        {({ state, handleChange }) => (
          <SwitchRow
            label={t('editor.floors.ownOutline')}
            detail={t('editor.floors.ownOutlineHelp')}
            className="px-1 py-0"
            on={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <View className="flex-row gap-2.5">
        {others.length > 0 && (
          <Button tone="danger" label={t('common.delete')} onPress={() => void remove()} className="flex-1" />
        )}
        <Button label={t('common.save')} onPress={() => void form.handleSubmit()} className="flex-1" />
      </View>
    </>
  );
}

export function FloorSheet({ floor, ...form }: Omit<FloorProps, 'floor'> & { floor: Floor | null }): ReactElement {
  return (
    <Sheet visible={floor !== null} title={floor?.name ?? ''} onClose={form.onClose}>
      {floor && <FloorForm {...form} floor={floor} />}
    </Sheet>
  );
}
