import { PAPER, type Paper } from '../paper';
import type { EmbeddableImage } from './image';

export interface ImageLayout {
  pageSize: Paper | 'fit';
  /** In points. */
  margin: number;
}

type Matrix = [number, number, number, number, number, number];

/** For each Exif orientation, what brings the stored picture upright within its unit square. */
const UPRIGHT: Matrix[] = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [1, 0, 0, -1, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [0, -1, 1, 0, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [0, 1, -1, 0, 1, 0],
];

/** A point for each pixel would make a photo's page a metre long. */
const LONGEST_FITTED_EDGE = PAPER.a4[1];

function pageFor(width: number, height: number, { pageSize, margin }: ImageLayout): [number, number] {
  if (pageSize === 'fit') {
    const scale = Math.min(1, LONGEST_FITTED_EDGE / Math.max(width, height));
    return [width * scale + 2 * margin, height * scale + 2 * margin];
  }
  const [short, long] = PAPER[pageSize];
  return width > height ? [long, short] : [short, long];
}

/** The page's size, and the matrix that centres the picture on it. A wide picture turns the paper. */
export function placeImage(image: Omit<EmbeddableImage, 'embed'>, layout: ImageLayout) {
  const [a, b, c, d, e, f] = UPRIGHT[image.orientation - 1] as Matrix;
  const [width, height] = a === 0 ? [image.height, image.width] : [image.width, image.height];
  const page = pageFor(width, height, layout);
  const scale = Math.min((page[0] - 2 * layout.margin) / width, (page[1] - 2 * layout.margin) / height);
  const [across, up] = [width * scale, height * scale];
  const [left, bottom] = [(page[0] - across) / 2, (page[1] - up) / 2];
  return { page, matrix: [a * across, b * up, c * across, d * up, left + e * across, bottom + f * up] };
}
