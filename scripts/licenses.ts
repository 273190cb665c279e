// npm run licenses: writes THIRD-PARTY-LICENSES.md from what the last Android export holds.
// With --check it writes nothing, and fails if the file is out of date.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT = 'THIRD-PARTY-LICENSES.md';
const PDFJS = 'node_modules/pdfjs-dist';

/** What ships outside the JavaScript bundle, each with the file that holds its licence. */
const ASSET_LICENSES = {
  'Inter (interface font)': 'assets/fonts/Inter-LICENSE.txt',
  'Arimo, DejaVu Sans and Noto Emoji (fonts written into PDFs)': 'assets/pdf-fonts/LICENSE.txt',
  'Material Icons (icon font, by Google)': `${PDFJS}/LICENSE`,
  'Liberation Sans (font in pdf.js)': `${PDFJS}/standard_fonts/LICENSE_LIBERATION`,
  'Foxit standard fonts (in pdf.js)': `${PDFJS}/standard_fonts/LICENSE_FOXIT`,
  'Adobe character maps (in pdf.js)': `${PDFJS}/cmaps/LICENSE`,
  'JBIG2 decoder (in pdf.js)': `${PDFJS}/wasm/LICENSE_JBIG2`,
  'OpenJPEG (in pdf.js)': `${PDFJS}/wasm/LICENSE_OPENJPEG`,
};
/** Built into files by scripts/generate/, where the bundle's source map does not see them. */
const IN_GENERATED_FILES = [PDFJS, 'node_modules/fflate', 'node_modules/jschardet'];
/** Linked into development builds only. */
const DEVELOPMENT_MODULE = /^expo-dev-/;

const INTRODUCTION = `# Third-party licences

What the Android app ships: fonts, the JavaScript in its bundle, and the packages with native code.
\`npm run licenses\` writes this file.

Those packages fetch further libraries at build time, such as AndroidX, Hermes, Glide, PDFium and AndroidPdfViewer.
\`./gradlew :app:dependencies\` in the generated project lists them, and their notices are not repeated here.
`;

interface Work {
  name: string;
  text: string;
}

const readJson = (file: string) => JSON.parse(fs.readFileSync(file, 'utf8'));
const packageFolderOf = (file: string) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(file)?.[0];

function bundledFiles(): string[] {
  const { bundle } = readJson('dist/android/metadata.json').fileMetadata.android;
  return readJson(`dist/android/${bundle}.map`).sources;
}

function nativeFolders(): string[] {
  const autolinking = (verb: string) => {
    const words = [require.resolve('expo/bin/autolinking'), verb, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, words, { encoding: 'utf8' }));
  };
  const expo: { packageName: string; projects: { sourceDir: string }[] }[] = autolinking('resolve').modules;
  const others: { root: string }[] = Object.values(autolinking('react-native-config').dependencies);
  return [
    ...expo.flatMap((each) => (DEVELOPMENT_MODULE.test(each.packageName) ? [] : each.projects[0]!.sourceDir)),
    ...others.map(({ root }) => root),
  ].map((folder) => path.relative('.', folder).replaceAll(path.sep, '/'));
}

function workIn(folder: string): Work {
  const { name, license, author } = readJson(`${folder}/package.json`);
  const files = fs.readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
  const text = files.map((file) => fs.readFileSync(`${folder}/${file}`, 'utf8')).join('\n');
  const credit = author ? `, by ${(author.name ?? author).replace(/\s*[<(].*/, '')}` : '';
  return text
    ? { name: `${name} (${license})`, text }
    : { name: name + credit, text: `Published under the ${license} licence, without a copy of its text.` };
}

const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d{4}|\(C\))|©).*$/gm;

/** Works whose terms differ only in the copyright lines share one copy of the terms. */
function sections(works: Work[]): string[] {
  const byTerms = new Map<string, Work[]>();
  for (const work of works) {
    const terms = work.text
      .replace(COPYRIGHT_LINE, '')
      .replace(/^\W*(The )?MIT License( \(MIT\))?/i, '')
      .replace(/\W+/g, '');
    byTerms.set(terms, [...(byTerms.get(terms) ?? []), work]);
  }
  return [...byTerms.values()].map((group) => {
    const { name, text } = group[0]!;
    const fenced = (body: string) =>
      `\`\`\`text\n${body.replace(/[ \t\r]+$/gm, '').replace(/^\n+|\n+$/g, '')}\n\`\`\`\n`;
    if (group.length === 1) return `## ${name}\n\n${fenced(text)}`;
    const lines = group.map((work) => {
      const notices = (work.text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim());
      return `- ${[work.name, ...notices].join('. ')}`;
    });
    return `## ${name} and ${group.length - 1} more\n\n${lines.join('\n')}\n\n${fenced(text.replace(COPYRIGHT_LINE, ''))}`;
  });
}

const folders = [...bundledFiles(), ...nativeFolders(), ...IN_GENERATED_FILES].flatMap(
  (file) => packageFolderOf(file) ?? [],
);
const packages = new Map(
  [...new Set(folders)]
    .sort()
    .map(workIn)
    .map((work) => [work.name, work]),
);
const assets = Object.entries(ASSET_LICENSES).map(([name, file]) => ({
  name,
  text: fs.readFileSync(file, 'utf8'),
}));
const page = [INTRODUCTION, ...sections([...assets, ...packages.values()])].join('\n');

if (!process.argv.includes('--check')) fs.writeFileSync(OUTPUT, page);
else if (fs.readFileSync(OUTPUT, 'utf8') !== page) {
  console.error(`${OUTPUT} is out of date. Run "npm run licenses".`);
  process.exitCode = 1;
}
