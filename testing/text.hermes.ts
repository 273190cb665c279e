import { memorySource } from '@/lib/files/file-system';
import { readPlainText } from '@/lib/formats/text/plain-text';

export default ({ files }) => Promise.all(files.map((bytes) => readPlainText(memorySource(bytes))));
