import fs from 'node:fs';

import fc from 'fast-check';

import { deleteFile, library, renameFile } from '@/stores/library';
import { changeScope, rescan, setFolderExcluded } from '@/stores/scan';
import { textDatabase } from '@/stores/text-index';
import { docx, paragraph } from '@/testing/fixtures/word-docx';
import { wordSource } from '@/testing/fixtures/words';
import { indexUntilKilled } from '@/testing/killed-indexing';
import { restart, scannedPhone } from '@/testing/library';
import { forgetTextIndex, indexText } from '@/testing/text-index';

const PATHS = [
  'a.txt',
  'b.txt',
  'A/a.txt',
  'A/c.docx',
  'B/c.docx',
  '.hidden/d.txt',
  'card/a.txt',
  'card/e.docx',
];
const WORDS = ['apples', 'lemons', 'quince', '保险合同'];

/** Equal sizes are common, so that files can be mistaken for each other. One word fills several chunks. */
function contentOf(path, word) {
  const text = word === 'quince' ? `${word} ${wordSource()(9000)}` : word;
  return path.endsWith('.txt') ? text : docx(paragraph(text));
}

const path = fc.constantFrom(...PATHS);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant('write'), path, fc.constantFrom(...WORDS)) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('move', 'copy'), path, path) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('remove', 'delete', 'rename'), path) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('exclude', 'showHidden', 'mount'), fc.boolean()) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('scan', 'index', 'restart')) },
  { weight: 5, arbitrary: fc.tuple(fc.constantFrom('kill', 'fillDisk', 'failRead'), fc.nat(70)) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('corrupt')) },
);

function actionsOn(phone) {
  const { device, at } = phone;
  let clock = 1e9;
  let wasKilled = false;
  const isReachable = (file) => !file.startsWith('card/') || fs.existsSync(phone.card);
  const write = (file, content) =>
    isReachable(file) && fs.utimesSync(phone.put(file, content), (clock += 10), clock);
  const ifListed = async (file, act) =>
    fs.existsSync(at(file)) &&
    (await library()).index.byPath.has(at(file)) &&
    act(at(file)).catch(() => undefined);

  async function indexWithFault(afterCalls, fault) {
    await rescan();
    device.beforeCall = (call, target) => afterCalls-- <= 0 && fault(call, target);
    await indexText();
    Object.assign(device, { beforeCall: null, freeBytes: Infinity });
    device.unreadable.clear();
  }

  return {
    write: (file, word) => write(file, contentOf(file, word)),
    copy: (from, to) => fs.existsSync(at(from)) && write(to, fs.readFileSync(at(from))),
    move(from, to) {
      if (from === to || !fs.existsSync(at(from)) || !isReachable(to)) return;
      phone.put(to, '');
      fs.renameSync(at(from), at(to));
    },
    remove: (file) => fs.rmSync(at(file), { force: true }),
    delete: (file) => ifListed(file, deleteFile),
    rename: (file) => ifListed(file, (full) => renameFile(full, 'b')),
    exclude: (isExcluded) => setFolderExcluded(at('A'), isExcluded),
    showHidden: (showHidden) => changeScope({ showHidden }),
    mount(isMounted) {
      const [from, to] = isMounted ? [`${phone.root}/out`, phone.card] : [phone.card, `${phone.root}/out`];
      if (fs.existsSync(from)) fs.renameSync(from, to);
    },
    scan: rescan,
    index: indexText,
    restart: () => forgetTextIndex().then(restart),
    async kill(afterCalls) {
      await rescan();
      // Two kills in a row may hit one file, which is then rightly skipped.
      wasKilled = await indexUntilKilled(() => !wasKilled && afterCalls-- <= 0);
    },
    fillDisk: (afterCalls) => indexWithFault(afterCalls, () => (device.freeBytes = 0)),
    failRead: (afterCalls) =>
      indexWithFault(afterCalls, (call, target) => call === 'read' && device.unreadable.add(target)),
    async corrupt() {
      await forgetTextIndex();
      const file = `${device.filesDir}/databases/text-index.db`;
      if (fs.existsSync(file)) fs.writeFileSync(file, fs.readFileSync(file).fill(0x55, 16384));
    },
  };
}

/** All that the database holds, with paths in place of ids. */
async function contents() {
  const query = async (sql) => (await textDatabase.query(sql)).map((row) => JSON.stringify(row)).sort();
  const tables = {};
  for (const table of ['words', 'prefixes', 'labels']) {
    await textDatabase.query(`INSERT INTO ${table} (${table}) VALUES ('integrity-check')`);
    await textDatabase.query(
      `CREATE VIRTUAL TABLE temp.${table}_terms USING fts5vocab(main, ${table}, instance)`,
    );
    const owner =
      table === 'labels' ? 'documents.id = doc / 2' : 'textId = (SELECT textId FROM chunks WHERE id = doc)';
    tables[table] = await query(
      `SELECT path, term, count(*), sum(offset) FROM ${table}_terms LEFT JOIN documents ON ${owner} GROUP BY 1, 2`,
    );
  }
  return {
    ...tables,
    texts: await query(
      'SELECT path, sizeBytes, modifiedAt, key, status, title FROM texts LEFT JOIN documents ON textId = texts.id',
    ),
    chunks: await query(
      'SELECT path, hex(data) FROM chunk_data FULL JOIN chunks USING (id) LEFT JOIN documents USING (textId)',
    ),
    crashes: await query("SELECT counts FROM crashes WHERE counts != '[]'"),
  };
}

afterEach(forgetTextIndex);

test('after any changes, kills and faults, the index equals one built from nothing', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 14 }), async (steps) => {
    await forgetTextIndex();
    const phone = await scannedPhone({});
    const actions = actionsOn(phone);
    PATHS.forEach((file, at) => actions.write(file, WORDS[at % WORDS.length]));
    for (const [name, ...values] of steps) await actions[name](...values);

    // Hidden and ejected files keep their words, which a new index would not have.
    actions.mount(true);
    await actions.showHidden(true);
    await indexText();
    const afterSteps = await contents();
    expect(afterSteps.texts).toHaveLength((await library()).index.catalog.orders.name.length);
    await textDatabase.delete();
    await indexText();
    expect(afterSteps).toEqual(await contents());
  });
  await fc.assert(property, {
    seed: 13,
    numRuns: 30,
    endOnFailure: true,
  });
}, 600_000);
