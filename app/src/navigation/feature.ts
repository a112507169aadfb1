import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Routes, Slots, TabName } from './routes';

type ScreenProps<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

/** All that a feature gives the shell. Features never import one another. */
export interface Feature {
  tab?: { name: TabName; path: string; icon: LucideIcon; component: ComponentType };
  /** A screen receives its route's parameters as props. */
  screens?: {
    [Name in keyof Routes]?: { path: string; component: ComponentType<ScreenProps<Routes[Name]>> };
  };
  /** Mounted once, for as long as the app runs. */
  Background?: ComponentType;
  sections?: { [Slot in keyof Slots]?: ComponentType<Slots[Slot]> };
}
