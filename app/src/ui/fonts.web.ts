import type * as phone from './fonts';

// The page declares the faces, and the browser swaps them in without holding up the first paint.
const fontFamily = 'Pretendard, "Apple SD Gothic Neo", "Noto Sans KR", system-ui, sans-serif';

export const fonts: typeof phone.fonts = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};

export const useFontsReady: typeof phone.useFontsReady = () => true;
