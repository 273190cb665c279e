import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isActive, type Job, type JobKind, type JobOptions } from '@/lib/jobs/job';
import { saveOutput, startJob, useJobs } from '@/stores/jobs';
import { showNotice } from '@/stores/notices';

import { CameraScreen } from './camera-screen';
import { CropScreen } from './crop-screen';
import { JobProgress } from './job-progress';
import { JobResult } from './job-result';
import { statusText } from './job-status';
import { FIRST_OPTIONS } from './options';
import { ToolForm } from './tool-form';
import { openTool, TOOLS } from './tools';
import { useToolInputs, type ToolInput } from './use-tool-inputs';

interface ToolFlowProps {
  kind: JobKind;
  /** The files to start with. */
  firstPaths: string[];
  /** A job to come back to. */
  firstJobId?: string;
}

/** What each unfinished job was started with, so that one that fails after its screen was left loses nothing. */
const setups = new Map<string | undefined, { inputs: ToolInput[]; options: JobOptions<JobKind> }>();

/** Every tool: choose inputs, set options, run, see the result. A failed job returns to what was chosen. */
export default function ToolFlow({ kind, firstPaths, firstJobId }: ToolFlowProps) {
  const navigation = useNavigation();
  const [setup] = useState(() => setups.get(firstJobId));
  const chosen = useToolInputs(kind, firstPaths, setup?.inputs);
  const [options, setOptions] = useState<JobOptions<JobKind>>(setup?.options ?? FIRST_OPTIONS[kind]);
  const [jobId, setJobId] = useState(firstJobId);
  const job = useJobs((jobs) => (jobId ? jobs[jobId] : undefined));
  const [side, setSide] = useState<'camera' | { editing: string } | null>(
    kind === 'scan' && !job ? 'camera' : null,
  );

  // Leaving a job that has ended gives up its inputs.
  useEffect(
    () => () => {
      const left = jobId && useJobs.getState()[jobId];
      if (left && !isActive(left)) setups.delete(jobId);
    },
    [jobId],
  );

  const { inputs } = chosen;
  const closeSide = () => setSide(null);
  // The system's Back leads from the camera or the crop to the pages, as the arrow does.
  usePreventRemove(side !== null && inputs.length > 0, closeSide);

  const request = {
    kind,
    inputs: inputs.map(({ path, password }) => ({ path, password })),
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
    setups.set(id, { inputs, options });
    setJobId(id);
    void finished.then(announce);
  }

  if (job?.status === 'done') return <JobResult job={job} />;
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

  return (
    <ToolForm
      request={request}
      chosen={chosen}
      error={job?.error}
      onOptions={(change) => setOptions({ ...options, ...change })}
      onScan={() => setSide('camera')}
      onEdit={({ key }) => setSide({ editing: key })}
      onRun={() => run()}
      onConvertAnyway={job?.canConvertAnyway ? () => run({ convertAnyway: true }) : undefined}
    />
  );
}
