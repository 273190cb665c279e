import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { Body, Caption, ErrorText } from '@/components/ui/text';
import { palette } from '@/constants/theme';
import { useToolInputs } from '@/hooks/use-tool-inputs';
import { checkRequest, isActive, problemOf, type Job, type JobKind, type JobOptions } from '@/lib/jobs/job';
import { saveOutput, startJob, useJobs } from '@/stores/jobs';
import { showNotice } from '@/stores/notices';

import { CameraScreen } from './camera-screen';
import { CropScreen } from './crop-screen';
import { InputSection } from './input-section';
import { JobProgress } from './job-progress';
import { JobResult } from './job-result';
import { statusText } from './job-status';
import { FIRST_OPTIONS, Options } from './options';
import { openTool, TOOLS } from './tools';

interface ToolFlowProps {
  kind: JobKind;
  /** A file to start with. */
  firstPath?: string;
  /** A job to come back to. */
  firstJobId?: string;
}

/** Every tool: choose inputs, set options, run, see the result. A failed job returns to what was chosen. */
export default function ToolFlow({ kind, firstPath, firstJobId }: ToolFlowProps) {
  const navigation = useNavigation();
  const chosen = useToolInputs(kind, firstPath);
  const [options, setOptions] = useState<JobOptions<JobKind>>(FIRST_OPTIONS[kind]);
  const [jobId, setJobId] = useState(firstJobId);
  const job = useJobs((jobs) => (jobId ? jobs[jobId] : undefined));
  const [side, setSide] = useState<'camera' | { editing: string } | null>(
    kind === 'scan' && !job ? 'camera' : null,
  );
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  const { title, purpose, runLabel } = TOOLS[kind];
  const { inputs } = chosen;
  const isSettingUp = !job || job.status === 'failed' || job.status === 'cancelled';
  // Files can be picked again in a moment. Typed text and scanned pages exist nowhere else.
  const hasOwnWork = 'text' in options ? options.text.trim() !== '' : kind === 'scan' && inputs.length > 0;
  usePreventRemove(isSettingUp && hasOwnWork, ({ data }) => (side ? setSide(null) : setLeaving(data.action)));

  const pageCount = inputs.reduce((sum, input) => sum + (input.pageCount ?? 0), 0);
  const request = {
    kind,
    inputs: inputs.map(({ path, password }) => ({ path, password })),
    options: kind === 'scan' ? { ...options, edits: inputs.map(({ edit }) => edit) } : options,
  };
  const problem = problemOf(() => checkRequest(request, pageCount));
  const isProblemAtField = kind !== 'merge' && pageCount > 0;

  function announce(ended: Job) {
    if (ended.status === 'cancelled') return;
    if (!navigation.isFocused()) {
      showNotice(`${title}: ${statusText(ended)}`, {
        label: 'View',
        onPress: () => openTool(kind, ended.id),
      });
    } else if (useJobs.getState()[ended.id]?.unsaved?.length === 1) {
      saveOutput(ended.id, ended.outputs[0]!);
    }
  }

  function run() {
    const { id, finished } = startJob(request);
    setJobId(id);
    void finished.then(announce);
  }

  if (job?.status === 'done') return <JobResult job={job} />;
  if (job && isActive(job)) return <JobProgress job={job} />;

  const closeSide = () => setSide(null);
  if (side === 'camera') {
    const pickInstead = () => {
      closeSide();
      chosen.pickPhotos();
    };
    return (
      <CameraScreen
        pages={inputs}
        onPhoto={(photo) => chosen.addPhotos([photo])}
        onPickInstead={pickInstead}
        onClose={closeSide}
      />
    );
  }
  const edited = inputs.find(({ key }) => key === side?.editing);
  if (edited?.photo) {
    return (
      <CropScreen
        photo={edited.photo}
        edit={edited.edit}
        onChange={(change) => chosen.changeEdit(edited.key, change)}
        onClose={closeSide}
      />
    );
  }

  const footer = (
    <>
      {job?.error && <ErrorText numberOfLines={4}>{job.error}</ErrorText>}
      {problem && inputs.length > 0 && !isProblemAtField && <Caption aria-live="polite">{problem}</Caption>}
      <Button label={runLabel} disabled={problem !== null || chosen.checking !== undefined} onPress={run} />
    </>
  );
  return (
    <Screen title={title} scrolls footer={footer}>
      <Body color={palette.textSoft}>{purpose}</Body>
      {kind !== 'create' && (
        <InputSection
          kind={kind}
          chosen={chosen}
          onScan={() => setSide('camera')}
          onEdit={({ key }) => setSide({ editing: key })}
        />
      )}
      {(kind === 'create' || inputs.length > 0) && (
        <Options
          kind={kind}
          options={options}
          pageCount={pageCount}
          onChange={(change) => setOptions({ ...options, ...change })}
        />
      )}
      {leaving && (
        <ConfirmDialog
          danger
          title="Discard it?"
          message={
            kind === 'scan' ? 'The scanned pages are not in a PDF yet.' : 'The text is not in a PDF yet.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
