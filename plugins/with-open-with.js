// @ts-check
const OFFICE_XML = 'application/vnd.openxmlformats-officedocument';

// A plugin cannot import TypeScript, so this repeats lib/formats/format.ts. A test compares them.
const MIME_TYPES = [
  'application/pdf',
  'application/msword',
  `${OFFICE_XML}.wordprocessingml.document`,
  'application/vnd.ms-excel',
  `${OFFICE_XML}.spreadsheetml.sheet`,
  'application/vnd.ms-powerpoint',
  `${OFFICE_XML}.presentationml.presentation`,
  'text/plain',
];

// Android implies these two only while a filter names no scheme, and Expo may add the app's own to it.
const SCHEMES = ['content', 'file'];

/**
 * Offers the app wherever Android asks what should open one of the eight formats.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOpenWith = (config) => ({
  ...config,
  android: {
    ...config.android,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...SCHEMES.map((scheme) => ({ scheme })), ...MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
  },
});

module.exports = withOpenWith;
