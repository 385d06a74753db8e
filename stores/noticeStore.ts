import { create } from 'zustand';

/** One message that stays on screen until it is dismissed or replaced. */
export const useNotice = create<{ text: string | null }>(() => ({ text: null }));

export const showNotice = (text: string | null) => useNotice.setState({ text });
