// npm run export:android: builds what an APK carries beside native code, and checks it against its budget.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { megabytes } from '@/bench/suite';

const OUTPUT = 'dist/android';
const BUDGET_BYTES = 14_000_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
// Hermes' compiler has no build for Arm Linux.
const canCompile = !(process.platform === 'linux' && process.arch === 'arm64');

function fail(reason: string): never {
  console.error(reason);
  process.exit(1);
}

const flags = ['--source-maps', ...(canCompile ? [] : ['--no-bytecode']), ...process.argv.slice(2)];
execFileSync(
  process.execPath,
  ['scripts/expo.mjs', 'export', '--platform', 'android', '--output-dir', OUTPUT, ...flags],
  // Expo copies public/ into every export, but it holds the browser's files and no APK carries it.
  { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_FOLDER: 'dist/no-public-files' } },
);

const files = fs
  .readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' })
  .map((name) => ({ name, stats: fs.statSync(path.join(OUTPUT, name)) }))
  .filter(({ name, stats }) => stats.isFile() && !name.endsWith('.map'))
  .sort((a, b) => b.stats.size - a.stats.size);
const totalBytes = files.reduce((sum, { stats }) => sum + stats.size, 0);

const { bundle } = JSON.parse(fs.readFileSync(`${OUTPUT}/metadata.json`, 'utf8')).fileMetadata.android;
if (!canCompile) console.warn('This machine cannot compile Hermes bytecode, so the size is of JavaScript.');
else if (fs.readFileSync(path.join(OUTPUT, bundle)).toString('hex', 0, 8) !== HERMES_BYTECODE_MAGIC) {
  fail(`${bundle} is not Hermes bytecode.`);
}

console.log('\nLargest files:');
for (const { name, stats } of files.slice(0, 8)) console.log(`${megabytes(stats.size).padStart(9)}  ${name}`);
const verdict = `The Android export is ${megabytes(totalBytes)}, of at most ${megabytes(BUDGET_BYTES)}.`;
if (totalBytes > BUDGET_BYTES) fail(verdict);
console.log(verdict);
