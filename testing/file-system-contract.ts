// What every FileSystem adapter must do. It uses no test framework, so that it also runs inside a browser.
import { isLink } from '@/lib/files/links';
import { isKind } from '@/lib/utils/errors';

const bytes = (text) => new TextEncoder().encode(text);
const text = (data) => new TextDecoder().decode(data);
const failure = (promise) =>
  promise.then(
    () => 'no failure',
    (error) => ['missing', 'refused', 'no-space'].find((kind) => isKind(error, kind)) ?? String(error),
  );

const AWKWARD_NAMES = ['Invoice #3 100%.pdf', 'a%20b.pdf', 'at 10:30.txt', "Jo's ?.txt", '报告 📎.pdf'];

/** Each case acts in an empty folder and gives what it saw, which must equal `expected`. */
export const FILE_SYSTEM_CONTRACT = {
  'reads what was written, whole and in ranges': {
    async act(files, at) {
      await files.write(at('a'), bytes('0123456789'));
      const ranges = [
        [2, 3],
        [8, 10],
        [10, 4],
        [50, 4],
      ].map(([offset, length]) => files.readRange(at('a'), offset, length));
      return (await Promise.all([files.readAll(at('a')), ...ranges])).map(text);
    },
    expected: ['0123456789', '234', '89', '', ''],
  },
  'reads ranges as base64': {
    async act(files, at) {
      await files.write(at('a'), bytes('0123456789'));
      return Promise.all([2, 8, 10].map((offset) => files.readRangeBase64(at('a'), offset, 3)));
    },
    expected: ['MjM0', 'ODk=', ''],
  },
  'a write replaces longer content, and takes part of a larger buffer': {
    async act(files, at) {
      await files.write(at('a'), bytes('0123456789'));
      await files.write(at('a'), bytes('xxabxx').subarray(2, 4));
      return text(await files.readAll(at('a')));
    },
    expected: 'ab',
  },
  'appends to a file, but does not make one': {
    async act(files, at) {
      await files.write(at('a'), bytes('ab'));
      await files.append(at('a'), bytes('cd'));
      return [text(await files.readAll(at('a'))), await failure(files.append(at('b'), bytes('x')))];
    },
    expected: ['abcd', 'missing'],
  },
  'writes several megabytes whole': {
    async act(files, at) {
      const large = new Uint8Array(5_000_001).fill(7, 4_999_999);
      await files.write(at('a'), large);
      return [(await files.stat(at('a'))).sizeBytes, ...(await files.readRange(at('a'), 4_999_998, 9))];
    },
    expected: [5_000_001, 0, 7, 7],
  },
  'names are not URIs': {
    async act(files, at) {
      const seen = [];
      for (const name of AWKWARD_NAMES) {
        await files.write(at(name), bytes(name));
        await files.copy(at(name), at(`copy ${name}`));
        await files.move(at(`copy ${name}`), at(`moved ${name}`));
        seen.push(
          text(await files.readAll(at(`moved ${name}`))),
          text(await files.readRange(at(name), 0, 99)),
        );
      }
      return seen;
    },
    expected: AWKWARD_NAMES.flatMap((name) => [name, name]),
  },
  'lists names and entries, and stat agrees with the listing': {
    async act(files, at) {
      await files.makeFolder(at('x/y/z'));
      await files.write(at('x/a.txt'), bytes('abc'));
      const entries = (await files.listEntries(at('x'))).sort((a, b) => (a.name < b.name ? -1 : 1));
      const stat = await files.stat(at('x/a.txt'));
      return {
        names: (await files.listNames(at('x'))).sort(),
        kinds: entries.map(({ isFolder }) => isFolder),
        sizes: [entries[0].sizeBytes, stat.sizeBytes],
        sameTime:
          entries[0].modifiedAt === stat.modifiedAt && Math.abs(stat.modifiedAt - Date.now()) < 60_000,
        namesOfFile: await files.listNames(at('x/a.txt')),
        isLink: await isLink(files, at('x/y')),
      };
    },
    expected: {
      names: ['a.txt', 'y'],
      kinds: [false, true],
      sizes: [3, 3],
      sameTime: true,
      namesOfFile: null,
      isLink: false,
    },
  },
  'what is not there is missing': {
    act: (files, at) =>
      Promise.all([
        files.stat(at('no')),
        ...[files.listNames, files.listEntries, files.readAll, files.digest].map((call) =>
          failure(call(at('no'))),
        ),
        failure(files.readRange(at('no'), 0, 1)),
        failure(files.move(at('no'), at('b'))),
        failure(files.copy(at('no'), at('c'))),
        failure(files.removeFile(at('no'))),
      ]),
    expected: [null, ...Array(7).fill('missing'), 'no failure'],
  },
  'move refuses an existing file, and replace takes its place': {
    async act(files, at) {
      await files.write(at('a'), bytes('A'));
      await files.write(at('b'), bytes('B'));
      const refusal = [await failure(files.move(at('a'), at('b'))), text(await files.readAll(at('b')))];
      await files.replace(at('a'), at('b'));
      return [...refusal, text(await files.readAll(at('b'))), await files.stat(at('a'))];
    },
    expected: ['refused', 'B', 'A', null],
  },
  'removeFile spares a folder, and removeFolder takes all of it': {
    async act(files, at) {
      await files.makeFolder(at('x.pdf'));
      await files.write(at('x.pdf/a'), bytes('A'));
      const refusal = [await failure(files.removeFile(at('x.pdf'))), await files.listNames(at('x.pdf'))];
      await files.removeFolder(at('x.pdf'));
      return [...refusal, await files.stat(at('x.pdf'))];
    },
    expected: ['refused', ['a'], null],
  },
  'digests with SHA-256': {
    async act(files, at) {
      await files.write(at('a'), bytes('abc'));
      return files.digest(at('a'));
    },
    expected: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  },
};
