// After index.js, PdfView.java and PdfManager.java of react-native-pdf 7.0.5. qpdf plays the PDF engine.
import { spawnSync } from 'node:child_process';

import { Component } from 'react';
import { View } from 'react-native';
import type { PdfProps } from 'react-native-pdf';

import { nativeCall } from '../bridge';
import { deviceState } from '../device';
import * as disk from '../disk';

/** The mounted views, oldest first. */
export const pdfViews = deviceState('pdf views', () => [] as Pdf[]);

const nativeProps = (props: PdfProps) =>
  JSON.stringify(props, (key, value: unknown) => (key === 'ref' ? undefined : value));

function countPages(path: string, password = ''): number {
  if (path.includes(':')) throw new Error(`No content provider: ${path}`);
  if (!disk.canRead(path)) throw new Error('open failed: ENOENT (No such file or directory)');
  const { stdout, stderr } = spawnSync('qpdf', [`--password=${password}`, '--show-npages', path]);
  if (stderr.includes('invalid password')) throw new Error('Password required or incorrect password.');
  const pageCount = Number(stdout);
  if (!pageCount) throw new Error('File not in PDF format or corrupted');
  return pageCount;
}

export default class Pdf extends Component<PdfProps> {
  path = '';
  page = this.props.page ?? 1;
  zoom = 1;
  /** How many times the document was read. */
  loads = 0;
  private pageCount = 0;
  private readonly mounted = pdfViews();

  componentDidMount() {
    this.mounted.push(this);
    this.load();
  }

  componentDidUpdate(before: PdfProps) {
    if (nativeProps(before) !== nativeProps(this.props)) this.load();
  }

  componentWillUnmount() {
    this.mounted.splice(this.mounted.indexOf(this), 1);
  }

  setPage(page: number) {
    this.page = Math.min(Math.max(page, 1), this.pageCount);
    this.props.onPageChanged?.(this.page, this.pageCount);
  }

  /** What two fingers do. */
  pinch(factor: number) {
    const { minScale = 1, maxScale = 3 } = this.props;
    this.zoom = Math.min(Math.max(this.zoom * factor, minScale), maxScale);
    this.props.onScaleChanged?.(this.zoom);
  }

  private async load() {
    this.loads += 1;
    this.zoom = this.props.scale ?? 1;
    try {
      this.path = decodeURIComponent((this.props.source as { uri: string }).uri.replace(/file:\/\//i, ''));
      this.pageCount = await nativeCall(() => countPages(this.path, this.props.password));
    } catch (error) {
      if (this.mounted.includes(this)) this.props.onError?.(error as Error);
      return;
    }
    if (!this.mounted.includes(this)) return;
    this.props.onLoadComplete?.(this.pageCount, this.path, { width: 0, height: 0 });
    this.setPage(this.page);
  }

  render() {
    return <View style={this.props.style} />;
  }
}
