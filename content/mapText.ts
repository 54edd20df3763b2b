import type {FlightSummary} from 'types/generated/api';

export const MAP_TITLE = 'Route map';

export const MAP_BENEFIT_TEXT =
  'Slide through your flight and see the bumps, storms, clouds and winds around it.';

/** Why a flight has no map. */
export function explainMissingMap(flight: FlightSummary): {title: string; text: string} {
  switch (flight.forecastState) {
    case 'cancelled':
      return {title: 'This flight was cancelled', text: 'A cancelled flight has no route map.'};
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
