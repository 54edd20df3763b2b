import type {ButtonAction} from 'components/content/ActionButton';
import {InlineLink} from 'components/content/InlineLink';
import {Icon, type IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from 'theme/colors';
import {CONTROL_RADIUS} from 'theme/metrics';
import {useIsLargeText} from 'theme/useFontScale';
import {useTheme} from 'theme/useTheme';

interface NoticeBannerProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function NoticeBanner({icon, text, tone = 'primary', action}: NoticeBannerProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.banner, {backgroundColor}]}>
      {!isLargeText && <Icon name={icon} size={18} color={tone} />}
      <View style={styles.text}>
        <AppText variant="detail">{text}</AppText>
        {action && <InlineLink label={action.label} onPress={action.onPress} hasChevron />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: 10, padding: 12, borderRadius: CONTROL_RADIUS},
  text: {flex: 1, gap: 4, alignItems: 'flex-start'},
});
