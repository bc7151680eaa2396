import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH } from '../constants/theme';

/** The app's width: the window's, up to that of the centred column. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
}
