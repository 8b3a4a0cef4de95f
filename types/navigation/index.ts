import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './accounts';
import type { AdminParams } from './admin';
import type { CaptureParams, CaptureResult } from './capture';
import type { CatalogParams } from './catalog';
import type { ImportParams } from './imports';
import type { LeadParams } from './leads';
import type { OverviewParams } from './overview';
import type { PersonalDataParams } from './personalData';
import type { QuotationParams } from './quotations';

export type TabParams = {
  Conversations: undefined;
  Leads: undefined;
  FollowUps: undefined;
  Quotes: undefined;
  Catalog: undefined;
  Admin: undefined;
};

type CoreParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  ChooseStand: undefined;
  Settings: undefined;
  Sync: undefined;
  NewConversation: CaptureResult;
  Conversation: { conversationId: string };
  EditConversation: { conversationId: string };
  Person: { personId: string };
  EditPerson: { personId: string };
};

export type RootParams = CoreParams &
  AccountParams &
  AdminParams &
  CaptureParams &
  CatalogParams &
  ImportParams &
  LeadParams &
  OverviewParams &
  PersonalDataParams &
  QuotationParams;

export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;

interface RouteDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The path in links and in the browser's address bar. */
  path: string;
  /** The route exists only while an event and a stand are selected. */
  needsStand?: boolean;
}

/** Each feature exports its routes from its index. */
export type Routes = { [Name in RouteName]?: RouteDefinition<Name> };
