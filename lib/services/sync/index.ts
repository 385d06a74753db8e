import { createLocalSyncBackend } from './local';

export const syncBackend = createLocalSyncBackend();
