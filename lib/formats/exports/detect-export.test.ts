import { memorySource } from '@/lib/files/file-system';
import { formatToOpen } from '@/lib/formats/detect';
import { pdfBytes } from '@/testing/fixtures/small-documents';

import { delimiterOf } from './delimiter';

const opening = (name, content) =>
  formatToOpen(memorySource(Buffer.from(content)), name).catch((error) => error.reason);

const TABLE =
  '<table><tr><th>Date</th><th>Debit</th></tr><tr><td>02/03</td><td><b>4.50</b></td></tr></table>';
const archive = (page) =>
  `MIME-Version: 1.0\r\nContent-Type: multipart/related;\r\n\tboundary="b"\r\n\r\n--b\r\nContent-Type: text/html\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n${page.replaceAll('=', '=3D').replaceAll('<td', '<t=\r\nd')}\r\n--b--`;
const SIGN_IN =
  '<html><title>Harbour Bank</title><form><table><tr><td>Home</td><td>Help</td></tr><tr><td>Password</td><td><input name=p type="password"></td></tr></table></form>';
const PROSE =
  'Dear customer,\n\nThank you for your order, which left our warehouse today.\nIf it is late, please call us on 0800 123.\n\nKind regards,\nThe shop';

test.each([
  ['a page.xls', `<html><body>${TABLE}`],
  ['a grid control.xls', `\r\n<div>\n${TABLE}</div>`],
  ['a title first.xls', `Statement for March<br>${TABLE}`],
  ['xhtml.xls', `<?xml version="1.0"?><!DOCTYPE html><html>${TABLE}</html>`],
  ['utf-16.xls', Buffer.from(`\ufeff<style>td{}</style>${TABLE}`, 'utf16le')],
  ['a logo first.xls', `<html><img src="data:image/png;base64,${'A'.repeat(200_000)}">${TABLE}`],
  ['no entries.xls', '<table><tr><th>Date<th>Amount</table>'],
  ['frames.xls', '<html><!--<x:WorksheetSource HRef="a_files/sheet001.htm"/>--><frameset>'],
  ['an archive.xls', archive(`<html>${TABLE}`)],
  ['2003.xls', '<?xml version="1.0"?>\n<?mso-application progid="Excel.Sheet"?>\n<ss:Workbook xmlns:ss="x">'],
  ['tabs.xls', 'Date\tAmount\r\n02/03\t4.50\r\n'],
  ['unicode tabs.xls', Buffer.from('\ufeffДата\tСумма\r\n02.03\t4,50\r\n', 'utf16le')],
  ['rich text.doc', '{\\rtf1\\ansi Hello}'],
  ['a page.doc', '<html><head><title>Login policy</title></head><h1>Notes</h1><p>Opens at nine.'],
  ['a title about errors.doc', '<html><title>Error handling policy</title><p>Write each fault down.'],
  ['an archive.doc', archive('<html><p>Opens at nine.')],
])('%s matches its name', async (name, content) => {
  expect(await opening(name, content)).toBe(name.slice(-3));
});

test.each([
  ['no table.xls', '<html><body><h1>Your export is being prepared</h1>', /web page/],
  ['a message in a table.xls', '<table><tr><td>Try again later</td><td>&nbsp;</td></tr></table>', /web page/],
  ['sign-in.xls', SIGN_IN, /web page/],
  ['sign-in.doc', SIGN_IN, /web page/],
  ['archived sign-in.doc', archive(SIGN_IN), /web page/],
  ['error.doc', '<html><head><title>404 Not Found</title></head><body>nginx', /web page/],
  ['a bare error.doc', '<html><title>Error</title><p>Try again later.', /web page/],
  ['prose.xls', PROSE, /plain text/],
  ['prose.doc', PROSE, /plain text/],
  ['an answer.xls', '{"error":"expired","status":401}', /plain text/],
  ['other xml.xls', '<?xml version="1.0"?><Error><Code>Denied</Code><p>a,b</p></Error>', /XML/],
  ['rich text.xls', '{\\rtf1 a\tb\nc\td}', /Rich Text/],
  ['picture.xls', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0]), /picture/],
  ['pdf.xls', pdfBytes(), /a PDF/],
  ['a name that Excel refuses.xlsx', TABLE, /web page/],
])('%s is refused with its cause', async (name, content, cause) => {
  expect(await opening(name, content)).toMatch(cause);
});

test.each([
  ['02.03.2026;Bäckerei, Markt;4,50\n03.03.2026;Miete;700,00\n', ';'],
  ['Date,Text\n02/03,"Bread; milk, eggs"\n03/03,Refund\n', ','],
  [
    'Harbour Bank\nAccount: 0012\nMarch 2026\n\nDate,Text,Amount\n02/03,Paid in full.,4.50\n\nEnd of list',
    ',',
  ],
  ['Date, Text, Amount\n02/03, Bakery, 4.50\n03/03, Refund, 20.00', ','],
  ['Date\tText\tAmount\n02/03\tBakery\n03/03\tRent\t1,200.00', '\t'],
  ['Budget,\nRent,700\n,\nPaid,\n', ','],
  ['Kontoauszug, März\nMüller, Hans\nDatum;Betrag\n01.03.;1,50\n02.03.;2,50\n03.03.;12,50\n', ';'],
  ['Datum;Betrag\n01.03.;1,50\n02.03.;2,50\n03.03.;3,00\nSaldo 7,00\nSumme 7,00\n', ';'],
  ['Flat 2,Mill Lane\nLeeds,LS1\nName|Town\nSmith,John|York\nJones,Amy|Hull\n', '|'],
  ['Date,Text,Amount\n02/03,Bread; milk,4.50\n03/03,Rent; March,700.00\n', ','],
  ['Name,Ids,Age\nAmy,7;8,30\nBob,5;9,41\n', ','],
  ['Id,Tags\n1,a;b\n2,c;d\n', ','],
  [`${'A line of the terms\n'.repeat(30)}Date,Text,Amount\n02/03,Rent,700.00\n`, ','],
  ['Item,Size,Count\n"Deluxe" pipe,3,4\nMonitor,24,2\nCable,"2m",9\n', ','],
  ['"Well," she said, and left, at last.\n"No," he said, and stayed, as ever.\nThe end came.', null],
  ['a|b\n1|2', '|'],
  ['Date,Text,Amount', ','],
  ['sep=;\nTotal, net', ';'],
  ['Phone number\n0770090012\n0770090013\n', '\t'],
  ['We paid 1,250 today.\nThen 2,000 more.', null],
  ['\tIt was late, and the shop had shut\n\tWe walked home slowly, since nothing else was open', null],
  ['Sorry, your session has ended', null],
  ['Milk\nEggs\nBread', null],
])('the delimiter of %j is %j', (text, delimiter) => {
  expect(delimiterOf(text)).toBe(delimiter);
});
