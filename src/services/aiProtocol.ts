import { type } from 'arktype';

// The HTTP contract of the AI endpoints. The app and the server both import this file.

export const AI_PATHS = {
  ask: '/v1/ai/ask',
  estimate: '/v1/ai/estimate',
  describePhoto: '/v1/ai/describe-photo',
} as const;

export type AiTask = keyof typeof AI_PATHS;

/** Consent screens name this company; server/anthropicModel.ts calls it. */
export const AI_PROVIDER_NAME = 'Anthropic';

// Lengths are in UTF-16 code units.
export const MAX_QUESTION_LENGTH = 500;
export const MAX_FIELD_LENGTH = 300;
export const MAX_PHOTO_BASE64_LENGTH = 1_000_000;
export const MAX_HISTORY_TURN_COUNT = 6;
export const MAX_SALE_COUNT = 10;
const MAX_ANSWER_LENGTH = 2000;
const MAX_SUMMARY_LENGTH = 700;
const MAX_SEARCH_QUERY_LENGTH = 200;
const MAX_ESTIMATE_AMOUNT = 10_000_000_000;

const nonBlankText = type(/\S/).describe('non-blank text');
const field = type.string.atMostLength(MAX_FIELD_LENGTH);
const question = nonBlankText.atMostLength(MAX_QUESTION_LENGTH);
const answer = nonBlankText.atMostLength(MAX_ANSWER_LENGTH);
const summary = nonBlankText.atMostLength(MAX_SUMMARY_LENGTH);
const estimateAmount = type.number.moreThan(0).atMost(MAX_ESTIMATE_AMOUNT);

const language = type(/^[a-z]{2,3}(?:-[A-Z][a-z]{3})?(?:-(?:[A-Z]{2}|\d{3}))?$/).describe(
  'a BCP 47 language tag',
);

// "/9j/" encodes the JPEG signature FF D8 FF.
const photoBase64 = type(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/)
  .describe('a base64 JPEG')
  .atMostLength(MAX_PHOTO_BASE64_LENGTH);

const workSchema = type({
  '+': 'reject',
  title: field,
  'artist?': field,
  'date?': field,
  'museum?': field,
  'accessionNumber?': field,
  'medium?': field,
  'dimensions?': field,
});

const turnSchema = type({ '+': 'reject', question, answer });

const saleSchema = type({ '+': 'reject', amount: 'number', currency: field, saleDate: field });

export const askRequestSchema = type({
  '+': 'reject',
  language,
  work: workSchema,
  question,
  history: turnSchema.array().atMostLength(MAX_HISTORY_TURN_COUNT),
  'photoBase64?': photoBase64,
});

export const estimateRequestSchema = type({
  '+': 'reject',
  language,
  work: workSchema,
  sales: saleSchema.array().atMostLength(MAX_SALE_COUNT),
});

export const describePhotoRequestSchema = type({ '+': 'reject', language, photoBase64 });

export const askReplySchema = type({ '+': 'delete', answer });

export const estimateReplySchema = type({
  '+': 'delete',
  low: estimateAmount,
  high: estimateAmount,
  currency: /^[A-Z]{3}$/,
  rationale: summary,
}).narrow(({ low, high }, context) => low < high || context.mustBe('a range with low < high'));

export const describePhotoReplySchema = type({
  '+': 'delete',
  description: summary,
  searchQuery: nonBlankText.atMostLength(MAX_SEARCH_QUERY_LENGTH),
});

export type WorkMetadata = typeof workSchema.infer;
export type ConversationTurn = typeof turnSchema.infer;
export type AskRequest = typeof askRequestSchema.infer;
export type EstimateRequest = typeof estimateRequestSchema.infer;
export type DescribePhotoRequest = typeof describePhotoRequestSchema.infer;
export type AskReply = typeof askReplySchema.infer;
export type EstimateReply = typeof estimateReplySchema.infer;
export type DescribePhotoReply = typeof describePhotoReplySchema.infer;
