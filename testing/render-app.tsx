import path from 'node:path';

import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { AppState, StyleSheet } from 'react-native';

import { tidyRecentFiles } from '@/services/recent';
import { backgroundWorkSettled, stopBackgroundWork } from '@/stores/background';
import { setHomeSearch } from '@/stores/home-search';
import { library } from '@/stores/library';
import { dismissNotice } from '@/stores/notices';
import { stopScan, useScan } from '@/stores/scan';

import { forgetTextIndex } from './text-index';

// A screen's first render also compiles its libraries.
configure({ asyncUtilTimeout: 30_000 });

// Made anew for each start: given the same object, expo-router on Android restores the last screens.
export const routes = () => requireContext(path.resolve(__dirname, '../app'), true, /\.tsx?$/);

let isRunning = false;

/** Waits until no scan is running and everything is stored. */
export async function settle() {
  await waitFor(() => expect(useScan.getState().status).toMatch(/done|error/));
  await act(async () => {
    await tidyRecentFiles();
    await backgroundWorkSettled();
    await (await library()).index.save();
  });
}

async function closeApp() {
  if (!isRunning) return;
  isRunning = false;
  cleanup();
  await stopScan();
  await stopBackgroundWork();
  await tidyRecentFiles();
  await forgetTextIndex();
  setHomeSearch('');
  dismissNotice();
}

afterEach(closeApp);

/** Starts the real routes on the booted stand-in phone, as from the launcher. Calling it again is a restart. */
export async function renderApp(location = '/') {
  await closeApp();
  isRunning = true;
  useScan.setState({ status: 'idle' });
  AppState.addEventListener.mockClear();
  render(<ExpoRoot context={routes()} location={location} />);
  await settle();
}

export async function returnToForeground() {
  useScan.setState({ status: 'idle' });
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });
  await settle();
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** A file's row, whose label starts with its name. */
export const findRow = (name) => screen.findByLabelText(`${name}, `, { exact: false });

/** From top to bottom. A list recycles its rows, so their order in the tree says nothing. */
export const listedNames = () =>
  screen
    .queryAllByTestId('file-name')
    .sort((a, b) => topOf(a) - topOf(b))
    .map((text) => textOf(text));

const topOf = (node) => StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
