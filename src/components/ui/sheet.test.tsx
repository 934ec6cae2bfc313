import '@/lib/i18n';

import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Sheet } from './sheet';
import { SheetLayer } from './sheet-stack';
import { Text } from './text';

const showing = (...open) => (
  <PortalProvider>
    <SheetLayer>
      <Text role="heading">Screen</Text>
    </SheetLayer>
    {['Rename', 'Discard?'].map((title) => (
      <Sheet key={title} visible={open.includes(title)} title={title} onClose={() => {}}>
        {null}
      </Sheet>
    ))}
  </PortalProvider>
);

const spoken = () => screen.getAllByRole('heading').map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers());

test('a screen reader reaches only the sheet in front', () => {
  render(showing());
  expect(spoken()).toEqual(['Screen']);
  for (const open of [['Rename'], ['Rename', 'Discard?'], ['Rename'], []]) {
    screen.rerender(showing(...open));
    expect(spoken()).toEqual([open.at(-1) ?? 'Screen']);
  }
});

test('the keyboard goes as a sheet opens and as it closes, and stays while it is open', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(showing());
  screen.rerender(showing('Rename'));
  screen.rerender(showing('Rename'));
  expect(dismiss).toHaveBeenCalledTimes(1);
  screen.rerender(showing());
  expect(dismiss).toHaveBeenCalledTimes(2);
});
