import {BottomSheet} from 'components/content/BottomSheet';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {Separator} from 'components/core/Separator';
import {DeleteFlightSheet} from 'components/flights/DeleteFlightSheet';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {type ReactNode, useEffect, useState} from 'react';
import {Platform, View} from 'react-native';
import type {FlightSummary} from 'types/generated/api';
import {formatFlightNumber} from 'utils/flights';

/** iOS does not present a modal while another one is being dismissed. */
const MODAL_DISMISS_DURATION_MS = Platform.select({ios: 500, default: 0});

interface FlightMenuProps {
  flight: FlightSummary;
  onDeleted: () => void;
  onDismiss: () => void;
}

/** The actions on a flight, followed by the confirmation when the action is Delete. */
export function FlightMenu({flight, onDeleted, onDismiss}: FlightMenuProps): ReactNode {
  const navigation = useRootNavigation();
  const [step, setStep] = useState<'actions' | 'transition' | 'confirmation'>('actions');

  useEffect(() => {
    if (step === 'transition') {
      const timeoutId = setTimeout(() => setStep('confirmation'), MODAL_DISMISS_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [step]);

  function openEditor(screen: 'FlightNotifications' | 'EditSchedule'): void {
    onDismiss();
    navigation.navigate(screen, {flightId: flight.id});
  }

  function openBreathing(): void {
    onDismiss();
    navigation.navigate('BreathingSession');
  }

  if (step === 'transition') {
    return null;
  }
  if (step === 'confirmation') {
    return <DeleteFlightSheet flight={flight} onDeleted={onDeleted} onDismiss={onDismiss} />;
  }
  return (
    <BottomSheet title={formatFlightNumber(flight) ?? 'Your flight'} onDismiss={onDismiss}>
      <View>
        <ListRow
          title="Breathe with me"
          leading={<IconTile icon="leaf" tone="smooth" />}
          onPress={openBreathing}
        />
        <ListRow
          title="Edit notifications"
          leading={<IconTile icon="notifications" />}
          onPress={() => openEditor('FlightNotifications')}
        />
        {!flight.hasLiveStatus && (
          <ListRow
            title="Edit times"
            leading={<IconTile icon="time" />}
            onPress={() => openEditor('EditSchedule')}
          />
        )}
        <Separator />
        <ListRow
          title="Delete"
          titleColor="destructive"
          leading={<IconTile icon="trash" tone="destructive" />}
          onPress={() => setStep('transition')}
        />
      </View>
    </BottomSheet>
  );
}
