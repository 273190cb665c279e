import { Pacer } from '@/lib/utils/pacer';

import { parseLongXml } from './long-xml';
import { parseXml } from './xml';

const LEAVES = [
  'plain &amp; text',
  '\n  ',
  '<a:empty/>',
  '<a:t note="1 > 0" other=\'a/>b\'>words</a:t>',
  '<!-- <a:open> -->',
  '<![CDATA[</a:root>]]>',
  '<style>x</style>',
];

function randomXml(seed) {
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  const content = (depth) =>
    Array.from({ length: 1 + below(11) }, () => {
      if (depth === 0 || below(3) === 0) return LEAVES[below(LEAVES.length)];
      if (below(8) > 0) return `<a:level${depth} id="${below(100)}">${content(depth - 1)}</a:level${depth}>`;
      const choice = `<mc:Choice Requires="${below(2) ? 'new' : 'newer'}">${content(depth - 1)}</mc:Choice>`;
      return `<mc:AlternateContent>${choice}<mc:Fallback><a:old/></mc:Fallback></mc:AlternateContent>`;
    }).join('');
  let xml = '';
  while (xml.length < 40_000) xml += content(4);
  return `<?xml version="1.0"?>\n<a:root xmlns:a="a">${xml}</a:root>\n`;
}

test.each([1, 2, 3, 4, 5, 6])(
  'a long part parses in batches as it does in one go (seed %i)',
  async (seed) => {
    const [xml, options] = [randomXml(seed), { understood: ['new'] }];
    expect(JSON.stringify(await parseLongXml(xml, new Pacer(), options))).toBe(
      JSON.stringify(parseXml(xml, options)),
    );
  },
);

test('a long part that is cut short, or closes the wrong element, is refused', async () => {
  const xml = randomXml(7);
  await expect(parseLongXml(xml.slice(0, 30_000), new Pacer())).rejects.toThrow('damaged');
  await expect(parseLongXml(xml.replace(/root>\n$/, 'other>'), new Pacer())).rejects.toThrow('damaged');
});

test('it stops between batches when it is cancelled', async () => {
  await expect(parseLongXml(randomXml(8), new Pacer({ aborted: true }))).rejects.toMatchObject({
    kind: 'cancelled',
  });
});
