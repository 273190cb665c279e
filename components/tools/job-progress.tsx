import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import type { Job } from '@/lib/jobs/job';
import { cancelJob } from '@/stores/jobs';

import { statusText } from './job-status';
import { TOOLS } from './tools';

export function JobProgress({ job }: { job: Job }) {
  const [isCancelling, setIsCancelling] = useState(false);
  const { title, icon } = TOOLS[job.kind];
  const cancel = () => {
    setIsCancelling(true);
    cancelJob(job.id);
  };
  return (
    <Screen title={title}>
      <EmptyState
        icon={icon}
        title={isCancelling ? 'Cancelling' : statusText(job)}
        message={
          isCancelling
            ? 'What was made so far is being removed.'
            : 'You can go on using the app. The result will be under Tools.'
        }
      >
        <ProgressBar
          label={title}
          fraction={job.progress > 0 && !isCancelling ? job.progress : undefined}
          height={space.md}
        />
        {/* Not in the footer, where a double tap on the tool's button would hit it. */}
        <Button variant="outlined" label="Cancel" disabled={isCancelling} onPress={cancel} />
      </EmptyState>
    </Screen>
  );
}
