import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import { headingOfStyle } from '../flow';
import type { ParagraphFormat, RunFormat } from '../formatting';
import { childValue, paragraphFormat, runFormat } from './properties';

export interface Style {
  run: RunFormat;
  paragraph: ParagraphFormat;
}

const LONGEST_ANCESTRY = 32;

const NO_STYLE: Style = { run: {}, paragraph: {} };

export const layer = (under: Style, over: Style): Style => ({
  run: { ...under.run, ...over.run },
  paragraph: { ...under.paragraph, ...over.paragraph },
});

/** Of any element that holds `rPr` and `pPr`. */
export const ownStyle = (element: XmlElement | undefined): Style => ({
  run: runFormat(child(element, 'rPr')),
  paragraph: paragraphFormat(child(element, 'pPr')),
});

export class StyleSheet {
  readonly defaults: Style;
  readonly defaultParagraphId: string | undefined;
  private readonly elements: Map<string | undefined, XmlElement>;
  private readonly resolved = new Map<string | undefined, Style>();

  constructor(root: XmlElement | undefined) {
    const styles = children(root, 'style').filter((style) => attribute(style, 'styleId'));
    this.elements = new Map(styles.map((style) => [attribute(style, 'styleId'), style]));
    this.defaults = {
      run: runFormat(childAt(root, 'docDefaults', 'rPrDefault', 'rPr')),
      paragraph: paragraphFormat(childAt(root, 'docDefaults', 'pPrDefault', 'pPr')),
    };
    this.defaultParagraphId = attribute(
      styles.find((style) => attribute(style, 'type') === 'paragraph' && booleanAttribute(style, 'default')),
      'styleId',
    );
  }

  /** The style and those that it is based on, the most distant first. */
  ancestry(id: string | undefined): XmlElement[] {
    const line: XmlElement[] = [];
    for (let style = this.elements.get(id); style && line.length < LONGEST_ANCESTRY;) {
      line.unshift(style);
      style = this.elements.get(childValue(style, 'basedOn'));
    }
    return line;
  }

  get(id: string | undefined): Style {
    let style = this.resolved.get(id);
    if (!style) {
      style = this.ancestry(id).reduce(
        (under, element) => {
          const named = { run: {}, paragraph: headingOfStyle(childValue(element, 'name') ?? '') };
          return layer(layer(under, named), ownStyle(element));
        },
        builtInStyle(id, this.elements.has(id)),
      );
      this.resolved.set(id, style);
    }
    return style;
  }
}

/** Generated files often name a heading style without defining it, and rely on Word's own. */
function builtInStyle(id: string | undefined, isDefined: boolean): Style {
  const paragraph = isDefined ? {} : headingOfStyle(id?.replace(/(\d)$/, ' $1') ?? '');
  if (!paragraph.heading) return NO_STYLE;
  return {
    run: { bold: true, sizePt: Math.max(18 - 2 * paragraph.heading, 11) },
    paragraph: { ...paragraph, beforePt: 12 },
  };
}
