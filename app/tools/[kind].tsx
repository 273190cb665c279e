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
  const paths = useRouteParam('paths');
  const jobId = useRouteParam('job');
  if (!isJobKind(kind)) return <Redirect href="/tools" />;
  const firstPaths = paths ? (JSON.parse(paths) as string[]) : path ? [path] : [];
  return <ToolFlow key={kind} kind={kind} firstPaths={firstPaths} firstJobId={jobId} />;
}
