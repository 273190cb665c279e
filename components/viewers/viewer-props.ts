import type { Format } from '@/lib/formats/format';

/** What each viewer gets. It fills the space under the header. */
export interface ViewerProps {
  path: string;
  name: string;
  /** What the file really is, which may differ from its extension. */
  format: Format;
  sizeBytes: number;
  /** Replaces the viewer with the screen that explains the error. */
  onFailure: (error: unknown) => void;
}
