import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { Body, Caption, ErrorText } from '@/components/ui/text';
import { palette } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { checkRequest, problemOf, type JobKind, type JobOptions, type JobRequest } from '@/lib/jobs/job';

import { InputSection } from './input-section';
import { Options } from './options';
import { TOOLS } from './tools';
import type { ToolInput, ToolInputs } from './use-tool-inputs';

interface ToolFormProps {
  request: JobRequest;
  chosen: ToolInputs;
  /** Why the last run failed. */
  error?: string | null;
  onOptions: (change: Partial<JobOptions<JobKind>>) => void;
  onScan: () => void;
  onEdit: (input: ToolInput) => void;
  onRun: () => void;
  /** Given if the last run failed only for a character that no font has. */
  onConvertAnyway?: () => void;
}

/** A tool's inputs and options, above the button that runs it. */
export function ToolForm({
  request,
  chosen,
  error,
  onOptions,
  onScan,
  onEdit,
  onRun,
  onConvertAnyway,
}: ToolFormProps) {
  const { kind, options } = request;
  const { title, purpose, runLabel } = TOOLS[kind];
  const hasInputs = chosen.inputs.length > 0;
  // Files can be picked again in a moment. Typed text and scanned pages exist nowhere else.
  const question = useLeaveGuard(
    'text' in options ? options.text.trim() !== '' : kind === 'scan' && hasInputs,
  );

  const pageCount = chosen.inputs.reduce((sum, input) => sum + (input.pageCount ?? 0), 0);
  const problem = problemOf(() => checkRequest(request, pageCount));
  const isProblemAtField = kind !== 'merge' && pageCount > 0;

  const footer = (
    <>
      {error && <ErrorText maxFontSizeMultiplier={1.3}>{error}</ErrorText>}
      {problem && hasInputs && !isProblemAtField && <Caption aria-live="polite">{problem}</Caption>}
      {onConvertAnyway && problem === null && (
        <Button variant="outlined" label="Convert anyway" onPress={onConvertAnyway} />
      )}
      <Button label={runLabel} disabled={problem !== null || chosen.checking !== undefined} onPress={onRun} />
    </>
  );
  return (
    <Screen title={title} scrolls footer={footer}>
      {!hasInputs && <Body color={palette.textSoft}>{purpose}</Body>}
      {kind !== 'create' && <InputSection kind={kind} chosen={chosen} onScan={onScan} onEdit={onEdit} />}
      {(kind === 'create' || hasInputs) && (
        <Options kind={kind} options={options} pageCount={pageCount} onChange={onOptions} />
      )}
      {question && (
        <ConfirmDialog
          danger
          title={kind === 'scan' ? 'Discard the pages?' : 'Discard the text?'}
          message={kind === 'scan' ? 'They are not in a PDF yet.' : 'It is not in a PDF yet.'}
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={question.leave}
          onCancel={question.stay}
        />
      )}
    </Screen>
  );
}
