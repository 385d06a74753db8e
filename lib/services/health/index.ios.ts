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
    const metadata = { HKSyncIdentifier: id, HKSyncVersion: 1 };
    const value = CategoryValueNotApplicable.notApplicable;
    if (!(await saveCategorySample(MINDFUL, value, start, end, metadata))) {
      throw new Error('HealthKit did not save the sample.');
    }
    return id;
  },

  async delete(id) {
    await deleteObjects(MINDFUL, { metadata: { withMetadataKey: 'HKSyncIdentifier', value: id } });
  },
};
