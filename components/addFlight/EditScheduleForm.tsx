import {CruiseAltitudeField} from 'components/addFlight/CruiseAltitudeField';
import {DepartureDayField} from 'components/addFlight/DepartureDayField';
import {ScheduleFormFooter} from 'components/addFlight/ScheduleFormFooter';
import {TimeFields} from 'components/addFlight/TimeFields';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {ScrollPage} from 'components/core/ScrollPage';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useScheduleForm} from 'hooks/useScheduleForm';
import {useUpdateFlight} from 'hooks/useUpdateFlight';
import {type ReactNode, useEffect} from 'react';
import {FormProvider} from 'react-hook-form';
import type {FlightSummary} from 'types/generated/api';
import {getSavedFormValues} from 'utils/addFlight/flightForms';
import {formatFlightNumber, formatRouteCities, formatRouteCodes} from 'utils/flights/flightSummary';
import {joinWithDots} from 'utils/text';

/** Changes the date, times and altitude of a manual flight, then goes back. */
export function EditScheduleForm({flight}: {flight: FlightSummary}): ReactNode {
  const navigation = useRootNavigation();
  const update = useUpdateFlight(flight.id);
  const {form, today, arrival, estimatedCruiseFl, submitForm} = useScheduleForm({
    defaultValues: getSavedFormValues(flight),
    savedFlight: flight,
    saveSchedule: schedule => update.mutateAsync({schedule}),
  });

  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  return (
    <FormProvider {...form}>
      <ScrollPage>
        <RowCard>
          <ListRow
            leading={<IconTile icon="airplane" />}
            title={formatRouteCities(flight)}
            subtitle={joinWithDots(formatFlightNumber(flight), formatRouteCodes(flight))}
          />
        </RowCard>
        <DepartureDayField today={today} />
        <TimeFields
          arrival={arrival}
          prefillNote="The arrival moves with the departure until you change it."
        />
        <CruiseAltitudeField estimatedCruiseFl={estimatedCruiseFl} />
        <ScheduleFormFooter label="Save changes" isSaved={update.isSuccess} onSubmit={submitForm} />
      </ScrollPage>
    </FormProvider>
  );
}
