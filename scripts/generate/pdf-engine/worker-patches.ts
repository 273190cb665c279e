// Changes to pdf.js's worker, made as it is bundled. pdfjs-dist is pinned, and the build fails if one no longer fits.

const PATCHES: [find: string, replacement: string][] = [
  // pdf.js reads the flag of a dynamic XFA form, and does not pass it on.
  ['IsXFAPresent: formInfo.hasXfa,', '$& NeedsRendering: catalog.needsRendering,'],
  // A Chinese, Japanese or Korean font with no descriptor would be read as a Latin one.
  [
    'if (isType3Font) {\n        descriptor = Dict.empty;',
    'if (isType3Font || composite) { descriptor = Dict.empty;',
  ],
];

export const patchWorker = (source: string) =>
  PATCHES.reduce((patched, [find, replacement]) => {
    if (patched.split(find).length !== 2) throw new Error(`pdf.js does not hold this exactly once: ${find}`);
    return patched.replace(find, replacement);
  }, source);
