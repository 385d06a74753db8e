export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Write-only. Writing or deleting the same sample twice leaves the store as after once. */
export interface HealthSink {
  /** The access as it stands, without asking. */
  access(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Returns the sample's id, which is always sampleIdFor(start). */
  writeMindful(start: Date, end: Date): Promise<string>;
  delete(id: string): Promise<void>;
}

const ID_PREFIX = 'boxbreath-';

/** Known before the write, so that a sample can be found again after a crash in the middle of it. */
export const sampleIdFor = (start: Date) => `${ID_PREFIX}${start.getTime()}`;

export const startMsOfSample = (id: string) => Number(id.slice(ID_PREFIX.length));
