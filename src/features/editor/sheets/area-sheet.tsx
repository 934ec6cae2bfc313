import { ZONE_TYPES, type ZoneType } from '@domaplan/records';
import { mdiFlowerTulipOutline, mdiGrass, mdiPool, mdiRoadVariant, mdiShapeOutline, mdiTableChair } from '@mdi/js';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { nameError } from '@/components/feedback/messages';
import { boundTo } from '@/components/ui/bound-to';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useDismissGuard } from '@/components/ui/dismiss-guard';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import type { Shape } from '@/domain/editor/shapes';
import { cleanName } from '@/domain/records/name';

import type { Studio } from '../studio';
import { sizeOf, unusedName } from '../words';

const ROOM_NAMES = [
  'living',
  'kitchen',
  'bedroom',
  'bathroom',
  'hall',
  'dining',
  'office',
  'toilet',
  'garage',
  'laundry',
  'shed',
] as const;

const ZONE_ICONS: Record<ZoneType, string> = {
  lawn: mdiGrass,
  terrace: mdiTableChair,
  pool: mdiPool,
  bed: mdiFlowerTulipOutline,
  drive: mdiRoadVariant,
  other: mdiShapeOutline,
};

type AreaProps = { studio: Studio; shape: Shape; onClose: () => void };

function AreaForm({ studio, shape: { kind, id }, onClose }: AreaProps): ReactElement {
  const { t } = useTranslation();
  const { areaById } = studio.view.getState();
  const saved = areaById.get(id);
  const others = [...areaById.values()].filter((area) => area !== saved);
  const nameFor = (type: ZoneType): string => unusedName(t(`editor.zones.${type}`), others);
  const firstType: ZoneType = saved && 'type' in saved ? saved.type : 'lawn';

  function save(name: string, type: ZoneType): boolean {
    if (!saved) return studio.name(name, kind === 'zone' ? type : undefined);
    return studio.commit([
      kind === 'zone' ? { type: kind, id, fields: { name, type } } : { type: 'room', id, fields: { name } },
    ]);
  }
  const form = useForm({
    defaultValues: { name: saved?.name ?? (kind === 'zone' ? nameFor(firstType) : ''), type: firstType },
    onSubmit: ({ value }) => save(cleanName(value.name), value.type) && onClose(),
  });
  useDismissGuard(useIsDirty(form));
  const submit = (): void => void form.handleSubmit();

  function chooseType(type: ZoneType): void {
    const { values } = form.state;
    if (values.name === nameFor(values.type) || values.name === '') form.setFieldValue('name', nameFor(type));
    form.setFieldValue('type', type);
  }
  function chooseName(name: string): void {
    form.setFieldValue('name', unusedName(name, others));
    submit();
  }

  return (
    <>
      {kind === 'zone' ? (
        <form.Field name="type">
          {(field) => (
            <View role="radiogroup" aria-label={t('editor.zoneType')} className="flex-row flex-wrap gap-2">
              {ZONE_TYPES.map((type) => (
                <Chip
                  key={type}
                  icon={ZONE_ICONS[type]}
                  label={t(`editor.zones.${type}`)}
                  selected={type === field.state.value}
                  onPress={() => chooseType(type)}
                  className="min-h-16 grow basis-[30%] flex-col gap-1 rounded-2xl px-1"
                />
              ))}
            </View>
          )}
        </form.Field>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {ROOM_NAMES.map((key) => t(`editor.rooms.${key}`)).map((name) => (
            <Chip key={name} label={name} onPress={() => chooseName(name)} className="max-w-[50%] grow px-3" />
          ))}
        </View>
      )}
      <form.Field name="name" validators={{ onSubmit: ({ value }) => nameError(value) }}>
        {(field) => <TextField label={t('common.name')} {...boundTo(field)} onSubmitEditing={submit} />}
      </form.Field>
      <Button label={t(saved ? 'common.save' : 'common.add')} onPress={submit} />
    </>
  );
}

/** Names a room or a zone, new or saved. */
export function AreaSheet({ shape, ...form }: Omit<AreaProps, 'shape'> & { shape: Shape | undefined }): ReactElement {
  const { t } = useTranslation();
  const title = shape ? `${t(`editor.shapes.${shape.kind}`)} · ${sizeOf(shape.kind, shape.points)}` : '';
  return (
    <Sheet visible={shape !== undefined} title={title} onClose={form.onClose}>
      {shape && <AreaForm {...form} shape={shape} />}
    </Sheet>
  );
}
