import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {LogbookList} from 'components/logbook/LogbookList';
import {useFlownFlights} from 'hooks/useFlownFlights';
import type {ReactNode} from 'react';

export function LogbookScreen(): ReactNode {
  const query = useFlownFlights();
  if (!query.data) {
    return (
      <ScreenFrame>
        <TabTitleBar title="Logbook" />
        <ScrollPage>
          <RequestFallback query={query} />
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame hasDarkTop>
      <LogbookList
        flights={query.data.flights}
        notice={<FreshnessNotice refreshedAtMs={query.data.refreshedAtMs} error={query.error} />}
      />
    </ScreenFrame>
  );
}
