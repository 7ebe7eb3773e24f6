import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { PhotoError } from '../recognition/photoError';
import { StoreError } from '../store/storeErrors';
import { Notice, SaveErrorNotice } from '../ui/Notice';

/** Explains a failed capture, import or save. */
export function PhotoErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useLingui();
  if (error instanceof StoreError) return <SaveErrorNotice />;
  if (!(error instanceof PhotoError)) {
    return (
      <Notice tone="danger" title={t`Something went wrong`} message={t`Take the photo again.`} />
    );
  }
  const damagedMessage = t`The file is damaged or isn't a photo. Choose another one.`;
  const messages = {
    empty: damagedMessage,
    undecodable: damagedMessage,
    tooSmall: t`It's too small to show any detail. Choose a larger one.`,
    tooLarge: t`It's too large to open. Crop it or choose a smaller one.`,
  };
  return (
    <Notice tone="danger" title={t`Couldn't read this photo`} message={messages[error.reason]} />
  );
}
