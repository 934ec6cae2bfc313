import { createStore } from 'zustand/vanilla';

import { needsScreen, type WidgetPress } from '@/domain/widgets/links';
import { createEmitter } from '@/lib/emitter';
import type { HomeWidgets, WidgetSource } from '@/services/home-widgets';

import { createSwitches, expose } from '../../switches';

/** On an iPhone every press opens the app. `laterMs` shows the widgets as they will look after that long. */
export const widgetSwitches = createSwitches('widgets', { iPhone: false, laterMs: 0 });

/** Set anew whenever the app asks for a redraw. */
export const homeScreen = createStore<{ source?: WidgetSource }>(() => ({}));

const links = createEmitter<string>();

export function pressWidget(source: WidgetSource, press: WidgetPress): void {
  const link = source.linkTo(press);
  if (widgetSwitches.getState().iPhone || needsScreen(press)) links.emit(link);
  else void source.pressUnseen(link);
}

export function standInHomeWidgets(): HomeWidgets {
  return {
    onLink: links.subscribe,
    start: (ready) =>
      void ready.then((source) => {
        expose('widgets', { switches: widgetSwitches, linkTo: source.linkTo, openLink: links.emit });
        homeScreen.setState({ source });
        source.onChange(() => homeScreen.setState({ source }));
      }),
  };
}
