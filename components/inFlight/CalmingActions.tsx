import {ActionButton} from 'components/content/ActionButton';
import {BottomSheet} from 'components/content/BottomSheet';
import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CREW_RESPONSE_TEXT} from 'utils/inFlight/bumpExplanation';
import type {RideOutlook} from 'utils/inFlight/inFlightText';
import {insertNoBreakSpaces} from 'utils/noBreakText';

export function CalmingActions({bumpExplanation}: {bumpExplanation: RideOutlook}): ReactNode {
  const navigation = useRootNavigation();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  function startBreathing(): void {
    setIsExplanationOpen(false);
    navigation.navigate('BreathingSession');
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.action}>
          <ActionButton
            label="It’s bumpy now"
            emphasis="tinted"
            onPress={() => setIsExplanationOpen(true)}
          />
        </View>
        <View style={styles.action}>
          <ActionButton label="Breathe with me" icon="leaf" onPress={startBreathing} />
        </View>
      </View>
      {isExplanationOpen && (
        <BottomSheet title={bumpExplanation.headline} onDismiss={() => setIsExplanationOpen(false)}>
          <AppText color="secondary">{insertNoBreakSpaces(bumpExplanation.text)}</AppText>
          <NoticeBanner icon="people" tone="smooth" text={CREW_RESPONSE_TEXT} />
          <ActionButton label="Breathe through it" icon="leaf" onPress={startBreathing} />
          <DisclaimerFooter />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  action: {flexGrow: 1, maxWidth: '100%'},
});
