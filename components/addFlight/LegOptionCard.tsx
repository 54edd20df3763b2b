import {ErrorMessage} from 'components/content/ErrorMessage';
import {SectionCard} from 'components/content/SectionCard';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {FlightCardHeader} from 'components/flights/FlightCardHeader';
import {RouteSummary} from 'components/flights/RouteSummary';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';
import {useTheme} from 'theme/useTheme';
import type {LegOption} from 'types/generated/api';
import {describeLegOption, formatOperator} from 'utils/flights/flightCardLabel';

interface LegOptionCardProps {
  leg: LegOption;
  isBusy: boolean;
  isDisabled: boolean;
  /** The error of the last attempt to add this leg. */
  error: Error | null;
  onPress: () => void;
}

export function LegOptionCard({
  leg,
  isBusy,
  isDisabled,
  error,
  onPress,
}: LegOptionCardProps): ReactNode {
  const theme = useTheme();
  const chevron = !useIsLargeText() && <Icon name="chevron-forward" size={18} color="secondary" />;
  return (
    <PressableArea
      aria-label={describeLegOption(leg)}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}>
      <SectionCard>
        <FlightCardHeader
          title={`${leg.airlineCode} ${leg.number}`}
          detail={leg.aircraftTypeName ?? leg.airlineName}
          caption={formatOperator(leg)}
          trailing={isBusy ? <ActivityIndicator color={theme.tones.primary.fill} /> : chevron}
        />
        <RouteSummary
          departure={{airport: leg.origin, at: leg.schedDep}}
          arrival={{airport: leg.destination, at: leg.schedArr}}
        />
        {error && <ErrorMessage text={getErrorText(error)} />}
      </SectionCard>
    </PressableArea>
  );
}
