import { create } from 'zustand';

import { healthSink } from '@/lib/services/health';
import type { HealthAccess } from '@/lib/services/health/types';
import { reportAndUse } from '@/utils/failures';

import { changeSettings, settings } from './settingsStore';

/** Why health sync is off although the user turned it on. */
export const useHealth = create<{ problem: Exclude<HealthAccess, 'granted'> | null }>(() => ({
  problem: null,
}));

export function turnHealthOff(problem: Exclude<HealthAccess, 'granted'> | null) {
  useHealth.setState({ problem });
  if (settings.get().healthSyncOn) void changeSettings({ healthSyncOn: false });
}

export async function switchHealthSync(on: boolean) {
  if (!on) return turnHealthOff(null);
  const access = await healthSink.requestAccess().catch(reportAndUse('unavailable'));
  if (access !== 'granted') return turnHealthOff(access);
  useHealth.setState({ problem: null });
  void changeSettings({ healthSyncOn: true });
}
