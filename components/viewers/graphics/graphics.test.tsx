import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Text } from 'react-native';
import Svg, { Path, TSpan } from 'react-native-svg';

import { newChart, newPlot, newSeries } from '@/lib/formats/charts/model';
import { pictureFrom } from '@/lib/formats/pictures/picture';
import { buildEmf, emf, RED } from '@/testing/fixtures/metafiles';

import { ChartView, PictureView } from '.';

// Loading these for the first time can take longer than a query waits.
import './chart-view';
import './metafile-view';
import './picture-view';

const chart = newChart({
  title: 'Rain',
  categories: ['May', 'يونيو'],
  plots: [newPlot({ series: [newSeries({ name: 'mm', values: [12, 30] })] })],
});

test('a chart gives a screen reader its title and values', async () => {
  render(<ChartView chart={chart} width={300} height={200} />);
  expect((await screen.findByRole('img', { name: 'Chart: Rain' })).props.accessibilityHint).toBe(
    'mm. May, 12. يونيو, 30',
  );
});

test('only text that needs shaping goes through the layout of Android', async () => {
  render(<ChartView chart={chart} width={300} height={200} />);
  await screen.findByRole('img');
  const laidOut = screen.UNSAFE_getAllByType(TSpan).filter(({ props }) => props.inlineSize);
  expect(laidOut.map(({ props }) => props.children)).toEqual(['يونيو']);
});

test('a huge chart is painted into a bitmap that Android can hold', async () => {
  render(<ChartView chart={chart} width={6000} height={4000} />);
  await screen.findByRole('img');
  const { width, height } = screen.UNSAFE_getByType(Svg).props;
  expect(width * height * PixelRatio.get() ** 2 * 4).toBeLessThan(20e6);
});

test('a metafile is drawn, and a damaged one gives way to the fallback', async () => {
  const file = buildEmf([emf.brush(RED), emf.rectangle(0, 0, 9, 9)]);
  const view = (bytes) => (
    <PictureView
      picture={pictureFrom(bytes)}
      width={200}
      height={100}
      label="Logo"
      fallback={<Text>No picture</Text>}
    />
  );
  render(view(file));
  await screen.findByRole('img', { name: 'Logo' });
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill)).toContain('#ff0000');
  screen.rerender(view(file.slice(0, -30)));
  expect(await screen.findByText('No picture')).toBeOnTheScreen();
});
