import { deckText } from '@/testing/deck-text';
import {
  buildPptx,
  content,
  CONTENT_BOX,
  crowdedSlide,
  graphic,
  group,
  paragraph,
  picture,
  preset,
  rgb,
  run,
  shape,
  slideXml,
  table,
  themed,
  title,
  TITLE_BOX,
} from '@/testing/fixtures/decks';

import { slideText } from '../plain-text';
import { readSlides } from '../read-slides';

const open = (slides, options) => readSlides(buildPptx(slides, options), 'pptx');
const slideOf = async (shapes, options) => (await open([shapes], options)).slide(0);
const itemsOf = async (shapes, options) => (await slideOf(shapes, options)).items;
const textOf = async (shapes, options) => slideText(await slideOf(shapes, options));
const boxOf = ({ frame }) =>
  [frame.x, frame.y, frame.width, frame.height].map((value) => Math.round(value) + 0);
const firstRun = (item) => item.body.paragraphs[0].runs[0];
const BOX = [10, 20, 200, 100];

test('slides come in the order of the show, not of their files', async () => {
  const deck = await open([title('One'), title('Two &amp; a half'), title('三')]);
  expect(deck).toMatchObject({ width: 960, height: 540, slideCount: 3 });
  expect(await deckText(deck)).toBe('One\n\nTwo & a half\n\n三');
});

test('a slide that is parsed in many pieces loses no shape', async () => {
  const steps = Array.from({ length: 400 }, (_, index) => `Step ${index + 1}`);
  const texts = (await itemsOf(crowdedSlide(400) + title('After'))).filter(({ kind }) => kind === 'text');
  expect(texts.map((item) => firstRun(item).text)).toEqual([...steps, 'After']);
});

describe('inheritance', () => {
  test('placeholders take their place and type from the layout, the master and the theme', async () => {
    const [heading, body] = await itemsOf(title('Hello') + content(paragraph('Deeper', '<a:pPr lvl="1"/>')));
    expect(boxOf(heading)).toEqual(TITLE_BOX);
    expect(heading.body.anchor).toBe('middle');
    expect(firstRun(heading)).toMatchObject({ size: 44, color: '#203040', font: 'Georgia' });
    expect(boxOf(body)).toEqual(CONTENT_BOX);
    expect(body.body.paragraphs[0]).toMatchObject({ indent: 48, firstIndent: 24, marker: { text: '•' } });
    expect(firstRun(body)).toMatchObject({ size: 24, color: '#111111', font: 'Arial' });
  });

  test("the master's own text shows unless the slide hides it, and prompts never do", async () => {
    const master = shape({ box: BOX, text: 'Confidential' });
    expect(await textOf(title(''), { master })).toBe('Confidential');
    expect(await textOf(slideXml(title('Own'), { attributes: 'showMasterSp="0"' }), { master })).toBe('Own');
  });

  test("the background is the slide's, or else the master's", async () => {
    expect((await slideOf('')).ground).toBe('#eeeeee');
    expect(
      (await slideOf(slideXml('', { background: `<p:bg><p:bgPr>${rgb('102030')}</p:bgPr></p:bg>` }))).ground,
    ).toBe('#102030');
  });

  test("a placeholder's own style beats the master's lack of a fill", async () => {
    const style = '<p:style><a:fillRef idx="1"><a:schemeClr val="accent1"/></a:fillRef></p:style>';
    const master = shape({ role: 'type="ftr"', box: BOX, look: '<a:noFill/>' });
    const [drawn] = await itemsOf(shape({ role: 'type="ftr"', style, text: 'Footer' }), { master });
    expect(drawn.outlines[0].fill.color).toBe('#4472c4');
  });

  test("a shape's style gives its fill, line and text colour", async () => {
    const reference = (name, color) => `<a:${name} idx="1"><a:schemeClr val="${color}"/></a:${name}>`;
    const style = `<p:style>${reference('lnRef', 'tx2')}${reference('fillRef', 'accent1')}${reference('fontRef', 'bg1')}</p:style>`;
    const [drawn, text] = await itemsOf(shape({ box: BOX, look: preset('diamond'), style, text: 'Go' }));
    expect(drawn.outlines).toEqual([
      {
        data: 'M100 0L200 50L100 100L0 50Z',
        fill: { kind: 'solid', color: '#4472c4' },
        stroke: { color: '#203040', width: 2, dashes: [] },
      },
    ]);
    expect(firstRun(text).color).toBe('#ffffff');
  });

  test.each([
    ['darker 25%', '<a:lumMod val="75000"/>', '#2f5597'],
    ['lighter 80%', '<a:lumMod val="20000"/><a:lumOff val="80000"/>', '#dae3f3'],
    ['half clear, written the Strict way', '<a:alpha val="50%"/>', '#4472c480'],
  ])("a theme colour, %s, matches PowerPoint's palette", async (_name, modifiers, color) => {
    const [drawn] = await itemsOf(shape({ box: BOX, look: themed('accent1', modifiers) }));
    expect(drawn.outlines[0].fill.color).toBe(color);
  });
});

