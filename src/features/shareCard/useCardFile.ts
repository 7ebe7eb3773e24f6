import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { usePack } from '../../hooks/PackProvider';
import { useServices } from '../../services/services';
import { useAppStore } from '../../store/StoreProvider';
import type { CardContent } from './cardContent';
import { createCardFonts } from './drawing/cardFonts';
import type { WallIndex } from './drawing/wallColors';
import { renderCard, type RenderedCard } from './renderCard';

export interface CardFile {
  status: 'rendering' | 'ready' | 'failed';
  /** While another is rendering, the previous card, whose file no longer exists. */
  card: RenderedCard | null;
  retry(): void;
}

/** Keeps one PNG file for `content`, and deletes it when the content changes or on unmount. */
export function useCardFile(content: CardContent | null, wallIndex: WallIndex): CardFile {
  const { cardSharing } = useServices();
  const { database } = usePack();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<Omit<CardFile, 'retry'> & { request: object | null }>({
    status: 'rendering',
    card: null,
    request: null,
  });
  const requestKey = JSON.stringify([content, wallIndex, attemptCount]);
  // A new identity for each request, so that returning to an earlier one renders it again.
  const request = useMemo(() => ({ requestKey }), [requestKey]);

  const render = useEffectEvent(async (): Promise<RenderedCard | null> => {
    if (!content) return null;
    const fonts = await queryClient.ensureQueryData({
      queryKey: ['cardFonts'],
      queryFn: async () => createCardFonts(await cardSharing.readFontFiles()),
      structuralSharing: false,
    });
    return renderCard({ cardSharing, database, store, fonts }, content, wallIndex);
  });

  useEffect(() => {
    let isCurrent = true;
    const rendering = render().then(
      (card) => {
        if (isCurrent && card) setState({ status: 'ready', card, request });
        return card;
      },
      () => {
        if (isCurrent) setState({ status: 'failed', card: null, request });
        return null;
      },
    );
    return () => {
      isCurrent = false;
      void rendering.then((card) => card && cardSharing.deleteCardFile(card.uri));
    };
  }, [request, cardSharing]);

  return {
    status: state.request === request ? state.status : 'rendering',
    card: state.card,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
