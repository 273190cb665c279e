// No Java can be compiled here, so the patch may use only names that the patched file already uses.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { scratchFolder } from '@/testing/scratch';

const PATCH = path.resolve('patches/react-native-pdf+7.0.5.patch');
const JAVA = 'node_modules/react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java';

/** The source with and without the patch, whichever of the two is installed. */
function bothVersions() {
  const copy = path.join(scratchFolder(), 'PdfView.java');
  const installed = fs.readFileSync(JAVA, 'utf8');
  const isPatched = !installed.includes('new Gson()');
  fs.writeFileSync(copy, installed);
  execFileSync('patch', ['--force', '--fuzz=0', ...(isPatched ? ['--reverse'] : []), copy, PATCH]);
  const other = fs.readFileSync(copy, 'utf8');
  return isPatched ? { before: other, after: installed } : { before: installed, after: other };
}

/** Throws if the source does not parse. The parser is an ES module, so it runs in a process of its own. */
function identifiersOf(source) {
  const script = `import fs from 'node:fs';
    import { lexAndParse } from 'java-parser';
    const { tokens } = lexAndParse(fs.readFileSync(0, 'utf8'));
    console.log(JSON.stringify(tokens.filter((t) => t.tokenType.name === 'Identifier').map((t) => t.image)));`;
  const printed = execFileSync(process.execPath, ['--input-type=module', '-e', script], { input: source });
  return new Set(JSON.parse(printed));
}

test('the patched PdfView parses, names nothing new, loads once and reads no outline', () => {
  const { before, after } = bothVersions();
  const [known, used] = [identifiersOf(before), identifiersOf(after)];
  expect([...used].filter((name) => !known.has(name))).toEqual([]);
  expect([known.has('getTableOfContents'), used.has('getTableOfContents')]).toEqual([true, false]);
  expect(after.slice(after.indexOf('void drawPdf()'))).toContain('this.path != null && this.isRecycled()');
});
