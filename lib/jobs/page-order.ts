import type { FoundFile } from '@/lib/catalog/document';

/** As in "report_12 (1).jpg". Without the page, the name is that of one export. */
const PAGE_NUMBER = /_(\d+)(?=(?: \(\d+\))?\.\w+$)/;

/** The newest export first, and the pictures of each in page order. */
export function inPageOrder(pictures: readonly FoundFile[]): FoundFile[] {
  const exports = new Map<string, { picture: FoundFile; page: number }[]>();
  for (const picture of [...pictures].sort((a, b) => b.modifiedAt - a.modifiedAt)) {
    const name = picture.path.replace(PAGE_NUMBER, '_');
    const entry = { picture, page: Number(PAGE_NUMBER.exec(picture.path)?.[1] ?? 0) };
    if (!exports.get(name)?.push(entry)) exports.set(name, [entry]);
  }
  return [...exports.values()].flatMap((pages) =>
    pages.sort((a, b) => a.page - b.page).map(({ picture }) => picture),
  );
}
