import { DEVICE_KINDS } from '@domaplan/records';
import { mdiMapMarkerPlus } from '@mdi/js';
import { useForm, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { controlName, joinFacts } from '@/components/controls/words';
import { kindName, kindOf } from '@/components/devices/kinds';
import { nameError } from '@/components/feedback/messages';
import { boundTo } from '@/components/ui/bound-to';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { HaloDisc } from '@/components/ui/disc';
import { ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import { offeredControls } from '@/domain/devices/capabilities';
import { fitName } from '@/domain/records/name';
import type { FoundDevice } from '@/services/device-driver';

import { StepScreen } from '../flow/step-screen';
import { Headline } from '../parts/headline';
import { statusOf } from './candidate-row';

type NameAndKindProps = { found: FoundDevice; onAdd: (named: FoundDevice) => void; onBack: () => void };

export function NameAndKind({ found, onAdd, onBack }: NameAndKindProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name: fitName(found.name), kind: found.kind },
    onSubmit: ({ value }) => onAdd({ ...found, ...value }),
  });
  const kind = useStore(form.store, (state) => state.values.kind);
  const isDirty = useIsDirty(form);
  const submit = (): void => void form.handleSubmit();
  const controls = offeredControls({ ...found, kind }).map((control) => controlName(control));

  return (
    <StepScreen
      title={t('pairing.details.title')}
      subtitle={found.room ?? undefined}
      isDirty={isDirty}
      onLeave={onBack}
      footer={<Button icon={mdiMapMarkerPlus} label={t('pairing.details.place')} onPress={submit} />}
    >
      <ScreenScroll>
        <Headline
          title={joinFacts([kindName(kind), statusOf({ ...found, kind })])}
          message={joinFacts(controls) || undefined}
        >
          <HaloDisc {...kindOf({ ...found, kind })} />
        </Headline>
        <form.Field name="name" validators={{ onSubmit: ({ value }) => nameError(value) }}>
          {(field) => <TextField label={t('common.name')} {...boundTo(field)} selectTextOnFocus />}
        </form.Field>
        <View className="gap-2">
          <Text variant="overline" className="px-1">
            {t('pairing.details.kind')}
          </Text>
          <View role="radiogroup" aria-label={t('pairing.details.kind')} className="flex-row flex-wrap gap-2">
            {DEVICE_KINDS.map((each) => (
              <Chip
                key={each}
                tone="raised"
                icon={kindOf({ kind: each }).icon}
                label={kindName(each)}
                selected={each === kind}
                onPress={() => form.setFieldValue('kind', each)}
              />
            ))}
          </View>
        </View>
      </ScreenScroll>
    </StepScreen>
  );
}
