import {IconTile} from 'components/content/IconTile';
import {SectionCard} from 'components/content/SectionCard';
import type {IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from 'theme/colors';
import {useIsLargeText} from 'theme/useFontScale';
import type {TitledText} from 'types/text';

interface NoticeCardProps extends TitledText {
  icon: IconName;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function NoticeCard({icon, tone, title, text, children}: NoticeCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <SectionCard>
      <View style={styles.row}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="secondary">
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
});
