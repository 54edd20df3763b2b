import {EmptyState} from 'components/content/EmptyState';
import {ScrollPage} from 'components/core/ScrollPage';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from 'theme/useTheme';

/** Replaces the whole app after an error, so it uses neither navigation nor stored data. */
export function AppErrorScreen({onRetry}: {onRetry: () => void}): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <View style={[styles.screen, {paddingTop}]}>
      <StatusBar style="auto" />
      <ScrollPage alwaysBounceVertical={false}>
        <EmptyState
          icon="refresh-outline"
          title="Lullwing needs a fresh start"
          text="This screen didn’t load. It’s a problem with the app and says nothing about your flight."
          action={{label: 'Try again', onPress: onRetry}}
        />
      </ScrollPage>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  screen: {flex: 1, backgroundColor: theme.background},
}));
