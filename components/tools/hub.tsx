import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Body, Heading, Label } from '@/components/ui/text';
import { palette, space } from '@/constants/theme';
import { isActive, JOB_KINDS } from '@/lib/jobs/job';
import { clamp } from '@/lib/utils/clamp';
import { useJobs, type TrackedJob } from '@/stores/jobs';
import { useSettings } from '@/stores/settings';

import { isUnsaved, statusText } from './job-status';
import { openOutputFolder, openTool, TOOLS } from './tools';

/** At the usual text size, the longest word of a title fits a card this wide. */
const CARD_WIDTH = 136;
const MOST_COLUMNS = 4;

function JobCard({ job }: { job: TrackedJob }) {
  const { title } = TOOLS[job.kind];
  const status = isUnsaved(job) ? `Not saved yet: ${statusText(job)}` : statusText(job);
  return (
    <Card label={`${title}: ${status}`} onPress={() => openTool(job.kind, job.id)} style={styles.job}>
      <View style={styles.jobText}>
        <Label>{title}</Label>
        <Body size="md" numberOfLines={2} color={job.error ? palette.redDeep : palette.text}>
          {status}
        </Body>
        {isActive(job) && <ProgressBar label={title} fraction={job.progress || undefined} />}
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

/** Jobs that still need the user come before the tools, where they are in sight. */
export function Hub() {
  const { width, fontScale } = useWindowDimensions();
  const jobs = Object.values(useJobs()).reverse();
  const isSaved = (job: TrackedJob) => job.status === 'done' && !isUnsaved(job);
  const cardsOf = (listed: TrackedJob[]) => listed.map((job) => <JobCard key={job.id} job={job} />);
  const hasOutputFolder = useSettings((settings) => settings.permission === 'granted');
  const fitting = Math.floor((width - space.md) / (CARD_WIDTH * Math.max(1, fontScale) + space.md));
  const columns = clamp(fitting, 1, MOST_COLUMNS);
  return (
    <Screen title="Tools" scrolls>
      {cardsOf(jobs.filter((job) => !isSaved(job)))}
      <View style={styles.grid}>
        {JOB_KINDS.map((kind) => (
          <View key={kind} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Card
              accent="purple"
              label={TOOLS[kind].title}
              onPress={() => openTool(kind)}
              style={columns === 1 ? styles.toolLine : styles.tool}
            >
              <Icon name={TOOLS[kind].icon} size={40} color={palette.purple} />
              <Label size="md" style={styles.title}>
                {TOOLS[kind].title}
              </Label>
            </Card>
          </View>
        ))}
      </View>
      {hasOutputFolder && (
        <ButtonRow>
          <Button
            compact
            variant="outlined"
            icon="folder"
            label="Saved PDFs"
            takesSecondTap="never"
            onPress={() => openOutputFolder('documents')}
          />
          <Button
            compact
            variant="outlined"
            icon="photo-library"
            label="Saved images"
            takesSecondTap="never"
            onPress={() => openOutputFolder('pictures')}
          />
        </ButtonRow>
      )}
      {jobs.some(isSaved) && <Heading size="lg">Recent jobs</Heading>}
      {cardsOf(jobs.filter(isSaved))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm },
  tool: { flexGrow: 1, minHeight: 132, justifyContent: 'space-between', gap: space.sm },
  toolLine: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
  job: { flexDirection: 'row', alignItems: 'center' },
  jobText: { flex: 1, gap: space.xs },
});
