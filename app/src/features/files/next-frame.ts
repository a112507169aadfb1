const FRAME_MS = 16;

/** Lets the screen paint before more work. A timer, since a hidden tab draws no frames. */
export function nextFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, FRAME_MS));
}
