import { memo, useId } from 'react';
import { Platform } from 'react-native';
import { ClipPath, Defs, G, Image, Path, Text, TSpan } from 'react-native-svg';

import { textWidth } from '@/lib/formats/drawingml/text-width';
import { pictureUri } from '@/lib/formats/pictures/picture';
import type { VectorDrawing, VectorItem, VectorText } from '@/lib/formats/vector/model';
import { rectangle } from '@/lib/formats/vector/path';
import { clamp } from '@/lib/utils/clamp';

const FAMILIES = { sans: 'sans-serif', serif: 'serif', mono: 'monospace' };
const THINNEST_LINE_DP = 0.4;
/** From Hebrew to Khmer, and the Arabic presentation forms. */
const NEEDS_SHAPING = /[\u0590-\u109f\u1780-\u17ff\ufb1d-\ufefc]/;
const TO_MIDDLE = { start: 0.5, middle: 0, end: -0.5 };

function Line({ text, x, y, anchor, rotation, width, size, family, bold, italic, color }: VectorText) {
  const natural = textWidth(text, size, { family, bold });
  const isShaped = NEEDS_SHAPING.test(text);
  // react-native-svg does not pass `textLength` on to Android.
  const squeeze = width && !isShaped ? clamp(width / (natural * 0.95), 0.02, 1).toFixed(3) : 1;
  const type = {
    transform: `translate(${x} ${y}) rotate(${rotation}) scale(${squeeze} 1)`,
    fill: color,
    fontSize: size,
    fontFamily: FAMILIES[family],
    fontWeight: bold ? 'bold' : 'normal',
    fontStyle: italic ? 'italic' : 'normal',
  } as const;
  if (isShaped && Platform.OS === 'android') {
    // Android places SVG text letter by letter, unjoined. With `inlineSize` it uses the system's layout.
    const room = natural * 3;
    return (
      <Text {...type} x={TO_MIDDLE[anchor] * (width ?? natural) - room / 2} textAnchor="middle">
        <TSpan inlineSize={room}>{text}</TSpan>
      </Text>
    );
  }
  return (
    <Text {...type} textAnchor={anchor}>
      {text.replace(/^ | (?= )/g, '\xa0')}
    </Text>
  );
}

interface ItemsProps {
  items: VectorItem[];
  /** In the drawing's units. */
  thinnest: number;
}

function Clipped({ data, ...content }: ItemsProps & { data: string }) {
  const id = `clip${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={data} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`} clipRule="evenodd">
        <Items {...content} />
      </G>
    </>
  );
}

const Items = memo(function Items({ items, thinnest }: ItemsProps) {
  return items.map((item, index) => {
    if (item.kind === 'clip')
      return <Clipped key={index} data={item.data} items={item.items} thinnest={thinnest} />;
    if (item.kind === 'text') return <Line key={index} {...item} />;
    if (item.kind === 'image') {
      const { x, y, width, height, picture, matrix } = item;
      return (
        <G key={index} transform={matrix && `matrix(${matrix.join(' ')})`}>
          <Image {...{ x, y, width, height }} href={pictureUri(picture)} preserveAspectRatio="none" />
        </G>
      );
    }
    const { data, fill, fillRule, stroke } = item;
    const strokeWidth = Math.max(stroke?.width ?? 0, thinnest);
    return (
      <Path
        key={index}
        d={data}
        fill={fill ?? 'none'}
        fillRule={fillRule}
        stroke={stroke?.color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeDasharray={stroke?.dashes.length ? stroke.dashes.map((dash) => dash * strokeWidth) : undefined}
      />
    );
  });
});

/** A drawing inside an Svg, stretched from the origin to this size. */
export function VectorShapes({
  drawing,
  width,
  height,
}: {
  drawing: VectorDrawing;
  width: number;
  height: number;
}) {
  const [scaleX, scaleY] = [width / drawing.width, height / drawing.height];
  if (!(scaleX > 0 && scaleY > 0)) return null;
  // In steps, so that a small zoom does not render every item again.
  const thinnest = THINNEST_LINE_DP / 2 ** Math.round(Math.log2(Math.min(scaleX, scaleY)));
  return (
    <G transform={`scale(${scaleX} ${scaleY})`}>
      <Clipped data={rectangle({ x: 0, y: 0, ...drawing })} items={drawing.items} thinnest={thinnest} />
    </G>
  );
}
