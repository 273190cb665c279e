/** A picture is flipped, then rotated clockwise about its centre. */
export interface Orientation {
  /** In degrees. */
  rotation: number;
  flipH: boolean;
  flipV: boolean;
}

/** How a picture lies in the middle of the box that the layout gives it. */
export interface PictureTransform extends Orientation {
  /** The picture's size before it is rotated, in fractions of the box's width and height. */
  widthRatio: number;
  heightRatio: number;
}

export const isUpright = ({ rotation, flipH, flipV }: Orientation) =>
  rotation % 360 === 0 && !flipH && !flipV;

/** Whether the rotation is nearer to 90 or 270 degrees than to 0 or 180. */
export const isSideways = (rotation: number) => Math.round(rotation / 90) % 2 !== 0;
