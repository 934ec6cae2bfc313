import {
  mdiDoorOpen,
  mdiLightbulbGroupOffOutline,
  mdiLockOutline,
  mdiPlus,
  mdiSprinklerVariant,
  mdiWeatherSunsetDown,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAllows } from '@/components/premium/use-premium';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Idea, IDEAS } from '@/domain/scenarios/ideas';
import type { ColorRole } from '@/lib/theme/palette';

import { CardGrid } from './card-grid';
import { Wash } from './wash';

const LOOKS: Record<Idea, { icon: string; tint: ColorRole }> = {
  dusk: { icon: mdiWeatherSunsetDown, tint: 'tintShutter' },
  allOff: { icon: mdiLightbulbGroupOffOutline, tint: 'tintLight' },
  arrival: { icon: mdiDoorOpen, tint: 'tintSensor' },
  watering: { icon: mdiSprinklerVariant, tint: 'tintIrrigation' },
};

/** Common scenarios, which open the editor filled in with the owner's own devices. */
export function IdeaCards({ onChoose }: { onChoose: (idea: Idea) => void }): ReactElement {
  const { t } = useTranslation();
  const isAllowed = useAllows('scenarios');
  return (
    <CardGrid title={t('scenarios.sections.ideas')} minCardWidth={150} maxColumns={IDEAS.length}>
      {IDEAS.map((idea) => {
        const [name, detail] = [t(`scenarios.ideas.${idea}.name`), t(`scenarios.ideas.${idea}.detail`)];
        return (
          <Touchable
            key={idea}
            label={`${name}, ${detail}`}
            className="grow gap-0.5 overflow-hidden rounded-[20px] border border-hairline bg-card p-3.5"
            onPress={() => onChoose(idea)}
          >
            <Wash tint={LOOKS[idea].tint} />
            <View className="mb-3 flex-row justify-between">
              <IconTile {...LOOKS[idea]} iconSize={22} className="size-10" />
              <Icon path={isAllowed ? mdiPlus : mdiLockOutline} size={20} color="quiet" />
            </View>
            <Text variant="label">{name}</Text>
            <Text variant="caption">{detail}</Text>
          </Touchable>
        );
      })}
    </CardGrid>
  );
}
