import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useRef } from 'react';

import type { VideoStream } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

type StreamViewProps = { stream: VideoStream; onProgress: () => void; onFailure: (failure: DriverFailure) => void };

export function StreamView({ stream, onProgress, onFailure }: StreamViewProps): ReactElement {
  const player = useVideoPlayer({ ...stream, contentType: 'hls' }, (created) => {
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
    created.timeUpdateEventInterval = 1;
  });
  const shownTime = useRef(0);
  useEffect(() => void player.play(), [player]);
  // The event also comes while a stream is stalled, so only a time that moved counts.
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (currentTime !== shownTime.current) onProgress();
    shownTime.current = currentTime;
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFailure(new DriverFailure('unreachable'));
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      // Android's default surface ignores rounded corners and what is drawn over it.
      surfaceType="textureView"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
