import { LIMITS } from '@/types/limits';
import type { JournalEntry } from '@/types/records';
import { readForm, readText } from '@/utils/input';

export const entryFormOf = ({ text, mood, stress }: JournalEntry) => ({ text, mood, stress });

export const readEntryForm = (form: ReturnType<typeof entryFormOf>) =>
  readForm({
    text: readText(form.text, LIMITS.journalLength),
    mood: { value: form.mood },
    stress: { value: form.stress },
  });
