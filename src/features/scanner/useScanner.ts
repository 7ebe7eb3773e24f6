import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { AcquirePhoto, PhotoSource } from '../../components/CaptureView';
import type { GateStatus } from '../../domain/gating';
import type { Photo } from '../../domain/types';
import { usePack } from '../../hooks/PackProvider';
import { useGate } from '../../hooks/useGate';
import { fetchLocationFix } from '../../hooks/useLocationFix';
import { getRecord } from '../../pack/records';
import type { ImportedPhoto } from '../../services/device';
import { useServices } from '../../services/services';
import { getPickedMuseumId } from '../../store/pickedMuseum';
import { saveScan, type NewScan } from '../../store/scanMutations';
import { useAppStore } from '../../store/StoreProvider';
import { locateMuseum } from './locateMuseum';

type ScannerState =
  | { phase: 'ready' }
  | { phase: 'capturing' }
  | { phase: 'matching'; photo: Photo }
  | { phase: 'failed'; error: unknown };

interface Scanner {
  state: ScannerState;
  gateStatus: GateStatus;
  /** Ignored while an earlier scan runs, so results cannot arrive out of order. */
  startScan: (source: PhotoSource, acquirePhoto: AcquirePhoto) => void;
}

type ScanOrigin = Pick<NewScan, 'takenAt' | 'location' | 'museum'>;

export function useScanner(): Scanner {
  const services = useServices();
  const store = useAppStore();
  const pack = usePack();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const gate = useGate('scan');
  const [state, setState] = useState<ScannerState>({ phase: 'ready' });

  /** An imported photo has its own time and location or none, never the current ones. */
  async function getScanOrigin(
    source: PhotoSource,
    { takenAt, location }: ImportedPhoto,
  ): Promise<ScanOrigin> {
    if (source === 'library')
      return { takenAt, location, museum: await locateMuseum(pack.database, null, location) };
    const now = Date.now();
    const pickedMuseumId = getPickedMuseumId(store);
    const fix =
      pickedMuseumId === null ? await fetchLocationFix(queryClient, services.location) : null;
    return {
      takenAt: now,
      location: fix,
      museum: await locateMuseum(pack.database, pickedMuseumId, fix),
    };
  }

  /** Resolves to whether the scan identified a work, which is what consumes the free scan. */
  async function runScan(source: PhotoSource, acquirePhoto: AcquirePhoto): Promise<boolean> {
    setState({ phase: 'capturing' });
    const acquired = await acquirePhoto();
    if (!acquired) {
      setState({ phase: 'ready' });
      return false;
    }
    const { photo } = acquired;
    setState({ phase: 'matching', photo });
    const [{ recordId, ...match }, origin] = await Promise.all([
      pack.identifyPhoto(photo.jpegBytes),
      getScanOrigin(source, acquired),
    ]);
    const record = recordId === null ? null : await getRecord(pack.database, recordId);
    const scanId = await saveScan(store, { ...match, ...origin, photo, record });
    // A user who has left the scanner finds the result in History.
    if (navigation.isFocused()) navigation.navigate('Result', { scanId, isNewScan: true });
    setState({ phase: 'ready' });
    return match.outcome !== 'none';
  }

  function startScan(source: PhotoSource, acquirePhoto: AcquirePhoto): void {
    gate
      .runGated(() => runScan(source, acquirePhoto))
      .catch((error: unknown) => setState({ phase: 'failed', error }));
  }

  return { state, gateStatus: gate.status, startScan };
}
