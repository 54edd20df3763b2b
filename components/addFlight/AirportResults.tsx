import {EmptyState} from 'components/content/EmptyState';
import {ListRow} from 'components/content/ListRow';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {SkeletonCards} from 'components/content/SkeletonCards';
import {ToneChip} from 'components/content/ToneChip';
import {useAirportSearch} from 'hooks/useAirportSearch';
import {useFlightList} from 'hooks/useFlightList';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';
import type {Airport} from 'types/generated/api';
import {listRecentAirports} from 'utils/addFlight/recentAirports';

interface AirportChoiceProps {
  onSelect: (airport: Airport) => void;
}

function AirportRows({airports, onSelect}: AirportChoiceProps & {airports: Airport[]}): ReactNode {
  return (
    <RowCard>
      {airports.map(airport => (
        <ListRow
          key={airport.icao}
          title={`${airport.city}, ${airport.countryCode}`}
          subtitle={airport.name}
          trailing={<ToneChip label={airport.iata} tone="primary" />}
          onPress={() => onSelect(airport)}
        />
      ))}
    </RowCard>
  );
}

function RecentAirports({onSelect}: AirportChoiceProps): ReactNode {
  const airports = listRecentAirports(useFlightList().data?.flights ?? []);
  if (airports.length === 0) {
    return (
      <EmptyState
        icon="location-outline"
        title="Find your airport"
        text="Try a city like London, a name like Heathrow or a code like LHR."
      />
    );
  }
  return (
    <>
      <SectionHeading title="From your flights" />
      <AirportRows airports={airports} onSelect={onSelect} />
    </>
  );
}

/** The airports that match `text`, or those of the user's flights while it is empty. */
export function AirportResults({text, onSelect}: AirportChoiceProps & {text: string}): ReactNode {
  const search = useAirportSearch(text);
  if (text === '') {
    return <RecentAirports onSelect={onSelect} />;
  }
  if (search.data?.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No airport found"
        text="Check the spelling, or try the three-letter code on your ticket."
      />
    );
  }
  if (search.data) {
    return <AirportRows airports={search.data} onSelect={onSelect} />;
  }
  if (search.error) {
    return (
      <NoticeBanner
        icon="cloud-offline-outline"
        text={getErrorText(search.error)}
        action={{label: 'Retry', onPress: () => void search.refetch()}}
      />
    );
  }
  return <SkeletonCards count={1} />;
}
