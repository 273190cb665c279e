import { MAX_RTF_DEPTH, MAX_RTF_DEFINITION_TOKENS } from '@/constants/word-limits';
import { encodingOfDosOrWindows } from '@/lib/formats/dos-code-pages';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';
import { bulletText, unicodeText } from '@/lib/formats/typography/symbols';
import { damagedFile } from '@/lib/utils/errors';

import { Composer, tooLong } from '../flow';
import { TWIPS_PER_POINT } from '../formatting';
import type { Block } from '../model';
import { Notes } from '../notes';
import { Definitions } from './definitions';
import { formValue } from './form-fields';
import {
  CHARACTERS,
  PAGE_WORDS,
  PARAGRAPH_WORDS,
  ROW_WORDS,
  type RtfParagraph,
  type RtfRun,
  RUN_WORDS,
  SECTION_WORDS,
} from './formats';
import { inlinePicture, type Shape, shapePicture, shapeProperty } from './pictures';
import { Sections } from './sections';
import { isSkippedGroup } from './skipped-groups';
import { Story } from './story';
import { type Group, groupsIn, type Tokenizer, valueIn } from './tokenizer';

/** What a group inherits, and gives back when it closes. */
interface State {
  run: RtfRun;
  /** Shared with the outer group until it changes. */
  paragraph: RtfParagraph;
  story: Story;
  /** How many characters stand in for each `\u`, for readers that know no Unicode. */
  fallbackLength: number;
  isInnerRow: boolean;
  shape: Shape | undefined;
  onClose: (() => void) | undefined;
}

const HEADER_OR_FOOTER = /^(header|footer)[lrf]?$/;
const ENDNOTE_AHEAD = /[^]{0,200}?\\footnote ?\\ftnalt/y;
const ENDNOTE_MARK = /\\ftnalt/y;
const EMPTY_GROUP = /(?:\\(?!u-?\d|tab|par)[a-z]+(?:-?\d+)? ?|[\r\n]){0,40}\}/y;
const MOST_CELLS = 1000;

/** Follows an RTF file's tokens, and builds its sections and notes. */
export class Interpreter {
  readonly sections = new Sections();
  readonly notes = new Notes();
  readonly noteBlocks: Block[][] = [];
  readonly composer: Composer;
  title: string | undefined;
  /** Called after each paragraph and table row of the body. */
  onBodyGrown: ((blocks: Block[]) => void) | undefined;
  private readonly tokens: Tokenizer;
  private readonly definitions = new Definitions();
  private readonly body: Story;
  private readonly outerStates: State[] = [];
  private state: State;
  /** Not yet decoded, since a character's two bytes may be written in different ways. */
  private bytes = '';
  private fallbackLeft = 0;
  private isSkippable = false;
  /** The number of the note whose mark was the last one met. */
  private citedLabel: string | undefined;

  constructor(tokens: Tokenizer, outer?: Composer) {
    this.tokens = tokens;
    this.composer = new Composer((id) => this.definitions.lists.get(id), outer);
    this.body = new Story(this.composer);
    this.state = {
      run: { sizePt: 12 },
      paragraph: { format: {}, tableDepth: 0 },
      story: this.body,
      fallbackLength: 1,
      isInnerRow: false,
      shape: undefined,
      onClose: undefined,
    };
  }

  /** How many groups are open. */
  get depth(): number {
    return this.outerStates.length;
  }

  /** Follows one token. False at the end of the file. */
  step(): boolean {
    const { tokens } = this;
    const kind = tokens.next();
    if (kind === 'text') {
      this.bytes += this.fallbackLeft > 0 ? tokens.text.slice(this.fallbackLeft) : tokens.text;
      this.fallbackLeft = Math.max(this.fallbackLeft - tokens.text.length, 0);
      return true;
    }
    if (this.bytes) this.addBytes();
    // Writers that leave the fallback out would otherwise lose the word that follows.
    const isFallback =
      this.fallbackLeft > 0 &&
      kind === 'word' &&
      CHARACTERS.has(tokens.text) &&
      !/^(tab|line)$/.test(tokens.text);
    this.fallbackLeft = 0;
    if (kind === 'open') this.openGroup();
    else if (kind === 'close') this.closeGroup();
    else if (kind === 'word' && !isFallback) this.follow(tokens.text, tokens.value ?? 1);
    return kind !== 'end';
  }

  private closeGroup(): void {
    if (this.depth === 1) this.endSection(true);
    this.state.onClose?.();
    this.state = this.outerStates.pop() ?? this.state;
    this.isSkippable = false;
  }

