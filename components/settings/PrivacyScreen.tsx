import { Platform } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { APP_NAME } from '@/utils/identity';

export const PrivacyScreen = () => (
  <Screen title="Privacy">
    <RowGroup>
      <Row
        icon="smartphone"
        title="Your records stay on this device"
        detail={`${APP_NAME} has no account, no advertising and no analytics, and it sends nothing to anyone. Your sessions, journal and other records are kept out of the phone’s cloud backup.`}
      />
      {Platform.OS !== 'android' && (
        <Row
          icon="cloud"
          title="Two things are in an iPhone’s backup"
          detail="The coordinates and radius of each active place reminder, and what the widget shows: your minutes, goal, streak, last seven days and session length, even with no widget placed. With one placed, also your default pattern’s name."
        />
      )}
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
        title="What you take out"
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
