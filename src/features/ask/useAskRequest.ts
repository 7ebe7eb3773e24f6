import { useLingui } from '@lingui/react/macro';
import { AccessibilityInfo } from 'react-native';

import type { ArtRecord } from '../../domain/catalogue';
import { useAiRequest, type AiRequest } from '../../hooks/useAiRequest';
import { buildHistory, buildWorkMetadata } from '../../services/aiInputs';
import { useServices } from '../../services/services';
import { listAnswers, saveAnswer } from '../../store/aiAnswers';
import { readScanPhoto } from '../../store/photos';
import { useAppStore } from '../../store/StoreProvider';

export interface Question {
  text: string;
  /** The index that its answer will have in the conversation. */
  answerIndex: number;
  /** Null unless the user chose to include the photo. */
  photoPath: string | null;
}

export function useAskRequest(record: ArtRecord): AiRequest<Question> {
  const { i18n } = useLingui();
  const { ai } = useServices();
  const store = useAppStore();

  return useAiRequest<Question>({
    action: 'question',
    subjectId: record.id,
    async sendRequest({ text, photoPath }) {
      const { answer } = await ai.ask({
        language: i18n.locale,
        work: buildWorkMetadata(record),
        history: buildHistory(listAnswers(store, record.id)),
        question: text,
        ...(photoPath && { jpegBytes: await readScanPhoto(store, { photoPath }) }),
      });
      await saveAnswer(store, { recordId: record.id, prompt: text, text: answer });
      AccessibilityInfo.announceForAccessibility(answer);
      return true;
    },
  });
}
