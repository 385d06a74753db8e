import { registerWidgetTaskHandler } from 'react-native-android-widget';

import './lib/services/reminders';
import { drawFromStorage } from './widgets/android/task';

registerWidgetTaskHandler(drawFromStorage);
