import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { twMerge } from 'tailwind-merge';

import { useSyncAction } from '@/components/sync/use-sync-action';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { summarize } from '@/domain/records/backup';
import type { HomeView } from '@/domain/records/home-view';
import { useHome, useHomeView, useSession } from '@/stores/hooks';
import type { CloudSync } from '@/stores/sync/sync';

import { contentsText } from './backup-words';
import { PropertyThumbnail } from './property-thumbnail';
import { usePropertyChoice } from './use-property-choice';

type PropertyOptionProps = { view: HomeView; isShown: boolean; isChosen: boolean; onChoose: () => void };

function PropertyOption({ view, isShown, isChosen, onChoose }: PropertyOptionProps): ReactElement {
  const { t } = useTranslation();
  const summary = summarize(view);
  const origin = t(isShown ? 'sync.choice.here' : 'sync.choice.elsewhere');
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={[summary.name, contentsText(summary), origin].join(', ')}
      onPress={onChoose}
      className={twMerge(
        'flex-row items-center gap-3 rounded-2xl border-2 p-3',
        isChosen ? 'border-ink' : 'border-hairline',
      )}
    >
      <Svg width={76} height={76}>
        <PropertyThumbnail view={view} x={2} y={2} width={72} height={72} />
      </Svg>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{summary.name}</Text>
        <Text variant="caption">{contentsText(summary)}</Text>
        <Text variant="caption">{origin}</Text>
      </View>
      <Icon path={isChosen ? mdiCheckCircle : mdiCircleOutline} size={24} color={isChosen ? 'ink' : 'dashed'} />
    </Touchable>
  );
}

function PropertyOptions({ sync, onPostpone }: { sync: CloudSync; onPostpone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { records } = useHome();
  const { property, properties } = useHomeView((view) => view);
  const [pickedId, pick] = useState<string>();
  const chosen = properties.find(({ id }) => id === pickedId) ?? property;
  const keep = useSyncAction(
    (id: string) => sync.backups().keepOnly(id),
    () => showToast({ message: t('sync.choice.done') }),
  );
  return (
    <>
      <Text className="text-quiet">{t('sync.choice.message')}</Text>
      <View role="radiogroup" aria-label={t('sync.choice.title')} className="gap-2.5">
        {properties.map(({ id }) => (
          <PropertyOption
            key={id}
            view={records.viewOf(id)}
            isShown={id === property?.id}
            isChosen={id === chosen?.id}
            onChoose={() => pick(id)}
          />
        ))}
      </View>
      <View className="gap-2.5">
        {chosen && (
          <Button
            label={t('sync.choice.keep', { name: chosen.name })}
            busy={keep.isPending}
            onPress={() => keep.mutate(chosen.id)}
          />
        )}
        <Button tone="sunken" label={t('sync.choice.later')} onPress={onPostpone} />
      </View>
    </>
  );
}

/** Asks which to use when two phones each made a property before they synced. */
export function PropertyChoiceSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { isAsking, postpone } = usePropertyChoice();
  return (
    sync && (
      <Sheet visible={isAsking} title={t('sync.choice.title')} onClose={postpone}>
        <PropertyOptions sync={sync} onPostpone={postpone} />
      </Sheet>
    )
  );
}
