/** Real touch input: each path is one finger's points on the screen, and all have the same length. */
export async function touch(page, ...paths) {
  const input = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step < paths[0].length; step += 1) {
    await send(
      step === 0 ? 'touchStart' : 'touchMove',
      paths.map((path, id) => ({ ...path[step], id })),
    );
  }
  await send('touchEnd', []);
  await input.detach();
}

const STEPS = 8;

export const line = (from, to) =>
  Array.from({ length: STEPS + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / STEPS,
    y: from.y + ((to.y - from.y) * step) / STEPS,
  }));

/** Two fingers, side by side around a point, go from one distance apart to another. */
export const pinch = (page, { x, y }, from, to) =>
  touch(page, ...[-0.5, 0.5].map((side) => line({ x: x + side * from, y }, { x: x + side * to, y })));
