import { mdiArrowExpand, mdiCctvOff, mdiRefresh } from '@mdi/js';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useAppNavigation } from '@/lib/navigation';
import { useDevice, useLiveDevice } from '@/stores/hooks';

import { failureMessage } from '../feedback/messages';
import { Icon } from '../ui/icon';
import { RoundButton } from '../ui/round-button';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { StreamView } from './stream-view';
import { useCameraFeed } from './use-camera-feed';
import { useIsWatched } from './use-is-watched';

function Badge({ isLive }: { isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-none absolute top-2 left-2 flex-row items-center gap-1.5 rounded-full bg-scrim px-2.5 py-1">
      <View className={isLive ? 'size-2 rounded-full bg-alarm' : 'size-2 bg-star'} />
      <Text variant="tiny" className="text-white">
        {t(isLive ? 'cameras.live' : 'cameras.frozen')}
      </Text>
    </View>
  );
}

function NoPicture({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center gap-1.5 bg-scrim px-3">
      {onRetry ? (
        <RoundButton icon={mdiRefresh} tone="accent" label={t('common.retry')} onPress={onRetry} />
      ) : (
        <Icon path={mdiCctvOff} size={28} color="white" />
      )}
      <Text variant="caption" className="text-center text-white">
        {message}
      </Text>
    </View>
  );
}

type FeedProps = { deviceId: string; compact?: boolean; onRetry: () => void };

function Feed({ deviceId, compact, onRetry }: FeedProps): ReactElement {
  const { t } = useTranslation();
  const { frame, stream, isStreaming, isLive, failure, onStreamProgress, onStreamFailure } = useCameraFeed(deviceId);
  const [wasLive, setWasLive] = useState(false);
  if (isLive && !wasLive) setWasLive(true);
  return (
    <>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        {stream && <StreamView stream={stream} onProgress={onStreamProgress} onFailure={onStreamFailure} />}
        {frame !== null && !isStreaming && (
          <Image
            source={{ uri: frame }}
            accessibilityLabel=""
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {failure ? (
        <NoPicture message={compact ? t('cameras.noPicture') : failureMessage(failure)} onRetry={onRetry} />
      ) : wasLive ? (
        <Badge isLive={isLive} />
      ) : (
        <Spinner color="white" />
      )}
    </>
  );
}

type LiveViewProps = {
  deviceId: string;
  /** `tile` keeps its messages short; `fullscreen` has nowhere further to open. */
  size?: 'card' | 'tile' | 'fullscreen';
  /** Called before it opens fullscreen, for a sheet to close. */
  onLeave?: () => void;
};

/** A camera's picture at 16:9. It runs only while it is on screen, and a tap opens it fullscreen. */
export function LiveView({ deviceId, size = 'card', onLeave }: LiveViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useDevice(deviceId)?.name ?? '';
  const { status } = useLiveDevice(deviceId);
  const isWatched = useIsWatched();
  const [attempt, setAttempt] = useState(0);
  const opens = size !== 'fullscreen' && status === 'online';
  return (
    <View
      className={twMerge(
        'aspect-video w-full justify-center overflow-hidden bg-on-accent',
        size !== 'fullscreen' && 'rounded-2xl',
      )}
    >
      {opens && (
        <Touchable
          label={t('cameras.fullscreen', { name })}
          className="absolute inset-0"
          onPress={() => {
            onLeave?.();
            navigation.navigate('FullscreenCamera', { deviceId });
          }}
        />
      )}
      {status !== 'online' && <NoPicture message={t(`cameras.${status}`)} />}
      {status === 'online' && isWatched && (
        <Feed
          key={`${deviceId}/${attempt}`}
          deviceId={deviceId}
          compact={size === 'tile'}
          onRetry={() => setAttempt(attempt + 1)}
        />
      )}
      {opens && (
        <View className="pointer-events-none absolute right-2 bottom-2 rounded-full bg-scrim p-1.5">
          <Icon path={mdiArrowExpand} size={size === 'tile' ? 12 : 18} color="white" />
        </View>
      )}
    </View>
  );
}
