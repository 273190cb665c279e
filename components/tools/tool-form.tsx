import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { Body, Caption } from '@/components/ui/text';
import { palette } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { nameOf } from '@/lib/files/paths';
import { checkRequest, problemOf, type JobKind, type JobOptions, type JobRequest } from '@/lib/jobs/job';
import { protectionNotes } from '@/lib/jobs/protection-notes';

import { AddInputs } from './add-inputs';
import type { ToolInput } from './admit-input';
import { FormMessages, ReadingProgress } from './form-messages';
import { InputList } from './input-list';
import { InputRow } from './input-row';
import { Options } from './options';
import { TOOLS } from './tools';
import type { ToolInputs } from './use-tool-inputs';

/** The tools that take several files, in an order. */
const ORDERED_KINDS: JobKind[] = ['merge', 'img2pdf', 'scan'];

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
  const { inputs, failures, isBusy } = chosen;
  const hasInputs = inputs.length > 0;
  // Files can be picked again in a moment. Typed text and scanned pages exist nowhere else.
  const question = useLeaveGuard(
    'text' in options ? options.text.trim() !== '' : kind === 'scan' && hasInputs,
  );

  const pageCount = inputs.reduce((sum, input) => sum + (input.pageCount ?? 0), 0);
  const problem = problemOf(() => checkRequest(request, pageCount));
  const isProblemAtField = kind !== 'merge' && pageCount > 0;
  const notes = kind === 'merge' && inputs.length > 1 ? protectionNotes(inputs, 'before') : [];
  const isOrdered = ORDERED_KINDS.includes(kind);

  const footer = (
    <>
      <FormMessages errors={error ? [...failures, error] : failures} notes={notes} />
      {isBusy && !chosen.locked && <ReadingProgress reading={chosen.reading} />}
      {problem && hasInputs && !isProblemAtField && !isBusy && (
        <Caption aria-live="polite">{problem}</Caption>
      )}
      {onConvertAnyway && problem === null && (
        <Button variant="outlined" label="Convert anyway" onPress={onConvertAnyway} />
      )}
      <Button label={runLabel} takesSecondTap="never" disabled={problem !== null || isBusy} onPress={onRun} />
    </>
  );
  const belowInputs = (
    <>
      {!hasInputs && <Body color={palette.textSoft}>{purpose}</Body>}
      {kind !== 'create' && <AddInputs kind={kind} chosen={chosen} onScan={onScan} />}
      {(kind === 'create' || hasInputs) && (
        <Options kind={kind} options={options} pageCount={pageCount} onChange={onOptions} />
      )}
    </>
  );
  return (
    <Screen title={title} scrolls={!isOrdered} footer={footer}>
      {isOrdered ? (
        <InputList inputs={inputs} onChange={chosen.change} onEdit={kind === 'scan' ? onEdit : undefined}>
          {belowInputs}
        </InputList>
      ) : (
        <>
          {inputs[0] && (
            <InputRow
              input={inputs[0]}
              name={nameOf(inputs[0].path)}
              onRemove={() => chosen.change(() => [])}
            />
          )}
          {belowInputs}
        </>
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
