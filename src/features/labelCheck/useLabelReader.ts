import { useRef, useState } from 'react';

import type { AcquirePhoto } from '../../components/CaptureView';
import { compareLabel } from '../../domain/label/compareLabel';
import { getLabelVerdict } from '../../domain/label/labelVerdict';
import type { LabelComparison, LabelRecord } from '../../domain/label/types';
import type { Photo } from '../../domain/types';
import { useServices } from '../../services/services';
import { saveLabelCheck, useLabelCheck } from '../../store/labelChecks';
import { useAppStore } from '../../store/StoreProvider';

type ReaderState =
  | { phase: 'ready' }
  | { phase: 'capturing' }
  | { phase: 'reading'; photo: Photo }
  | { phase: 'failed'; error: unknown }
  | { phase: 'unreadable' }
  | { phase: 'compared'; comparison: LabelComparison; isSaved: boolean };

interface LabelReader {
  state: ReaderState;
  readLabel(acquirePhoto: AcquirePhoto): Promise<void>;
  saveComparison(comparison: LabelComparison): Promise<void>;
  retakePhoto(): void;
}

/** Starts on the scan's saved check, if any. The label's photo is never stored. */
export function useLabelReader(scanId: string, record: LabelRecord): LabelReader {
  const { textRecognition, haptics } = useServices();
  const store = useAppStore();
  const savedComparison = useLabelCheck(scanId);
  const [state, setState] = useState<ReaderState>(
    savedComparison
      ? { phase: 'compared', comparison: savedComparison, isSaved: true }
      : { phase: 'ready' },
  );
  const isReadingRef = useRef(false);

  async function saveComparison(comparison: LabelComparison): Promise<void> {
    const isSaved = await saveLabelCheck(store, scanId, comparison).then(
      () => true,
      () => false,
    );
    setState({ phase: 'compared', comparison, isSaved });
  }

  async function comparePhoto(photo: Photo): Promise<void> {
    setState({ phase: 'reading', photo });
    const comparison = compareLabel(await textRecognition.recognizeText(photo), record);
    const isAgreeing = comparison !== null && getLabelVerdict(comparison) === 'agrees';
    haptics.playEffect(isAgreeing ? 'success' : 'warning');
    if (comparison) await saveComparison(comparison);
    else setState({ phase: 'unreadable' });
  }

  async function readLabel(acquirePhoto: AcquirePhoto): Promise<void> {
    if (isReadingRef.current) return;
    isReadingRef.current = true;
    setState({ phase: 'capturing' });
    try {
      const acquired = await acquirePhoto();
      if (acquired) await comparePhoto(acquired.photo);
      else setState({ phase: 'ready' });
    } catch (error) {
      setState({ phase: 'failed', error });
    } finally {
      isReadingRef.current = false;
    }
  }

  return { state, readLabel, saveComparison, retakePhoto: () => setState({ phase: 'ready' }) };
}
