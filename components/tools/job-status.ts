import { fileCount } from '@/components/bulk/wording';
import { nameOf } from '@/lib/files/paths';
import type { TrackedJob } from '@/stores/jobs';

export const isUnsaved = ({ unsaved }: TrackedJob) => unsaved !== undefined && unsaved.length > 0;

export function statusText({ status, progress, outputs, error }: TrackedJob): string {
  if (status === 'queued') return 'Waiting for another job';
  if (status === 'running') return `${Math.floor(progress * 100)}% done`;
  if (status === 'done') return outputs.length === 1 ? nameOf(outputs[0]!) : fileCount(outputs.length);
  return error ?? 'Cancelled. What you chose is kept.';
}
