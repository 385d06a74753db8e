import { ask, never } from './state';

/** Both stores keep one sample for each identifier that the app supplies. */
async function change(apply) {
  if (!phone.granted.health)
    throw Object.assign(new Error('Not authorized'), { code: 'PERMISSION_ERROR' });
  phone.health.before();
  const result = apply(phone.health.samples);
  return phone.health.after() === 'die' ? never() : result;
}

const unnamed = () => `uuid-${phone.health.samples.size}`;

export const healthKit = () => ({
  ...jest.requireActual('../../../node_modules/@kingstinct/react-native-healthkit/src/types/Auth'),
  CategoryValueNotApplicable: { notApplicable: 0 },
  isHealthDataAvailable: () => phone.health.available,
  authorizationStatusFor: () => ({ undefined: 0, false: 1, true: 2 })[phone.granted.health],
  async requestAuthorization(request) {
    expect(request).toEqual({ toShare: ['HKCategoryTypeIdentifierMindfulSession'] });
    ask('health');
    // True whatever the user chose.
    return true;
  },
  saveCategorySample: (type, value, start, end, metadata) =>
    change((samples) => {
      const isMindful = type === 'HKCategoryTypeIdentifierMindfulSession' && value === 0;
      // Any other key is kept as plain metadata (WorkoutProxy.swift has the real names).
      const isVersioned = metadata?.HKMetadataKeySyncVersion !== undefined;
      const id = isVersioned ? metadata.HKMetadataKeySyncIdentifier : unnamed();
      samples.set(id, { isMindful, seconds: (end - start) / 1000, start: start.toISOString() });
      phone.health.metadata.set(id, metadata);
      return { uuid: unnamed() };
    }),
  deleteObjects: (_type, filter) =>
    change((samples) => {
      const matches = (id) =>
        (filter.OR ?? [filter]).some(
          ({ metadata }) =>
            phone.health.metadata.get(id)?.[metadata.withMetadataKey] === metadata.value,
        );
      return [...samples.keys()].filter((id) => matches(id) && samples.delete(id)).length;
    }),
});

export function healthConnect() {
  let isInitialized = false;
  const withClient =
    (call) =>
    async (...args) => {
      if (!isInitialized)
        throw Object.assign(new Error('Not initialized'), { code: 'CLIENT_NOT_INITIALIZED' });
      return call(...args);
    };
  const permission = { accessType: 'write', recordType: 'MindfulnessSession' };
  const granted = () => (phone.granted.health ? [permission] : []);

  return {
    ...jest.requireActual('react-native-health-connect/src/constants'),
    ...jest.requireActual('react-native-health-connect/src/types/metadata.types'),
    getSdkStatus: async () => (phone.health.available ? 3 : 1),
    initialize: async () => (isInitialized = true),
    getGrantedPermissions: withClient(granted),
    requestPermission: withClient((request) => {
      expect(request).toEqual([permission]);
      ask('health');
      return granted();
    }),
    insertRecords: withClient(
      ([{ recordType, mindfulnessSessionType, startTime, endTime, metadata }]) =>
        change((samples) => {
          samples.set(metadata?.clientRecordId ?? unnamed(), {
            isMindful: recordType === 'MindfulnessSession' && mindfulnessSessionType === 2,
            seconds: (Date.parse(endTime) - Date.parse(startTime)) / 1000,
            start: startTime,
          });
          return [unnamed()];
        }),
    ),
    deleteRecordsByUuids: withClient((_type, _uuids, clientIds) =>
      change((samples) => {
        // Before Android 14, an unknown id is a RemoteException, as any broken connection is.
        if (clientIds.every((id) => samples.delete(id))) return true;
        throw Object.assign(new Error('Request contains invalid UID.'), {
          code: 'UNDERLYING_ERROR',
        });
      }),
    ),
    deleteRecordsByTimeRange: withClient((_type, { startTime, endTime }) =>
      change((samples) => {
        for (const [id, { start }] of samples) {
          if (start >= startTime && start < endTime) samples.delete(id);
        }
      }),
    ),
  };
}
