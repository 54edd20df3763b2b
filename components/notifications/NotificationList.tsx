import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {ToneChip} from 'components/content/ToneChip';
import {ProChip} from 'components/pro/ProChip';
import {AppText} from 'components/text/AppText';
import {NOTIFICATION_KINDS} from 'content/notificationKinds';
import type {ReactNode} from 'react';
import type {NotificationRow, RowStatus} from 'utils/notifications/notificationRows';

const CHIP_BY_STATUS: Partial<Record<RowStatus, ReactNode>> = {
  sent: <ToneChip label="Sent" tone="smooth" />,
  passed: <ToneChip label="Time has passed" tone="neutral" />,
  skipped: <ToneChip label="Won’t be sent" tone="neutral" />,
  off: <ToneChip label="Off in Settings" tone="neutral" />,
};

interface NotificationListProps {
  rows: NotificationRow[];
  /** Shows "Today at 9:40 AM" instead of "3 hours before departure". */
  hasTimes?: boolean;
  /** Makes a locked row a button. */
  onUpgrade?: () => void;
}

export function NotificationList({rows, hasTimes, onUpgrade}: NotificationListProps): ReactNode {
  const alertRow = rows.find(row => row.kind === 'alert');

  function renderRow({kind, status, ruleText, timeText, contentText}: NotificationRow): ReactNode {
    const {icon, tone, title} = NOTIFICATION_KINDS[kind];
    const chip = CHIP_BY_STATUS[status];
    const isLocked = status === 'locked';
    return (
      <ListRow
        key={kind}
        title={title}
        subtitle={hasTimes && timeText ? timeText : ruleText}
        leading={<IconTile icon={icon} tone={chip && status !== 'sent' ? 'neutral' : tone} />}
        trailing={isLocked && <ProChip />}
        onPress={isLocked ? onUpgrade : undefined}>
        {chip ?? (contentText && <AppText variant="detail">{contentText}</AppText>)}
      </ListRow>
    );
  }

  return (
    <>
      <RowCard>{rows.filter(row => row !== alertRow).map(renderRow)}</RowCard>
      {alertRow && <RowCard>{renderRow(alertRow)}</RowCard>}
    </>
  );
}
