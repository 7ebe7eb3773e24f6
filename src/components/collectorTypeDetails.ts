import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Award from 'lucide-react-native/icons/award';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';

import type { CollectorType } from '../domain/types';
import type { Glyph } from '../ui/Icon';

interface CollectorTypeDetails {
  glyph: Glyph;
  name: MessageDescriptor;
  /** What the type changes in the app. */
  effect: MessageDescriptor;
}

export const COLLECTOR_TYPE_DETAILS: Record<CollectorType, CollectorTypeDetails> = {
  detective: {
    glyph: Search,
    name: msg({ message: 'Detective', comment: 'A type of museum visitor' }),
    effect: msg`Opens on the camera and shows the evidence for every match.`,
  },
  collector: {
    glyph: Award,
    name: msg({ message: 'Collector', comment: 'A type of museum visitor' }),
    effect: msg`Opens on your collection and its checklists.`,
  },
  wanderer: {
    glyph: Compass,
    name: msg({ message: 'Wanderer', comment: 'A type of museum visitor' }),
    effect: msg`Opens on the map of museums around you.`,
  },
  storyteller: {
    glyph: MessageCircle,
    name: msg({ message: 'Storyteller', comment: 'A type of museum visitor' }),
    effect: msg`Opens on the camera and puts questions about the work first.`,
  },
};
