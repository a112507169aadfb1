import { type Ref, useRef } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';
import type { Field } from './model/values';

interface FieldRefs {
  scrollRef: Ref<ScrollView>;
  /** For the view that holds the fields, at the top of the scroll view. */
  contentRef: Ref<View>;
  frameRef: (field: Field) => Ref<View>;
  inputRef: (field: Field) => Ref<TextInput>;
  /** Brings a field and its error into view, and gives it the keyboard if it takes text. */
  reveal: (field: Field) => void;
}

export function useRevealField(): FieldRefs {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const frames = useRef(new Map<Field, View | null>());
  const inputs = useRef(new Map<Field, TextInput | null>());
  return {
    scrollRef,
    contentRef,
    frameRef: (field) => (frame) => void frames.current.set(field, frame),
    inputRef: (field) => (input) => void inputs.current.set(field, input),
    reveal(field) {
      inputs.current.get(field)?.focus();
      if (!contentRef.current) return;
      frames.current.get(field)?.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y, animated: false });
      });
    },
  };
}
