import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ConfigPlugin } from 'expo/config-plugins';

import { PALETTES, type Palette } from '../lib/theme/palette';
import { ANDROID_WIDGETS, APP_NAME } from '../utils/identity';
import { CORNER_RADIUS } from '../widgets/android/metrics';
import { withAndroidFiles } from './androidFiles';

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const cardOf = (palette: Palette) => `<shape ${NAMESPACE}>
  <solid android:color="${palette.card}"/>
  <corners android:radius="${CORNER_RADIUS}dp"/>
</shape>
`;

const layoutOf = (palette: Palette) => `<TextView ${NAMESPACE}
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_placeholder"
  android:gravity="center"
  android:text="${APP_NAME}"
  android:textColor="${palette.subtle}"/>
`;

/** The library's own first layout is transparent, so a widget would be invisible until drawn. */
const withWidgetPlaceholder: ConfigPlugin = (config) =>
  withAndroidFiles(config, async (sourceRoot) => {
    const files: Record<string, string> = {
      'main/res/drawable/widget_placeholder.xml': cardOf(PALETTES.light),
      'main/res/drawable-night/widget_placeholder.xml': cardOf(PALETTES.dark),
      'main/res/layout/widget_placeholder.xml': layoutOf(PALETTES.light),
      'main/res/layout-night/widget_placeholder.xml': layoutOf(PALETTES.dark),
    };
    for (const name of Object.values(ANDROID_WIDGETS)) {
      const path = `main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
      const provider = await readFile(join(sourceRoot, path), 'utf8');
      files[path] = provider.replace('@layout/rn_widget', '@layout/widget_placeholder');
    }
    return files;
  });

export default withWidgetPlaceholder;
