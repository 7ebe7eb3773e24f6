import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GatedAction } from '../domain/types';

export type TabParamList = {
  Scanner: undefined;
  Map: undefined;
  Collection: undefined;
};

export type CardSubject =
  | { kind: 'work'; recordId: string; scanId?: string }
  | { kind: 'museum'; museumId: string }
  | { kind: 'collection' };

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `isNewScan` is true when the scanner opens the result, and false from History. */
  Result: { scanId: string; isNewScan?: boolean };
  LabelCheck: { scanId: string };
  Ask: { recordId: string; scanId?: string };
  Value: { recordId: string };
  WebSearch: { scanId: string };
  ShareCard: { subject: CardSubject };
  Paywall: { action?: GatedAction };
  MuseumDetail: { museumId: string };
  Checklist: { museumId: string };
  Work: { recordId: string; findId?: string };
  Catalogue: undefined;
  Settings: undefined;
  Language: undefined;
  Licences: undefined;
  Backup: undefined;
  DataPack: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
