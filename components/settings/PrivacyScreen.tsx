import { Screen } from '@/components/shell/Screen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { APP_NAME } from '@/utils/identity';

export const PrivacyScreen = () => (
  <Screen title="Privacy">
    <RowGroup>
      <Row
        icon="smartphone"
        title="Your data stays on this device"
        detail={`${APP_NAME} has no account, no advertising and no analytics, and it sends nothing to anyone. Your data is kept out of the phone’s cloud backup.`}
      />
      <Row
        icon="heart"
        title="Health"
        detail="With Health sync on, the app writes each session’s start and end to Apple Health or Health Connect as mindful minutes. It never reads your health data."
      />
      <Row
        icon="map-pin"
        title="Location"
        detail="It is used only for the places that you set a reminder for. The app keeps those places, and whether you were last inside each."
      />
      <Row
        icon="share"
        title="What leaves is what you take out"
        detail="A backup or an export goes where you send it, and has no password. Android’s direct phone-to-phone transfer also carries your data. The widget shows your minutes and streak to whoever sees your screen."
      />
      <Row
        icon="trash-2"
        title="Deleting"
        detail="Deleting a session deletes its health sample. Delete all data removes everything else from this device, and leaves the samples to your health app."
      />
    </RowGroup>
  </Screen>
);
