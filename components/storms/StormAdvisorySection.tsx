import {CardFootnote} from 'components/content/CardFootnote';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {AppText} from 'components/text/AppText';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Airport, Forecast} from 'types/generated/api';
import {insertNoBreakSpaces} from 'utils/noBreakText';
import {describeAdvisory, explainAdvisories} from 'utils/storms/advisoryText';

interface StormAdvisorySectionProps {
  forecast: Forecast;
  origin: Airport;
}

export function StormAdvisorySection({forecast, origin}: StormAdvisorySectionProps): ReactNode {
  const units = useUnits();
  return (
    <>
      <SectionHeading title="Storm advisories" note="official" />
      <RowCard>
        {forecast.stormAdvisories?.map(advisory => {
          const {title, period, text} = describeAdvisory(advisory, forecast, origin, units);
          return (
            <View key={advisory.id} accessible>
              <ListRow
                title={title}
                subtitle={period}
                leading={<IconTile tone="storm" icon="radio" />}>
                <AppText variant="detail">{insertNoBreakSpaces(text)}</AppText>
              </ListRow>
            </View>
          );
        })}
        <CardFootnote lines={[explainAdvisories(forecast.stormAdvisories)]} />
      </RowCard>
    </>
  );
}
