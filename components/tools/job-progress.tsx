import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import type { Job } from '@/lib/jobs/job';
import { cancelJob } from '@/stores/jobs';

import { statusText } from './job-status';
import { TOOLS } from './tools';

export function JobProgress({ job }: { job: Job }) {
  const { title, icon } = TOOLS[job.kind];
  return (
    <Screen title={title}>
      <EmptyState
        icon={icon}
        title={statusText(job)}
        message="You can go on using the app. The result will be under Tools."
      >
        <ProgressBar
          label={title}
          fraction={job.status === 'running' ? job.progress : undefined}
          height={16}
        />
        <Button look="outlined" label="Cancel" onPress={() => cancelJob(job.id)} />
      </EmptyState>
    </Screen>
  );
}
