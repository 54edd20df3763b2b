import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {LightGroupRow} from 'components/forecast/LightGroupRow';
import {PeriodRow} from 'components/forecast/PeriodRow';
import type {ReactNode} from 'react';
import type {Forecast} from 'types/generated/api';
import {groupShortLightRuns, listPeriods} from 'utils/forecast/forecastPeriods';

export function PeriodList({forecast}: {forecast: Forecast}): ReactNode {
  return (
    <>
      <SectionHeading title="What you’ll feel" note="after takeoff" />
      <RowCard>
        {groupShortLightRuns(listPeriods(forecast)).map(row =>
          'periods' in row ? (
            <LightGroupRow key={row.startMin} group={row} />
          ) : (
            <PeriodRow
              key={row.startMin}
              period={row}
              endsAtLanding={row.endMin === forecast.airborneMinutes}
            />
          ),
        )}
      </RowCard>
    </>
  );
}
