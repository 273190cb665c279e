interface Point {
  x: number;
  y: number;
}

/** A mouse wheel's notch, of 100 or so, zooms by about a fifth. */
const WHEEL_TRAVEL_PER_DOUBLING = 400;

function measure({ 0: first, 1: second }: TouchList) {
  if (!first || !second) return null;
  return {
    spread: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    middle: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Reports two fingers, a trackpad's pinch and Ctrl with the wheel, until `signal` fires. */
export function watchPinch(
  element: HTMLElement,
  signal: AbortSignal,
  onPinch: (factor: number, around: Point) => void,
): void {
  const options = { passive: false, signal };
  let last: ReturnType<typeof measure> = null;

  element.addEventListener('touchstart', (event) => void (last = measure(event.touches)), options);
  element.addEventListener(
    'touchmove',
    (event) => {
      const now = measure(event.touches);
      if (now && event.cancelable) event.preventDefault();
      if (now && last?.spread) onPinch(now.spread / last.spread, now.middle);
      last = now;
    },
    options,
  );
  element.addEventListener(
    'wheel',
    (event) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onPinch(2 ** (-event.deltaY / WHEEL_TRAVEL_PER_DOUBLING), { x: event.clientX, y: event.clientY });
    },
    options,
  );
}
