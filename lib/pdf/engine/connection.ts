import { toBase64 } from '@exodus/bytes/base64.js';

import { cancelled, damagedFile, refused, UserError } from '@/lib/utils/errors';

import type { ByteSource } from '../../files/file-system';
import { PasswordError } from '../password-error';
import type { Commands, Input, Output, ToApp, ToPage } from './protocol';

const START_TIMEOUT_MS = 30_000;

const decodedLength = (base64: string) =>
  (base64.length / 4) * 3 - (base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0);

/** The engine can't start on this phone, which says nothing about the document. */
export class EngineUnavailableError extends UserError {
  constructor() {
    super('refused', "PDF pages can't be drawn or searched. Update Android System WebView, then try again.");
  }
}

/** The system ended the engine's process, with all the documents that were open in it. */
export class EngineLostError extends UserError {
  constructor() {
    super('refused', 'The phone ran out of memory while reading this PDF. Close other apps, then try again.');
  }
}

export interface PageEvents {
  onMessage(text: string): void;
  /** The page failed to load, or the system ended its process. */
  onLost(): void;
}

export interface EnginePage {
  post(text: string): void;
  remove(): void;
}

/** Loads the pdf.js page out of sight: in a WebView on Android, in a frame in the browser. */
export type LoadPage = (events: PageEvents) => EnginePage;

interface Call {
  document: number;
  text: string;
  resolve(output: unknown): void;
  reject(error: unknown): void;
}

/** Calls to one loaded page, which lives while a document is open or `isHeld` says so. */
export class Connection {
  state: 'starting' | 'ready' | 'ended' = 'starting';
  private readonly page: EnginePage;
  private readonly sources = new Map<number, ByteSource>();
  private readonly calls = new Map<number, Call>();
  private readonly startTimer: ReturnType<typeof setTimeout>;
  private readonly isHeld: () => boolean;
  private lastId = 0;
  private endedBy: unknown;

  constructor(loadPage: LoadPage, isHeld: () => boolean) {
    this.isHeld = isHeld;
    this.startTimer = setTimeout(() => this.lose(), START_TIMEOUT_MS);
    this.page = loadPage({
      onMessage: (text) => this.receive(JSON.parse(text) as ToApp),
      onLost: () => this.lose(),
    });
  }

  /** Gives the number by which calls name the document. */
  attach(source: ByteSource): number {
    this.lastId += 1;
    this.sources.set(this.lastId, source);
    return this.lastId;
  }

  detach(document: number, reason: unknown = cancelled()): void {
    if (!this.sources.has(document)) return;
    if (this.sources.size === 1 && !this.isHeld()) return this.end(reason);
    this.call('close', document, null).catch(() => undefined);
    this.sources.delete(document);
    this.rejectCalls((call) => call.document === document, reason);
  }

  endIfUnused(): void {
    if (this.sources.size === 0 && !this.isHeld()) this.end(cancelled());
  }

  call<Name extends keyof Commands>(type: Name, document: number, input: Input<Name>): Promise<Output<Name>> {
    if (!this.sources.has(document)) return Promise.reject(this.endedBy ?? cancelled());
    this.lastId += 1;
    const id = this.lastId;
    const text = JSON.stringify({ type, id, document, input });
    return new Promise((resolve, reject) => {
      this.calls.set(id, { document, text, resolve: resolve as Call['resolve'], reject });
      if (this.state === 'ready') this.page.post(text);
    });
  }

  private receive(message: ToApp): void {
    if (this.state === 'ended') return;
    if (message.type === 'outdated') return this.end(new EngineUnavailableError());
    if (message.type === 'ready') {
      // A page that says so twice was loaded again, and has forgotten its documents.
      if (this.state === 'ready') return this.lose();
      clearTimeout(this.startTimer);
      this.state = 'ready';
      return this.calls.forEach((call) => this.page.post(call.text));
    }
    if (message.type === 'read') return void this.answerRead(message);
    const call = this.calls.get(message.id);
    this.calls.delete(message.id);
    if (message.type === 'done') call?.resolve(message.output);
    else call?.reject(message.password ? new PasswordError(message.password) : damagedFile(message.message));
  }

  private async answerRead({ id, document, offset, length }: Extract<ToApp, { type: 'read' }>) {
    try {
      const source = this.sources.get(document);
      if (!source) return;
      const base64 = source.readBase64
        ? await source.readBase64(offset, length)
        : toBase64(await source.read(offset, length));
      if (this.state === 'ended') return;
      if (decodedLength(base64) < length)
        throw refused('This file was changed while it was open. Open it again.');
      this.page.post(JSON.stringify({ type: 'bytes', id, base64 } satisfies ToPage));
    } catch (error) {
      this.detach(document, error);
    }
  }

  private lose(): void {
    this.end(this.state === 'starting' ? new EngineUnavailableError() : new EngineLostError());
  }

  private end(reason: unknown): void {
    if (this.state === 'ended') return;
    this.state = 'ended';
    this.endedBy = reason;
    clearTimeout(this.startTimer);
    this.sources.clear();
    this.page.remove();
    this.rejectCalls(() => true, reason);
  }

  private rejectCalls(matches: (call: Call) => boolean, reason: unknown): void {
    for (const [id, call] of this.calls) {
      if (!matches(call)) continue;
      this.calls.delete(id);
      call.reject(reason);
    }
  }
}
