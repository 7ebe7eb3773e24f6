import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { buildWebSearchUrl } from '../../domain/aiUrls';
import type { Scan } from '../../domain/collection';
import { useAiRequest, type AiRequest } from '../../hooks/useAiRequest';
import type { DescribePhotoReply } from '../../services/aiProtocol';
import { useServices } from '../../services/services';
import { readScanPhoto } from '../../store/photos';
import { useAppStore } from '../../store/StoreProvider';

interface WebSearch {
  request: AiRequest<void>;
  reply: DescribePhotoReply | null;
  openSearch: (searchQuery: string) => void;
  hasLinkError: boolean;
}

/** Describes the scan's photo and opens the search in the browser. It starts on mount. */
export function useWebSearch(scan: Scan): WebSearch {
  const { i18n } = useLingui();
  const { ai, links } = useServices();
  const store = useAppStore();
  const navigation = useNavigation();
  const [reply, setReply] = useState<DescribePhotoReply | null>(null);
  const searchLink = useMutation({
    mutationFn: (searchQuery: string) => links.openUrl(buildWebSearchUrl(searchQuery)),
  });

  const request = useAiRequest({
    action: 'websearch',
    subjectId: scan.id,
    async sendRequest() {
      const jpegBytes = await readScanPhoto(store, scan);
      const description = await ai.describePhoto({ language: i18n.locale, jpegBytes });
      // A user who has left the screen gets no browser, and keeps the free search.
      if (!navigation.isFocused()) return false;
      setReply(description);
      searchLink.mutate(description.searchQuery);
      return true;
    },
  });

  const startSearch = useEffectEvent(() => request.start());
  useEffect(() => startSearch(), []);

  return { request, reply, openSearch: searchLink.mutate, hasLinkError: searchLink.isError };
}
