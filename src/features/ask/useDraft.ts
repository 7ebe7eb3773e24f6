import { useState } from 'react';

import { getDraft, saveDraft } from '../../store/aiAnswers';
import { useAppStore } from '../../store/StoreProvider';

interface Draft {
  text: string;
  setText: (text: string) => void;
  hasSaveError: boolean;
}

/** The text is in component state because a text input cannot wait for a write to persist. */
export function useDraft(recordId: string): Draft {
  const store = useAppStore();
  const [text, setVisibleText] = useState(() => getDraft(store, recordId));
  const [hasSaveError, setHasSaveError] = useState(false);

  function setText(nextText: string): void {
    setVisibleText(nextText);
    saveDraft(store, recordId, nextText).then(
      () => setHasSaveError(false),
      () => setHasSaveError(true),
    );
  }

  return { text, setText, hasSaveError };
}
