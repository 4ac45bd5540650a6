// Whether the window is too narrow for the regular layout, on a small phone or with large text.
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
