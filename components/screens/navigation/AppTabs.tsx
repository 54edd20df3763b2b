import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {Icon, type IconName} from 'components/core/Icon';
import {BreatheScreen} from 'components/screens/BreatheScreen';
import {FlightsScreen} from 'components/screens/FlightsScreen';
import {LearnScreen} from 'components/screens/LearnScreen';
import {LogbookScreen} from 'components/screens/LogbookScreen';
import {SettingsScreen} from 'components/screens/SettingsScreen';
import type {ReactNode} from 'react';
import type {AppTabParams} from 'routes';
import {useTheme} from 'theme/useTheme';

const Tabs = createBottomTabNavigator<AppTabParams>();

const TAB_ICONS: Record<keyof AppTabParams, {focused: IconName; unfocused: IconName}> = {
  Flights: {focused: 'airplane', unfocused: 'airplane-outline'},
  Breathe: {focused: 'leaf', unfocused: 'leaf-outline'},
  Learn: {focused: 'book', unfocused: 'book-outline'},
  Logbook: {focused: 'earth', unfocused: 'earth-outline'},
  Settings: {focused: 'settings', unfocused: 'settings-outline'},
};

export function AppTabs(): ReactNode {
  const theme = useTheme();

  function getTabOptions(name: keyof AppTabParams): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarAccessibilityLabel: `${name} tab`,
      tabBarInactiveTintColor: theme.secondaryText,
      tabBarLabelStyle: {fontSize: 11, lineHeight: 14, flexShrink: 0},
      tabBarAllowFontScaling: false,
      tabBarIcon: ({focused}) => (
        <Icon
          name={focused ? TAB_ICONS[name].focused : TAB_ICONS[name].unfocused}
          size={24}
          color={focused ? 'primary' : 'secondary'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator screenOptions={({route}) => getTabOptions(route.name)}>
      <Tabs.Screen name="Flights" component={FlightsScreen} />
      <Tabs.Screen name="Breathe" component={BreatheScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Logbook" component={LogbookScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
