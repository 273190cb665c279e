import { Redirect } from 'expo-router';

import { TOOLS } from '@/components/tools/tools';
import { lazyComponent } from '@/components/ui/on-first-use';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useRouteParam } from '@/hooks/use-route-param';
import { isJobKind } from '@/lib/jobs/job';

const ToolFlow = lazyComponent(
  () => import('@/components/tools/tool-flow'),
  ({ kind }) => (
    <Screen title={TOOLS[kind].title}>
      <ProgressBar label="Loading" />
    </Screen>
  ),
);

export default function ToolRoute() {
  const kind = useRouteParam('kind');
  const path = useRouteParam('path');
  const jobId = useRouteParam('job');
  if (!isJobKind(kind)) return <Redirect href="/tools" />;
  return <ToolFlow key={kind} kind={kind} firstPath={path} firstJobId={jobId} />;
}
