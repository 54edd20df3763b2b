import {FeaturePreview, type PreviewStep} from 'components/pro/FeaturePreview';
import {LockedFeatureCard} from 'components/pro/LockedFeatureCard';
import type {ReactNode} from 'react';

const PREVIEW_STEPS: PreviewStep[] = [
  {label: 'Its last stop', icon: 'business'},
  {label: 'In the air', icon: 'airplane'},
  {label: 'Your gate', icon: 'location', tone: 'smooth'},
];

export function LockedInboundCard(): ReactNode {
  return (
    <LockedFeatureCard
      title="Where is my plane?"
      text="Follow your aircraft on a map before it reaches your gate, and see when it’s due.">
      <FeaturePreview steps={PREVIEW_STEPS} hasConnector />
    </LockedFeatureCard>
  );
}
