import { Redirect } from 'expo-router';
import { lazy, Suspense } from 'react';

import { TOOLS } from '@/components/tools/tools';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useRouteParam } from '@/hooks/use-route-param';
import { isJobKind } from '@/lib/jobs/job';

const ToolFlow = lazy(() => import('@/components/tools/tool-flow'));

export default function ToolRoute() {
  const kind = useRouteParam('kind');
  const path = useRouteParam('path');
  const jobId = useRouteParam('job');
  if (!isJobKind(kind)) return <Redirect href="/tools" />;
  return (
    <Suspense
      fallback={
        <Screen title={TOOLS[kind].title}>
          <ProgressBar label="Loading" />
        </Screen>
      }
    >
      <ToolFlow key={kind} kind={kind} firstPath={path} firstJobId={jobId} />
    </Suspense>
  );
}
