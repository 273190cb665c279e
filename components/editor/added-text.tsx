import { useFonts } from 'expo-font';
import { G, Path, Text } from 'react-native-svg';

import type { ChangeOf } from '@/lib/editor-state/changes';
import type { Point } from '@/lib/pdf/edit/edit-op';
import { PDF_FONT_ASSETS } from '@/platform/pdf-font-assets';

const FAMILY = 'PdfRegular';

/** In the font that it is saved in, from `corner` in shown coordinates. */
export function AddedText({ annotation, corner }: { annotation: ChangeOf<'textAdd'>; corner: Point }) {
  const [isLoaded, failure] = useFonts({ [FAMILY]: PDF_FONT_ASSETS.regular() });
  // Android would not draw the text again when the font arrives.
  if (!isLoaded && !failure) return null;
  return (
    <G transform={`translate(${corner.x} ${corner.y})`} fill={annotation.color}>
      {annotation.preview?.map((item, index) =>
        'path' in item ? (
          <Path key={index} d={item.path} />
        ) : (
          <Text key={index} x={item.x} y={item.y} fontSize={annotation.payload.size} fontFamily={FAMILY}>
            {/* SVG would fold a row of ordinary spaces into one. */}
            {item.text.replaceAll(' ', '\u00a0')}
          </Text>
        ),
      )}
    </G>
  );
}
