import { CellDisplay } from './display';
import { PLAIN_STYLE } from './model';
import { builtInFormat } from './number-formats';
import { regionOf } from './region';

const styled = (numberFormat) => ({ ...PLAIN_STYLE, numberFormat });
const in1900 = new CellDisplay({ date1904: false });
const in1904 = new CellDisplay({ date1904: true });

test.each([
  [0.1 + 0.2, 'General', '0.3'],
  [123456789012, 'General', '1.23457E+11'],
  [0.4265, builtInFormat(10), '42.65%'],
  [-1234.5, builtInFormat(44), '$(1,234.50)'],
  [10.52, '£#,##0.00', '£10.52'],
  [1045, '[$€-413]\\ #,##0.00', '€ 1,045.00'],
  [1045.5, '[$-1010c0a]#,##0.00', '1,045.50'],
  [42730, builtInFormat(14), '12/26/2016'],
  [42730.75, builtInFormat(22), '12/26/2016 18:00'],
  [42730, '[$-40C]d mmmm yyyy', '26 décembre 2016'],
  [44197, '[$-411]ggge"年"m"月"d"日";@', '令和3年1月1日'],
  [43585, '[$-411]gee.mm.dd', 'H31.04.30'],
  [43586, '[$-ja-JP-x-gannen]ggge"年"', '令和元年'],
  [42370, '[$-411]e', '28'],
  [42730, '[$-411]yyyy/m/d', '2016/12/26'],
  [44197, '[$-404]e/m/d', '110/1/1'],
  [44197, '[$-107041E]d mmmm yyyy', '1 มกราคม 2564'],
  [44197, '[$-th-TH,D07]d/m/yyyy', '๑/๑/๒๕๖๔'],
  [44197, '[$-407]d.m.yyyy', '1.1.2021'],
  [1230, '[$-2000401]0', '١٢٣٠'],
  [1.5, '[h]:mm', '36:00'],
  [-0.25, 'h:mm', '-6:00'],
  [-0.25, '[h]:mm;([h]:mm)', '(6:00)'],
  [5, '0;0;0;0;0', '5'],
  [5, ';;;', ''],
  ['007', '0.00', '007'],
  ['Ada', '"Dear "@', 'Dear Ada'],
  [true, '0.00', 'TRUE'],
  [{ verbatim: '#DIV/0!' }, '"Dear "@', '#DIV/0!'],
])('shows %j in the format %s as "%s"', (value, format, shown) => {
  expect(in1900.text(value, styled(format))).toBe(shown);
});

test('the 1904 system moves dates, and leaves durations and amounts alone', () => {
  expect(in1904.text(41268, styled('yyyy-mm-dd'))).toBe('2016-12-26');
  expect(in1904.text(1.5, styled('[h]:mm'))).toBe('36:00');
  expect(in1904.text(-1.5, styled('[h]:mm'))).toBe('-36:00');
  expect(in1904.text(41268, styled('0'))).toBe('41268');
});

test.each([
  ['en-US', '12/26/2016'],
  ['en-GB', '26/12/2016'],
  ['de-DE', '26.12.2016'],
  ['ja-JP', '2016/12/26'],
  ['fa-IR', '2016-12-26'],
])('the short date follows a phone set to %s', (locale, shown) => {
  const display = new CellDisplay({ date1904: false }, regionOf(locale));
  expect(display.text(42730, styled(builtInFormat(14)))).toBe(shown);
});

test.each([
  ['de-DE', '1.234,50 p.a.', '0,25'],
  ['fr-FR', '1\u202f234,50 p.a.', '0,25'],
  ['en-IN', '1,234.50 p.a.', '0.25'],
  ['fa-IR', '1,234.50 p.a.', '0.25'],
])('separators follow a phone set to %s, in numbers only', (locale, amount, plain) => {
  const display = new CellDisplay({ date1904: false }, regionOf(locale));
  expect(display.text(1234.5, styled('#,##0.00" p.a."'))).toBe(amount);
  expect([display.text(0.25, PLAIN_STYLE), display.fullText(0.25, PLAIN_STYLE)]).toEqual([plain, plain]);
  expect(display.text(42730, styled('dd.mm.yyyy'))).toBe('26.12.2016');
  expect(in1900.text(0.25, PLAIN_STYLE)).toBe('0.25');
});

test("a format's own colour wins over the font's", () => {
  const style = { ...styled('0;[Red]0'), font: { size: 11, color: '#0000FF' } };
  expect([in1900.color(1, style), in1900.color(-1, style)]).toEqual(['#0000FF', 'red']);
});

test('one cell, read in full, keeps the digits that General cuts', () => {
  expect(in1900.fullText(919876543210, PLAIN_STYLE)).toBe('919876543210');
  expect(in1900.fullText(0.5, styled('0%'))).toBe('50%');
});
