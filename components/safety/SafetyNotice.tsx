import { Screen } from '@/components/shell/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { APP_NAME } from '@/utils/identity';

const WELLNESS_ONLY = `${APP_NAME} is for general wellness only. It gives no medical advice, and it does not diagnose or treat any condition.`;

interface Props {
  onAccept(): void;
  /** After "Feeling unwell? Stop": what became of the session. */
  stopped?: string;
}

export const SafetyNotice = ({ onAccept, stopped }: Props) => (
  <Screen
    title="Safety notice"
    variant="alone"
    footer={<Button size="large" label="I understand" testID="safety-accept" onPress={onAccept} />}
  >
    {stopped ? (
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        Breathe normally, and rest
      </Text>
    ) : (
      <Message icon="wind" title="Before you begin" text={WELLNESS_ONLY} />
    )}
    <RowGroup note={stopped && WELLNESS_ONLY}>
      <Row
        icon="pause-circle"
        title="Stop if you feel dizzy or unwell"
        detail="Go back to your normal breathing. If the feeling is severe or does not pass, get medical help."
      />
      <Row
        icon="heart"
        title="Ask a clinician first"
        detail="If you are pregnant, or have a heart or lung condition, high or low blood pressure, epilepsy or panic attacks."
      />
      <Row
        icon="shield"
        title="Practise somewhere safe"
        detail="Sit or lie down. Never practise while driving or in water, and never force a hold."
      />
    </RowGroup>
    {stopped && <Banner text={stopped} />}
  </Screen>
);
