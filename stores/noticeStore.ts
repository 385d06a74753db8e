import { create } from 'zustand';

/** For a notice that something other than the user may take away. */
type Topic = 'draft' | 'interrupted';

/** One message that stays on screen until it is dismissed or replaced. */
export const useNotice = create<{ text: string | null; topic?: Topic }>(() => ({ text: null }));

export const showNotice = (text: string | null, topic?: Topic) =>
  useNotice.setState({ text, topic });

export function dismissNotice(topic: Topic) {
  if (useNotice.getState().topic === topic) showNotice(null);
}
