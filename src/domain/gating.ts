/** `free` means that the action's one free use is still available. */
export type GateStatus = 'premium' | 'free' | 'used';

export function getGateStatus(premium: boolean, freeUseUsedAt: number | null): GateStatus {
  if (premium) return 'premium';
  return freeUseUsedAt === null ? 'free' : 'used';
}
