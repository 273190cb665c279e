import fs from 'node:fs';

import { fileSource } from '@/lib/files/file-system';
import { JobQueue } from '@/lib/jobs/queue';
import { runJob } from '@/lib/jobs/run';
import { jobTools } from '@/platform/job-tools';
import { openInChromium } from '@/stand-in/pdf-engine';

/** The phone's tools, with pdf.js in Chromium as there is no screen to host its WebView. */
export const toolsWithEngine = {
  ...jobTools,
  openSourceForRendering: openInChromium,
  openForRendering: (path, password?) =>
    openInChromium(fileSource(jobTools.files, path, fs.statSync(path).size), password),
};

/** Runs a job on a booted phone's files. `onChange` gets the job, and a function that cancels it. */
export function runOn(
  phone,
  kind,
  names,
  options = {},
  { password, onChange, tools = toolsWithEngine } = {},
) {
  const request = { kind, inputs: names.map((name) => ({ path: phone.at(name), password })), options };
  const queue = new JobQueue((job) => onChange?.(job, () => queue.cancel(job.id)));
  return queue.add(request, (work) => runJob(request, phone.at('Converted'), tools, work)).finished;
}

export const outputNames = (phone) =>
  fs.existsSync(phone.at('Converted')) ? fs.readdirSync(phone.at('Converted')) : [];
