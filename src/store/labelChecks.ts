import { defineTable } from './table';

/** The row id is the scan id. */
export const labelChecksTable = defineTable<{ rawText: string }>('labelChecks');
