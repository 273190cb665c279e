import { marksOn, pictureChanges, withChange, withoutMark } from './changes';
import { canRedo, NO_HISTORY, present, record, redo, undo } from './history';
import { noteMark, signatureMark } from './new-marks';
import { PageFrame } from './page-frame';
import { pathOf, strokesOfPath } from './strokes';
import { beginTouch } from './touches';

const frame = new PageFrame({ box: [0, 0, 600, 800], rotation: 0, width: 600, height: 800 });
// Twice life size, with the page's point (100, 700) at the canvas's corner.
const view = { scale: 2, x: -200, y: -200 };
const pens = { pen: { color: '#ff0000', width: 2 }, highlighter: { color: '#ffff00', width: 14 } };

function touch(scene, ...way) {
  const names = ['setView', 'draft', 'conceal', 'put', 'remove', 'tapMark', 'tapRun', 'tapPage'];
  const effects = Object.fromEntries(names.map((name) => [name, jest.fn()]));
  const [start, ...rest] = way.map(([x, y]) => ({ x, y }));
  const finger = beginTouch({ page: 1, frame, view, pens, marks: [], runs: [], ...scene }, start, effects);
  rest.forEach((point) => finger.move(point));
  if (scene.isCancelled) finger.cancel();
  else finger.lift();
  return effects;
}
const stroke = (...way) => touch({ tool: 'pen' }, ...way).put.mock.calls[0][0];

describe('the pen', () => {
  test('puts a stroke under the finger at any zoom', () => {
    expect(stroke([0, 0], [100, 40]).payload).toEqual({
      tool: 'pen',
      width: 2,
      points: [
        { x: 100, y: 700 },
        { x: 150, y: 680 },
      ],
    });
  });

  test('makes a dot of a tap', () => expect(stroke([20, 20]).payload.points).toHaveLength(1));

  test('leaves nothing when a second finger joins, or beside the page', () => {
    expect(touch({ tool: 'pen', isCancelled: true }, [0, 0], [9, 9]).put).not.toHaveBeenCalled();
    expect(touch({ tool: 'pen' }, [-300, 0], [-250, 9]).put).not.toHaveBeenCalled();
  });
});

test('the eraser takes, in one step, the strokes that a quick swipe crosses and no others', () => {
  const marks = [
    stroke([50, 0], [50, 200]),
    stroke([150, 0], [150, 200]),
    stroke([0, 0], [300, 0], [300, 200]),
  ];
  expect(touch({ tool: 'eraser', marks }, [0, 100], [250, 100]).remove.mock.calls).toEqual([
    [marks.slice(0, 2)],
  ]);
});

describe('a signature', () => {
  const mark = signatureMark({ page: 1, frame, at: { x: 250, y: 200 } }, [
    [
      { x: 0, y: 0 },
      { x: 204, y: 64 },
    ],
  ]);
  const scene = { tool: 'sign', marks: [mark], selected: mark };
  const regionAfter = (...way) => frame.regionOf(touch(scene, ...way).put.mock.calls[0][0]);

  test('is placed around its spot', () =>
    expect(frame.regionOf(mark)).toEqual({ x: 145, y: 165, width: 210, height: 70 }));

  test('moves with the finger and stays on the page', () => {
    expect(regionAfter([300, 200], [340, 260])).toMatchObject({ x: 165, y: 195 });
    expect(regionAfter([300, 200], [9000, 200])).toMatchObject({ x: 390, y: 165 });
  });

  test('keeps its shape when its corner is dragged', () =>
    expect(regionAfter([510, 270], [300, 200])).toEqual({ x: 145, y: 165, width: 105, height: 35 }));

  test('is stored as path data without loss', () => {
    const strokes = [
      [
        { x: 1.5, y: 2 },
        { x: 30, y: 4.25 },
      ],
      [
        { x: 5, y: 5 },
        { x: 6, y: 7 },
      ],
    ];
    expect(strokesOfPath(pathOf(strokes))).toEqual(strokes);
  });
});

test('a tap picks the nearest run, and a drag moves the page instead', () => {
  const runs = [
    { x: 100, y: 680, w: 50, h: 10 },
    { x: 100, y: 664, w: 50, h: 10 },
  ];
  expect(touch({ tool: 'text', runs }, [20, 50], [22, 51]).tapRun).toHaveBeenCalledWith(runs[1]);
  expect(touch({ tool: 'text', runs }, [20, 300]).tapPage).toHaveBeenCalledWith({ x: 110, y: 250 });
  const dragged = touch({ tool: 'text', runs }, [20, 50], [60, 50]);
  expect(dragged.setView).toHaveBeenLastCalledWith({ ...view, x: -160 });
  expect(dragged.tapRun).not.toHaveBeenCalled();
});

describe('a note that the file holds', () => {
  const content = {
    runs: [],
    strokes: [],
    notes: [{ id: '7', x: 1, y: 1, w: 24, h: 24, text: 'Old', color: '#ffff00' }],
  };
  const [saved] = marksOn(1, content, []);
  const retyped = withChange([], noteMark({ page: 1, frame, at: saved }, 'New', '#00ff00'));

  test('is replaced when retyped, and leaves the picture to be drawn above it', () => {
    expect(marksOn(1, content, retyped).map((mark) => mark.payload)).toEqual([
      { text: 'New', replaces: '7' },
    ]);
    expect(pictureChanges(1, retyped)).toMatchObject([{ type: 'erase', payload: { markId: '7' } }]);
  });

  test('does not come back when it is deleted after that', () => {
    const deleted = withoutMark(retyped, marksOn(1, content, retyped)[0]);
    expect(deleted).toMatchObject([{ type: 'erase', payload: { markId: '7' } }]);
    expect(marksOn(1, content, deleted)).toEqual([]);
  });
});

test('undo and redo walk one line of steps, which a new step cuts', () => {
  const [first, second, third] = [1, 2, 3].map((page) => ({ page, changes: [stroke([page, 0])] }));
  const undone = undo(record(record(NO_HISTORY, first), second));
  expect(present(undone)).toBe(first);
  expect(present(redo(undone))).toBe(second);
  expect(present(undo(undo(undone))).changes).toEqual([]);
  expect(canRedo(record(undone, third))).toBe(false);
});
