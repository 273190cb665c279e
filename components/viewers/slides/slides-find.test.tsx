import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { openFile } from '@/services/open-file';
import { buildPptx, paragraph, shape, talkSlides, title } from '@/testing/fixtures/decks';
import { buildPpt, lectureSlides } from '@/testing/fixtures/old-decks';
import { bootPhone } from '@/testing/phone';
import { press, renderApp } from '@/testing/render-app';

async function show(path, target = {}) {
  await renderApp();
  await act(async () => openFile(path, target));
  fireEvent(await screen.findByTestId('slide-stage'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}

const tooTall = shape({
  box: [0, 0, 400, 30],
  body: '<a:bodyPr anchor="b"/>',
  text: ['hidden', 'also above', 'shown'].map((text) => paragraph(text)).join(''),
});

const put = (name, content) => bootPhone().put(`Download/${name}`, content);
const currentOn = async (slide) =>
  within(await screen.findByTestId(`slide-${slide}`)).findByTestId('find-current-match');

async function find(query) {
  await press('Find');
  fireEvent.changeText(await screen.findByLabelText('Find in this document'), query);
}

test.each([
  ['Talk.pptx', buildPptx(talkSlides(40)), 'point 31', 'Point 31'],
  ['Lecture.ppt', buildPpt(lectureSlides(40)), 'lesson 31', 'Lesson 31'],
])('a search result opens %s at its match, where it then reopens', async (name, content, query, shown) => {
  const path = put(name, content);
  await show(path, { place: { kind: 'slide', slide: 31 }, query });
  expect(await currentOn(31)).toHaveTextContent(shown);
  expect(screen.getByText('31 / 40')).toBeOnTheScreen();

  await press('Next slide');
  await show(path);
  expect(screen.getByText('32 / 40')).toBeOnTheScreen();
});

test('a short deck opened at its last slide has every thumbnail', async () => {
  await show(put('Talk.pptx', buildPptx(talkSlides(3))), { place: { kind: 'slide', slide: 3 } });
  expect(screen.getByRole('button', { name: 'Slide 1' })).toBeOnTheScreen();
});

test('a place past the end opens the last slide', async () => {
  await show(put('Talk.pptx', buildPptx(talkSlides(2))), { place: { kind: 'slide', slide: 9 } });
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('Find steps through a slide in reading order, and passes over a damaged slide', async () => {
  const beside = shape({ box: [1000, 100, 100, 40], text: 'tea beside' });
  const slide = shape({ box: [40, 100, 400, 40], text: 'tea below' }) + beside + title('Tea above');
  await show(put('Tea.pptx', buildPptx([slide, '<p:sp><a></b>', title('Last tea')])));
  await find('tea');
  await screen.findByText('1 of 4');
  expect(await currentOn(1)).toHaveTextContent('Tea');
  expect(within(screen.getByTestId('slide-1')).getAllByTestId('find-match')).toHaveLength(2);

  await press('Next match');
  expect(await currentOn(1)).toHaveTextContent('tea');
  expect(screen.queryByText('Outside the slide')).toBeNull();
  await press('Next match');
  expect(await screen.findByText('Outside the slide')).toBeOnTheScreen();
  await press('Next match');
  expect(await currentOn(3)).toHaveTextContent('tea');
});

test.each([
  ['In the chart', 'Chart.pptx', buildPptx(talkSlides(3).slice(2)), '615'],
  ['Outside the slide', 'Tall.pptx', buildPptx([tooTall]), 'hidden'],
  ['Speaker notes', 'Notes.ppt', buildPpt([{ notes: 'Thank the caterers' }]), 'caterers'],
])(
  'a match that the slide does not show as text gets a caption: %s',
  async (caption, name, content, query) => {
    await show(put(name, content));
    await find(query);
    expect(await currentOn(1)).toHaveTextContent(query);
    expect(screen.getByText(caption)).toBeOnTheScreen();
  },
);
