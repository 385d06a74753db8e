import type { WidgetSize } from '@/utils/identity';

import type { WidgetSource } from './view';

/** A browser has no home screen; host.ios.ts and host.android.ts take over on phones. */
export async function publishWidget(_source: WidgetSource): Promise<void> {}

/** Asks the launcher to place a widget, and resolves to whether it can. Null where the system has no such thing. */
export const pinWidget: ((size: WidgetSize) => Promise<boolean>) | null = null;
