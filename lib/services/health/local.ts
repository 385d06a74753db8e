import { sampleIdFor, type HealthSink } from './types';

export function createLocalHealthSink() {
  const samples = new Map<string, { start: Date; end: Date }>();
  const sink: HealthSink = {
    access: async () => 'granted',
    requestAccess: async () => 'granted',
    async writeMindful(start, end) {
      samples.set(sampleIdFor(start), { start, end });
      return sampleIdFor(start);
    },
    async delete(id) {
      samples.delete(id);
    },
  };
  return { ...sink, samples };
}
