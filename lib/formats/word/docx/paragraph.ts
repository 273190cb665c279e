import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  childNumber,
  children,
  descendant,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import { linkTo, traitsOf } from '../fields';
import type { Flow } from '../flow';
import type { RunFormat } from '../formatting';
import { addDrawing } from './drawing';
import { mathText } from './math';
import { childValue, isOn, paragraphFormat, runFormat, valueOf } from './properties';
import type { Story } from './story';

const CHARACTERS: Record<string, string> = { tab: '\t', ptab: '\t', cr: '\n', noBreakHyphen: '\u2011' };

export const isDeleted = (properties: XmlElement | undefined) =>
  child(properties, 'del') !== undefined || child(properties, 'moveFrom') !== undefined;

function textIn(element: XmlElement): string {
  const text = textOf(element);
  // White space at the ends is only the XML's own layout if it holds a line break and is not preserved.
  if (!text.includes('\n') && !text.includes('\r')) return text;
  return (attribute(element, 'space') === 'preserve' ? text : text.trim()).replace(/\r\n?|\n/g, ' ');
}

/** Old-style check boxes and drop-down lists keep their state in the field, and store no result. */
function formValue(data: XmlElement | undefined): string {
  const box = child(data, 'checkBox');
  if (box) return isOn(child(box, 'checked') ?? child(box, 'default')) ? '☒' : '☐';
  const list = child(data, 'ddList');
  return (
    valueOf(children(list, 'listEntry')[childNumber(list, 'result') ?? childNumber(list, 'default') ?? 0]) ??
    ''
  );
}

function formatOf(rPr: XmlElement | undefined, inherited: RunFormat, story: Story): RunFormat {
  if (!rPr) return inherited;
  const format = { ...inherited, ...story.styles.get(childValue(rPr, 'rStyle')).run, ...runFormat(rPr) };
  format.font = story.fontNamed(format.font);
  return format;
}

function addRun(run: XmlElement, inherited: RunFormat, story: Story, flow: Flow): void {
  const format = formatOf(child(run, 'rPr'), inherited, story);
  for (const element of children(run)) {
    const name = element.tagName;
    switch (name) {
      case 'rPr':
        break;
      case 't':
        flow.addText(textIn(element), format);
        break;
      case 'br':
        if (attribute(element, 'type') === 'page') flow.addInline({ kind: 'page-break' });
        else flow.addText('\n', format);
        break;
      case 'sym': {
        const code = parseInt(attribute(element, 'char') ?? '', 16);
        if (code >= 0x20)
          flow.addText(String.fromCharCode(code), {
            ...format,
            caps: false,
            font: attribute(element, 'font'),
          });
        break;
      }
      case 'instrText':
        flow.fields.addCode(textOf(element));
        break;
      case 'fldChar': {
        const type = attribute(element, 'fldCharType');
        if (type === 'begin') {
          flow.fields.begin();
          flow.fields.setValue(formValue(child(element, 'ffData')));
        } else if (type === 'separate') flow.fields.separate();
        else flow.endField(format);
        break;
      }
      case 'footnoteReference':
      case 'endnoteReference': {
        const kind = name === 'footnoteReference' ? 'footnote' : 'endnote';
        const hasOwnMark = booleanAttribute(element, 'customMarkFollows') ?? false;
        flow.addText(story.notes.cite(kind, attribute(element, 'id') ?? '', hasOwnMark), {
          ...format,
          script: 'super',
        });
        break;
      }
      case 'footnoteRef':
      case 'endnoteRef':
        flow.addText(story.noteLabel ?? '', { ...format, script: 'super' });
        break;
      case 'drawing':
      case 'pict':
      case 'object':
        if (!format.hidden) addDrawing(element, story, flow);
        break;
      case 'commentReference':
        story.composer.omitted.add('comments');
        break;
      case 'ruby':
        addInlines(child(element, 'rubyBase'), format, story, flow);
        break;
      default:
        flow.addText(CHARACTERS[name] ?? '', format);
    }
  }
}

function addInlines(parent: XmlElement | undefined, format: RunFormat, story: Story, flow: Flow): void {
  for (const element of children(parent)) {
    switch (element.tagName) {
      case 'r':
        addRun(element, format, story, flow);
        break;
      case 'pPr':
      case 'del':
      case 'moveFrom':
        break;
      case 'oMath':
        flow.addText(mathText(element), { ...format, font: 'Cambria', italic: true });
        break;
      case 'fldSimple': {
        const traits = traitsOf(attribute(element, 'instr') ?? '');
        const own = formatOf(childAt(element, 'r', 'rPr'), format, story);
        if (traits?.field) flow.addText(textOf(element).trim() || '1', own, traits);
        else addInlines(element, { ...format, link: traits?.link ?? format.link }, story, flow);
        break;
      }
      case 'hyperlink': {
        const target = story.source.relationships(story.part).get(attribute(element, 'id') ?? '');
        const link =
          linkTo(target?.isExternal ? target.target : '', attribute(element, 'anchor')) || undefined;
        addInlines(element, { ...format, link }, story, flow);
        break;
      }
      case 'sdt':
        addContent(
          child(element, 'sdtContent'),
          story.boundText(child(element, 'sdtPr')),
          format,
          story,
          flow,
        );
        break;
      default:
        // Insertions and smart tags only wrap runs.
        addInlines(element, format, story, flow);
    }
  }
}

/** Adds an element's runs or, in their place and in the first one's format, a content control's value. */
function addContent(
  parent: XmlElement | undefined,
  boundText: string | undefined,
  format: RunFormat,
  story: Story,
  flow: Flow,
): void {
  if (boundText === undefined) return addInlines(parent, format, story, flow);
  const rPr = child(descendant(parent, 'r'), 'rPr');
  const isPlaceholder = childValue(rPr, 'rStyle') === 'PlaceholderText';
  flow.addText(boundText, isPlaceholder ? format : formatOf(rPr, format, story));
}

export function addParagraph(paragraph: XmlElement, story: Story, flow: Flow, boundText?: string): void {
  const pPr = child(paragraph, 'pPr');
  const styleId = childValue(pPr, 'pStyle') ?? story.styles.defaultParagraphId;
  const style = story.styles.get(styleId);
  const run = { ...story.base.run, ...style.run };
  run.font = story.fontNamed(run.font);
  addContent(paragraph, boundText, run, story, flow);
  flow.fields.endCodes();

  const mark = child(pPr, 'rPr');
  // With its mark deleted, what is left of a paragraph joins the next.
  if (isDeleted(mark)) return;
  flow.endParagraph({
    styleId,
    inherited: { ...story.base.paragraph, ...style.paragraph },
    direct: paragraphFormat(pPr),
    mark: formatOf(mark, run, story),
  });
}
