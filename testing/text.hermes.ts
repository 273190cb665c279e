import { memorySource } from '@/lib/files/file-system';

import { readPlainText } from './plain-text';

export default ({ files }) => Promise.all(files.map((bytes) => readPlainText(memorySource(bytes))));
