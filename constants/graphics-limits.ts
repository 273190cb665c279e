const MB = 1024 * 1024;

/** A chart's XML, which is parsed in one go. This holds about 150,000 values. */
export const MAX_CHART_PART_BYTES = 8 * MB;
/** A chart inside a PPT, unpacked. One from Excel holds its whole workbook. */
export const MAX_EMBEDDED_CHART_BYTES = 32 * MB;
/** The values of all of a chart's series, empty ones included. */
export const MAX_CHART_VALUES = 500_000;
/** A metafile, unpacked. */
export const MAX_METAFILE_BYTES = 48 * MB;
export const MAX_METAFILE_RECORDS = 500_000;
export const MAX_METAFILE_POINTS = 1_000_000;
/** The paths, texts and bitmaps of one metafile. Each becomes a native view. */
export const MAX_VECTOR_ITEMS = 20_000;
/** One BMP, or all the bitmaps of one metafile. */
export const MAX_BITMAP_PIXELS = 16_000_000;
