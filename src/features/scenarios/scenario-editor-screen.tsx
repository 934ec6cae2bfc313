import { mdiTrashCanOutline } from '@mdi/js';
import { useForm, useStore } from '@tanstack/react-form';
import { dequal } from 'dequal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { nameError } from '@/components/feedback/messages';
import { useLeaveGuard } from '@/components/feedback/use-leave-guard';
import { PremiumOffer } from '@/components/premium/premium-offer';
import { usePremiumGate } from '@/components/premium/use-premium';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/columns';
import { RoundButton } from '@/components/ui/round-button';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useHasTwoColumns } from '@/lib/layout';
import type { ScreenProps } from '@/lib/navigation';

import { ActionsSection } from './editor/actions-section';
import { TriggerOptions } from './editor/trigger-options';
import { TriggerSection } from './editor/trigger-section';
import { useScenarioRecord } from './editor/use-scenario-record';

export function ScenarioEditorScreen({ route, navigation }: ScreenProps<'ScenarioEditor'>): ReactElement {
  const { t } = useTranslation();
  const gate = usePremiumGate();
  const hasTwoColumns = useHasTwoColumns();
  const scroller = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { opened, isNew, save, remove } = useScenarioRecord(route.params);
  const form = useForm({
    defaultValues: opened,
    onSubmit: ({ value }) => gate('scenarios', () => save(value) && leave()),
    onSubmitInvalid: ({ value }) =>
      nameError(value.name) ? scroller.current?.scrollTo({ y: 0 }) : scroller.current?.scrollToEnd(),
  });
  const draft = useStore(form.store, (state) => state.values);
  const leave = useLeaveGuard(!dequal(draft, opened));

  return (
    <Screen
      title={t(isNew ? 'scenarios.new' : 'scenarios.editor.title')}
      actions={
        isNew ? undefined : (
          <RoundButton
            icon={mdiTrashCanOutline}
            color="danger"
            label={t('scenarios.editor.delete')}
            onPress={() => remove() && leave()}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => void form.handleSubmit()} />}
    >
      <ScreenScroll ref={scroller} className={hasTwoColumns ? 'max-w-[1040px]' : undefined}>
        <PremiumOffer feature="scenarios" />
        <Columns>
          <Column>
            <form.Field name="name" validators={{ onSubmit: ({ value }) => nameError(value) }}>
              {({ state, handleChange }) => (
                <TextField
                  label={t('common.name')}
                  placeholder={t('scenarios.editor.nameExample')}
                  enterKeyHint="done"
                  value={state.value}
                  error={state.meta.errors[0]}
                  onChangeText={handleChange}
                />
              )}
            </form.Field>
            <TriggerSection stored={draft.trigger} onChange={(trigger) => form.setFieldValue('trigger', trigger)} />
          </Column>
          <Column>
            <form.Field
              name="actions"
              validators={{ onSubmit: ({ value }) => (value.length === 0 ? 'empty' : undefined) }}
            >
              {({ state, handleChange }) => (
                <ActionsSection
                  actions={state.value}
                  flagsEmpty={!isNew || !state.meta.isValid}
                  scrollableRef={scroller}
                  onChange={handleChange}
                />
              )}
            </form.Field>
            {draft.trigger !== null && (
              <TriggerOptions
                draft={draft}
                onEnable={(enabled) => form.setFieldValue('enabled', enabled)}
                onMoveTo={(phoneId) => form.setFieldValue('runsOn', phoneId)}
              />
            )}
          </Column>
        </Columns>
      </ScreenScroll>
    </Screen>
  );
}
