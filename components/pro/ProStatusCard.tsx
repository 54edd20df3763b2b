import {InlineLink} from 'components/content/InlineLink';
import {ToneChip} from 'components/content/ToneChip';
import {UpgradeButton} from 'components/pro/UpgradeButton';
import {AppText} from 'components/text/AppText';
import {describeProStatus} from 'content/proText';
import {LinearGradient} from 'expo-linear-gradient';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_COLORS, HEADER_THEME} from 'theme/colors';
import {CARD_GAP, CARD_PADDING, CARD_RADIUS} from 'theme/metrics';
import {FixedTheme} from 'theme/useTheme';
import type {Account} from 'types/generated/api';

/** `account` is null for a guest. */
export function ProStatusCard({account}: {account: Account | null}): ReactNode {
  const navigation = useRootNavigation();
  const {label, text} = describeProStatus(account);
  const isPaid = account?.isPro && !account.isProInGrace;
  return (
    <FixedTheme value={HEADER_THEME}>
      <LinearGradient
        colors={HEADER_COLORS.gradient}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={styles.card}>
        <View style={styles.description}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              Lullwing Pro
            </AppText>
            {label !== null && <ToneChip label={label} tone={isPaid ? 'smooth' : 'moderate'} />}
          </View>
          <AppText variant="detail" color="secondary">
            {text}
          </AppText>
        </View>
        {!account?.isPro && <UpgradeButton />}
        {account?.proStatus === 'active' && (
          <InlineLink
            label="Switch to lifetime"
            hasChevron
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </LinearGradient>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  card: {padding: CARD_PADDING, gap: CARD_GAP, borderRadius: CARD_RADIUS},
  description: {gap: 4},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
