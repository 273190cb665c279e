/** Red, green and blue of "#rrggbb", each from 0 to 255. */
export const channelsOf = (color: string) =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16)) as [number, number, number];

export const colorFrom = (channels: number[]) =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;

/** Perceived brightness (luma), from 0 to 255. */
export function brightness(color: string): number {
  const [red, green, blue] = channelsOf(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}
