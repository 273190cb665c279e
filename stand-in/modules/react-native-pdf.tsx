// After index.js, PdfView.java and PdfManager.java of react-native-pdf 7.0.5, as patched. qpdf plays the PDF engine.
import { spawnSync } from 'node:child_process';

import { Component } from 'react';
import { View } from 'react-native';
import type { PdfProps } from 'react-native-pdf';

import { nativeCall } from '../bridge';
import { deviceState } from '../device';
import * as disk from '../disk';

/** The mounted views, oldest first. */
export const pdfViews = deviceState('pdf views', () => [] as Pdf[]);

const EXACT_PASSWORD = ['--password-mode=hex-bytes', '--suppress-password-recovery'];

function countPages(path: string, password = ''): number {
  if (path.includes(':')) throw new Error(`No content provider: ${path}`);
  if (!disk.canRead(path)) throw new Error('open failed: ENOENT (No such file or directory)');
  let encoding: BufferEncoding = 'utf8';
  const qpdf = (option: string) => {
    const hex = Buffer.from(password, encoding).toString('hex');
    return spawnSync('qpdf', [...EXACT_PASSWORD, `--password=${hex}`, option, path]);
  };
  let { stdout, stderr } = qpdf('--show-npages');
  // PDFium's CPDF_SecurityHandler::CheckPassword tries UTF-8, then the low byte of each character.
  if (stderr.includes('invalid password')) {
    encoding = 'latin1';
    ({ stdout, stderr } = qpdf('--show-npages'));
  }
  if (stderr.includes('invalid password')) throw new Error('Password required or incorrect password.');
  const pageCount = Number(stdout);
  if (!pageCount) throw new Error('File not in PDF format or corrupted');
  // Every page is opened at once, and one that fails rejects the file.
  const found = String(qpdf('--show-pages').stdout).match(/^page \d+:/gm) ?? [];
  if (found.length < pageCount) throw new Error('cannot load page');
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

  /** A new prop loads nothing, but a new source makes index.js mount a new native view. */
  componentDidUpdate({ source }: PdfProps) {
    if (JSON.stringify(source) !== JSON.stringify(this.props.source)) this.load();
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
