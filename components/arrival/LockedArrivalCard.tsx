import {FeaturePreview, type PreviewStep} from 'components/pro/FeaturePreview';
import {LockedFeatureCard} from 'components/pro/LockedFeatureCard';
import type {ReactNode} from 'react';

const WEATHER_STEPS: PreviewStep[] = [
  {label: 'Hourly', icon: 'partly-sunny', tone: 'moderate'},
  {label: 'Gusts', icon: 'flag'},
  {label: 'Approach', icon: 'airplane'},
];
const ALL_STEPS: PreviewStep[] = [
  ...WEATHER_STEPS,
  {label: 'History', icon: 'stats-chart', tone: 'smooth'},
];

export function LockedArrivalCard({hasRecentArrivals}: {hasRecentArrivals: boolean}): ReactNode {
  return (
    <LockedFeatureCard
      title="Full arrival report"
      text={
        hasRecentArrivals
          ? 'The hours around your landing, what the weather means for the approach, and how the last 10 arrivals went.'
          : 'The hours around your landing, and what the weather means for the approach.'
      }>
      <FeaturePreview steps={hasRecentArrivals ? ALL_STEPS : WEATHER_STEPS} />
    </LockedFeatureCard>
  );
}
