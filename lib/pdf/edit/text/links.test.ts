import { edited, pagePdf } from '@/testing/fixtures/edited-pdfs';
import { expanded } from '@/testing/pdf-checks';

const link = (uri, rect = '20 147 290 160') => `<</Subtype/Link/Rect[${rect}]/A<</S/URI/URI(${uri})>>>>`;
const line = (text, y = 150) => `BT /F 10 Tf 20 ${y} Td (${text}) Tj ET\n`;

async function linksAfter(bytes, find, text) {
  const { saved } = await edited(bytes, find, { text });
  return [...expanded(saved).matchAll(/\/URI \((.*)\)/g)].map(([, uri]) => uri);
}

test.each([
  ['old@example.com', 'mailto:old@example.com', 'new@example.org', ['mailto:new@example.org']],
  [
    'Write to old@a.com.',
    'mailto:OLD@a.com?subject=Hi',
    'Write to bold@a.com.',
    ['mailto:bold@a.com?subject=Hi'],
  ],
  ['www.a.com/old', 'http://www.a.com/old/', 'www.a.com/neü', ['http://www.a.com/ne%C3%BC']],
  ['a.com', 'https://click.example/7', 'b.org', ['https://b.org']],
  ['Call 020 7946 0000', 'tel:+442079460000', 'Call +44 20 7946 0999', ['tel:+442079460999']],
  ['old@example.com', 'mailto:old@example.com', 'ask at the desk', []],
  ['Our prices', 'https://a.com/prices', '', []],
  ['Our prices', 'https://a.com/prices', 'Our rates', ['https://a.com/prices']],
  ['Write to old@a.com', 'mailto:old@a.com', 'Mail old@a.com', ['mailto:old@a.com']],
])('"%s", linked to %s, edited to "%s"', async (text, uri, newText, expected) => {
  for (const options of [{ page: `/Annots[${link(uri)}]` }, { page: '/Annots[4 0 R]', objects: [link(uri)] }])
    expect(await linksAfter(pagePdf(line(text), options), text, newText)).toEqual(expected);
});

test('of two addresses in a line, only the edited one is linked anew', async () => {
  const page = `/Annots[${link('mailto:a@a.com', '20 147 62 160')}${link('mailto:b@b.com', '78 147 120 160')}]`;
  const bytes = pagePdf(line('a@a.com or b@b.com'), { page });
  expect(await linksAfter(bytes, ' or ', 'a@a.com or c@c.com')).toEqual(['mailto:a@a.com', 'mailto:c@c.com']);
});

test('an address that wraps loses both its links, and the same address elsewhere keeps its own', async () => {
  const uri = 'https://a.com/annual-report';
  const links = ['20 147 200 160', '20 135 60 147', '20 47 200 60'].map((rect) => link(uri, rect));
  const content = line('https://a.com/annual-') + line('report', 138) + line('See it', 50);
  const bytes = pagePdf(content, { page: `/Annots[${links.join('')}]` });
  expect(await linksAfter(bytes, 'report', 'review')).toEqual([uri]);
  expect(await linksAfter(bytes, 'annual', 'https://a.com/yearly-')).toEqual([uri]);
});
