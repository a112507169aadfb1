export function holdFocus(): () => void {
  const holder = document.activeElement;
  return () => {
    if (holder instanceof HTMLElement) holder.focus({ preventScroll: true });
  };
}
