import {ActionButton} from 'components/content/ActionButton';
import {SkyPage} from 'components/content/SkyPage';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {RootScreenProps} from 'routes';
import {useSessionStore} from 'stores/sessionStore';
import {useIsLargeText} from 'theme/useFontScale';

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>): ReactNode {
  const marginTop = useSafeAreaInsets().top + 16;
  const separator = useIsLargeText() ? ' ' : '\n';

  function continueAsGuest(): void {
    useSessionStore.setState({hasSeenWelcome: true});
    navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
  }

  return (
    <SkyPage
      header={
        <View style={[styles.header, {marginTop}]}>
          <AppText variant="title" align="center" maxScale={1}>
            Lullwing
          </AppText>
        </View>
      }>
      <AppText role="heading" variant="display">
        {'Know the bumps\nbefore you board.'}
      </AppText>
      <AppText color="secondary">
        See where your flight may be bumpy, for how long and why, in plain words.
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          label="Continue with email"
          onPress={() => navigation.navigate('SignInEmail')}
        />
        <ActionButton label="Continue as guest" emphasis="plain" onPress={continueAsGuest} />
      </View>
      <AppText variant="caption" color="secondary" align="center">
        {`Lullwing gives information, not advice.${separator}Always follow your airline and crew.`}
      </AppText>
    </SkyPage>
  );
}

const styles = StyleSheet.create({
  // In a shorter sky the trail would cross the name.
  header: {minHeight: 200},
  actions: {gap: 6, marginTop: 20},
});
