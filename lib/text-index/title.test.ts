import { isMeaningfulName } from './meaningful-name';
import { chooseTitle } from './title';

test.each([
  'DOC-20260312-WA0007',
  'e20927ce',
  '3f2b8c1e-face-4d1a-9c55-0b7e1a2d3c4f',
  'Untitled (2)',
  'document(14)',
  'Scan_20260101_0930',
  'CamScanner 03-12-2026 10.15',
  'Adobe Scan 12 Mar 2026',
  '4_5904312345678901234',
  'xK9aQ2mZr7Tube',
  'New Microsoft Word Document',
  'Новый документ',
  'Book1_edited',
  'getFile.aspx',
])('"%s" says nothing', (name) => expect(isMeaningfulName(name)).toBe(false));

test.each([
  'Tax Return 2023',
  'CV',
  'Invoice2023Final',
  'scan of passport',
  'MarchRent',
  '报告',
  'बीमा',
  'Счёт 14',
  'Lease_v2',
])('"%s" says something', (name) => expect(isMeaningfulName(name)).toBe(true));

const passage = (text, role) => ({ text, role, place: { kind: 'page', page: 1 } });

test.each([
  ['Lease agreement', [passage('Dear Sir')], 'Lease agreement'],
  ['Microsoft Word - Boiler service.docx', [], 'Boiler service'],
  ['C:\\Users\\me\\Desktop\\doc1.doc', [passage('Dear Sir')], 'Dear Sir'],
  ['PowerPoint Presentation', [passage('Click to add title\nRivers of Europe')], 'Rivers of Europe'],
  [
    null,
    [passage('Confidential', 'header-footer'), passage('Ref. twelve'), passage('Minutes', 'heading')],
    'Minutes',
  ],
  [null, [passage('Sheet1', 'sheet-name'), passage('\tDate\t\tAmount')], 'Date, Amount'],
  [null, [passage('Budget', 'sheet-name'), passage('1\t2')], 'Budget'],
  [null, [passage('12/03/2026\nPage 1 of 3\n=== Shopping list ===')], 'Shopping list'],
  [null, [passage('lamp '.repeat(40))], `${'lamp '.repeat(16).trim()}…`],
  ['Untitled', [passage('42\nScanned with CamScanner')], null],
])('stated as %j, with %j, the title is %j', (stated, opening, title) =>
  expect(chooseTitle(stated, opening)).toBe(title),
);
