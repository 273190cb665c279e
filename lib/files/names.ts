const MAX_NAME_CHARACTERS = 200;
/** Android's limit on one name, in UTF-8. */
const MAX_NAME_BYTES = 255;

const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;

const byteLength = (text: string) => new TextEncoder().encode(text).length;

/** Shared storage ignores letter case, and people can't see Unicode form. Equal keys are one name. */
export const nameKey = (name: string) => name.normalize('NFC').toLowerCase();

/** Why `stem` followed by `ending` (".pdf") can't be a file's name, or null if it can. */
export function nameProblem(stem: string, ending: string): string | null {
  if (stem === '') return 'Type a name.';
  if (stem.search(FORBIDDEN_CHARACTERS) >= 0)
    return 'A name can\'t contain these characters: / \\ : * ? " < > |';
  if ([...stem].length > MAX_NAME_CHARACTERS)
    return `A name can have at most ${MAX_NAME_CHARACTERS} characters.`;
  if (byteLength(stem + ending) > MAX_NAME_BYTES) return 'This name is too long for the storage. Shorten it.';
  if (stem.startsWith('.')) return "A name can't start with a dot, which would hide the file.";
  return null;
}

/** The nearest valid name to `stem` + `ending`, for files that the app names. `ending` is kept whole. */
export function safeName(stem: string, ending: string): string {
  const cleaned = stem.replace(FORBIDDEN_CHARACTERS, '_').replace(/^[.\s]+/, '') || 'Document';
  const characters = [...cleaned].slice(0, MAX_NAME_CHARACTERS);
  while (byteLength(characters.join('') + ending) > MAX_NAME_BYTES) characters.pop();
  return characters.join('') + ending;
}

/** A name that another app gave, made safe to put in a path. */
export function safeOfferedName(name: string): string {
  const ending = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  return safeName(name.slice(0, name.length - ending.length), ending);
}

/** "stem.ext", or else "stem (1).ext" and so on. `taken` holds the `nameKey` of each name in use. */
export function freeName(stem: string, extension: string, taken: ReadonlySet<string>): string {
  for (let copy = 0; ; copy += 1) {
    const name = safeName(stem, copy === 0 ? `.${extension}` : ` (${copy}).${extension}`);
    if (!taken.has(nameKey(name))) return name;
  }
}

/** A name part that no other call gives. */
export const uniqueToken = () => Date.now().toString(36) + Math.random().toString(36).slice(2, 8);