  private openGroup(): void {
    if (this.outerStates.push(this.state) > MAX_RTF_DEPTH) throw nestedTooDeeply();
    this.state = { ...this.state, run: { ...this.state.run }, onClose: undefined };
  }

  private addBytes(): void {
    const { isDoubleByte, doubleByteFontId, fontId } = this.state.run;
    this.addText(this.definitions.decode(this.bytes, isDoubleByte ? (doubleByteFontId ?? fontId) : fontId));
    this.bytes = '';
  }

  private addText(text: string, run = this.state.run): void {
    if (!run.isDeleted && this.depth > 0) this.state.story.text.addText(text, run);
  }

  private follow(word: string, value: number): void {
    const { state, definitions } = this;
    const { isSkippable } = this;
    this.isSkippable = word === '*';
    if (word === 'annotation') this.composer.omitted.add('comments');
    if (isSkippedGroup(word, isSkippable)) return this.tokens.skipRest();
    const setRun = RUN_WORDS.get(word);
    if (setRun) return void setRun(state.run, value, definitions);

    const row = state.story.row(state.isInnerRow);
    const setRow = ROW_WORDS.get(word);
    const setParagraph = PARAGRAPH_WORDS.get(word);
    if (setRow && (!setParagraph || row.isInBorder)) {
      if (word === 'cellx' && row.cells.length > MOST_CELLS) throw tooLong();
      return void setRow(row, value, definitions);
    }
    if (setParagraph) {
      if (state.paragraph === this.outerStates[this.depth - 1]?.paragraph)
        state.paragraph = { ...state.paragraph, format: { ...state.paragraph.format } };
      return void setParagraph(state.paragraph, value, definitions);
    }
    const character = CHARACTERS.get(word);
    if (character) return this.addText(character);
    if (!this.followInText(word, value) && !this.beginDestination(word)) this.setDocument(word, value);
  }

  private followInText(word: string, value: number): boolean {
    const { state } = this;
    const { story, paragraph, run } = state;
    switch (word) {
      case 'u':
        this.addText(String.fromCharCode(value));
        this.fallbackLeft = state.fallbackLength;
        break;
      case 'uc':
        state.fallbackLength = Math.max(value, 0);
        break;
      case 'plain':
        state.run = { sizePt: 12, font: this.definitions.fonts.get(this.definitions.defaultFont)?.name };
        break;
      case 'pard':
        state.paragraph = { format: {}, tableDepth: 0 };
        story.row(state.isInnerRow).isInBorder = false;
        break;
      case 'par':
        if (run.isDeleted || story.text.fields.isInCode) break;
        story.endParagraph(paragraph, run);
        if (story === this.body && !paragraph.tableDepth) this.onBodyGrown?.(story.blocks);
        break;
      case 'cell':
      case 'nestcell':
        this.composer.countItem();
        story.endCell(paragraph, run, word === 'nestcell');
        break;
      case 'row':
      case 'nestrow':
        story.endRow(paragraph, word === 'nestrow', run.isDeleted);
        if (story === this.body) this.onBodyGrown?.(story.blocks);
        break;
      case 'trowd':
        story.resetRow(state.isInnerRow);
        break;
      case 'page':
        story.text.addInline({ kind: 'page-break' });
        break;
      case 'sect':
        if (story === this.body) this.endSection(false);
        break;
      case 'chpgn':
        story.text.addText('1', run, { field: 'page' });
        break;
      case 'chftn':
        if (story.noteLabel === undefined)
          this.citedLabel = this.cite(this.tokens.isNext(ENDNOTE_AHEAD), false);
        this.addText(story.noteLabel ?? this.citedLabel ?? '', { ...run, script: 'super' });
        break;
      default:
        return false;
    }
    return true;
  }

