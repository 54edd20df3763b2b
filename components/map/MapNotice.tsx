import {Icon, type IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS, PAGE_PADDING} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {createThemedStyles} from 'theme/useTheme';

/** A short message that floats over the map. */
export function MapNotice({icon, text}: {icon: IconName; text: string}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={15} color="secondary" />
      <AppText variant="captionStrong" maxScale={BAR_MAX_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    marginHorizontal: PAGE_PADDING,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  text: {flexShrink: 1},
}));
