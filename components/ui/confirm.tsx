import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** A question before something is destroyed. Render `dialog`, and call `ask` to show it. */
export function useConfirm() {
  const [question, setQuestion] = useState<Question | null>(null);
  const close = () => setQuestion(null);

  const dialog = question && (
    <AlertDialog.Root open onOpenChange={(open) => open || close()} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-scrim p-4 web:fixed">
          <AlertDialog.Content className="max-h-full w-full max-w-sm rounded-2xl border border-border bg-card web:max-h-[90vh]">
            <ScrollView contentContainerClassName="gap-3 p-5">
              <AlertDialog.Title asChild>
                <Text kind="heading">{question.title}</Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text className="mb-2 text-subtle">{question.text}</Text>
              </AlertDialog.Description>
              <Button
                look="danger"
                label={question.confirmLabel}
                onPress={() => {
                  close();
                  question.onConfirm();
                }}
              />
              <AlertDialog.Cancel asChild>
                <Button look="outline" label={question.cancelLabel ?? 'Cancel'} />
              </AlertDialog.Cancel>
            </ScrollView>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );

  return { dialog, ask: (next: Question) => setQuestion(next) };
}
