// What an adapter and its browser twin both promise.
import type { OfferedFile, OriginalStamp } from '@/lib/recent/offered-file';

export interface Folders {
  /** Only this app can read it, and it lasts. */
  private(): string;
  cache(): string;
  /** The phone's own shared storage, as opposed to a card. */
  primaryVolume(): string;
  /** Where the tools put what they make. */
  output(): string;
  /** The root of each mounted volume, or null if the system can't tell. */
  volumes(): Promise<string[] | null>;
}

export interface AccessRequest {
  label: string;
  /** Resolves when the user is back in the app. Only a new test of the grant tells what they chose. */
  ask(): Promise<void>;
}

export interface AccessRequests {
  explanation: string;
  requests: AccessRequest[];
}

export interface OtherApps {
  /** The system picker, for one file that should open again later. Null if the user cancelled. */
  pickLasting(mimeTypes: string[]): Promise<OfferedFile | null>;
  /** Calls back with each URI that "open with" hands in, the one that started the app included. */
  onOpenWith(listener: (uri: string, origin: { isLaunchIntent: boolean }) => void): () => void;
  /** What the providing app says of its file, if anything. */
  describe(uri: string): Promise<(OriginalStamp & { name: string | null }) | null>;
  /** Whether a content URI is served by this app itself. */
  isOwnProvider(authority: string): boolean;
}
