import { defineTable } from './table';

export interface AiAnswer {
  id: string;
  recordId: string;
  kind: 'question' | 'estimate';
  prompt: string;
  text: string;
  createdAt: number;
}

export const aiAnswersTable = defineTable<AiAnswer>('aiAnswers');
