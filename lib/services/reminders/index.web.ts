import { createLocalScheduler } from './local';

export const reminderScheduler = createLocalScheduler();
