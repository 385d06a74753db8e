import { createLocalHealthSink } from './local';
import type { HealthSink } from './types';

export const healthSink: HealthSink = createLocalHealthSink();
