import {setBackgroundColorAsync} from 'expo-system-ui';
import {useEffect} from 'react';
import {useTheme} from 'theme/useTheme';

/** Gives the native root view, which shows during transitions, the theme's page color. */
export function useRootBackground(): void {
  const {background} = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
