import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isActive, type Job, type JobKind, type JobOptions } from '@/lib/jobs/job';
import { forgetJob, saveOutput, startJob, useJobs, type TrackedJob } from '@/stores/jobs';
import { showNotice } from '@/stores/notices';

import type { ToolInput } from './admit-input';
import { CameraScreen } from './camera-screen';
import { CropScreen } from './crop-screen';
import { JobProgress } from './job-progress';
import { JobResult } from './job-result';
import { statusText } from './job-status';
import { FIRST_OPTIONS } from './options';
import { ToolForm } from './tool-form';
import { openTool, TOOLS } from './tools';
import { useToolInputs } from './use-tool-inputs';

interface ToolFlowProps {
  kind: JobKind;
  /** The files to start with. */
  firstPaths: string[];
  /** A job to come back to. */
  firstJobId?: string;
}

interface Setup {
  inputs: ToolInput[];
  options: JobOptions<JobKind>;
}

const signatureOf = ({ inputs, options }: Setup) =>
  JSON.stringify([inputs.map(({ key, edit }) => [key, edit]), options]);

/** What each unfinished job was started with, so that one that stops after its screen was left loses nothing. */
const setups = new Map<string | undefined, Setup>();

/** Every tool: choose inputs, set options, run, see the result. */
export default function ToolFlow({ kind, firstPaths, firstJobId }: ToolFlowProps) {
  const [jobId, setJobId] = useState(firstJobId);
  const job = useJobs((jobs) => (jobId ? jobs[jobId] : undefined));
  // In place of the steps before it, which frees the PDFs that they hold.
  if (job?.status === 'done') return <JobResult job={job} />;
  return <ToolSteps kind={kind} firstPaths={firstPaths} job={job} onStart={setJobId} />;
}

interface ToolStepsProps extends Omit<ToolFlowProps, 'firstJobId'> {
  job?: TrackedJob;
  onStart: (jobId: string) => void;
}

/** A job that fails or is cancelled returns to what was chosen. */
function ToolSteps({ kind, firstPaths, job, onStart }: ToolStepsProps) {
  const navigation = useNavigation();
  const jobId = job?.id;
  const [setup, setSetup] = useState(() => setups.get(jobId));
  const chosen = useToolInputs(kind, firstPaths, setup?.inputs);
  const [options, setOptions] = useState<JobOptions<JobKind>>(setup?.options ?? FIRST_OPTIONS[kind]);
  const [side, setSide] = useState<'camera' | { editing: string } | null>(
    kind === 'scan' && !job ? 'camera' : null,
  );

  // A job that stopped is given up when it is left or tried again.
  useEffect(
    () => () => {
      const left = jobId && useJobs.getState()[jobId];
      if (!left || isActive(left) || left.status === 'done') return;
      setups.delete(jobId);
      forgetJob(jobId);
    },
    [jobId],
  );

  const { inputs } = chosen;
  const closeSide = () => setSide(null);
  // The system's Back leads from the camera or the crop to the pages, as the arrow does.
  usePreventRemove(side !== null && inputs.length > 0, closeSide);

  const request = {
    kind,
    inputs: inputs.map(({ path, password, opened }) => ({ path, password, opened })),
    options: kind === 'scan' ? { ...options, edits: inputs.map(({ edit }) => edit) } : options,
  };

  function announce(ended: Job) {
    if (ended.status === 'done') setups.delete(ended.id);
    if (ended.status === 'cancelled') return;
    if (!navigation.isFocused()) {
      showNotice(`${TOOLS[kind].title}: ${statusText(ended)}`, {
        label: 'View',
        onPress: () => openTool(kind, ended.id),
      });
    } else if (useJobs.getState()[ended.id]?.unsaved?.length === 1) {
      saveOutput(ended.id, ended.outputs[0]!);
    }
  }

  function run(change = {}) {
    const { id, finished } = startJob({ ...request, options: { ...request.options, ...change } });
    const started = { inputs: inputs.map((input) => ({ ...input, opened: undefined })), options };
    setups.set(id, started);
    setSetup(started);
    chosen.clearFailures();
    onStart(id);
    void finished.then(announce);
  }

  if (job && isActive(job)) return <JobProgress job={job} />;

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

  const failed = setup && signatureOf(setup) === signatureOf({ inputs, options }) ? job : undefined;
  return (
    <ToolForm
      request={request}
      chosen={chosen}
      error={failed?.error}
      onOptions={(change) => setOptions({ ...options, ...change })}
      onScan={() => setSide('camera')}
      onEdit={({ key }) => setSide({ editing: key })}
      onRun={() => run()}
      onConvertAnyway={failed?.canConvertAnyway ? () => run({ convertAnyway: true }) : undefined}
    />
  );
}
