import { Message } from '@/components/ui/Message';

/** In place of figures that would come from only part of the history. */
export const WaitingForHistory = () => (
  <Message
    icon="database"
    title="Waiting for your history"
    text="Your totals show once all of it has been read."
  />
);
