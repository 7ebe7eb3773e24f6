import { defineTable } from './table';

/** The row id is the `GatedAction`. */
export const freeUsesTable = defineTable<{ usedAt: number }>('freeUses');
