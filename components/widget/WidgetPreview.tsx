import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Ring } from '@/components/progress/Ring';
import { WeekDots } from '@/components/progress/WeekDots';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { WidgetView } from '@/widgets/view';

/** Like the real widget, the preview keeps its text size whatever the setting. */
function Line(props: { children: string; size: number; className?: string; testID?: string }) {
  const { size, ...rest } = props;
  const style = { fontSize: size, lineHeight: Math.round(size * 1.2) };
  return <Text numberOfLines={1} allowFontScaling={false} style={style} {...rest} />;
}

function Today({ view, isMedium }: { view: WidgetView; isMedium?: boolean }) {
  return (
    <View accessible role="img" aria-label={view.sentence} className="items-center gap-1.5">
      <Line size={12} className="text-subtle">
        {isMedium ? view.day : view.dayAndNote}
      </Line>
      <Ring fraction={view.ring} size={88}>
        <Line size={25} className="font-bold" testID={isMedium ? 'widget-minutes' : undefined}>
          {view.minutes}
        </Line>
        <Line size={11} className="text-subtle">
          {view.goal}
        </Line>
      </Ring>
      <Line size={12} className="font-bold" testID={isMedium ? 'widget-streak' : undefined}>
        {view.caption}
      </Line>
    </View>
  );
}

export const WidgetPreview = ({ view }: { view: WidgetView }) => (
  <View className="items-center gap-3 rounded-2xl bg-muted px-2 py-4">
    <Card className="w-full max-w-[340px] flex-row gap-3 rounded-3xl p-3">
      <Today view={view} isMedium />
      <View className="flex-1 justify-between gap-1">
        <Line size={13} className="font-semibold">
          {view.note}
        </Line>
        <WeekDots week={view.week} dotSize={16} spoken="The last seven days" />
        <Pressable
          role="button"
          aria-label={view.start.spoken}
          onPress={() => router.navigate('/session')}
          className="h-12 items-center justify-center rounded-xl bg-primary px-2 active:opacity-70"
        >
          <Line size={14} className="font-bold text-onPrimary">
            {view.start.title}
          </Line>
          <Line size={11} className="text-onPrimary">
            {view.start.pattern}
          </Line>
        </Pressable>
      </View>
    </Card>
    <Card className="w-40 rounded-3xl p-3">
      <Today view={view} />
    </Card>
  </View>
);
