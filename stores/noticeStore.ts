import { create } from 'zustand';

/** For a notice that something other than the user may take away. */
type Topic = 'interrupted';

interface Notice {
  text: string | null;
  topic?: Topic;
}

/** One message, which stays until it is dismissed or replaced, or its screen is left. */
export const useNotice = create<Notice>(() => ({ text: null }));

export const showNotice = (text: string | null, topic?: Topic) =>
  useNotice.setState({ text, topic });

export function dismissNotice(topic: Topic) {
  if (useNotice.getState().topic === topic) showNotice(null);
}

export function dismissIfCurrent(notice: Notice) {
  if (useNotice.getState() === notice) showNotice(null);
}
