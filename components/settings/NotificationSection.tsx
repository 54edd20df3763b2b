import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {SwitchRow} from 'components/form/SwitchRow';
import {PermissionNotice} from 'components/notifications/PermissionNotice';
import {ProChip} from 'components/pro/ProChip';
import type {ReactNode} from 'react';
import type {NotificationToggles} from 'types/generated/api';

const TOGGLE_ROWS = [
  {
    kind: 'preflight',
    icon: 'document-text',
    tone: 'primary',
    title: 'Preflight report',
    subtitle: '3 hours before departure',
  },
  {
    kind: 'reminder',
    icon: 'alarm',
    tone: 'primary',
    title: 'Departure reminder',
    subtitle: '2 hours before departure',
  },
  {
    kind: 'landed',
    icon: 'happy',
    tone: 'smooth',
    title: 'Welcome on landing',
    subtitle: 'When you arrive',
  },
  {
    kind: 'alert',
    icon: 'flash',
    tone: 'rough',
    title: 'Live alerts',
    subtitle: 'Gate changes, delays, cancellations',
  },
] as const;

interface NotificationSectionProps {
  toggles: NotificationToggles;
  isPro: boolean;
  onChange: (toggles: NotificationToggles) => void;
  onUpgrade: () => void;
}

export function NotificationSection({
  toggles,
  isPro,
  onChange,
  onUpgrade,
}: NotificationSectionProps): ReactNode {
  return (
    <>
      <SectionHeading title="Notifications" note="for every flight" />
      <PermissionNotice />
      <RowCard>
        {TOGGLE_ROWS.map(({kind, icon, tone, title, subtitle}) => {
          const rowProps = {title, subtitle, leading: <IconTile icon={icon} tone={tone} />};
          return kind === 'alert' && !isPro ? (
            <ListRow key={kind} {...rowProps} trailing={<ProChip />} onPress={onUpgrade} />
          ) : (
            <SwitchRow
              key={kind}
              {...rowProps}
              value={toggles[kind]}
              onChange={isEnabled => onChange({...toggles, [kind]: isEnabled})}
            />
          );
        })}
      </RowCard>
    </>
  );
}
