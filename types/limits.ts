export interface Range {
  min: number;
  max: number;
  /** Digits allowed after the decimal mark; a whole number without it. */
  decimals?: number;
}

/** Each input's range, declared once for the forms and for what storage accepts. */
export const LIMITS = {
  inhale: { min: 1, max: 20 },
  hold1: { min: 0, max: 20 },
  exhale: { min: 1, max: 20 },
  hold2: { min: 0, max: 20 },
  secondsPerCount: { min: 0.5, max: 3, decimals: 2 },
  cycles: { min: 1, max: 200 },
  minutes: { min: 1, max: 60 },
  dailyMinutes: { min: 1, max: 120 },
  rating: { min: 1, max: 5 },
  radiusM: { min: 100, max: 1000 },
  lat: { min: -90, max: 90, decimals: 6 },
  lng: { min: -180, max: 180, decimals: 6 },
  nameLength: { min: 1, max: 40 },
  labelLength: { min: 0, max: 40 },
  journalLength: { min: 1, max: 5000 },
  /** A huge paste, stored whole, could make its page unreadable on Android. */
  draftLength: { min: 0, max: 100_000 },
  volume: { min: 0.01, max: 1, decimals: 2 },
  utcOffsetMin: { min: -24 * 60, max: 24 * 60 },
} satisfies Record<string, Range>;
