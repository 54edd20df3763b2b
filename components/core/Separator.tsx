import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from 'theme/useTheme';

export function Separator(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(theme => ({
  line: {height: 1, backgroundColor: theme.border},
}));
