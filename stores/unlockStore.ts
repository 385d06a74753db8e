import { create } from 'zustand';

import { createLocalBilling } from '@/lib/services/billing/local';
import type { BillingResult } from '@/lib/services/billing/types';
import { reportAndUse } from '@/utils/failures';

import { useDevice } from './deviceStore';
import { changeSettings, settings } from './settingsStore';

const BILLING_TIMEOUT_MS = 15_000;

export const billing = createLocalBilling(() => settings.get().proUnlocked);

export type UnlockAttempt = BillingResult | { outcome: 'working' | 'timedOut' };

export const useUnlock = create<{ attempt: UnlockAttempt | null }>(() => ({ attempt: null }));

/** Only a success changes the cached status, so Pro goes on working offline. */
function cacheUnlock() {
  if (!settings.get().proUnlocked) void changeSettings({ proUnlocked: true });
}

async function ask(action: 'purchase' | 'restore'): Promise<BillingResult> {
  if (!useDevice.getState().online) return { outcome: 'unreachable' };
  const result = await billing[action]().catch(reportAndUse({ outcome: 'unreachable' }));
  if (result.outcome === 'unlocked') cacheUnlock();
  return result;
}

/** An answer that comes after the timeout still counts. */
export async function attemptUnlock(action: 'purchase' | 'restore') {
  if (useUnlock.getState().attempt?.outcome === 'working') return;
  useUnlock.setState({ attempt: { outcome: 'working' } });
  const timer = setTimeout(
    () => useUnlock.setState({ attempt: { outcome: 'timedOut' } }),
    BILLING_TIMEOUT_MS,
  );
  const attempt = await ask(action);
  clearTimeout(timer);
  useUnlock.setState({ attempt });
}

export function forgetAttempt() {
  if (useUnlock.getState().attempt?.outcome !== 'working') useUnlock.setState({ attempt: null });
}

/** At launch, with no message whatever the answer. */
export async function restoreQuietly() {
  const { outcome } = await ask('restore');
  if (outcome === 'unreachable' && (await billing.getStatus().catch(reportAndUse(false))))
    cacheUnlock();
}
