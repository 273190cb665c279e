import { PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Command } from '@/lib/pdf/engine/protocol';

import { onCommand, send } from './bridge';
import { OpenDocument } from './open-document';
import { takeWorker } from './workers';

// pdf.js draws between animation frames. A page that is out of sight gets none, and its timers are slowed.
window.requestAnimationFrame = (callback) => {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    callback(performance.now());
  };
  port2.postMessage(null);
  return 0;
};

const passwordProblem = (code?: number) => (code === PasswordResponses.NEED_PASSWORD ? 'needed' : 'wrong');

const documents = new Map<number, Promise<OpenDocument>>();

async function run(command: Command): Promise<unknown> {
  if (command.type === 'open') {
    const opening = takeWorker().then((worker) => new OpenDocument(command.document, command.input, worker));
    documents.set(command.document, opening);
  }
  const open = await documents.get(command.document);
  if (!open) throw new Error('The document is closed.');
  switch (command.type) {
    case 'open':
      return { pageCount: await open.pageCount() };
    case 'geometry':
      return open.geometry(command.input.page);
    case 'draw':
      return open.draw(command.input);
    case 'properties':
      return open.properties();
    case 'text':
      return open.text(command.input.firstPage);
    case 'attachments':
      return open.attachments();
    case 'attachmentRange':
      return open.attachmentRange(command.input);
    case 'close':
      documents.delete(command.document);
      return open.close();
  }
}

onCommand((command) =>
  run(command).then(
    (output) => send({ type: 'done', id: command.id, output }),
    ({ name, message, code }: Error & { code?: number }) =>
      send({
        type: 'failed',
        id: command.id,
        password: name === 'PasswordException' ? passwordProblem(code) : null,
        message,
      }),
  ),
);
send({ type: 'ready' });
