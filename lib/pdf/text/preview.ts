import type { Span } from '../fonts/embedded-fonts';

/**
 * Part of a line as a screen shows it. Shaped letters come as SVG path data, because react-native-svg draws
 * text one character at a time, unjoined and from left to right. Emoji stay text.
 */
export type PreviewItem = { text: string; x: number; y: number } | { path: string };

/** `x` and `y` are where the span's baseline starts, with y downwards. */
export function previewOf({ text, size, shaped }: Span, x: number, y: number): PreviewItem[] {
  if (!shaped) return [{ text, x, y }];
  const emoji: { text: string; x: number; y: number }[] = [];
  let path = '';
  for (const { text: character, font, glyphs, width } of shaped) {
    const scale = size / font.unitsPerEm;
    if (!font.isColor) {
      for (const glyph of glyphs) {
        const outline = font.file.getGlyph(glyph.id).path;
        path += outline.transform(scale, 0, 0, -scale, x + glyph.x * scale, y - glyph.y * scale).toSVG();
      }
    } else if (glyphs.length > 0) emoji.push({ text: character, x, y });
    else if (emoji.length > 0) emoji[emoji.length - 1]!.text += character;
    x += (width * size) / 1000;
  }
  return path ? [{ path }, ...emoji] : emoji;
}
