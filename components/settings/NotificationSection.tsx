import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {SwitchRow} from 'components/form/SwitchRow';
import {ExactAlarmNotice} from 'components/notifications/ExactAlarmNotice';
import {PermissionNotice} from 'components/notifications/PermissionNotice';
import {ProChip} from 'components/pro/ProChip';
import {NOTIFICATION_KIND_ORDER, NOTIFICATION_KINDS} from 'content/notificationKinds';
import type {ReactNode} from 'react';
import type {NotificationToggles} from 'types/generated/api';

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
      <ExactAlarmNotice />
      <RowCard>
        {NOTIFICATION_KIND_ORDER.map(kind => {
          const {icon, tone, title, subtitle} = NOTIFICATION_KINDS[kind];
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
