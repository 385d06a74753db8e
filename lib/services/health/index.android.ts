import {
  deleteRecordsByTimeRange,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { codeOf } from '@/utils/failures';

import { sampleIdFor, startMsOfSample, type HealthAccess, type HealthSink } from './types';

const recordType = 'MindfulnessSession';

/** Health Connect on older phones has no mindfulness records, and says so only when one is written. */
let lacksMindfulness = false;

async function accessAfter(ask: () => Promise<{ accessType: string; recordType: string }[]>) {
  const isInstalled = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  if (lacksMindfulness || !isInstalled || !(await initialize())) return 'unavailable';
  const isGranted = (await ask()).some(
    (granted) => granted.recordType === recordType && granted.accessType === 'write',
  );
  return (isGranted ? 'granted' : 'denied') satisfies HealthAccess;
}

/** Like the HealthKit version, it expects access() to have been called first in this run. */
export const healthSink: HealthSink = {
  access: () => accessAfter(getGrantedPermissions),
  requestAccess: () => accessAfter(() => requestPermission([{ accessType: 'write', recordType }])),

  async writeMindful(start, end) {
    const id = sampleIdFor(start);
    await insertRecords([
      {
        recordType,
        mindfulnessSessionType: MindfulnessSessionType.BREATHING,
        startTime: start.toISOString(),
        endTime: end.toISOString(),
        // Health Connect keeps one record for each client id, which makes a retry safe.
        metadata: {
          clientRecordId: id,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
      },
    ]).catch((error: unknown) => {
      if (codeOf(error) === 'SDK_VERSION_ERROR') lacksMindfulness = true;
      throw error;
    });
    return id;
  },

  async delete(id) {
    try {
      await deleteRecordsByUuids(recordType, [], [id]);
    } catch (error) {
      // A missing record and a broken connection both give this code. Deleting by time tells them
      // apart: it reaches only the app's own records, and succeeds if there are none.
      if (codeOf(error) !== 'UNDERLYING_ERROR') throw error;
      const startMs = startMsOfSample(id);
      await deleteRecordsByTimeRange(recordType, {
        operator: 'between',
        startTime: new Date(startMs).toISOString(),
        endTime: new Date(startMs + 1).toISOString(),
      });
    }
  },
};
