// What passes between the app and Android, through the real routes.
import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, PixelRatio, RefreshControl } from 'react-native';

import { cameraAndGallery } from '@/stand-in/pictures';
import { openWith, provide, recreateActivity, systemScreens } from '@/stand-in/system-screens';

import { quartered } from './fixtures/pictures';
import { numberedPdf } from './fixtures/tool-pdfs';
import { pageTexts } from './pdf-checks';
import { bootPhone } from './phone';
import { findRow, listedNames, press, renderApp, returnToForeground, settle } from './render-app';

async function pressWhenEnabled(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await press(name);
}

async function startInLimitedMode(files) {
  const phone = bootPhone(files, { storageGranted: false });
  await renderApp();
  await press('Pick a file instead');
  await screen.findByText('Limited mode');
  await settle();
  return phone;
}

describe('Share', () => {
  test('in a viewer opens one sheet for the file itself, also on a double tap', async () => {
    const { at } = bootPhone({ 'Download/100% #1.pdf': await numberedPdf('A', 2) });
    await renderApp();
    fireEvent.press(await findRow('100% #1.pdf'));
    await screen.findByText('1 / 2');
    const button = screen.getByRole('button', { name: 'Share' });
    fireEvent.press(button);
    fireEvent.press(button);
    await waitFor(() => expect(systemScreens().shared).not.toEqual([]));
    await settle();
    expect(systemScreens().shared).toEqual([
      { path: at('Download/100% #1.pdf'), mimeType: 'application/pdf' },
    ]);
  });

  test("in a row's menu sends a card's file under its own name", async () => {
    bootPhone({ 'card/Notes.txt': 'Milk' });
    await renderApp();
    fireEvent(await findRow('Notes.txt'), 'longPress');
    await press('Share');
    await waitFor(() => expect(systemScreens().shared).toHaveLength(1));
    const [{ path }] = systemScreens().shared;
    expect([path.split('/').pop(), fs.readFileSync(path, 'utf8')]).toEqual(['Notes.txt', 'Milk']);
  });
});

test('a cancelled "save as" can be tried again, and replaces a longer file whole', async () => {
  const { root } = await startInLimitedMode();
  act(() => router.push('/tools/create'));
  fireEvent.changeText(await screen.findByLabelText('Text'), 'Hello');
  await press('Create PDF');
  await screen.findByText(/not saved/i);

  const chosen = (systemScreens().nextSaveAs = `${root}/chosen.pdf`);
  fs.writeFileSync(chosen, 'old '.repeat(100_000));
  await press(/^Save as/);
  await screen.findByText('Saved where you chose.');
  expect(pageTexts(chosen)).toEqual(['Hello']);
  expect(fs.readFileSync(chosen).includes('old old')).toBe(false);
});

describe('the pickers', () => {
  test('backing out changes nothing, and the next pick opens and is there after a restart', async () => {
    const { at } = await startInLimitedMode({ 'Download/a.txt': 'Picked text' });
    expect(listedNames()).toEqual([]);
    systemScreens().nextPick = [provide('content://documents/1', at('Download/a.txt'), 'a.txt')];
    await press('Pick a file');
    await screen.findByText('Picked text');

    await renderApp();
    fireEvent.press(await findRow('a.txt'));
    expect(await screen.findByText('Picked text')).toBeVisible();
  });
});

test('after the camera is refused, picked images still become a scan', async () => {
  const { at } = bootPhone();
  const nextPick = ['1.png', '2.png'].map((name) => ({ name, bytes: quartered('png', 9, 9) }));
  Object.assign(cameraAndGallery(), { allowsCamera: false, nextPick });
  await renderApp();
  act(() => router.push('/tools/scan'));
  await press('Pick images');
  await screen.findByText('Page 2');
  await pressWhenEnabled('Make PDF');
  await screen.findByText('1 file ready');
  const [name] = fs.readdirSync(at('Documents/Converted'));
  expect(pageTexts(at(`Documents/Converted/${name}`))).toHaveLength(2);
});

describe('hardware Back', () => {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('leads from a viewer to Home, and from there out of the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    bootPhone({ 'a.txt': 'Opened text' });
    await renderApp();
    fireEvent.press(await findRow('a.txt'));
    await screen.findByText('Opened text');
    await pressBack();
    expect(await findRow('a.txt')).toBeVisible();
    expect(exitApp).not.toHaveBeenCalled();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('asks before it discards scanned pages', async () => {
    bootPhone();
    cameraAndGallery().inView = quartered('jpeg', 60, 80);
    await renderApp();
    act(() => router.push('/tools/scan'));
    await pressWhenEnabled('Take photo');
    await screen.findByText('1 page');
    await press('Done');
    await screen.findByText('Make PDF');
    await pressBack();
    await press('Discard');
    expect(await screen.findByRole('tab', { name: 'All' })).toBeVisible();
  });
});

test('pull to refresh lists new files and drops deleted ones', async () => {
  const { at, put } = bootPhone({ 'a.txt': 'A', 'b.txt': 'B' });
  await renderApp();
  await findRow('a.txt');
  fs.rmSync(at('a.txt'));
  put('card/Work/2026/c.txt', 'C');
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');
  await waitFor(() => expect(listedNames().sort()).toEqual(['b.txt', 'c.txt']));
});

test("an ejected card's files leave the lists, and come back with their stars", async () => {
  const { card } = bootPhone({ 'a.txt': 'A', 'card/b.txt': 'B' });
  await renderApp();
  await press('Add b.txt to favorites');
  await settle();

  fs.renameSync(card, `${card}.ejected`);
  fireEvent.press(await findRow('b.txt'));
  await press('Back to the list');
  await returnToForeground();
  await waitFor(() => expect(listedNames()).toEqual(['a.txt']));

  await renderApp();
  fs.renameSync(`${card}.ejected`, card);
  await returnToForeground();
  expect(await screen.findByRole('button', { name: 'Remove b.txt from favorites' })).toBeVisible();
});

describe('"open with"', () => {
  async function openAttachmentAndLeaveIt(id) {
    const { at } = bootPhone({ '.mail/1': await numberedPdf('A', 2) });
    const uri = provide(`content://mail/${id}`, at('.mail/1'), 'a.pdf');
    openWith(uri);
    await renderApp();
    await screen.findByText('1 / 2');
    await press('Back');
    return uri;
  }

  test('is not replayed when the font size changes', async () => {
    await openAttachmentAndLeaveIt(1);
    const fontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.3);
    recreateActivity();
    await renderApp();
    await settle();
    expect(await findRow('a.pdf')).toBeVisible();
    expect(router.canGoBack()).toBe(false);
    fontScale.mockRestore();
  });

  test('opens the same file again after the user has backed out of the app', async () => {
    const uri = await openAttachmentAndLeaveIt(2);
    screen.unmount();
    openWith(uri);
    await renderApp();
    expect(await screen.findByText('1 / 2')).toBeVisible();
  });
});
