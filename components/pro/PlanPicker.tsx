import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import {PLAN_TEXT} from 'content/proText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Product, ProductId} from 'services/billing';
import {CARD_RADIUS} from 'theme/metrics';
import {useIsLargeText} from 'theme/useFontScale';
import {createThemedStyles} from 'theme/useTheme';

interface PlanPickerProps {
  products: Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanPicker({
  products,
  selectedId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const isSideBySide = !useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Plan" style={[styles.plans, isSideBySide && styles.row]}>
      {products.map(({id, priceText}) => {
        const {name, note} = PLAN_TEXT[id];
        const isSelected = id === selectedId;
        return (
          <PressableArea
            key={id}
            role="radio"
            aria-label={`${name}, ${priceText}, ${note}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSideBySide && styles.column, isSelected && styles.selectedPlan]}>
            <View style={styles.nameRow}>
              <OverlineText color={isSelected ? 'primary' : 'secondary'}>{name}</OverlineText>
              {isSelected && <Icon name="checkmark-circle" size={16} color="primary" />}
            </View>
            <AppText variant="title">{priceText}</AppText>
            <AppText variant="caption" color="secondary">
              {note}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading prices"
      style={[styles.plans, styles.row]}>
      {Object.keys(PLAN_TEXT).map(id => (
        <View key={id} style={[styles.plan, styles.column, styles.skeletonPlan]}>
          <View style={[styles.skeletonBlock, styles.skeletonName]} />
          <View style={[styles.skeletonBlock, styles.skeletonPrice]} />
          <View style={styles.skeletonBlock} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  plans: {gap: 10, marginTop: 4},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  plan: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  selectedPlan: {borderColor: theme.tones.primary.fill, backgroundColor: theme.tones.primary.tint},
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 18,
  },
  skeletonPlan: {gap: 8},
  skeletonBlock: {height: 12, borderRadius: 8, backgroundColor: theme.tones.neutral.tint},
  skeletonName: {width: '45%'},
  skeletonPrice: {width: '65%', height: 23},
}));
