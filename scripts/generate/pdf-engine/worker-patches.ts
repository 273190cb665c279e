// Changes to pdf.js's worker, made as it is bundled. pdfjs-dist is pinned, and the build fails if one no longer fits.

const PATCHES: [find: string, replacement: string][] = [
  // pdf.js reads the flag of a dynamic XFA form, and does not pass it on.
  ['IsXFAPresent: formInfo.hasXfa,', '$& NeedsRendering: catalog.needsRendering,'],
  // A Chinese, Japanese or Korean font with no descriptor would be read as a Latin one.
  [
    'if (isType3Font) {\n        descriptor = Dict.empty;',
    'if (isType3Font || composite) { descriptor = Dict.empty;',
  ],
  // Before WebView 122, `push` would be replaced by a slow copy, for a corner of the standard that pdf.js never meets.
  ['var es_array_push = __webpack_require__(4114);', ''],
  // Setting up a native stream takes longer than pdf.js needs to inflate a small one.
  [
    'this.stream.getBytes();\n    try {\n      const {\n        readable,',
    'this.stream.getBytes(); if (name === "deflate" && bytes.length < 16384) return { decompressed: null, compressed: bytes }; try { const { readable,',
  ],
  // Gaps reach joinGlyphs as widths, so that it can tell letter spacing from the space between words.
  [
    'resetLastChars();\n          textContentItem.str.push(" ");',
    'textContentItem.str.push(twoLastChars[1 - twoLastCharsPos] === " " ? " " : Math.abs(width / textState.fontSize)); resetLastChars();',
  ],
  ['textChunk.str.join("")', 'joinGlyphs(textChunk.str)'],
  // A conjunct that holds a combining mark would count as having no width, which splits its word.
  ['"^(\\\\s)|(\\\\p{Mn})|', '"^(\\\\s)|^(\\\\p{Mn})+$|'],
  // pdf.js ignores ActualText. These mark the items that it stands for.
  ['const showSpacedTextBuffer = [];', '$& const openActualTexts = [];'],
  ['case OPS.beginMarkedContent:\n            flushTextContentItem();', '$& openActualTexts.push(false);'],
  [
    'case OPS.beginMarkedContentProps:\n            flushTextContentItem();',
    `$& {
      const properties = args[1] instanceof Name ? resources.get("Properties")?.get?.(args[1].name) : args[1];
      const stated = properties instanceof Dict && !openActualTexts.includes(true) && properties.get("ActualText");
      const actualText = typeof stated === "string" ? stringToPDFString(stated) : "";
      openActualTexts.push(actualText !== "");
      if (actualText) textContent.items.push({ actualText });
    }`,
  ],
  [
    'case OPS.endMarkedContent:\n            flushTextContentItem();',
    '$& if (openActualTexts.pop()) textContent.items.push({ actualText: null });',
  ],
  // Under ActualText a glyph often has no text of its own, and its code may pass for white space.
  [
    'const {\n          category,\n          originalCharCode\n        } = glyph;',
    'const { originalCharCode } = glyph, category = openActualTexts.includes(true) ? {} : glyph.category;',
  ],
];

const IMPORTS = "import { joinGlyphs } from './platform/pdf-engine/webview/join-glyphs';\n";

export const patchWorker = (source: string) =>
  PATCHES.reduce((patched, [find, replacement]) => {
    if (patched.split(find).length !== 2) throw new Error(`pdf.js does not hold this exactly once: ${find}`);
    return patched.replace(find, replacement);
  }, IMPORTS + source);
