import { mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SortableGridProps } from 'react-native-sortables';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SortableList } from '@/components/ui/sortable-list';
import { Text } from '@/components/ui/text';
import { offeredControls } from '@/domain/devices/capabilities';
import { actionKey, withActions } from '@/domain/scenarios/draft';
import type { Action } from '@/domain/scenarios/scenario';

import { ActionForm } from './action-form';
import { ActionRow } from './action-row';
import { WithDevice } from './with-device';

type ActionsSectionProps = Pick<SortableGridProps<Action>, 'scrollableRef'> & {
  actions: Action[];
  /** Whether having none is worth a warning yet. */
  flagsEmpty: boolean;
  onChange: (actions: Action[]) => void;
};

export function ActionsSection({ actions, flagsEmpty, scrollableRef, onChange }: ActionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ action?: Action } | null>(null);
  const without = (action: Action): Action[] => actions.filter((each) => each !== action);

  function move(action: Action, to: number): void {
    const others = without(action);
    others.splice(Math.max(0, to), 0, action);
    onChange(others);
  }

  function finish(added: Action[]): void {
    onChange(withActions(actions, added, editing?.action));
    setEditing(null);
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="heading" className="px-1">
        {t('scenarios.editor.then')}
      </Text>
      {actions.length === 0 && flagsEmpty && <Notice level="warning" message={t('scenarios.obstacle.noActions')} />}
      {actions.length > 0 && (
        <SortableList
          customHandle
          rowGap={8}
          data={actions}
          keyExtractor={actionKey}
          scrollableRef={scrollableRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          enableActiveItemSnap={false}
          onDragEnd={({ data }) => onChange(data)}
          renderItem={({ item, index }) => (
            <ActionRow
              action={item}
              onEdit={() => setEditing({ action: item })}
              onRemove={() => onChange(without(item))}
              onMove={(places) => move(item, index + places)}
            />
          )}
        />
      )}
      <Button
        tone="sunken"
        icon={mdiPlus}
        label={t('scenarios.action.add')}
        className="rounded-2xl"
        onPress={() => setEditing({})}
      />
      <Sheet
        visible={editing !== null}
        title={t(editing?.action ? 'scenarios.action.edit' : 'scenarios.action.add')}
        onClose={() => setEditing(null)}
      >
        <WithDevice deviceId={editing?.action?.deviceId} suits={(device) => offeredControls(device).length > 0}>
          {(device) => <ActionForm device={device} action={editing?.action} onDone={finish} />}
        </WithDevice>
      </Sheet>
    </View>
  );
}
