import type { Device } from '@domaplan/records';
import { mdiChevronDown } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveView } from '@/components/cameras/live-view';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { areaOf } from '@/domain/records/home-view';
import { useHomeView } from '@/stores/hooks';

const CAPTION = 'min-h-12 flex-row items-center gap-1 px-2 py-1.5';

type CameraTileProps = { camera: Device; size: 'card' | 'tile'; onSwitch?: () => void };

export function CameraTile({ camera, size, onSwitch }: CameraTileProps): ReactElement {
  const { t } = useTranslation();
  const area = useHomeView((view) => areaOf(view, camera));
  const caption = (
    <View className="flex-1">
      <Text variant={size === 'tile' ? 'control' : 'label'} numberOfLines={2}>
        {camera.name}
      </Text>
      {area && (
        <Text variant="caption" numberOfLines={1}>
          {area.name}
        </Text>
      )}
    </View>
  );
  return (
    <Card className="grow rounded-[20px] p-1">
      <LiveView deviceId={camera.id} size={size} />
      {onSwitch ? (
        <Touchable label={t('cameras.switch', { name: camera.name })} onPress={onSwitch} className={CAPTION}>
          {caption}
          <Icon path={mdiChevronDown} size={20} color="quiet" />
        </Touchable>
      ) : (
        <View className={CAPTION}>{caption}</View>
      )}
    </Card>
  );
}
