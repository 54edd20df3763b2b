import {Icon, type IconName} from 'components/core/Icon';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from 'theme/colors';
import {TILE_RADIUS} from 'theme/metrics';
import {useTheme} from 'theme/useTheme';

interface IconTileProps {
  tone?: Tone;
  icon?: IconName;
  /** A glyph or a number, for a tile without an icon. */
  children?: ReactNode;
}

export function IconTile({tone = 'primary', icon, children}: IconTileProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor}]}>
      {icon ? <Icon name={icon} color={tone} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: TILE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
