import type { Extraction } from './extraction';
import type { Passage } from './passage';

function separatorBefore({ place, role }: Passage): string {
  // A text file's passages keep their own line endings.
  if (place.kind === 'offset') return '';
  return place.kind === 'page' || place.kind === 'slide' || role === 'sheet-name' ? '\n\n' : '\n';
}

/** A document as one text, with an empty line between pages, slides and sheets. */
export async function joinPassages(extraction: Extraction): Promise<string> {
  const pieces: string[] = [];
  let last: Passage | undefined;
  for await (const passages of extraction) {
    for (const passage of passages) {
      pieces.push(last ? separatorBefore(passage) : '', passage.text);
      last = passage;
    }
  }
  return last?.place.kind === 'offset' ? pieces.join('').replace(/\n$/, '') : pieces.join('');
}
