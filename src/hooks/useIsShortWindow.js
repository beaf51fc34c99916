import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 500;

/** Tells whether the window is a phone in landscape, whose bars must give up height. */
export function useIsShortWindow() {
  const { width, height } = useWindowDimensions();
  return height < MIN_TALL_HEIGHT && width > height;
}
