import {SectionCard} from 'components/content/SectionCard';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_GAP} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

export function SkeletonCards({count = 3}: {count?: number}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({length: count}, (_, index) => (
        <SectionCard key={index}>
          <View style={[styles.block, styles.label]} />
          <View style={[styles.block, styles.title]} />
          <View style={styles.block} />
          <View style={[styles.block, styles.lastLine]} />
        </SectionCard>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  list: {gap: CARD_GAP},
  block: {height: 14, borderRadius: 8, backgroundColor: theme.tones.neutral.tint},
  label: {width: '35%'},
  title: {width: '70%', height: 30},
  lastLine: {width: '55%'},
}));
