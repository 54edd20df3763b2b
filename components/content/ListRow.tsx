import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText, type TextColor} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';

export interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
  /** Usually an `IconTile`. It is hidden with large text, which needs the width. */
  leading?: ReactNode;
  /** `leading` carries information, so large text moves it beside the title and keeps it. */
  isLeadingRequired?: boolean;
  /** A chip or a value. With large text it moves below the title. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** What a screen reader says for a button, instead of its texts. */
  label?: string;
  /** For a row that shows and hides others. */
  isExpanded?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  isLeadingRequired,
  trailing,
  children,
  onPress,
  label,
  isExpanded,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading && !isLargeText && (
        <View style={children ? styles.topAligned : null}>{leading}</View>
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          {isLargeText && isLeadingRequired && leading}
          <AppText variant="bodyStrong" color={titleColor} style={styles.text}>
            {title}
          </AppText>
        </View>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children ? <View style={styles.extraLines}>{children}</View> : null}
        {trailing && isLargeText && <View style={styles.extraLines}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const expansionIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <PressableArea
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}>
      {content}
      <Icon
        name={isExpanded === undefined ? 'chevron-forward' : expansionIcon}
        size={18}
        color="secondary"
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12},
  topAligned: {alignSelf: 'flex-start'},
  titleLine: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  text: {flex: 1},
  extraLines: {marginTop: 4, gap: 4, alignItems: 'flex-start'},
});
