import { PixelRatio } from 'react-native';

/** The system's text size, where 1 is the usual. */
export const textScale = () => PixelRatio.getFontScale();
