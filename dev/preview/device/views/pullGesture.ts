/** A shorter movement is still a press. */
const DRAG_SLOP_PX = 10;

interface PullHandlers {
  onMove(distancePx: number): void;
  onRelease(distancePx: number): void;
}

function getPoint(event: MouseEvent | TouchEvent): { clientX: number; clientY: number } {
  return 'touches' in event ? event.touches[0]! : event;
}

function isScrolledToTop(event: Event): boolean {
  return event.composedPath().every(node => !(node instanceof Element) || node.scrollTop <= 0);
}

/** Reports downward mouse and touch drags that start at the top of a scroll view in `element`. */
export function subscribeToPulls(element: HTMLElement, handlers: PullHandlers): () => void {
  let origin: ReturnType<typeof getPoint> | null = null;
  let distancePx = 0;

  function startDrag(event: MouseEvent | TouchEvent) {
    origin = isScrolledToTop(event) ? getPoint(event) : null;
    distancePx = 0;
  }

  function moveDrag(event: MouseEvent | TouchEvent) {
    if (origin) {
      const { clientX, clientY } = getPoint(event);
      const deltaY = clientY - origin.clientY;
      const isPull = deltaY > Math.max(DRAG_SLOP_PX, Math.abs(clientX - origin.clientX));
      distancePx = isPull ? deltaY : 0;
      handlers.onMove(distancePx);
    }
  }

  function endDrag() {
    if (origin) {
      origin = null;
      handlers.onRelease(distancePx);
    }
  }

  // A mouse drag ends with a click, which would press the row under the pointer.
  function suppressClick(event: MouseEvent) {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && distancePx > 0) {
      event.stopPropagation();
    }
  }

  const subscription = new AbortController();
  const options = { capture: true, passive: true, signal: subscription.signal };
  element.addEventListener('mousedown', startDrag, options);
  element.addEventListener('touchstart', startDrag, options);
  element.addEventListener('click', suppressClick, options);
  window.addEventListener('mousemove', moveDrag, options);
  window.addEventListener('touchmove', moveDrag, options);
  window.addEventListener('mouseup', endDrag, options);
  window.addEventListener('touchend', endDrag, options);
  return () => subscription.abort();
}
