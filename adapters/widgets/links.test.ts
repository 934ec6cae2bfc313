import { Linking } from 'react-native';

import { createIosLinkSubscriber } from './links';

jest.mock('react-native', () => ({ Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn() } }));

const WIDGET_URL = 'domaplan://widget/press';

async function launchApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const subscribe = createIosLinkSubscriber();
  await Linking.getInitialURL.mock.results.at(-1).value;
  const [, urlListener] = Linking.addEventListener.mock.lastCall;
  return { subscribe, openUrl: (url) => urlListener({ url }), listener: jest.fn() };
}

describe('on iOS', () => {
  test('the launch link is not delivered again when the screen remounts', async () => {
    const { subscribe, listener } = await launchApp(WIDGET_URL);
    const unsubscribe = subscribe(listener);
    unsubscribe();
    subscribe(listener);
    expect(listener.mock.calls).toEqual([[WIDGET_URL]]);
  });

  test('a link that arrives before the screen mounts is delivered on mount', async () => {
    const { subscribe, openUrl, listener } = await launchApp(null);
    openUrl(WIDGET_URL);
    subscribe(listener);
    expect(listener.mock.calls).toEqual([[WIDGET_URL]]);
  });

  test('a link is delivered immediately to a mounted screen', async () => {
    const { subscribe, openUrl, listener } = await launchApp(null);
    subscribe(listener);
    openUrl(WIDGET_URL);
    expect(listener.mock.calls).toEqual([[WIDGET_URL]]);
  });
});
