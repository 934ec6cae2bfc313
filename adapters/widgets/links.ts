import { Linking } from 'react-native';

import type { Unsubscribe } from '@/lib/emitter';
import type { HomeWidgets } from '@/services/home-widgets';

type LinkListener = (url: string) => void;

/** Reads the initial URL on every subscription, since a link can start a new activity in a running process. */
export function subscribeToAndroidLinks(listener: LinkListener): Unsubscribe {
  void Linking.getInitialURL().then((url) => url !== null && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/**
 * Delivers each link once. When iOS opens a window in a running process, as after a launch by CarPlay,
 * the link arrives before any screen is mounted, so it is buffered until there is a listener.
 */
export function createIosLinkSubscriber(): HomeWidgets['onLink'] {
  let activeListener: LinkListener | null = null;
  let pendingUrl: string | null = null;

  function deliverUrl(url: string | null): void {
    if (url === null) return;
    pendingUrl = activeListener ? null : url;
    activeListener?.(url);
  }

  void Linking.getInitialURL().then(deliverUrl);
  Linking.addEventListener('url', ({ url }) => deliverUrl(url));

  return (listener) => {
    activeListener = listener;
    deliverUrl(pendingUrl);
    return () => {
      activeListener = null;
    };
  };
}
