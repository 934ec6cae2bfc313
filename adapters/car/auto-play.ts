import {
  type GridButton,
  GridTemplate,
  HybridAutoPlay,
  ListTemplate,
  MessageTemplate,
  type TextButton,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';

import { createEmitter } from '@/lib/emitter';
import type { CarItem, CarPrompt, CarScreen, CarView } from '@/services/car-screen';

/** Any call fails when the car is unplugged under it, and the next connection starts afresh. */
const unplugged = (): void => undefined;

function prompt({ title, message, action, dismiss }: CarPrompt): Promise<boolean> {
  return new Promise<boolean>((resolve, reject) => {
    let agreed = false;
    const button = (label: string, agrees: boolean): TextButton<MessageTemplate> => ({
      type: 'text',
      title: label,
      onPress: () => {
        agreed = agrees;
        // The answer waits for the pop, which would otherwise take the next prompt with it.
        HybridAutoPlay.popToRootTemplate().then(() => resolve(agreed), reject);
      },
    });
    const buttons: [TextButton<MessageTemplate>] | [TextButton<MessageTemplate>, TextButton<MessageTemplate>] =
      action === undefined ? [button(dismiss, false)] : [button(action, true), button(dismiss, false)];
    new MessageTemplate({
      title: { text: title },
      // CarPlay's alert has no title of its own.
      message: { text: Platform.OS === 'ios' ? `${title}\n${message}` : message },
      actions: { ios: buttons, android: buttons },
      onPopped: () => resolve(agreed),
    })
      .push()
      .catch(reject);
  }).catch(() => false);
}

export function createAutoPlayScreen(): CarScreen {
  const pressed = createEmitter<string>();
  let grid: { title: string; template: GridTemplate } | null = null;

  function buttonOf({ id, name, status, picture }: CarItem): GridButton<GridTemplate> {
    // Android Auto counts a changed title as one of a task's five steps, so there the picture alone shows the state.
    const text = Platform.OS === 'ios' ? `${name} · ${status}` : name;
    return { title: { text }, image: { type: 'asset', image: picture }, onPress: () => pressed.emit(id) };
  }

  async function show(view: CarView): Promise<void> {
    const title = { text: view.title };
    if ('message' in view) {
      grid = null;
      const row = { type: 'text', title: { text: view.heading }, detailedText: { text: view.message } } as const;
      return new ListTemplate({ title, sections: { type: 'default', items: [row] } }).setRootTemplate();
    }
    const buttons = view.items.map(buttonOf);
    if (grid?.title === view.title) return grid.template.updateGrid(buttons);
    grid = { title: view.title, template: new GridTemplate({ title, buttons }) };
    return grid.template.setRootTemplate();
  }

  return {
    maxItems: Platform.OS === 'ios' ? 8 : 6,
    prompt,
    onPress: pressed.subscribe,
    show: (view) => void show(view).catch(unplugged),
    onConnection: (listener) => {
      HybridAutoPlay.addListener('didDisconnect', () => listener(false));
      HybridAutoPlay.addListener('didConnect', () => {
        grid = null;
        listener(true);
      });
    },
  };
}
