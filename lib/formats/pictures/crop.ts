/** The part cut off each side, as a fraction of the whole picture. */
export type Crop = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** Undefined when nothing is cut off, or nothing would be left. */
export function cropOf(cut: (side: keyof Crop) => number): Crop | undefined {
  const crop = { left: cut('left'), top: cut('top'), right: cut('right'), bottom: cut('bottom') };
  const leavesSome = crop.left + crop.right < 0.99 && crop.top + crop.bottom < 0.99;
  return leavesSome && Object.values(crop).some(Boolean) ? crop : undefined;
}

/** Where the whole picture lies, from the top left of a frame that shows only its cropped part. */
export function uncropped(crop: Crop | undefined, frameWidth: number, frameHeight: number) {
  const { left = 0, top = 0, right = 0, bottom = 0 } = crop ?? {};
  const width = frameWidth / (1 - left - right);
  const height = frameHeight / (1 - top - bottom);
  return { left: -left * width, top: -top * height, width, height };
}