describe('text', () => {
  test('numbered lists go on past deeper items and start again after other text', async () => {
    const item = (text, level, scheme) =>
      paragraph(text, `<a:pPr lvl="${level}"><a:buAutoNum ${scheme}/></a:pPr>`);
    const arabic = 'type="arabicPeriod"';
    const plain = paragraph('plain', '<a:pPr><a:buNone/></a:pPr>');
    const list = content(
      item('a', 0, arabic),
      item('b', 1, 'type="romanLcParenBoth" startAt="4"'),
      item('c', 0, arabic),
      plain,
      item('d', 0, arabic),
    );
    expect(await textOf(list)).toBe('1. a\n(iv) b\n2. c\nplain\n1. d');
  });

  test('breaks, slide numbers and symbol fonts show as on the slide', async () => {
    const alpha = run('a', '<a:rPr><a:latin typeface="Symbol"/></a:rPr>');
    const text = paragraph(`${alpha}<a:br/><a:fld type="slidenum"><a:t>‹#›</a:t></a:fld>`);
    expect(slideText(await (await open(['', shape({ box: BOX, text })])).slide(1))).toBe('α\n2');
  });

  test('text that PowerPoint shrank to fit is that much smaller', async () => {
    const body = '<a:bodyPr><a:normAutofit fontScale="50000"/></a:bodyPr>';
    expect(firstRun((await itemsOf(shape({ role: 'type="title"', body, text: 'Long' })))[0]).size).toBe(22);
  });

  test('upright text has its box turned, and a hidden shape is left out', async () => {
    const items = await itemsOf(
      shape({ box: BOX, body: '<a:bodyPr vert="vert270"/>', text: 'Up' }) +
        shape({ box: BOX, identity: 'hidden="1"', text: 'No' }),
    );
    expect(items.map((item) => [...boxOf(item), item.frame.rotation])).toEqual([[60, -30, 100, 200, 270]]);
  });
});

