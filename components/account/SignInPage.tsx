import {IconTile} from 'components/content/IconTile';
import type {IconName} from 'components/core/Icon';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFontScale} from 'theme/useFontScale';

// Below this, the icon would push the input behind the keyboard.
const MIN_HEIGHT_FOR_ICON = 700;

interface SignInPageProps {
  icon: IconName;
  title: string;
  text: ReactNode;
  children: ReactNode;
}

/** The layout of a sign-in step. The form is near the top, above the keyboard. */
export function SignInPage({icon, title, text, children}: SignInPageProps): ReactNode {
  const hasIcon = useWindowDimensions().height / useFontScale() >= MIN_HEIGHT_FOR_ICON;
  return (
    <ScreenFrame>
      <TopBar />
      <ScrollPage>
        <View style={styles.introduction}>
          {hasIcon && <IconTile icon={icon} />}
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="secondary">{text}</AppText>
        </View>
        {children}
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: 8, paddingHorizontal: 4, paddingBottom: 8},
});
