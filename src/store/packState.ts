import { defineSetting } from './table';

export const packStateSetting = defineSetting('packState', { allowsCellularUpdates: false });
