import {SectionHeading} from 'components/content/SectionHeading';
import {SegmentedControl} from 'components/content/SegmentedControl';
import type {ReactNode} from 'react';
import type {Units} from 'types/generated/api';

const UNIT_OPTIONS = [
  {value: 'metric', label: 'Kilometers, °C'},
  {value: 'imperial', label: 'Miles, °F'},
] as const;

interface UnitsSectionProps {
  units: Units;
  onChange: (units: Units) => void;
}

export function UnitsSection({units, onChange}: UnitsSectionProps): ReactNode {
  return (
    <>
      <SectionHeading title="Units" />
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={onChange} />
    </>
  );
}
