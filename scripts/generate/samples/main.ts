// Makes the sample documents that the browser build offers.
import fs from 'node:fs';

import { makeSamples } from './samples';

async function main(): Promise<void> {
  const samples = (await makeSamples()).map(({ bytes, ...file }) => ({
    ...file,
    base64: bytes.toString('base64'),
  }));
  fs.writeFileSync('assets/generated/samples.json', JSON.stringify(samples));
}

void main();
