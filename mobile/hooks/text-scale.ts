import { useWindowDimensions } from 'react-native';
import { ownTextScale } from '@/services/device/text-scale';
import { PAGE_WIDTH } from '@/theme';

/** How much larger than usual the user wants text: 1 to about 2. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * ownTextScale;
}

/** The page's width as its text feels it: 390 points at a scale of 1.5 have the room of 260. */
export function useTextRoom(): number {
  return Math.min(useWindowDimensions().width, PAGE_WIDTH) / useTextScale();
}
