import { goBack } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { moodAndStressText } from '@/lib/journal/exportText';
import type { JournalEntry } from '@/types/records';

import { DeleteEntryButton } from './DeleteEntryButton';

/** An entry that has a draft: its saved words, to be read. */
export const SavedEntry = ({
  entry,
  onOpenDraft,
}: {
  entry: JournalEntry;
  onOpenDraft(): void;
}) => (
  <Screen title="Saved entry" footer={<Button label="Open the draft" onPress={onOpenDraft} />}>
    <Banner text="This entry also has a draft, with changes that are not saved. Save or discard it to edit the entry again." />
    <Card>
      <Text selectable>{entry.text}</Text>
      <Text variant="label" className="text-link">
        {moodAndStressText(entry)}
      </Text>
    </Card>
    <DeleteEntryButton id={entry.id} onDeleted={goBack} />
  </Screen>
);
