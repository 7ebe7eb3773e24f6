import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { updatePack } from '../pack/updatePack';
import { MODEL_VERSION } from '../recognition/modelVersion';
import type { AppConfig } from '../services/device';
import type { PackService } from '../services/pack';
import { readBundledManifest } from './bundledPack';
import { createHttpPackServer } from './httpPackServer';
import { createPhonePackStorage } from './phonePackStorage';
import { loadRecordImage } from './phoneRecordImages';
import { computeSha256 } from './sha256';

const UPDATE_TASK_NAME = 'pack-update';
const UPDATE_INTERVAL_MINUTES = 24 * 60;

async function isOnWifi(): Promise<boolean> {
  return (await NetInfo.fetch()).type === NetInfoStateType.wifi;
}

/** The task runs without the user's settings, so it never uses mobile data. */
function scheduleBackgroundUpdates(service: PackService): void {
  defineTask(UPDATE_TASK_NAME, async () => {
    try {
      await updatePack(service, { modelVersion: MODEL_VERSION, canDownload: isOnWifi });
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(UPDATE_TASK_NAME, { minimumInterval: UPDATE_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Cannot register task "${UPDATE_TASK_NAME}"`, error),
  );
}

/** Call at module scope: the system starts the background task without rendering the app. */
export function createPhonePackService(config: AppConfig): PackService {
  const service: PackService = {
    storage: createPhonePackStorage(),
    server: createHttpPackServer(config.serverUrl, fetch),
    readBundledManifest,
    computeSha256,
    loadRecordImage: (imageUrl) => loadRecordImage(imageUrl, config),
  };
  scheduleBackgroundUpdates(service);
  return service;
}
