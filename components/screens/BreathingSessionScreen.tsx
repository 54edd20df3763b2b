import {BreathingSession} from 'components/breathing/BreathingSession';
import {BREATHING_THEME} from 'components/breathing/breathingTheme';
import {GlowBackdrop} from 'components/breathing/GlowBackdrop';
import {HapticsToggle} from 'components/breathing/HapticsToggle';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {TopBar} from 'components/core/TopBar';
import {formatPatternTitle} from 'content/breathingText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {type ReactNode, useState} from 'react';
import {useBreathingStore} from 'stores/breathingStore';
import {FixedTheme} from 'theme/useTheme';

export function BreathingSessionScreen(): ReactNode {
  const navigation = useRootNavigation();
  const pattern = useBreathingStore(state => state.pattern);
  const minutes = useBreathingStore(state => state.minutes);
  const hasHaptics = useBreathingStore(state => state.hasHaptics);
  const [restartCount, setRestartCount] = useState(0);
  return (
    <FixedTheme value={BREATHING_THEME}>
      <ScreenFrame>
        <GlowBackdrop centerXPercent={50} centerYPercent={42} />
        <TopBar
          isModal
          title={formatPatternTitle(pattern)}
          actions={
            <HapticsToggle
              value={hasHaptics}
              onChange={value => useBreathingStore.setState({hasHaptics: value})}
            />
          }
        />
        <BreathingSession
          key={restartCount}
          plan={{pattern, minutes}}
          hasHaptics={hasHaptics}
          onDone={() => navigation.goBack()}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      </ScreenFrame>
    </FixedTheme>
  );
}
