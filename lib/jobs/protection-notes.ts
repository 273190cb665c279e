import { nameOf } from '@/lib/files/paths';
import { governingProtection } from '@/lib/pdf/merge';
import type { Protection } from '@/lib/pdf/open';

export interface ProtectedInput {
  path: string;
  protection?: Pick<Protection, 'needsPassword' | 'restrictions'> | null;
}

const listText = (words: string[]) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/** What the inputs' protection means for the output, to be said `before` a job or `after` it. */
export function protectionNotes(inputs: ProtectedInput[], when: 'before' | 'after'): string[] {
  const governing = governingProtection(
    inputs.flatMap(({ path, protection }) => (protection ? [{ ...protection, name: nameOf(path) }] : [])),
  );
  if (!governing) return [];
  const { name, needsPassword, restrictions } = governing;
  const isAfter = when === 'after';
  const notes = [];
  if (needsPassword)
    notes.push(
      `${isAfter ? 'Protected by the same password as' : 'The merged PDF will need the password of'} "${name}".`,
    );
  if (restrictions.length > 0 && inputs.length > 1)
    notes.push(
      `"${name}" forbids ${listText(restrictions)}. The merged PDF ${isAfter ? 'does' : 'will do'} the same, on all of its pages.`,
    );
  return notes;
}
