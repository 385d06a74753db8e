export type BillingResult =
  | { outcome: 'unlocked' }
  | { outcome: 'notOwned' }
  | { outcome: 'unreachable' }
  | { outcome: 'refused'; reason: string };

export interface Billing {
  /** Whether Pro is owned, as far as is known without the network. */
  getStatus(): Promise<boolean>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
