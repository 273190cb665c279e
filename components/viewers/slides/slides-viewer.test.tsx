import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildPptx, talkSlides } from '@/testing/fixtures/decks';
import { buildPpt, lectureSlides } from '@/testing/fixtures/old-decks';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp } from '@/testing/render-app';

const PAGE = { width: 400, height: 600 };

async function open(name, content) {
  bootPhone({ [`Download/${name}`]: content });
  await renderApp();
  fireEvent.press(await findRow(name));
}

async function openDeck(name, content) {
  await open(name, content);
  fireEvent(await screen.findByTestId('slide-stage'), 'layout', { nativeEvent: { layout: PAGE } });
}

test('a PPTX shows its first slide, and follows swipes, buttons and thumbnails', async () => {
  await openDeck('Talk.pptx', buildPptx(talkSlides(4)));
  expect(await screen.findByText('Point 1 of the talk')).toBeOnTheScreen();

  const contentSize = { ...PAGE, width: 4 * PAGE.width };
  fireEvent.scroll(screen.getByTestId('slide-pager'), {
    nativeEvent: { contentOffset: { x: PAGE.width, y: 0 }, contentSize, layoutMeasurement: PAGE },
  });
  expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  await press('Next slide');
  expect(screen.getByText('3 / 4')).toBeOnTheScreen();
  await press('Slide 4');
  expect(screen.getByRole('button', { name: 'Next slide' })).toBeDisabled();
});

test('shapes, pictures and a chart are drawn, and zooming stops swiping', async () => {
  await openDeck('Shapes.pptx', buildPptx(talkSlides(3).slice(2)));
  expect(await screen.findByLabelText('A red square')).toBeOnTheScreen();
  expect(screen.getByText('Plan')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Chart: Orders by season')).toBeOnTheScreen();
  await press('Zoom in');
  expect(screen.getByTestId('slide-pager').props.scrollEnabled).toBe(false);
});

test('a pinch zooms a slide, and turning to another fits that one', async () => {
  await openDeck('Talk.pptx', buildPptx(talkSlides(2)));
  await screen.findByText('Point 1 of the talk');
  fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 9 }]);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled());
  await press('Next slide');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

test('a PPT is drawn with its text and table, and a picture that fails to load gets a frame', async () => {
  await openDeck('Lecture.ppt', buildPpt(lectureSlides(2)));
  expect(await screen.findByText('Lesson 1')).toBeOnTheScreen();
  expect(screen.getByText('Autumn')).toBeOnTheScreen();
  fireEvent(await screen.findByLabelText('A red square'), 'error', { nativeEvent: { error: 'damaged' } });
  expect(screen.getByLabelText('Picture or object, not shown')).toBeOnTheScreen();
});

test('a deck that was cut short is refused, with the cause', async () => {
  await open('Cut.pptx', buildPptx(talkSlides(3)).subarray(0, 3000));
  expect(await screen.findByText(/incomplete/)).toBeOnTheScreen();
  expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
});
