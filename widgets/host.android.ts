import { requestPinWidget } from 'react-native-android-widget';

import { ANDROID_WIDGETS, type WidgetSize } from '@/utils/identity';

export { drawEveryWidget as publishWidget } from './android/draw';

export const pinWidget = (size: WidgetSize) =>
  requestPinWidget({ widgetName: ANDROID_WIDGETS[size] });
