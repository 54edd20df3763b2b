import {SectionCard} from 'components/content/SectionCard';
import {ProChip} from 'components/pro/ProChip';
import {UpgradeButton} from 'components/pro/UpgradeButton';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface LockedFeatureCardProps {
  title: string;
  text: string;
  /** A local drawing that previews the feature. */
  children?: ReactNode;
}

/** Replaces a Pro section for a user without Pro, and describes its content. */
export function LockedFeatureCard({title, text, children}: LockedFeatureCardProps): ReactNode {
  return (
    <SectionCard>
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <ProChip />
        </View>
        <AppText variant="detail" color="secondary">
          {text}
        </AppText>
      </View>
      {children}
      <UpgradeButton />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  description: {gap: 4},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  title: {flexShrink: 1},
});
