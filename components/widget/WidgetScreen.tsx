import { Platform } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { startOf } from '@/lib/practice/days';
import { showNotice } from '@/stores/noticeStore';
import { useDefaultPattern } from '@/stores/patternStore';
import { usePracticeDays, useToday } from '@/stores/progressStore';
import { useGoalMinutes } from '@/stores/settingsStore';
import { reportAndUse } from '@/utils/failures';
import { APP_NAME, type WidgetSize } from '@/utils/identity';
import { pinWidget } from '@/widgets/host';
import { snapshotOf } from '@/widgets/snapshot';
import { widgetViewAt } from '@/widgets/view';

import { WidgetPreview } from './WidgetPreview';

const STEPS = [
  {
    os: 'ios',
    title: 'iPhone Home Screen',
    detail: `Touch and hold the Home Screen, tap Edit, then Add Widget. Choose ${APP_NAME} and a size.`,
  },
  {
    os: 'ios',
    title: 'iPhone Lock Screen',
    detail: `Touch and hold the Lock Screen and tap Customise. Tap the widget area and choose ${APP_NAME}.`,
  },
  {
    os: 'android',
    title: 'Android home screen',
    detail: `Touch and hold the home screen, tap Widgets and choose ${APP_NAME}.`,
  },
];

async function pin(size: WidgetSize) {
  if (await pinWidget?.(size).catch(reportAndUse(false))) return;
  showNotice('This launcher cannot add widgets for you. Follow the steps on this page.');
}

export function WidgetScreen() {
  const today = useToday();
  const days = usePracticeDays();
  const goalMinutes = useGoalMinutes();
  const pattern = useDefaultPattern();
  const snapshot = days && snapshotOf(today, days, goalMinutes, pattern);
  const isBrowser = Platform.OS === 'web';

  return (
    <Screen title="Widget">
      {snapshot ? <WidgetPreview view={widgetViewAt(snapshot, startOf(today))} /> : <Loading />}
      {isBrowser && <Banner text="This is a preview. The widget itself needs the phone app." />}
      {pinWidget && (
        <>
          <Button label="Add the wide widget" icon="plus" onPress={() => pin('medium')} />
          <Button label="Add the small widget" variant="outline" onPress={() => pin('small')} />
        </>
      )}
      <RowGroup title="How to add it">
        {STEPS.filter(({ os }) => isBrowser || os === Platform.OS).map(({ title, detail }) => (
          <Row key={title} title={title} detail={detail} />
        ))}
      </RowGroup>
    </Screen>
  );
}
