import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import bold from '../../assets/fonts/Pretendard-Bold.otf';
import regular from '../../assets/fonts/Pretendard-Regular.otf';
import semibold from '../../assets/fonts/Pretendard-SemiBold.otf';

export const fonts: Record<'regular' | 'semibold' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Pretendard-Regular' },
  semibold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

/** Also true once loading has failed, when the system's typeface stands in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    'Pretendard-Regular': regular,
    'Pretendard-SemiBold': semibold,
    'Pretendard-Bold': bold,
  });
  return loaded || error !== null;
}
