import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { recordWritten } from '@/stores/library';

import { bootPhone } from './phone';
import { findRow, listedNames, press, renderApp } from './render-app';
import { namesFound } from './text-index';

jest.unmock('@/services/text-indexing');

const setAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state));

test('a launch shows the lists before it opens the text index', async () => {
  const { device } = bootPhone({ 'e20927ce.txt': 'Insurance Policy' });
  await renderApp();
  await screen.findByText('Insurance Policy');

  let shownAtFirstUse;
  device.beforeCall = (call) => void (call === 'database' && (shownAtFirstUse ??= listedNames()));
  await renderApp();
  expect(shownAtFirstUse).toEqual(['e20927ce.txt']);
});

test.each([
  [
    'a viewer is open',
    async () => {
      fireEvent.press(await findRow('a.txt'));
      await screen.findByText('Milk');
      return () => press('Back');
    },
  ],
  [
    'the app is in the background',
    () => {
      setAppState('background');
      return () => setAppState('active');
    },
  ],
])('a new document waits while %s', async (_, interrupt) => {
  const { put } = bootPhone({ 'a.txt': 'Milk' });
  await renderApp();
  const resume = await interrupt();
  await recordWritten([put('b.txt', 'Apples')]);
  await new Promise((resolve) => setTimeout(resolve, 500));
  expect(await namesFound('apples')).toEqual([]);
  await resume();
  await waitFor(async () => expect(await namesFound('apples')).toEqual(['b.txt']));
});
