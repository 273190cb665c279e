// npm run icons: draws the app's icon, a folder holding sheets of three types, into assets/images/.
import { chromium } from '@playwright/test';

import { findChromium } from './test-tools';

// Android's adaptive icon is 108 units wide, and only a circle of 66 at its centre is sure to show.
const SHEETS = [
  { colour: '#FF3B30', x: 35.5, y: 31 },
  { colour: '#34C759', x: 44.5, y: 35 },
  { colour: '#FF9500', x: 53.5, y: 39 },
];
const FOLDER = 'M31 46h17l5 5h21v21H31z';
const LINES = 'M38 58.5h29M38 65h18';

interface Inks {
  sheet: (colour: string) => string;
  sheetBorder: string;
  shadow: string;
  border: string;
  paper: string;
}

const drawing = ({ sheet, sheetBorder, shadow, border, paper }: Inks) => `
  <g stroke-linejoin="round">
    ${SHEETS.map(
      ({ colour, x, y }) =>
        `<rect x="${x}" y="${y}" width="16" height="24" rx="1" fill="${sheet(colour)}"
           stroke="${sheetBorder}" stroke-width="2"/>`,
    ).join('')}
    <path d="${FOLDER}" transform="translate(3 3)" fill="${shadow}" stroke="${shadow}" stroke-width="4"/>
    <path d="${FOLDER}" fill="${paper}" stroke="${border}" stroke-width="4"/>
    <path d="${LINES}" stroke="${border}" stroke-width="3.5"/>
  </g>`;

const COLOURED = drawing({
  sheet: (colour) => colour,
  sheetBorder: '#000000',
  shadow: '#007AFF',
  border: '#0056CC',
  paper: '#FFFFFF',
});

// A themed icon is read for its opacity alone, so what is paper must be cut out.
const MONOCHROME = `
  <mask id="ink">
    ${drawing({ sheet: () => 'black', sheetBorder: 'white', shadow: 'white', border: 'white', paper: 'black' })}
  </mask>
  <rect width="108" height="108" mask="url(#ink)"/>`;

const IMAGES = [
  { name: 'icon', pixels: 1024, margin: 20, svg: `<rect width="108" height="108" fill="white"/>${COLOURED}` },
  { name: 'icon-foreground', pixels: 1080, margin: -4, svg: COLOURED },
  { name: 'icon-monochrome', pixels: 432, margin: -4, svg: MONOCHROME },
  { name: 'favicon', pixels: 48, margin: 28, svg: COLOURED },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, pixels, margin, svg } of IMAGES) {
    const side = 108 - 2 * margin;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${margin} ${margin} ${side} ${side}">${svg}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
