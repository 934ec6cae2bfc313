import '@/lib/i18n';

import BottomSheet from '@gorhom/bottom-sheet';
import { PortalProvider } from '@gorhom/portal';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useConfirmState } from './confirm';
import { ConfirmHost } from './confirm-host';
import { NameSheet } from './name-sheet';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const typeName = (name) => act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
const queryConfirmation = () => screen.queryByRole('heading', { name: 'Discard changes?' });

const DISMISSALS = {
  'the close button': () => pressButton('Close'),
  'hardware Back': () => act(async () => addBackListener.mock.lastCall[1]()),
  'a swipe or the backdrop': () => act(async () => void screen.UNSAFE_getByType(BottomSheet).props.onClose()),
};

function renderNameSheet() {
  const onClose = jest.fn();
  render(
    <PortalProvider>
      <NameSheet visible title="Rename" name="Kitchen" onSave={() => true} onClose={onClose} />
      <ConfirmHost />
    </PortalProvider>,
  );
  return onClose;
}

beforeEach(() => {
  jest.useFakeTimers();
  useConfirmState.setState({ question: undefined });
});

describe.each(Object.entries(DISMISSALS))('dismissal by %s', (_, dismissSheet) => {
  test('closes an unedited form without confirmation', async () => {
    const onClose = renderNameSheet();
    await dismissSheet();
    expect(queryConfirmation()).toBeNull();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes an edited form only after Discard', async () => {
    const onClose = renderNameSheet();
    await typeName('Pantry');
    await dismissSheet();
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps an edited form and its text after Keep editing', async () => {
    const onClose = renderNameSheet();
    await typeName('Pantry');
    await dismissSheet();
    await pressButton('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pantry');
  });
});

test('a reverted edit needs no confirmation', async () => {
  const onClose = renderNameSheet();
  await typeName('Pantry');
  await typeName('Kitchen');
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('saving an edited form needs no confirmation', async () => {
  const onClose = renderNameSheet();
  await typeName('Pantry');
  await pressButton('Save');
  expect(queryConfirmation()).toBeNull();
  expect(onClose).toHaveBeenCalledTimes(1);
});
