import { MAX_WORD_BODY_BYTES } from '@/constants/word-limits';
import { readTheme, themeFont } from '@/lib/formats/drawingml/theme';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml, streamXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  child,
  childAt,
  children,
  descendant,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { damagedFile } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';
import type { Work } from '@/lib/utils/pacer';

import { Composer, tooLong } from '../flow';
import { checkBodyLength } from '../length-check';
import type { Block, HeaderFooter, Section, WordDocument } from '../model';
import { Notes } from '../notes';
import type { Preview } from '../preview';
import { pageSetup, variantsInUse } from '../page-setup';
import { BLOCK_PLAN, BlockReader, readBlocks, understood } from './blocks';
import { boundTextReader } from './content-controls';
import { readCharts, readImports } from './linked-parts';
import { listFinder } from './numbering';
import { childValue, isOn, points } from './properties';
import { pictureLoaderFor, type Story } from './story';
import { StyleSheet } from './styles';

/** Some elements of a part that may be absent or very long. */
const partWith = (source: OfficePackage, type: string, names: string[], work: Work) =>
  readXml(source, source.related(source.mainPart(), type), { names, understood }, work);

/** Turns each `sectPr` into a section. One that names no header or footer keeps the last one named. */
function sectionMaker(story: Story, hasEvenPages: boolean) {
  const named: Record<'header' | 'footer', HeaderFooter> = { header: {}, footer: {} };
  const blocksOf = memoize((part: string) =>
    readBlocks(story.source.xml(part, { understood }), { ...story, part }),
  );

  function headerFooter(sectPr: XmlElement | undefined, kind: 'header' | 'footer'): HeaderFooter {
    for (const reference of children(sectPr, `${kind}Reference`)) {
      const part = story.source.target(story.part, attribute(reference, 'id'));
      if (!part) continue;
      const type = attribute(reference, 'type');
      named[kind][type === 'first' || type === 'even' ? type : 'default'] = blocksOf(part);
    }
    return variantsInUse(named[kind], isOn(child(sectPr, 'titlePg')), hasEvenPages);
  }

  return (sectPr: XmlElement | undefined, blocks: Block[]): Section => {
    const [size, margins, numbering] = ['pgSz', 'pgMar', 'pgNumType'].map((name) => child(sectPr, name));
    const [left, top, right, bottom] = ['left', 'top', 'right', 'bottom'].map((side) =>
      points(margins, side),
    );
    return {
      page: pageSetup({ width: points(size, 'w'), height: points(size, 'h'), left, top, right, bottom }),
      startsPage: !['continuous', 'nextColumn'].includes(childValue(sectPr, 'type') ?? ''),
      pageNumbers: { start: numberAttribute(numbering, 'start'), format: attribute(numbering, 'fmt') },
      header: headerFooter(sectPr, 'header'),
      footer: headerFooter(sectPr, 'footer'),
      blocks,
    };
  };
}

function readNotes(story: Story, work: Work): Promise<Block[]> {
  const notesOf = memoize(async (kind: string) => {
    const notes = children(await partWith(story.source, `${kind}s`, [kind], work));
    const byId = new Map(notes.map((note) => [attribute(note, 'id'), note]));
    return { byId, part: story.source.related(story.part, `${kind}s`) ?? story.part };
  });
  return story.notes.gather(async (kind, id, noteLabel) => {
    const { byId, part } = await notesOf(kind);
    await work.pacer.yieldIfDue();
    return readBlocks(byId.get(id), { ...story, part, noteLabel });
  });
}

export async function readDocx(source: OfficePackage, work: Work, preview: Preview): Promise<WordDocument> {
  const part = source.mainPart();
  if (source.sizeOf(part) > MAX_WORD_BODY_BYTES) throw tooLong();
  await checkBodyLength(source, part, work.pacer);
  await source.loadRelationships(part, work.pacer);
  const styles = new StyleSheet(await partWith(source, 'styles', ['docDefaults', 'style'], work));
  const numbering = await partWith(source, 'numbering', ['abstractNum', 'num'], work);
  const settings = await partWith(source, 'settings', ['footnotePr', 'endnotePr', 'evenAndOddHeaders'], work);
  const composer = new Composer(listFinder(numbering, styles));
  const story: Story = {
    source,
    part,
    styles,
    composer,
    notes: new Notes({
      footnote: childValue(child(settings, 'footnotePr'), 'numFmt'),
      endnote: childValue(child(settings, 'endnotePr'), 'numFmt'),
    }),
    fontNamed: memoize((name) => name && themeFont(readTheme(source), name)),
    charts: await readCharts(source, work),
    imports: await readImports(source, composer, styles.defaults.run, work),
    base: styles.defaults,
    pictureLoader: pictureLoaderFor(source),
    boundText: boundTextReader(source),
    readBlocks,
  };

  const body = new BlockReader(story);
  const makeSection = sectionMaker(story, isOn(child(settings, 'evenAndOddHeaders')));
  const sections: Section[] = [];
  const { flow } = body.root;
  const advance = () => preview.advance(sections, flow.blocks);
  await streamXml(source, part, BLOCK_PLAN, work, {
    enter: (container) => body.enter(container),
    add(element) {
      body.add(element);
      if (body.depth > 0) return;
      const sectPr = element.tagName === 'sectPr' ? element : childAt(element, 'pPr', 'sectPr');
      if (sectPr) sections.push(makeSection(sectPr, flow.take()));
      advance();
    },
    leave() {
      body.leave();
      if (body.depth === 1) advance();
    },
  });
  const rest = flow.take();
  if (rest.length > 0) sections.push(makeSection(undefined, rest));
  if (sections.length === 0) {
    const root = source.xml(part);
    if (root.tagName !== 'document' && !descendant(root, 'body')) throw damagedFile();
    sections.push(makeSection(undefined, []));
  }
  const notes = await readNotes(story, work);
  return { sections, notes, omitted: [...composer.omitted] };
}
