import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 310;

/** Whether large text on a small phone leaves too little room for a name beside its figures. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