  /** A destination is a group whose content goes somewhere other than the running text. */
  private beginDestination(word: string): boolean {
    const { state, definitions, tokens } = this;
    const { text } = state.story;
    switch (word) {
      case 'fonttbl':
        definitions.addFonts(this.readRest(word));
        state.run.font = definitions.fonts.get(definitions.defaultFont)?.name;
        (this.outerStates[this.depth - 1] ?? state).run.font = state.run.font;
        break;
      case 'info':
        this.title = definitions.textOf(groupsIn(this.readRest(word), 'title')[0]).trim();
        break;
      case 'colortbl':
        definitions.addColors(this.readRest(word));
        break;
      case 'stylesheet':
        definitions.addStyles(this.readRest(word));
        break;
      case 'listtable':
        definitions.addLists(this.readRest(word));
        break;
      case 'listoverridetable':
        definitions.addListInstances(this.readRest(word));
        break;
      case 'listtext':
      case 'pntext':
        state.story.label = this.labelIn(this.readRest(word));
        break;
      case 'upr':
        // The same text twice: first without Unicode.
        if (tokens.next() !== 'open') break;
        tokens.skipRest();
        tokens.next();
        break;
      case 'nesttableprops':
        state.isInnerRow = true;
        break;
      case 'field':
        text.fields.begin();
        this.whenClosed(() => text.endField(state.run));
        break;
      case 'fldrslt':
        if (!tokens.isNext(EMPTY_GROUP)) text.fields.separate();
        break;
      case 'formfield':
        text.fields.setValue(formValue(this.readRest(word), definitions));
        break;
      case 'pict': {
        const pict = this.readRest(word);
        if (!state.run.hidden && !state.run.isDeleted) text.addInline(inlinePicture(pict));
        break;
      }
      case 'shp':
        this.beginShape();
        break;
      case 'sp': {
        const property = this.readRest(word);
        state.shape?.properties.push(property);
        break;
      }
      case 'shptxt':
      case 'dptxbxtext':
        this.beginStory((blocks) => text.addBox(blocks));
        break;
      case 'footnote': {
        const label = this.citedLabel ?? this.cite(tokens.isNext(ENDNOTE_MARK), true);
        const index = this.noteBlocks.length - 1;
        this.citedLabel = undefined;
        this.beginStory((blocks) => (this.noteBlocks[index] = blocks)).noteLabel = label;
        break;
      }
      default:
        if (!HEADER_OR_FOOTER.test(word)) return false;
        this.beginStory((blocks) => this.sections.setHeaderFooter(word, blocks));
    }
    return true;
  }

  private setDocument(word: string, value: number): void {
    const { sections, definitions, state } = this;
    const side = PAGE_WORDS.get(word);
    if (side) sections.documentPage[side] = value / TWIPS_PER_POINT;
    else if (word === 'sectd') sections.reset();
    else if (word === 'facingp') sections.hasEvenPages = true;
    else if (word === 'deff') definitions.defaultFont = value;
    else if (word === 'ansicpg') definitions.encoding = encodingOfDosOrWindows(value);
    else if (word === 'pc') definitions.encoding = 'cp437';
    else if (word === 'pca') definitions.encoding = 'cp850';
    else if (word === 'mac') definitions.encoding = 'macintosh';
    else if (state.shape && word.startsWith('shp')) state.shape.edges[word] = value;
    else SECTION_WORDS.get(word)?.(sections.format, value, definitions);
  }

  private readRest(name: string): Group {
    let count = 0;
    return this.tokens.readRest(name, () => {
      if (++count > MAX_RTF_DEFINITION_TOKENS) throw tooLong();
    });
  }

  private labelIn(group: Group): string | undefined {
    const fontId = valueIn(group, 'f') ?? this.state.run.fontId;
    const label = this.definitions.textOf(group, fontId).trim();
    const font = this.definitions.fonts.get(fontId)?.name;
    return (label.length === 1 ? bulletText(label, font) : unicodeText(label)) || undefined;
  }

  private cite(isEndnote: boolean, hasOwnMark: boolean): string {
    this.composer.countItem();
    return this.notes.cite(isEndnote ? 'endnote' : 'footnote', `${this.noteBlocks.push([]) - 1}`, hasOwnMark);
  }

  private whenClosed(finish: () => void): void {
    // A group has one destination.
    if (this.state.onClose) throw damagedFile();
    this.state.onClose = finish;
  }

  private beginStory(finish: (blocks: Block[]) => void): Story {
    const { state } = this;
    const story = new Story(this.composer);
    Object.assign(state, {
      story,
      paragraph: { format: {}, tableDepth: 0 },
      isInnerRow: false,
      shape: undefined,
    });
    this.whenClosed(() => finish(story.take(state.paragraph, state.run)));
    return story;
  }

  private beginShape(): void {
    const { story, run } = this.state;
    const shape: Shape = (this.state.shape = { edges: {}, properties: [] });
    this.whenClosed(() => {
      const picture = shapePicture(shape);
      const wordArt = this.definitions.textOf(shapeProperty(shape.properties, 'gtextUNICODE'));
      if (picture) story.text.addFloating(picture);
      else story.text.addBox(this.composer.plainParagraphs([wordArt], run));
    });
  }

  private endSection(isLast: boolean): void {
    const blocks = this.body.take(this.state.paragraph, this.state.run);
    this.composer.countItem();
    if (!isLast || blocks.length > 0 || this.sections.finished.length === 0) this.sections.end(blocks);
  }
}
