// Makes the sample documents that the browser build offers.
import fs from 'node:fs';

const samples = { 'Documents/Packing list.txt': Buffer.from('Passport\nCharger\n').toString('base64') };
fs.writeFileSync('assets/generated/samples.json', JSON.stringify(samples));
