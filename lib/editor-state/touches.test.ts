import { opened, pagePdf } from '@/testing/fixtures/edited-pdfs';

import {
  annotationsOn,
  fieldChange,
  fieldsOn,
  pictureChanges,
  toggledValue,
  withChange,
  withoutAnnotation,
} from './changes';
import { canRedo, NO_HISTORY, present, record, redo, undo } from './history';
import { noteAnnotation, signatureAnnotation, textAnnotation } from './new-annotations';
import { PageFrame } from './page-frame';
import { pathOf, strokesOfPath } from './strokes';
import { beginTouch } from './touches';

const frame = new PageFrame({ box: [0, 0, 600, 800], rotation: 0, width: 600, height: 800 });
// Twice life size, with the page's point (100, 700) at the canvas's corner.
const view = { scale: 2, x: -200, y: -200 };
const pens = { pen: { color: '#ff0000', width: 2 }, highlighter: { color: '#ffff00', width: 14 } };

function touch(scene, ...way) {
  const names = [
    'setView',
    'draft',
    'conceal',
    'put',
    'remove',
    'tapAnnotation',
    'tapRun',
    'tapPage',
    'tapField',
    'cannotErase',
  ];
  const effects = Object.fromEntries(names.map((name) => [name, jest.fn()]));
  const [start, ...rest] = way.map(([x, y]) => ({ x, y }));
  const finger = beginTouch(
    { page: 1, frame, view, pens, annotations: [], runs: [], fields: [], otherMarkup: [], ...scene },
    start,
    effects,
  );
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
  const annotations = [
    stroke([50, 0], [50, 200]),
    stroke([150, 0], [150, 200]),
    stroke([0, 0], [300, 0], [300, 200]),
  ];
  expect(touch({ tool: 'eraser', annotations }, [0, 100], [250, 100]).remove.mock.calls).toEqual([
    [annotations.slice(0, 2)],
  ]);
});

describe('a signature', () => {
  const annotation = signatureAnnotation({ page: 1, frame, at: { x: 250, y: 200 } }, [
    [
      { x: 0, y: 0 },
      { x: 204, y: 64 },
    ],
  ]);
  const scene = { tool: 'sign', annotations: [annotation], selected: annotation };
  const regionAfter = (...way) => frame.regionOf(touch(scene, ...way).put.mock.calls[0][0]);

  test('is placed around its spot', () =>
    expect(frame.regionOf(annotation)).toEqual({ x: 145, y: 165, width: 210, height: 70 }));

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
  const [saved] = annotationsOn(1, content, []);
  const retyped = withChange([], noteAnnotation({ page: 1, frame, at: saved }, 'New', '#00ff00'));

  test('is replaced when retyped, and leaves the picture to be drawn above it', () => {
    expect(annotationsOn(1, content, retyped).map((annotation) => annotation.payload)).toEqual([
      { text: 'New', replaces: '7' },
    ]);
    expect(pictureChanges(1, retyped)).toMatchObject([{ type: 'erase', payload: { annotationId: '7' } }]);
  });

  test('does not come back when it is deleted after that', () => {
    const deleted = withoutAnnotation(retyped, annotationsOn(1, content, retyped)[0]);
    expect(deleted).toMatchObject([{ type: 'erase', payload: { annotationId: '7' } }]);
    expect(annotationsOn(1, content, deleted)).toEqual([]);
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

describe('a note', () => {
  const annotations = [noteAnnotation({ page: 1, frame, at: { x: 150, y: 150 } }, 'Read me', '#ffff00')];

  test.each(['text', 'place-text', 'sign', 'hand', 'note', 'eraser', 'pen', 'highlighter'])(
    'opens on a tap with the %s tool, which does nothing else',
    (tool) => {
      const { tapAnnotation, put, cannotErase, tapPage } = touch(
        { tool, annotations },
        [100, 100],
        [102, 101],
      );
      expect(tapAnnotation.mock.calls).toEqual([annotations]);
      for (const effect of [put, cannotErase, tapPage]) expect(effect).not.toHaveBeenCalled();
    },
  );

  test('does not stop a stroke that starts on it', () =>
    expect(touch({ tool: 'pen', annotations }, [100, 100], [160, 100]).put).toHaveBeenCalledTimes(1));
});

test("the eraser reports another app's highlight that it crosses, and nothing over bare paper", () => {
  const scene = { tool: 'eraser', otherMarkup: [{ x: 140, y: 640, w: 20, h: 20 }] };
  expect(touch(scene, [0, 100], [250, 100]).cannotErase.mock.calls).toEqual([['otherMarkup']]);
  expect(touch(scene, [0, 300], [250, 300]).cannotErase).not.toHaveBeenCalled();
});

describe('added text', () => {
  const addAt = async (x, y, text = 'Paid') =>
    textAnnotation(
      await opened(pagePdf('')),
      { page: 1, frame, at: { x, y } },
      { text, size: 10, color: '#000000' },
    );

  test('starts at the tap, and wraps before the edge of the page', async () => {
    const region = frame.regionOf(await addAt(350, 150, 'word '.repeat(30)));
    expect(region).toMatchObject({ x: 350, y: 144 });
    expect(region.x + region.width).toBeLessThan(600);
  });

  test('follows a drag of 4 dp, and leaves a tap on the next line to the page', async () => {
    const scene = { tool: 'text', annotations: [await addAt(150, 150)] };
    const [[moved]] = touch(scene, [110, 100], [114, 100]).put.mock.calls;
    expect(frame.regionOf(moved)).toMatchObject({ x: 152, y: 144 });
    expect(touch(scene, [110, 124]).tapPage).toHaveBeenCalled();
  });

  test('can be placed on a line of the page', () => {
    const runs = [{ x: 100, y: 680, w: 50, h: 10 }];
    expect(touch({ tool: 'place-text', runs }, [20, 30]).tapPage).toHaveBeenCalledWith({ x: 110, y: 115 });
  });
});

describe('a check box', () => {
  const box = { fieldId: 'a', x: 100, y: 680, w: 8, h: 8, value: 'Off', onState: 'Yes', canClear: true };

  test('takes a tap that just misses it from its label', () => {
    const runs = [{ x: 109, y: 680, w: 50, h: 10 }];
    expect(touch({ tool: 'text', fields: [box], runs }, [20, 32]).tapField).toHaveBeenCalledWith(box);
  });

  test('is cleared by a second tap, unless its group must keep a choice', () => {
    const [ticked] = fieldsOn({ fields: [box] }, [fieldChange(2, box, toggledValue(box))]);
    expect([ticked.value, toggledValue(ticked), toggledValue({ ...ticked, canClear: false })]).toEqual([
      'Yes',
      'Off',
      'Yes',
    ]);
  });
});
