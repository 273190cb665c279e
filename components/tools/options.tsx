import { useState, type ReactNode } from 'react';

import { ChoiceGroup } from '@/components/ui/choice-group';
import { TextField } from '@/components/ui/text-field';
import { problemOf, type JobKind, type JobOptions } from '@/lib/jobs/job';
import { parseRanges } from '@/lib/pdf/ranges';

export const FIRST_OPTIONS: { [Kind in JobKind]: JobOptions<Kind> } = {
  create: { text: '' },
  merge: {},
  split: { ranges: '' },
  img2pdf: { pageSize: 'a4', margin: 0 },
  scan: { pageSize: 'fit', margin: 0, edits: [] },
  pdf2img: { format: 'jpg', dpi: 150 },
  word2pdf: {},
};

const PAGE_SIZES = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
  { value: 'fit', label: 'Fit image' },
] as const;
const MARGINS = [
  { value: 0, label: 'None' },
  { value: 18, label: 'Small' },
  { value: 48, label: 'Large' },
];
const FORMATS = (['jpg', 'png'] as const).map((value) => ({ value, label: value.toUpperCase() }));
const RESOLUTIONS = ([72, 150, 300] as const).map((value) => ({ value, label: `${value} dpi` }));

interface OptionsProps<Kind extends JobKind> {
  options: JobOptions<Kind>;
  pageCount: number;
  onChange: (change: Partial<JobOptions<Kind>>) => void;
}

interface PagesProps {
  labels: { group: string; some: string; every: string; field: string; hint: string };
  /** Absent for every page. */
  ranges: string | undefined;
  pageCount: number;
  onChange: (ranges: string | undefined) => void;
}

function Pages({ labels, ranges, pageCount, onChange }: PagesProps) {
  const [kept, setKept] = useState('');
  const choices = [
    { value: true, label: labels.some },
    { value: false, label: labels.every },
  ];
  return (
    <>
      <ChoiceGroup
        label={labels.group}
        choices={choices}
        value={ranges !== undefined}
        onChange={(hasRanges) => {
          setKept(ranges ?? kept);
          onChange(hasRanges ? (ranges ?? kept) : undefined);
        }}
      />
      {ranges !== undefined && (
        <TextField
          label={labels.field}
          hint={labels.hint}
          value={ranges}
          error={ranges.trim() === '' ? null : problemOf(() => parseRanges(ranges, pageCount))}
          // Number pads differ in whether they have a comma. This keyboard has a row of digits, too.
          keyboardType="visible-password"
          autoCorrect={false}
          onChangeText={onChange}
        />
      )}
    </>
  );
}

function CreateOptions({ options, onChange }: OptionsProps<'create'>) {
  return (
    <TextField
      label="Text"
      hint="Leave it empty for one blank page."
      multiline
      numberOfLines={10}
      value={options.text}
      onChangeText={(text) => onChange({ text })}
    />
  );
}

function SplitOptions({ options, pageCount, onChange }: OptionsProps<'split'>) {
  const labels = {
    group: 'Split into',
    some: 'Ranges',
    every: 'One file a page',
    field: 'Page ranges',
    hint: 'Like 1-3,5. Each range becomes a file.',
  };
  return (
    <Pages
      labels={labels}
      ranges={options.ranges}
      pageCount={pageCount}
      onChange={(ranges) => onChange({ ranges })}
    />
  );
}

function ImageOptions({ options, onChange }: OptionsProps<'img2pdf'>) {
  return (
    <>
      <ChoiceGroup
        label="Page size"
        choices={PAGE_SIZES}
        value={options.pageSize}
        onChange={(pageSize) => onChange({ pageSize })}
      />
      <ChoiceGroup
        label="Margin"
        choices={MARGINS}
        value={options.margin}
        onChange={(margin) => onChange({ margin })}
      />
    </>
  );
}

function ExportOptions({ options, pageCount, onChange }: OptionsProps<'pdf2img'>) {
  const labels = {
    group: 'Pages',
    some: 'Some',
    every: 'All',
    field: 'Pages to export',
    hint: 'Like 1-3,5.',
  };
  return (
    <>
      <Pages
        labels={labels}
        ranges={options.pages}
        pageCount={pageCount}
        onChange={(pages) => onChange({ pages })}
      />
      <ChoiceGroup
        label="Format"
        choices={FORMATS}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      <ChoiceGroup
        label="Resolution"
        choices={RESOLUTIONS}
        value={options.dpi}
        onChange={(dpi) => onChange({ dpi })}
      />
    </>
  );
}

const FORMS: { [Kind in JobKind]?: (props: OptionsProps<Kind>) => ReactNode } = {
  create: CreateOptions,
  split: SplitOptions,
  img2pdf: ImageOptions,
  scan: ImageOptions,
  pdf2img: ExportOptions,
};

export function Options<Kind extends JobKind>({ kind, ...props }: OptionsProps<Kind> & { kind: Kind }) {
  const Form: ((props: OptionsProps<Kind>) => ReactNode) | undefined = FORMS[kind];
  return Form && <Form {...props} />;
}
