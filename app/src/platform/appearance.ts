import { setBackgroundColorAsync } from 'expo-system-ui';

export interface Appearance {
  language: string;
  dark: boolean;
  background: string;
}

/** Makes what the platform draws around the app match it. */
export function applyAppearance({ background }: Appearance): void {
  void setBackgroundColorAsync(background);
}
