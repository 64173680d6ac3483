/** Routes and their parameters. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BodyState, JournalEntryType } from './records';

export type TabParamList = {
  Today: undefined;
  Practices: undefined;
  Journey: undefined;
};

/** What the user tapped before the paywall opened; the flow continues there after unlocking. */
export type PaywallDestination =
  | { type: 'exercise'; exerciseId: string }
  | { type: 'builder'; patternId?: string }
  | { type: 'wrapped' }
  | { type: 'extendedAnchors'; anchorsPerDay: number };

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Shows the session store's open session. */
  Player: undefined;
  CheckIn: { state?: BodyState } | undefined;
  PatternBuilder: { patternId?: string } | undefined;
  Journal: undefined;
  JournalEditor: { entryId?: string; type?: JournalEntryType } | undefined;
  Wrapped: undefined;
  Settings: undefined;
  Data: undefined;
  Support: undefined;
  Paywall: { destination?: PaywallDestination } | undefined;
  SignIn: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
