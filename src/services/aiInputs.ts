import type { ArtRecord, AuctionSale } from '../domain/catalogue';
import {
  MAX_FIELD_LENGTH,
  MAX_HISTORY_TURN_COUNT,
  MAX_SALE_COUNT,
  type ConversationTurn,
  type EstimateRequest,
  type WorkMetadata,
} from './aiProtocol';

// These functions select the fields that may leave the device, within the server's limits.

function truncateField(text: string): string {
  return text.slice(0, MAX_FIELD_LENGTH);
}

export function buildWorkMetadata(record: ArtRecord): WorkMetadata {
  const { artist, date, accessionNumber, medium, dimensions } = record;
  return {
    title: truncateField(record.title),
    museum: truncateField(record.museumName),
    ...(artist && { artist: truncateField(artist) }),
    ...(date && { date: truncateField(date) }),
    ...(accessionNumber && { accessionNumber: truncateField(accessionNumber) }),
    ...(medium && { medium: truncateField(medium) }),
    ...(dimensions && { dimensions: truncateField(dimensions) }),
  };
}

/** `answers` is oldest first. */
export function buildHistory(
  answers: readonly { prompt: string; text: string }[],
): ConversationTurn[] {
  return answers
    .slice(-MAX_HISTORY_TURN_COUNT)
    .map(({ prompt, text }) => ({ question: prompt, answer: text }));
}

/** `sales` is newest first. */
export function buildSales(sales: readonly AuctionSale[]): EstimateRequest['sales'] {
  return sales
    .slice(0, MAX_SALE_COUNT)
    .map(({ amount, currency, saleDate }) => ({ amount, currency, saleDate }));
}
