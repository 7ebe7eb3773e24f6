import type { CollectorType } from '../domain/types';
import type { AppStore } from './appStore';
import { useSetting } from './storeHooks';
import { defineSetting } from './table';

export interface Profile {
  collectorType: CollectorType;
  /** A BCP 47 tag. Null follows the system language. */
  language: string | null;
  onboarded: boolean;
}

export const profileSetting = defineSetting<Profile>('profile', {
  collectorType: 'detective',
  language: null,
  onboarded: false,
});

export function getProfile(store: AppStore): Profile {
  return store.getSetting(profileSetting);
}

export function updateProfile(store: AppStore, fields: Partial<Profile>): Promise<void> {
  return store.updateSetting(profileSetting, fields);
}

export function useProfile(): Profile {
  return useSetting(profileSetting);
}
