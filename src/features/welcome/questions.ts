import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { CollectorType } from '../../domain/types';

export interface Question {
  prompt: MessageDescriptor;
  answers: Record<CollectorType, MessageDescriptor>;
}

export const QUESTIONS: readonly Question[] = [
  {
    prompt: msg`A painting stops you. What comes first?`,
    answers: {
      detective: msg`Working out who painted it`,
      collector: msg`Adding it to my list`,
      wanderer: msg`Seeing what hangs nearby`,
      storyteller: msg`Learning its story`,
    },
  },
  {
    prompt: msg`A free afternoon in a new city. You…`,
    answers: {
      detective: msg`Study one painting up close`,
      collector: msg`Hunt down the masterpieces`,
      wanderer: msg`Wander into a small museum`,
      storyteller: msg`Look for a story to tell`,
    },
  },
  {
    prompt: msg`What makes a visit worth it?`,
    answers: {
      detective: msg`A detail that others missed`,
      collector: msg`Seeing every highlight`,
      wanderer: msg`A room I never expected`,
      storyteller: msg`A good conversation`,
    },
  },
  {
    prompt: msg`What do you take home?`,
    answers: {
      detective: msg`Notes and close-ups`,
      collector: msg`A postcard of each favourite`,
      wanderer: msg`An idea for the next trip`,
      storyteller: msg`A tale for my friends`,
    },
  },
];
