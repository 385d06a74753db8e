import { registerWidgetTaskHandler } from 'react-native-android-widget';

import './lib/services/reminders';
import { onAlarm } from './widgets/android/alarm';
import { handleAlarm, handleWidgetEvent } from './widgets/android/task';

registerWidgetTaskHandler(handleWidgetEvent);
onAlarm(handleAlarm);
