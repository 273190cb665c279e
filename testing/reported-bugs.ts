// The app shows a calm message for a bug of its own and goes on. A test that hits one fails here.
import { isBug, onUnexpectedError } from '@/lib/utils/errors';

const bugs = [];
onUnexpectedError((error) => isBug(error) && bugs.push(error));

/** For a test that causes a bug on purpose. */
export const takeReportedBugs = () => bugs.splice(0);

afterEach(() => {
  const [first] = takeReportedBugs();
  if (first) throw first;
});
