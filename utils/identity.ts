export const APP_NAME = 'Box Breath';
export const APP_ID = 'app.boxbreath.trainer';
export const LINK_SCHEME = 'boxbreath';
export const HOME_LINK = `${LINK_SCHEME}://`;
export const SESSION_LINK = `${LINK_SCHEME}://session`;

// Placed widgets are bound to these names: renaming one removes it from people's home screens.
export const IOS_WIDGET_ID = 'today';
export const ANDROID_WIDGETS = { small: 'TodaySmall', medium: 'TodayMedium' } as const;
export type WidgetSize = keyof typeof ANDROID_WIDGETS;
