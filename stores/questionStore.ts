import { create } from 'zustand';

export interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  confirmTestID?: string;
  cancelLabel?: string;
  /** Confirming destroys nothing, so its button is not red. */
  isHarmless?: boolean;
}

/** The one question on screen. */
export const useQuestion = create<{ question: Question | null }>(() => ({ question: null }));

let resolveQuestion = (_isConfirmed: boolean) => {};

export function answerQuestion(isConfirmed: boolean) {
  resolveQuestion(isConfirmed);
  useQuestion.setState({ question: null });
}

export const cancelQuestion = () => answerQuestion(false);

/** Resolves to whether the user confirmed. */
export function askUser(question: Question): Promise<boolean> {
  cancelQuestion();
  useQuestion.setState({ question });
  return new Promise((resolve) => (resolveQuestion = resolve));
}
