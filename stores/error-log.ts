// The app's own failures, kept in a private file that leaves the phone only when the user shares it.
import { create } from 'zustand';

import { describeError } from '@/lib/error-log/entry';
import { onUnexpectedError, UserError } from '@/lib/utils/errors';
import { createMutex } from '@/lib/utils/mutex';
import { versionSummary } from '@/platform/application-id';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';
import { shareFile } from '@/platform/share';
import { onUncaughtError } from '@/platform/uncaught-errors';

const MAX_ENTRIES = 50;
const SEPARATOR = '\n\n';

export const useErrorLog = create<{ entries: string[] }>(() => ({ entries: [] }));

const logPath = () => `${folders.private()}/error-log.txt`;
const withLock = createMutex();

async function load(): Promise<void> {
  const bytes = await fileSystem.readAll(logPath()).catch(() => new Uint8Array());
  useErrorLog.setState({ entries: new TextDecoder().decode(bytes).split(SEPARATOR).filter(Boolean) });
}

async function save(entries: string[]): Promise<void> {
  await fileSystem.makeFolder(folders.private());
  await fileSystem.write(logPath(), new TextEncoder().encode(entries.join(SEPARATOR)));
  useErrorLog.setState({ entries });
}

let lastDescription: string | undefined;

async function record(error: unknown): Promise<void> {
  const description = describeError(error);
  // One failure that repeats, as for each file of a scan, would push all others out.
  if (error instanceof UserError || description === lastDescription) return;
  lastDescription = description;
  const entry = `${new Date().toISOString()}, ${versionSummary()}\n${description}`;
  const append = () => save([...useErrorLog.getState().entries, entry].slice(-MAX_ENTRIES));
  // A failure to write the log has nowhere to be recorded.
  await withLock(append).catch(() => undefined);
}

let isListening = false;

export function startErrorLog(): Promise<void> {
  if (!isListening) {
    isListening = true;
    onUnexpectedError(record);
    onUncaughtError(record);
  }
  return withLock(load);
}

export function clearErrorLog(): Promise<void> {
  lastDescription = undefined;
  return withLock(() => save([]));
}

export const shareErrorLog = () => shareFile(logPath());
