import type { ReactNode } from 'react';
import Truck from 'lucide-react-native/icons/truck';
import type { Run } from '../../../../api/api.generated';
import { describePosition } from '../../../../components/runs/describeStops';
import {
  Avatar,
  Badge,
  Card,
  Column,
  IconTile,
  ProgressBar,
  Row,
  Text,
  type Tone,
  Touchable,
  useIsLargeText,
} from '../../../../design-system';
import { formatCount } from '../../../../domain/quantities';
import { calculateProgress, RUN_STATUSES } from '../runProgress';

interface RunCardProps {
  run: Run;
  isSelected: boolean;
  onPress: () => void;
}

function listCountBadges(run: Run): { label: string; tone: Tone }[] {
  const { shortCount, skippedCount, unapprovedCount } = calculateProgress(run);
  const counts = [
    { count: unapprovedCount, suffix: 'to approve', tone: 'neutral' },
    { count: shortCount, suffix: 'short', tone: 'warning' },
    { count: skippedCount, suffix: 'not delivered', tone: 'danger' },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ count, suffix, tone }) => ({ label: `${count} ${suffix}`, tone }));
}

export function RunCard({ run, isSelected, onPress }: RunCardProps): ReactNode {
  const { name, driverName, status, stops } = run;
  const isStacked = useIsLargeText();
  const statusBadge = <Badge {...RUN_STATUSES[status]} />;
  const { doneCount } = calculateProgress(run);
  const countBadges = listCountBadges(run);
  const driverLabel = driverName ?? 'No driver yet';
  const position =
    status === 'in_progress'
      ? describePosition(doneCount, stops.length)
      : formatCount(stops.length, 'stop');
  const avatar = driverName ? (
    <Avatar name={driverName} />
  ) : (
    <IconTile icon={Truck} tone="warning" size={40} />
  );
  return (
    <Touchable
      label={[
        name,
        driverLabel,
        RUN_STATUSES[status].label,
        position,
        ...countBadges.map(({ label }) => label),
      ].join(', ')}
      onPress={onPress}
    >
      <Card isHighlighted={isSelected}>
        <Row gap="md">
          {!isStacked && avatar}
          <Column fill>
            <Text variant="heading">{name}</Text>
            <Text
              variant="caption"
              color={driverName ? 'textSecondary' : 'warning'}
            >
              {driverLabel}
            </Text>
          </Column>
          {!isStacked && statusBadge}
        </Row>
        <ProgressBar
          label="Stops done"
          value={doneCount}
          total={stops.length}
          color={status === 'done' ? 'successFill' : 'warningFill'}
        />
        <Row wrap>
          <Text variant="label">{position}</Text>
          {isStacked && statusBadge}
          {countBadges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