describe('shapes', () => {
  const member = shape({ box: [0, 0, 50, 50], look: rgb('FF0000') });

  test.each([
    ['scales', '', [100, 100, 100, 100]],
    ['mirrors', 'flipH="1"', [200, 100, 100, 100]],
    ['turns', 'rot="5400000"', [150, 50, 100, 100]],
  ])('a group %s its members', async (_name, attributes, box) => {
    expect(
      boxOf((await itemsOf(group([100, 100, 200, 100], [0, 0, 100, 50], member, attributes)))[0]),
    ).toEqual(box);
  });

  test('a freeform is scaled to its frame, through its guides', async () => {
    const look = `<a:custGeom><a:gdLst><a:gd name="half" fmla="*/ w 1 2"/></a:gdLst><a:pathLst><a:path>
      <a:moveTo><a:pt x="0" y="0"/></a:moveTo><a:lnTo><a:pt x="half" y="hd4"/></a:lnTo><a:close/></a:path></a:pathLst></a:custGeom>`;
    expect((await itemsOf(shape({ box: BOX, look: look + rgb('000000') })))[0].outlines[0].data).toBe(
      'M0 0L100 25Z',
    );
  });

  test('a shape of no width keeps its outline and has no fill', async () => {
    const look = `${preset('rect')}${rgb('FF0000')}<a:ln>${rgb('000000')}</a:ln>`;
    const [{ outlines }] = await itemsOf(shape({ box: [0, 0, 0, 100], look }));
    expect(outlines).toMatchObject([{ fill: null, stroke: { color: '#000000' } }]);
  });

  test('a line has its arrowhead at its end', async () => {
    const look = `${preset('line')}<a:ln>${rgb('000000')}<a:tailEnd type="triangle"/></a:ln>`;
    const [{ outlines }] = await itemsOf(shape({ box: [0, 0, 100, 0], look }));
    expect(outlines.map(({ data }) => data)).toEqual(['M0 0L100 0', 'M94.9 3L101.5 0L94.9 -3Z']);
  });

  test('a picture keeps its crop, and one that is only linked is not loaded', async () => {
    const links = [['web', 'image', 'http://example.invalid/a.png']];
    const [own, linked] = await itemsOf(
      picture(BOX, undefined, '<a:srcRect l="25000"/>') + picture(BOX, 'r:link="web"'),
      { links },
    );
    expect(own).toMatchObject({ description: 'A red square', picture: { crop: { left: 0.25, right: 0 } } });
    expect(own.picture.load().uri).toMatch(/^data:image\/png;base64,iVBOR/);
    expect(linked.picture.load()).toBeNull();
  });

  test('a table has merged cells and the look of the built-in style that it names', async () => {
    const rows = [
      [
        ['Wide', 'gridSpan="2"'],
        ['', 'hMerge="1"'],
      ],
      [['Tall', 'rowSpan="2"'], 'b'],
      [['hidden', 'vMerge="1"'], 'c'],
    ];
    const slide = await slideOf(table([0, 0, 200, 90], rows));
    const [head, middle] = slide.items[0].rows;
    expect(slideText(slide)).toBe('Wide\nTall\tb\n\tc');
    expect(head.cells).toMatchObject([{ width: 200, fill: '#4472c4' }]);
    expect(head.cells[0].text.paragraphs[0].runs[0]).toMatchObject({ bold: true, color: '#ffffff' });
    expect(middle.cells[0]).toMatchObject({ spannedHeight: 60, borders: { bottom: null } });
  });
});

test("a chart's words and values are part of the text, and a damaged one gets a label", async () => {
  expect(await textOf(graphic(BOX, '<c:chart r:id="sales"/>'))).toBe(
    'Orders by season\n\tOrders\nSpring\t420\nSummer\t615',
  );
  expect(await textOf(graphic(BOX, '<c:chart r:id="image"/>'))).toBe('[Chart]');
});

test('SmartArt without its shapes is a box for each of its texts', async () => {
  const options = {
    links: [['data', 'diagramData', '../data.xml']],
    parts: {
      'ppt/data.xml': `<dataModel><ptLst><pt><t>${paragraph('Plan')}</t></pt><pt><t>${paragraph('Do')}</t></pt></ptLst></dataModel>`,
    },
  };
  const diagram = graphic(BOX, '<d:relIds r:dm="data"/>');
  expect((await itemsOf(diagram, options)).map(({ kind }) => kind)).toEqual([
    'shape',
    'text',
    'shape',
    'text',
  ]);
  expect(await textOf(diagram, options)).toBe('Plan\nDo');
});

