import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { filesAt } from '@/testing/fixtures/small-documents';
import { bootPhone } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test("the system's Back ends a search before it closes the app", async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  bootPhone(filesAt('a.pdf'));
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Search documents'), 'zebra');
  await screen.findByText('No matches');
  pressBack();
  expect(await screen.findByText('a.pdf')).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();
  pressBack();
  expect(exitApp).toHaveBeenCalled();
});
