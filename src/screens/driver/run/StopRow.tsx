import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactNode } from 'react';
import { describeOutcome } from '../../../components/runs/describeStops';
import { StopMarker } from '../../../components/runs/StopMarker';
import { Badge, StackableRow } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import type {
  SyncStatus,
  TrackedStop,
} from '../../../store/deliveryQueue/trackedRuns';

type BadgeProps = ComponentProps<typeof Badge>;

const CURRENT_BADGE: BadgeProps = { label: 'Now', tone: 'brand' };
const BADGE_BY_SYNC_STATUS: Partial<Record<SyncStatus, BadgeProps>> = {
  pending: { label: 'To send', tone: 'warning', icon: CloudUpload },
  rejected: { label: 'Not sent', tone: 'danger' },
  conflict: { label: 'With the office', tone: 'brand' },
};

function describePendingStop({ site, isApproved, lines }: TrackedStop): string {
  return isApproved
    ? `${site.postcode} · ${formatCount(lines.length, 'product')}`
    : 'Waiting for approval';
}

interface StopRowProps {
  stop: TrackedStop;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function StopRow({
  stop,
  isCurrent,
  ...rowProps
}: StopRowProps): ReactNode {
  const { number, title, status, syncStatus } = stop;
  const subtitle =
    describeOutcome(stop, stop.shortLineCount) ?? describePendingStop(stop);
  const badge = isCurrent
    ? CURRENT_BADGE
    : syncStatus && BADGE_BY_SYNC_STATUS[syncStatus];
  return (
    <StackableRow
      leading={<StopMarker status={status} number={number} />}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[`Stop ${number}`, title, subtitle, badge?.label]
        .filter(Boolean)
        .join(', ')}
      trailing={badge && <Badge {...badge} />}
      {...rowProps}
    />
  );
}
