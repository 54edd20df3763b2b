import Ionicons from '@expo/vector-icons/Ionicons';
import {getTextColor, type TextColor} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {useTheme} from 'theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({name, size = 20, color = 'default'}: IconProps): ReactNode {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getTextColor(theme, color)} />;
}
