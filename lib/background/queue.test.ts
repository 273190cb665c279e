import { refused } from '@/lib/utils/errors';

import { BackgroundQueue } from './queue';

const turn = (ms = 0) => new Promise((resolve) => setTimeout(resolve, ms));

/** Each task does three steps, and runs `hooks[step]` after one. */
function startQueue(hooks = {}) {
  const queue = new BackgroundQueue();
  const log = [];
  const changes = [];
  let emit;
  const taskNamed = (name) => async (context) => {
    changes.push([name, context.changes]);
    for (const number of [1, 2, 3]) {
      await context.pacer.yieldIfDue();
      const step = `${name} ${number}`;
      log.push(step);
      const hook = hooks[step];
      delete hooks[step];
      hook?.(queue);
    }
  };
  queue.register('content-check', taskNamed('check'));
  queue.register('text', taskNamed('text'));
  queue.attach({ index: { subscribe: (listener) => ((emit = listener), () => (emit = null)) } });
  return { queue, log, changes, emit: (change) => emit(change) };
}

const CHECK = ['check 1', 'check 2', 'check 3'];
const TEXT = ['text 1', 'text 2', 'text 3'];

test('changes to the index run each task in order, and each gets all of them', async () => {
  const { queue, log, changes, emit } = startQueue();
  const resume = queue.pause();
  emit('first');
  emit('second');
  resume();
  await queue.settled();
  expect(log).toEqual([...CHECK, ...TEXT]);
  expect(changes).toEqual(['check', 'text'].map((name) => [name, ['first', 'second']]));
});

test('a task gives way midway to an earlier one, and then goes on', async () => {
  const { queue, log } = startQueue({ 'text 1': (queue) => queue.request('content-check') });
  queue.request('text');
  await queue.settled();
  expect(log).toEqual(['text 1', ...CHECK, 'text 2', 'text 3']);
});

test('a task waits until every pause has ended', async () => {
  const resumes = [];
  const { queue, log } = startQueue({ 'text 1': (queue) => resumes.push(queue.pause(), queue.pause()) });
  queue.request('text');
  await turn(5);
  resumes[0]();
  resumes[0]();
  await turn(5);
  expect(log).toEqual(['text 1']);
  resumes[1]();
  await queue.settled();
  expect(log).toEqual(TEXT);
});

test('typing holds the work back until it stops', async () => {
  jest.useFakeTimers();
  const { queue, log } = startQueue();
  queue.defer();
  queue.request('text');
  for (let keys = 0; keys < 5; keys += 1) {
    await jest.advanceTimersByTimeAsync(400);
    queue.defer();
  }
  expect(log).toEqual([]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(log).toEqual(TEXT);
  jest.useRealTimers();
});

test('a task that someone waits for runs during a pause', async () => {
  const { queue, log } = startQueue();
  queue.pause();
  queue.request();
  await queue.runNow('text');
  expect(log).toEqual(TEXT);
});

test('stopping cancels a paused task', async () => {
  const { queue, log } = startQueue({ 'check 1': (queue) => queue.pause() });
  queue.request();
  await turn(5);
  await queue.stop();
  expect(log).toEqual(['check 1']);
});

test('a task that fails does not hold up the next', async () => {
  const { queue, log } = startQueue({
    'check 1': () => {
      throw refused('Failed');
    },
  });
  queue.request();
  await queue.settled();
  expect(log).toEqual(['check 1', ...TEXT]);
});
