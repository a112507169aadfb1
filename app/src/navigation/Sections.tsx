import { type ComponentType, createContext, type ReactElement, Suspense, use } from 'react';
import type { Feature } from './feature';
import type { Slots } from './routes';

export const FeaturesContext = createContext<readonly Feature[]>([]);

/** Draws what the features have put in a slot, in the order in which the shell lists them. */
export function Sections<Slot extends keyof Slots>({
  slot,
  ...props
}: { slot: Slot } & Slots[Slot]): ReactElement {
  return (
    <Suspense>
      {use(FeaturesContext).map((feature, index) => {
        const Section = feature.sections?.[slot] as ComponentType<object> | undefined;
        return Section && <Section key={index} {...props} />;
      })}
    </Suspense>
  );
}
