import type { OfficePackage } from './package';
import { child, textOf } from './xml';

function property(file: OfficePackage, partType: string, name: string): string {
  const part = file.related('', partType);
  return part ? textOf(child(file.xml(part), name)) : '';
}

/** The title and page count that a DOCX, XLSX or PPTX file states about itself. */
export const packageProperties = (file: OfficePackage) => ({
  title: property(file, 'core-properties', 'title') || null,
  pageCount: parseInt(property(file, 'extended-properties', 'Pages'), 10) || null,
});
