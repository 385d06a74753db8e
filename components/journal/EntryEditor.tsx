import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/components/shell/navigation';
import { SaveFooter } from '@/components/shell/SaveFooter';
import { Screen } from '@/components/shell/Screen';
import { useComeBackHere } from '@/components/shell/unsavedForms';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ONE_TO_FIVE } from '@/components/ui/Chips';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Loading';
import { dayText } from '@/lib/practice/days';
import { blankEntry, deleteEntry, drafts, journal, saveEntry } from '@/stores/journalStore';
import { askUser } from '@/stores/questionStore';
import { sessions } from '@/stores/sessionStore';
import { LIMITS } from '@/types/limits';
import { characterCount, readText } from '@/utils/typed';
import { clockText } from '@/utils/words';

import { MOOD_OPTIONS } from './moods';
import { useDraft } from './useDraft';

function Editor({ id = '', sessionId }: { id?: string; sessionId?: string }) {
  const [initial] = useState(
    () => drafts.find(id) ?? journal.find(id) ?? blankEntry(sessionId ?? null),
  );
  const [exists] = useState(() => !!journal.find(initial.id));
  const { entry, change, finish, isUnsaved } = useDraft(initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  useComeBackHere(isUnsaved);
  const text = readText(entry.text, LIMITS.journalLength);
  const session = sessions.find(entry.sessionId ?? '');

  function leaveAfter(action: () => Promise<unknown>) {
    if (!finish()) return;
    void action();
    goBack();
  }

  function save() {
    setSubmitted(true);
    if (text.value !== undefined) leaveAfter(() => saveEntry({ ...entry, text: text.value }));
  }

  const confirm = (verb: string, what: string, action: () => Promise<unknown>) => async () => {
    const question = {
      title: `${verb} ${what}?`,
      text: 'This cannot be undone.',
      confirmLabel: verb,
    };
    if (await askUser(question)) leaveAfter(action);
  };

  return (
    <Screen
      title={exists ? 'Edit entry' : 'New entry'}
      footer={
        <SaveFooter
          testID="journal-save"
          onSave={save}
          problem={wasSubmitted && text.error && 'Not saved. Check the note.'}
        />
      }
    >
      {session && (
        <Banner
          text={`About your ${clockText(session.durationSec)} session on ${dayText(session.day)}`}
        />
      )}
      <Field
        multiline
        label="Note"
        testID="journal-text"
        placeholder="How was your breathing? How do you feel?"
        value={entry.text}
        onChangeText={(typed) => change({ text: typed })}
        hint={`${characterCount(entry.text.trim())} of ${LIMITS.journalLength.max} characters`}
        error={wasSubmitted || entry.text.trim() ? text.error : undefined}
      />
      <Choice
        label="Mood"
        options={MOOD_OPTIONS}
        perRow={3}
        value={entry.mood}
        onChange={(mood) => change({ mood })}
      />
      <Choice
        label="Stress level"
        hint="1 is relaxed, 5 is very stressed."
        options={ONE_TO_FIVE}
        value={entry.stress}
        onChange={(stress) => change({ stress })}
      />
      {isUnsaved && (
        <Button
          variant="outline"
          label="Discard changes"
          onPress={confirm('Discard', 'your changes', () => drafts.purge([entry.id]))}
        />
      )}
      {exists && (
        <Button
          variant="danger"
          icon="trash-2"
          label="Delete entry"
          onPress={confirm('Delete', 'this entry', () => deleteEntry(entry.id))}
        />
      )}
    </Screen>
  );
}

export function EntryEditor() {
  const params = useLocalSearchParams<{ id?: string; sessionId?: string }>();
  if (journal.use((state) => state.loaded)) return <Editor {...params} />;
  return (
    <Screen title="Journal">
      <Loading />
    </Screen>
  );
}
