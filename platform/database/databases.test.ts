import { DATABASE_CONTRACT } from '@/testing/database-contract';
import { bootPhone } from '@/testing/phone';

import { databases } from './databases';

test.each(DATABASE_CONTRACT)('%s', async (_name, run, expected) => {
  bootPhone();
  expect(await run(databases)).toEqual(expected);
});
