import type { Appearance } from './appearance';

export function applyAppearance({ language, dark, background }: Appearance): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.body.style.background = background;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background);
}
