import { rawMessage } from '../utils/errors';

const MAX_FRAMES = 12;
/** "at name (place:line:column)" or "at place:line:column", as Hermes and V8 write a frame. */
const FRAME = /^\s+at (?:(?:async |new )?([\w$.<>]+) .*?\()?.*:(\d+:\d+)\)?$/;

function stackFrames(error: Partial<Error>): string[] {
  // The stack starts with the message, whose own lines could look like frames.
  const lines = String(error.stack).split('\n').slice(rawMessage(error).split('\n').length);
  return lines.flatMap((line) => {
    const [, name = 'anonymous', position] = FRAME.exec(line) ?? [];
    return position ? `  at ${name} ${position}` : [];
  });
}

/**
 * An error's class, native code and place in the app's bundle. Its message is left out, since that can hold a
 * file's name or a document's text.
 */
export function describeError(thrown: unknown): string {
  const error: Partial<Error> & { code?: unknown } = Object(thrown);
  const name = /^\w*(Error|Exception)$/.exec(String(error.name))?.[0] ?? 'Error';
  const code = /^(?:E[A-Z_]+|RNFS)$/.exec(String(error.code))?.[0];
  return [code ? `${name} ${code}` : name, ...stackFrames(error).slice(0, MAX_FRAMES)].join('\n');
}
