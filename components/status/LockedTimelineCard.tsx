import {FeaturePreview, type PreviewStep} from 'components/pro/FeaturePreview';
import {LockedFeatureCard} from 'components/pro/LockedFeatureCard';
import {EVENT_ICONS} from 'components/status/eventIcons';
import type {ReactNode} from 'react';

const PREVIEW_STEPS: PreviewStep[] = [
  {label: 'Gates', icon: EVENT_ICONS.gate},
  {label: 'Delays', icon: EVENT_ICONS.delay, tone: 'moderate'},
  {label: 'Takeoff', icon: EVENT_ICONS.takeoff},
  {label: 'Bags', icon: EVENT_ICONS.belt, tone: 'smooth'},
];

export function LockedTimelineCard(): ReactNode {
  return (
    <LockedFeatureCard
      title="Every update, in order"
      text="Alerts for gate changes, delays and landing, and a full timeline of this flight.">
      <FeaturePreview steps={PREVIEW_STEPS} hasConnector />
    </LockedFeatureCard>
  );
}
