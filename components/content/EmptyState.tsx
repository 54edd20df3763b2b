import {ActionButton, type ButtonAction} from 'components/content/ActionButton';
import {CloudDrawing} from 'components/content/CloudDrawing';
import type {IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface EmptyStateProps {
  title: string;
  text: string;
  icon?: IconName;
  action?: ButtonAction;
}

/** A drawing, an explanation and one action, for an area that has nothing else to show. */
export function EmptyState({title, text, icon, action}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <CloudDrawing icon={icon} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {text}
      </AppText>
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16},
  action: {alignSelf: 'stretch', marginTop: 12},
});
