import {BreathingHistory} from 'components/breathing/BreathingHistory';
import {LengthStepper} from 'components/breathing/LengthStepper';
import {PatternPicker} from 'components/breathing/PatternPicker';
import {StartCard} from 'components/breathing/StartCard';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {SwitchRow} from 'components/form/SwitchRow';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {useBreathingStore} from 'stores/breathingStore';
import {countBreaths} from 'utils/breathing/breathingPhases';

export function BreatheScreen(): ReactNode {
  const navigation = useRootNavigation();
  const {hasHaptics, history, ...plan} = useBreathingStore();
  return (
    <ScreenFrame>
      <TabTitleBar title="Breathe" />
      <ScrollPage>
        <StartCard plan={plan} onStart={() => navigation.navigate('BreathingSession')} />
        <PatternPicker
          value={plan.pattern}
          onChange={pattern => useBreathingStore.setState({pattern})}
        />
        <RowCard>
          <ListRow
            title="Length"
            subtitle={`${countBreaths(plan)} breaths`}
            trailing={
              <LengthStepper
                minutes={plan.minutes}
                onChange={minutes => useBreathingStore.setState({minutes})}
              />
            }
          />
          <SwitchRow
            title="Haptics"
            subtitle="A tap at each step, for closed eyes"
            value={hasHaptics}
            onChange={value => useBreathingStore.setState({hasHaptics: value})}
          />
        </RowCard>
        <AppText variant="caption" color="secondary" align="center">
          Feeling lightheaded? Your own pace is always fine.
        </AppText>
        <BreathingHistory sessions={history} />
      </ScrollPage>
    </ScreenFrame>
  );
}
