import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {renderAsync, screen} from '@testing-library/react-native';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {Dimensions, StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

const TAB_BAR_LAYOUT = {width: 0, height: 83};

test.each([
  ['on a stack screen', 50, undefined, undefined],
  ['above a tab bar', 16, TAB_BAR_LAYOUT, undefined],
  ['below a tab bar', 50, TAB_BAR_LAYOUT, false],
])('ScrollPage %s has a bottom padding of %i', async (_, expected, tabBarLayout, hasBarBelow) => {
  await renderAsync(
    <SafeAreaInsetsContext value={{top: 47, bottom: 34, left: 0, right: 0}}>
      <TabBarLayoutContext value={tabBarLayout}>
        <ScrollPage hasBarBelow={hasBarBelow} />
      </TabBarLayoutContext>
    </SafeAreaInsetsContext>,
  );
  expect(StyleSheet.flatten(screen.root.props.contentContainerStyle).paddingBottom).toBe(expected);
});

test('TopBar does not enlarge its title beyond the width between its controls', async () => {
  Dimensions.set({window: {width: 320, height: 640, scale: 2, fontScale: 2}});
  await renderAsync(
    <NavigationContainer>
      <TopBar title="LH 9052 · SFO to JFK" actions={<View />} />
    </NavigationContainer>,
  );
  const {fontSize, maxWidth} = StyleSheet.flatten(screen.getByRole('heading').props.style);
  expect(maxWidth).toBe(176);
  expect(fontSize).toBeLessThanOrEqual(16);
});
