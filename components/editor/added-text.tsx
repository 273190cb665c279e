import { useFonts } from 'expo-font';
import { Text } from 'react-native-svg';

import type { ChangeOf } from '@/lib/editor-state/changes';
import { ADDED_TEXT, type Point } from '@/lib/pdf/edit/edit-op';
import { PDF_FONT_ASSETS } from '@/platform/pdf-font-assets';

const FAMILY = 'PdfRegular';

/** In the font that it is saved in, from `corner` in shown coordinates. */
export function AddedText({ mark, corner }: { mark: ChangeOf<'textAdd'>; corner: Point }) {
  const [isLoaded, failure] = useFonts({ [FAMILY]: PDF_FONT_ASSETS.regular() });
  // Android would not draw the text again when the font arrives.
  if (!isLoaded && !failure) return null;
  const { size } = mark.payload;
  return mark.lines?.map((line, index) => (
    <Text
      key={index}
      x={corner.x}
      y={corner.y + size * (ADDED_TEXT.baseline + index * ADDED_TEXT.lineHeight)}
      fill={mark.color}
      fontSize={size}
      fontFamily={FAMILY}
    >
      {/* SVG would fold a row of ordinary spaces into one. */}
      {line.replaceAll(' ', '\u00a0')}
    </Text>
  ));
}
