import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { deleteAllData, exportSetAside } from '@/stores/allData';
import { exportJournal, journal } from '@/stores/journalStore';
import { showNotice } from '@/stores/noticeStore';
import { askUser } from '@/stores/questionStore';
import { useStorage } from '@/stores/storageStore';
import { reportFailure } from '@/utils/failures';
import { counted } from '@/utils/words';

const orTell = (action: () => Promise<void>, failure: string) => () =>
  void action().catch((error: unknown) => {
    reportFailure(error);
    showNotice(failure);
  });

const EXPORT_FAILED = 'The file could not be exported. Free some storage space and try again.';

export function YourData() {
  const { records, loaded } = journal.use();
  const hasSetAside = useStorage((state) => state.hasSetAside);
  const canExport = loaded && records.length > 0;

  async function confirmDelete() {
    const isConfirmed = await askUser({
      title: 'Delete all data?',
      text: 'Your sessions, journal, patterns, reminders, badges, settings and Pro unlock are removed from this device for good. Samples already in the health store stay there.',
      confirmLabel: 'Delete everything',
    });
    if (!isConfirmed) return;
    // So that accepting the safety notice again leads to Home.
    router.navigate('/');
    orTell(deleteAllData, 'Your data could not be deleted. Please try again.')();
  }

  return (
    <RowGroup title="Your data" note="There is no account. Everything stays on this device.">
      <Row
        icon="share"
        title="Export journal"
        detail={
          canExport
            ? `${counted(records.length, 'entry', 'entries')}, as a text file`
            : loaded
              ? 'No entries yet'
              : 'Loading…'
        }
        chevron={false}
        onPress={canExport ? orTell(exportJournal, EXPORT_FAILED) : undefined}
      />
      {hasSetAside && (
        <Row
          icon="archive"
          title="Export set-aside data"
          detail="Records that were found damaged, as they were"
          chevron={false}
          onPress={orTell(exportSetAside, EXPORT_FAILED)}
        />
      )}
      <Row danger icon="trash-2" title="Delete all data" chevron={false} onPress={confirmDelete} />
    </RowGroup>
  );
}
