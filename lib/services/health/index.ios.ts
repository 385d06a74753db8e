import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueNotApplicable,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';

import { sampleIdFor, type HealthAccess, type HealthSink } from './types';

const MINDFUL = 'HKCategoryTypeIdentifierMindfulSession';

// The library's generated types have other names for these, which HealthKit takes for plain data.
const SYNC_IDENTIFIER = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION = 'HKMetadataKeySyncVersion';
/** The samples that version 0.1.0 wrote carry their id under this key. */
const EARLIER_IDENTIFIER = 'HKSyncIdentifier';

async function access(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const isGranted = authorizationStatusFor(MINDFUL) === AuthorizationStatus.sharingAuthorized;
  return isGranted ? 'granted' : 'denied';
}

export const healthSink: HealthSink = {
  access,

  async requestAccess() {
    // Its result says only that the sheet was shown, not what the user chose.
    if (isHealthDataAvailable()) await requestAuthorization({ toShare: [MINDFUL] });
    return access();
  },

  async writeMindful(start, end) {
    const id = sampleIdFor(start);
    // HealthKit keeps one sample for each sync identifier, which makes a retry safe.
    const metadata = { [SYNC_IDENTIFIER]: id, [SYNC_VERSION]: 1 };
    const value = CategoryValueNotApplicable.notApplicable;
    if (!(await saveCategorySample(MINDFUL, value, start, end, metadata))) {
      throw new Error('HealthKit did not save the sample.');
    }
    return id;
  },

  async delete(id) {
    const filters = [SYNC_IDENTIFIER, EARLIER_IDENTIFIER].map((key) => ({
      metadata: { withMetadataKey: key, value: id },
    }));
    await deleteObjects(MINDFUL, { OR: filters });
  },
};