test('a tiled picture repeats, and a washed-out one fades', async () => {
  const fill = (effects, mode) =>
    `<a:blipFill><a:blip r:embed="image">${effects}</a:blip>${mode}</a:blipFill>`;
  const [tiled, faded] = await itemsOf(
    shape({ box: BOX, look: fill('', '<a:tile sx="50000"/>') }) +
      shape({ box: BOX, look: fill('<a:lum bright="70000"/>', '') }),
  );
  expect(tiled.outlines[0].fill.tileScale).toBe(0.375);
  expect(faded.picture.opacity).toBeCloseTo(0.3);
});

test('an embedded object shows its preview, also where PowerPoint 2007 keeps it', async () => {
  const options = {
    links: [['vml', 'vmlDrawing', '../old.vml']],
    parts: {
      'ppt/old.vml': '<xml><v:shape id="_x0000_s1026"><v:imagedata o:relid="preview"/></v:shape></xml>',
      'ppt/_rels/old.vml.rels':
        '<Relationships><Relationship Id="preview" Type="image" Target="media/image.png"/></Relationships>',
    },
  };
  const objects = [
    `<p:oleObj>${picture(BOX)}</p:oleObj>`,
    '<p:oleObj spid="_x0000_s1026"/>',
    '<p:oleObj name="Sheet"/>',
  ];
  const [recent, old, bare] = await itemsOf(objects.map((object) => graphic(BOX, object)).join(''), options);
  expect([recent.picture.load().size, old.picture.load().size]).toEqual([
    [1, 1],
    [1, 1],
  ]);
  expect(bare.label).toBe('Object: Sheet');
});

test('an unknown outline keeps its fill and its text', async () => {
  const [drawn, text] = await itemsOf(
    shape({ box: BOX, look: preset('unheardOf') + rgb('000080'), text: 'Here' }),
  );
  expect([drawn.outlines[0].fill.color, firstRun(text).text]).toEqual(['#000080', 'Here']);
});

test("the speaker's notes follow the slide's text, and damaged ones are left out", async () => {
  const notes =
    shape({ role: 'type="sldNum"', text: '1' }) + shape({ role: 'type="body"', text: 'Say this' });
  const withNotes = (xml) => ({
    links: [['notes', 'notesSlide', '../notes.xml']],
    parts: { 'ppt/notes.xml': xml },
  });
  expect(await textOf(title('Shown'), withNotes(slideXml(notes, { tag: 'notes' })))).toBe('Shown\nSay this');
  expect(await textOf(title('Shown'), withNotes('<p:notes><a></b>'))).toBe('Shown');
});

test('SmartArt is drawn from its stored shapes, which a group moves but does not scale again', async () => {
  const options = {
    links: [
      ['data', 'diagramData', '../data.xml'],
      ['drawn', 'diagramDrawing', '../drawn.xml'],
    ],
    parts: {
      'ppt/data.xml': '<dataModel><extLst><ext><dataModelExt relId="drawn"/></ext></extLst></dataModel>',
      'ppt/drawn.xml': `<drawing><spTree>${shape({ box: [50, 0, 50, 50], text: 'Plan' })}</spTree></drawing>`,
    },
  };
  const inner = [0, 0, 100, 50];
  const [item] = await itemsOf(group(BOX, inner, graphic(inner, '<d:relIds r:dm="data"/>')), options);
  expect([firstRun(item).text, boxOf(item)]).toEqual(['Plan', [60, 20, 50, 50]]);
});

test('a damaged slide is refused by itself, and the others still show', async () => {
  const deck = await open([title('One'), title('Two')], {
    parts: { 'ppt/slides/slide1.xml': '<p:sld><p:cSld><p:sp' },
  });
  expect(slideText(await deck.slide(0))).toBe('One');
  await expect(deck.slide(1)).rejects.toThrow('It is damaged or incomplete.');
});

test('groups nested past the limit are refused', async () => {
  const nested = Array.from({ length: 101 }).reduce((inner) => group(BOX, BOX, inner), title('Deep'));
  await expect(slideOf(nested)).rejects.toThrow('nested too deeply');
});
