import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AddFlightScreen} from 'components/screens/AddFlightScreen';
import {AppInfoScreen} from 'components/screens/AppInfoScreen';
import {ArticleScreen} from 'components/screens/ArticleScreen';
import {BreathingSessionScreen} from 'components/screens/BreathingSessionScreen';
import {EditScheduleScreen} from 'components/screens/EditScheduleScreen';
import {FlightDetailScreen} from 'components/screens/FlightDetailScreen';
import {FlightNotificationsScreen} from 'components/screens/FlightNotificationsScreen';
import {LegalDocumentScreen} from 'components/screens/LegalDocumentScreen';
import {ManualFlightScreen} from 'components/screens/ManualFlightScreen';
import {AppTabs} from 'components/screens/navigation/AppTabs';
import {NotificationPreviewScreen} from 'components/screens/NotificationPreviewScreen';
import {PaywallScreen} from 'components/screens/PaywallScreen';
import {ReplayScreen} from 'components/screens/ReplayScreen';
import {RouteMapScreen} from 'components/screens/RouteMapScreen';
import {ShareFlightScreen} from 'components/screens/ShareFlightScreen';
import {SignInCodeScreen} from 'components/screens/SignInCodeScreen';
import {SignInEmailScreen} from 'components/screens/SignInEmailScreen';
import {StormDetailScreen} from 'components/screens/StormDetailScreen';
import {WelcomeScreen} from 'components/screens/WelcomeScreen';
import {useAccountSync} from 'hooks/useAccountSync';
import {useLiveUpdates} from 'hooks/useLiveUpdates';
import {useNotificationSync} from 'hooks/useNotificationSync';
import type {ReactNode} from 'react';
import type {RootStackParams} from 'routes';
import {useSessionStore} from 'stores/sessionStore';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactNode {
  const hasSeenWelcome = useSessionStore(session => session.hasSeenWelcome);
  useAccountSync();
  useLiveUpdates();
  useNotificationSync();

  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={AppTabs} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="AddFlight" component={AddFlightScreen} />
      <Stack.Screen name="ManualFlight" component={ManualFlightScreen} />
      <Stack.Screen name="EditSchedule" component={EditScheduleScreen} />
      <Stack.Screen name="NotificationPreview" component={NotificationPreviewScreen} />
      <Stack.Screen name="FlightNotifications" component={FlightNotificationsScreen} />
      <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
      <Stack.Screen name="ShareFlight" component={ShareFlightScreen} />
      <Stack.Screen name="StormDetail" component={StormDetailScreen} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Replay" component={ReplayScreen} />
      <Stack.Screen name="AppInfo" component={AppInfoScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
        <Stack.Screen name="BreathingSession" component={BreathingSessionScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
