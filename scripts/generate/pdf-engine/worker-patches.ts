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
];

export const patchWorker = (source: string) =>
  PATCHES.reduce((patched, [find, replacement]) => {
    if (patched.split(find).length !== 2) throw new Error(`pdf.js does not hold this exactly once: ${find}`);
    return patched.replace(find, replacement);
  }, source);
