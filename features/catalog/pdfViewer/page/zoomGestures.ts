import type { DocumentView, Point } from './documentView';

const DOUBLE_TAP_ZOOM = 2.5;
const WHEEL_PIXELS_PER_DOUBLING = 200;

interface Pinch {
  center: Point;
  distance: number;
}

function measurePinch({ touches }: TouchEvent): Pinch | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    center: [(first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2],
    distance: Math.max(1, Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)),
  };
}

/** Replaces the browser's zoom, which would enlarge the canvas without redrawing it. */
export function registerZoomGestures(container: HTMLElement, view: DocumentView): void {
  let previousPinch: Pinch | null = null;

  function handleTouch(event: TouchEvent) {
    const pinch = measurePinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && previousPinch && event.type === 'touchmove')
      view.setZoom((view.zoom * pinch.distance) / previousPinch.distance, pinch.center);
    previousPinch = pinch;
  }

  function handleWheel(event: WheelEvent) {
    // Browsers also report a trackpad pinch as a wheel event with `ctrlKey`.
    if (!event.ctrlKey) return;
    event.preventDefault();
    view.setZoom(view.zoom * 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), [event.clientX, event.clientY]);
  }

  function handleDoubleTap(event: MouseEvent) {
    window.getSelection()?.removeAllRanges();
    view.setZoom(view.zoom === 1 ? DOUBLE_TAP_ZOOM : 1, [event.clientX, event.clientY]);
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const)
    container.addEventListener(type, handleTouch, { passive: false });
  container.addEventListener('wheel', handleWheel, { passive: false });
  container.addEventListener('dblclick', handleDoubleTap);
}
