import type {LinkingOptions, NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ArticleId} from 'content/articleIds';

/** What continues after a guest signs in to reach it. */
export type SignInPurpose = {kind: 'upgrade'} | {kind: 'share'; flightId: string};

export type AppTabParams = {
  Flights: undefined;
  Breathe: undefined;
  Learn: undefined;
  Logbook: undefined;
  Settings: undefined;
};

export type FlightTabParams = {
  Turbulence: undefined;
  Status: undefined;
  Aircraft: undefined;
  Arrival: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<AppTabParams> | undefined;
  SignInEmail: {purpose?: SignInPurpose} | undefined;
  SignInCode: {email: string; resendAfterSeconds: number; purpose?: SignInPurpose};
  AddFlight: undefined;
  ManualFlight:
    {flightNumber?: string; date?: string; origin?: string; destination?: string} | undefined;
  EditSchedule: {flightId: string};
  NotificationPreview: {flightId: string};
  FlightNotifications: {flightId: string};
  FlightDetail: {flightId: string; tab?: keyof FlightTabParams};
  ShareFlight: {flightId: string};
  StormDetail: {flightId: string; stormIndex: number};
  RouteMap: {flightId: string};
  BreathingSession: undefined;
  Article: {articleId: ArticleId};
  Replay: {flightId: string};
  Paywall: undefined;
  AppInfo: undefined;
  LegalDocument: {documentId: 'terms' | 'privacy' | 'credits'};
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['lullwing://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Flights: 'flights',
          Breathe: 'breathe',
          Learn: 'learn',
          Logbook: 'logbook',
          Settings: 'settings',
        },
      },
      SignInEmail: 'sign-in',
      AddFlight: 'add',
      ManualFlight: 'add/manual',
      FlightDetail: 'flights/:flightId',
      EditSchedule: 'flights/:flightId/schedule',
      NotificationPreview: 'flights/:flightId/added',
      FlightNotifications: 'flights/:flightId/notifications',
      ShareFlight: 'flights/:flightId/share',
      StormDetail: {path: 'flights/:flightId/storms/:stormIndex', parse: {stormIndex: Number}},
      RouteMap: 'flights/:flightId/map',
      Replay: 'flights/:flightId/replay',
      BreathingSession: 'breathe/session',
      Article: 'learn/:articleId',
      Paywall: 'pro',
      AppInfo: 'about',
      LegalDocument: 'about/:documentId',
    },
  },
};
