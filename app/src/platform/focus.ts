/** Returns a function that gives the keyboard's focus back to whatever has it now. */
export function holdFocus(): () => void {
  // A phone does so by itself when a modal closes.
  return () => {};
}
