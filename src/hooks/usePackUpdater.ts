import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { PackError, type PackErrorReason } from '../pack/manifest';
import { loadPack, type Pack } from '../pack/openPack';
import { updatePack, type UpdateProgress } from '../pack/updatePack';
import { useServices } from '../services/services';
import { packStateSetting } from '../store/packState';
import { useAppStore } from '../store/StoreProvider';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** Keeps an automatic check from competing with start-up and with the first scan. */
const CHECK_DELAY_MS = 30_000;

export type PackUpdateState =
  | { status: 'idle' | 'checking' | 'current' | 'updated' }
  | { status: 'downloading' | 'paused' | 'waitingForWifi'; progress: UpdateProgress }
  | { status: 'failed'; reason: Exclude<PackErrorReason, 'download-stopped'> };

export interface PackUpdater {
  state: PackUpdateState;
  /** Does nothing while an update runs. `allowsCellular` overrides the setting for this update. */
  startUpdate(options?: { allowsCellular: boolean }): Promise<void>;
  /** Takes effect after the current chunk. `startUpdate` resumes the download. */
  pauseUpdate(): void;
}

/** Runs updates on request, and once a day while the app is open and connected. */
export function usePackUpdater(pack: Pack, replacePack: (pack: Pack) => void): PackUpdater {
  const { pack: packService, recognition, network } = useServices();
  const store = useAppStore();
  const [state, setState] = useState<PackUpdateState>({ status: 'idle' });
  const isRunning = useRef(false);
  const isPaused = useRef(false);

  const startUpdate = useCallback(
    async ({ allowsCellular } = { allowsCellular: false }) => {
      if (isRunning.current) return;
      isRunning.current = true;
      isPaused.current = false;
      setState({ status: 'checking' });
      let progress: UpdateProgress = { completedByteCount: 0, totalByteCount: 0 };
      try {
        const manifest = await updatePack(packService, {
          modelVersion: pack.manifest.modelVersion,
          canDownload: () =>
            !isPaused.current &&
            (allowsCellular ||
              network.getStatus().isWifi ||
              store.getSetting(packStateSetting).allowsCellularUpdates),
          onProgress(nextProgress) {
            progress = nextProgress;
            setState({ status: 'downloading', progress });
          },
        });
        const isUpdated = manifest.version !== pack.manifest.version;
        if (isUpdated) replacePack(await loadPack(packService, recognition, manifest));
        setState({ status: isUpdated ? 'updated' : 'current' });
        // If this write fails, the only effect is an earlier next check.
        await store.updateSetting(packStateSetting, { lastCheckedAt: Date.now() }).catch(() => {});
      } catch (error) {
        const reason = error instanceof PackError ? error.reason : 'storage';
        if (reason !== 'download-stopped') setState({ status: 'failed', reason });
        else setState({ status: isPaused.current ? 'paused' : 'waitingForWifi', progress });
      } finally {
        isRunning.current = false;
      }
    },
    [network, pack, packService, recognition, replacePack, store],
  );

  const isWaitingForWifi = state.status === 'waitingForWifi';
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function checkIfDue(): void {
      const { isConnected, isWifi } = network.getStatus();
      const { lastCheckedAt } = store.getSetting(packStateSetting);
      // The absolute value keeps a clock that was set back from postponing checks.
      const isDue = Math.abs(Date.now() - (lastCheckedAt ?? 0)) >= CHECK_INTERVAL_MS;
      if (isConnected && !isPaused.current && (isWaitingForWifi ? isWifi : isDue)) {
        void startUpdate();
      }
    }
    function scheduleCheck(): void {
      clearTimeout(timeout);
      timeout = setTimeout(checkIfDue, isWaitingForWifi ? 0 : CHECK_DELAY_MS);
    }
    scheduleCheck();
    const unsubscribeNetwork = network.subscribe(scheduleCheck);
    const appStateSubscription = AppState.addEventListener('change', scheduleCheck);
    return () => {
      clearTimeout(timeout);
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [isWaitingForWifi, network, startUpdate, store]);

  const pauseUpdate = useCallback(() => {
    isPaused.current = true;
  }, []);
  return useMemo(() => ({ state, startUpdate, pauseUpdate }), [state, startUpdate, pauseUpdate]);
}
