import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { useServices } from '../../services/services';
import { Icon, type Glyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  glyph?: Glyph;
  url: string;
}

/** A row that opens `url` in another app, and shows a failure in place of its subtitle. */
export function LinkRow({ title, subtitle, glyph, url }: LinkRowProps): ReactElement {
  const { t } = useLingui();
  const { links } = useServices();
  const openLink = useMutation({ mutationFn: () => links.openUrl(url) });
  const errorText = openLink.isError ? t`Couldn't open the link` : null;
  useAnnouncement(errorText);
  return (
    <ListRow
      glyph={glyph}
      title={title}
      subtitle={errorText ?? subtitle}
      color={errorText ? 'danger' : undefined}
      trailing={<Icon glyph={ExternalLink} color="textSecondary" size={18} />}
      onPress={() => openLink.mutate()}
    />
  );
}
