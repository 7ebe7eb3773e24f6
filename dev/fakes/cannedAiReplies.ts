import type { AskReply, DescribePhotoReply, EstimateReply } from '../../src/services/aiProtocol';

export const CANNED_ANSWER: AskReply = {
  answer:
    'Start with the light: find the brightest passage and see where it leads your eye. Then step closer and compare the brushwork at the centre with the edges, where painters often work more freely.\n\nThis is a sample answer from the development build.',
};

export const CANNED_ESTIMATE: EstimateReply = {
  low: 12_000_000,
  high: 18_000_000,
  currency: 'USD',
  rationale:
    'Works of this period and size rarely come to auction, so the range is wide. This is a sample estimate from the development build.',
};

export const CANNED_DESCRIPTION: DescribePhotoReply = {
  description:
    'An oil painting of a harbour at dusk, with sailing boats under a pale sky. This is a sample description from the development build.',
  searchQuery: 'oil painting harbour at dusk sailing boats 19th century',
};
