import { useId } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { MAX_DRAWING_PIXELS } from '@/constants/slides-limits';
import { radians } from '@/lib/formats/slides/geometry/pen';
import type { Deck, Frame, GradientFill, Outline, ShapeItem } from '@/lib/formats/slides/model';

import { PictureFillView } from './picture-fill';

function Gradient({ id, fill: { stops, angle, centre } }: { id: string; fill: GradientFill }) {
  // A stop takes its opacity separately: on Android, that of its colour is dropped.
  const colors = stops.map(({ offset, color }, index) => (
    <Stop
      key={index}
      offset={offset}
      stopColor={color.slice(0, 7)}
      stopOpacity={parseInt(color.slice(7) || 'ff', 16) / 255}
    />
  ));
  if (centre) {
    const { x, y } = centre;
    return (
      <RadialGradient
        id={id}
        cx={x}
        cy={y}
        fx={x}
        fy={y}
        r={Math.hypot(Math.max(x, 1 - x), Math.max(y, 1 - y))}
      >
        {colors}
      </RadialGradient>
    );
  }
  const [cos, sin] = [Math.cos(radians(angle)), Math.sin(radians(angle))];
  const reach = (Math.abs(cos) + Math.abs(sin)) / 2;
  return (
    <LinearGradient
      id={id}
      x1={0.5 - reach * cos}
      y1={0.5 - reach * sin}
      x2={0.5 + reach * cos}
      y2={0.5 + reach * sin}
    >
      {colors}
    </LinearGradient>
  );
}

function OutlineView({ outline: { data, fill, stroke }, frame }: { outline: Outline; frame: Frame }) {
  const id = useId().replace(/\W/g, '');
  return (
    <>
      {fill?.kind === 'gradient' && (
        <Defs>
          <Gradient id={id} fill={fill} />
        </Defs>
      )}
      {fill?.kind === 'picture' && <PictureFillView id={id} data={data} fill={fill} frame={frame} />}
      <Path
        d={data}
        fillRule="evenodd"
        fill={fill?.kind === 'solid' ? fill.color : fill?.kind === 'gradient' ? `url(#${id})` : 'none'}
        stroke={stroke?.color}
        strokeWidth={stroke?.width}
        strokeLinejoin="round"
        strokeDasharray={
          stroke?.dashes.length ? stroke.dashes.map((length) => length * stroke.width) : undefined
        }
      />
    </>
  );
}

/** From the shape's own corner to the slide, as an SVG matrix. */
function matrixOf({ x, y, width, height, rotation, flipH, flipV }: Frame) {
  const [cos, sin] = [Math.cos(radians(rotation)), Math.sin(radians(rotation))];
  const [across, down] = [flipH ? -1 : 1, flipV ? -1 : 1];
  const [a, b, c, d] = [cos * across, sin * across, -sin * down, cos * down];
  return [
    a,
    b,
    c,
    d,
    x + (width - a * width - c * height) / 2,
    y + (height - b * width - d * height) / 2,
  ] as const;
}

/** The part of the slide that the shapes can touch. Control points bound a curve, so they are enough. */
function boundsOf(shapes: ShapeItem[], slide: Pick<Deck, 'width' | 'height'>) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { frame, outlines } of shapes) {
    const [a, b, c, d, e, f] = matrixOf(frame);
    for (const { data, stroke } of outlines) {
      const margin = 1 + (stroke?.width ?? 0) / 2;
      const numbers = data.match(/-?[\d.]+/g) ?? [];
      for (let index = 0; index + 1 < numbers.length; index += 2) {
        const [ownX, ownY] = [Number(numbers[index]), Number(numbers[index + 1])];
        const [x, y] = [a * ownX + c * ownY + e, b * ownX + d * ownY + f];
        left = Math.min(left, x - margin);
        top = Math.min(top, y - margin);
        right = Math.max(right, x + margin);
        bottom = Math.max(bottom, y + margin);
      }
    }
  }
  const [x, y] = [Math.max(0, left), Math.max(0, top)];
  return { x, y, width: Math.min(slide.width, right) - x, height: Math.min(slide.height, bottom) - y };
}

/** Shapes that follow each other in the stack share one surface, no larger than they need. */
export function Drawing({ shapes, deck, scale }: { shapes: ShapeItem[]; deck: Deck; scale: number }) {
  const { x, y, width, height } = boundsOf(shapes, deck);
  if (!(width * scale >= 0.5 && height * scale >= 0.5)) return null;
  const drawnScale = Math.min(scale, MAX_DRAWING_PIXELS / PixelRatio.get() / Math.max(width, height));
  // The surface takes whole units only.
  const [surfaceWidth, surfaceHeight] = [Math.ceil(width * drawnScale), Math.ceil(height * drawnScale)];
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: x * scale,
        top: y * scale,
        transformOrigin: 'left top',
        transform: [{ scale: scale / drawnScale }],
      }}
    >
      <Svg
        width={surfaceWidth}
        height={surfaceHeight}
        viewBox={`${x} ${y} ${surfaceWidth / drawnScale} ${surfaceHeight / drawnScale}`}
      >
        {shapes.map(({ frame, outlines }, index) => (
          <G
            key={index}
            transform={`matrix(${matrixOf(frame)
              .map((value) => value.toFixed(4))
              .join(' ')})`}
          >
            {outlines.map((outline, nth) => (
              <OutlineView key={nth} outline={outline} frame={frame} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
