import { MAX_WHOLE_PART_BYTES } from '@/constants/office-limits';
import { compoundFile } from '@/testing/fixtures/office-binary';
import { zipped } from '@/testing/fixtures/word-docx';

import { OfficePackage } from './package';
import { attribute, children, parseXml, prefixedAttribute, textOf } from './xml';

function claimingSize(sizeBytes) {
  const bytes = Buffer.from(zipped({ 'a.xml': 'x'.repeat(100_000) }));
  bytes.writeUInt32LE(sizeBytes, bytes.indexOf('PK\x01\x02') + 24);
  return new OfficePackage(bytes);
}

describe('a package', () => {
  test('resolves relationships, and never treats an outside address as a part', () => {
    const source = new OfficePackage(
      zipped({
        'media/é 1.png': 'picture',
        'a/b/_rels/c.xml.rels': `<Relationships><Relationship Id="up" Target="../../media/%C3%A9%201.png"/>
          <Relationship Id="root" Target="\\Media\\é 1.png"/><Relationship Id="lost" Target="d.xml"/>
          <Relationship Id="out" Target="media/é 1.png" TargetMode="External"/></Relationships>`,
      }),
    );
    const targets = ['up', 'root', 'lost', 'out'].map((id) => source.target('a/b/c.xml', id));
    expect(targets.map((part) => part && source.text(part))).toEqual([
      'picture',
      'picture',
      undefined,
      undefined,
    ]);
  });

  test('refuses a part past the limit', () => {
    expect(() => claimingSize(MAX_WHOLE_PART_BYTES + 1).bytes('a.xml')).toThrow('too large');
  });

  test.each([10, 200_000])('refuses a part that is not the %d bytes that it claims', (sizeBytes) => {
    expect(() => claimingSize(sizeBytes).bytes('a.xml')).toThrow('damaged');
  });

  test('refuses a part in which one letter has changed', () => {
    const bytes = Buffer.from(zipped({ 'a.xml': 'Pay 100' }, { level: 0 }));
    bytes.write('9', bytes.indexOf('100'));
    expect(() => new OfficePackage(bytes).bytes('a.xml')).toThrow('damaged');
  });

  test('says that an encrypted one is protected', () => {
    expect(() => new OfficePackage(compoundFile({ EncryptedPackage: [1] }))).toThrow('password-protected');
  });
});

describe('XML', () => {
  test('tells a prefixed attribute from a plain one of the same name', () => {
    const element = parseXml('<p:slide id="256" rel:id="rId2"/>');
    expect([element.tagName, attribute(element, 'id'), prefixedAttribute(element, 'id')]).toEqual([
      'slide',
      '256',
      'rId2',
    ]);
  });

  test('takes the choice that is understood, or else the fallback', () => {
    const xml = `<a><mc:AlternateContent><mc:Choice Requires="new">1</mc:Choice><mc:Fallback>2</mc:Fallback></mc:AlternateContent></a>`;
    expect([textOf(parseXml(xml, { understood: ['new'] })), textOf(parseXml(xml))]).toEqual(['1', '2']);
  });

  test('has no special elements, as HTML does', () => {
    expect(children(children(parseXml('<a><style><br>1</br></style></a>'))[0], 'br')).toHaveLength(1);
  });

  test.each(['<a><style>', '<a><b>text</b>', '<a><b c="', ''])('refuses %j', (xml) => {
    expect(() => parseXml(xml)).toThrow('damaged');
  });
});
