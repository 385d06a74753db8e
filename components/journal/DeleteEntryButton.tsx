import { Button } from '@/components/ui/Button';
import { deleteEntry, drafts } from '@/stores/journalStore';
import { askUser } from '@/stores/questionStore';

export function DeleteEntryButton({ id, onDeleted }: { id: string; onDeleted(): void }) {
  async function confirmDelete() {
    const isConfirmed = await askUser({
      title: drafts.find(id) ? 'Delete this entry and its draft?' : 'Delete this entry?',
      text: 'This cannot be undone.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    void deleteEntry(id);
    onDeleted();
  }
  return <Button variant="danger" icon="trash-2" label="Delete entry" onPress={confirmDelete} />;
}
