import type { FileSystem } from '@/lib/files/file-system';
import type { OpenForRendering, RenderablePdf } from '@/lib/pdf/engine/engine';
import type { FontSource } from '@/lib/pdf/fonts/font-source';
import type { ImageTools } from '@/lib/pdf/images/redraw';

import type { JobKind, JobRequest, JobWork } from './job';
import type { Outputs } from './outputs';

/** What jobs need of the platform. */
export interface JobTools {
  files: FileSystem;
  fonts: FontSource;
  images: ImageTools;
  openForRendering(path: string, password?: string): Promise<RenderablePdf>;
  openSourceForRendering: OpenForRendering;
}

/** Makes the files of one kind of job. */
export type Maker<Kind extends JobKind> = (
  request: JobRequest<Kind>,
  outputs: Outputs,
  tools: JobTools,
  work: JobWork,
) => Promise<void>;
