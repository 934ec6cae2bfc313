import { useCallback, useEffect, useRef, useState } from 'react';

import type { CameraSource, VideoStream } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';
import { useHome } from '@/stores/hooks';

/** A picture that has not been renewed for this long is frozen. */
const FROZEN_AFTER_MS = 5_000;

export type CameraFeed = {
  frame: string | null;
  stream: VideoStream | null;
  isStreaming: boolean;
  isLive: boolean;
  failure: DriverFailure | null;
  /** The player calls it whenever its time moves on. */
  onStreamProgress: () => void;
  onStreamFailure: (failure: DriverFailure) => void;
};

/** True from a beat until the beats stop. */
function useHeartbeat(): [isBeating: boolean, beat: () => void] {
  const [isBeating, setIsBeating] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const beat = useCallback(() => {
    setIsBeating(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsBeating(false), FROZEN_AFTER_MS);
  }, []);
  return [isBeating, beat];
}

/** Frames at once, then the video stream while it plays. Everything stops on unmount. */
export function useCameraFeed(deviceId: string): CameraFeed {
  const { connections } = useHome();
  const [source, setSource] = useState<CameraSource | null>(null);
  const [frame, setFrame] = useState<string | null>(null);
  const [stream, setStream] = useState<VideoStream | null>(null);
  const [failure, setFailure] = useState<DriverFailure | null>(null);
  const [streamFailure, setStreamFailure] = useState<DriverFailure | null>(null);
  const [hasFrames, onFrameShown] = useHeartbeat();
  const [isStreaming, onStreamProgress] = useHeartbeat();

  useEffect(() => {
    connections
      .reach(deviceId)
      .then(async ({ driver, link }) => {
        if (!driver.cameraSource) throw new DriverFailure('incompatible');
        setSource(await driver.cameraSource(link));
      })
      .catch((error: unknown) => setFailure(toDriverFailure(error)));
  }, [connections, deviceId]);

  useEffect(() => {
    source?.openStream?.().then(setStream, (error: unknown) => setStreamFailure(toDriverFailure(error)));
  }, [source]);

  useEffect(() => {
    if (isStreaming) return;
    return source?.watch?.({
      onFailure: setFailure,
      onFrame: (uri) => {
        setFrame(uri);
        setFailure(null);
        onFrameShown();
      },
    });
  }, [source, isStreaming, onFrameShown]);

  return {
    frame,
    stream,
    isStreaming,
    isLive: isStreaming || (hasFrames && !failure),
    // A camera can claim a stream and fail at it; its frames then carry on.
    failure: isStreaming ? null : (failure ?? (source?.watch ? null : streamFailure)),
    onStreamProgress,
    onStreamFailure: setStreamFailure,
  };
}
