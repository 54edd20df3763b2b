import type {FlightSummary} from 'types/generated/api';
import type {TitledText} from 'types/text';

export const MAP_TITLE = 'Route map';

export const MAP_BENEFIT_TEXT =
  'Slide through your flight to see its bumps, storms, clouds and winds.';

/** Why a flight has no map. */
export function explainMissingMap(flight: FlightSummary): TitledText {
  switch (flight.forecastState) {
    case 'cancelled':
      return {title: 'This flight was canceled', text: 'A canceled flight has no route map.'};
    case 'notOpen':
      return {
        title: 'The map isn’t ready yet',
        text: 'It opens with the forecast, 36 hours before departure.',
      };
    default:
      return {
        title: 'No weather to map',
        text: 'We don’t have the weather around this flight right now, so conditions there are unknown.',
      };
  }
}
