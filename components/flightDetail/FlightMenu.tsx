import {BottomSheet} from 'components/content/BottomSheet';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {Separator} from 'components/core/Separator';
import {DELETE_FLIGHT_TITLE, DeleteFlightPrompt} from 'components/flights/DeleteFlightSheet';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import type {FlightSummary} from 'types/generated/api';
import {formatFlightNumber} from 'utils/flights/flightSummary';

interface FlightMenuProps {
  flight: FlightSummary;
  onDeleted: () => void;
  onDismiss: () => void;
}

/** The actions on a flight, followed by the confirmation when the action is Delete. */
export function FlightMenu({flight, onDeleted, onDismiss}: FlightMenuProps): ReactNode {
  const navigation = useRootNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openEditor(screen: 'FlightNotifications' | 'EditSchedule'): void {
    onDismiss();
    navigation.navigate(screen, {flightId: flight.id});
  }

  function openBreathing(): void {
    onDismiss();
    navigation.navigate('BreathingSession');
  }

  // Both steps use one sheet, because iOS cannot present a modal while another is closing.
  if (isConfirming) {
    return (
      <BottomSheet title={DELETE_FLIGHT_TITLE} onDismiss={onDismiss}>
        <DeleteFlightPrompt flight={flight} onDeleted={onDeleted} onDismiss={onDismiss} />
      </BottomSheet>
    );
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
          onPress={() => setIsConfirming(true)}
        />
      </View>
    </BottomSheet>
  );
}
