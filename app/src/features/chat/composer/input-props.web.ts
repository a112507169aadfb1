import type { TextInputProps, TextStyle } from 'react-native';

/** The key code of any key that an input method handles. */
const INPUT_METHOD_KEY = 229;

/** Enter sends, except with Shift and when it only completes a Hangul syllable. */
export function inputProps(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    enterKeyHint: 'send',
    style: { fieldSizing: 'content', outlineStyle: 'none' } as unknown as TextStyle,
    onKeyPress(event) {
      const key = event.nativeEvent as unknown as KeyboardEvent;
      // Safari ends the composition before this key arrives, and leaves only the key code.
      const isComposing = key.isComposing || key.keyCode === INPUT_METHOD_KEY;
      if (key.key !== 'Enter' || key.shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
