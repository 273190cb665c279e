import { child, children, textOf, type XmlElement } from '../ooxml/xml';

export const EMUS_PER_POINT = 12_700;

/** The words of a text body, a line for each paragraph that has any. */
export const linesIn = (body: XmlElement | undefined) =>
  children(body, 'p')
    .map((paragraph) =>
      children(paragraph)
        .map((run) => (run.tagName === 'br' ? ' ' : textOf(child(run, 't'))))
        .join('')
        .trim(),
    )
    .filter(Boolean);

/** The words in the data part of SmartArt. */
export const diagramLines = (data: XmlElement | undefined) =>
  children(child(data, 'ptLst')).flatMap((point) => linesIn(child(point, 't')));
