import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Plan } from '../../domain/entitlement';

export const PLAN_NAMES: Record<Plan, MessageDescriptor> = {
  weekly: msg({ message: 'Weekly', comment: 'Name of a subscription plan' }),
  yearly: msg({ message: 'Yearly', comment: 'Name of a subscription plan' }),
};
