import {StepControl} from 'components/storms/StepControl';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import type {StormProximity} from 'types/generated/api';
import {describeFollowingStorm} from 'utils/storms/stormDetailText';
import {describeStormPosition} from 'utils/storms/stormText';

const BAR_PADDING = 8;

interface StormPagerProps {
  storms: StormProximity[];
  stormIndex: number;
  onChange: (stormIndex: number) => void;
}

/** The bar at the bottom of the storm screen that steps along the route. */
export function StormPager({storms, stormIndex, onChange}: StormPagerProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const paddingBottom = useSafeAreaInsets().bottom + BAR_PADDING;

  function selectStorm(index: number): void {
    const storm = storms[index];
    if (storm) {
      onChange(index);
      AccessibilityInfo.announceForAccessibility(
        `Storm ${index + 1}, ${describeStormPosition(storm, units)}`,
      );
    }
  }

  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <StepControl
        {...describeFollowingStorm(storms, stormIndex, units)}
        itemName="storm"
        index={stormIndex}
        count={storms.length}
        onChange={selectStorm}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  bar: {
    paddingTop: BAR_PADDING,
    paddingHorizontal: PAGE_PADDING,
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.surface,
  },
}));
