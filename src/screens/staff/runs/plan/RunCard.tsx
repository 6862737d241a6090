import type { ReactNode } from 'react';
import Truck from 'lucide-react-native/icons/truck';
import type { Run, RunDriver } from '../../../../api/api.generated';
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
  Touchable,
} from '../../../../design-system';
import { formatCount } from '../../../../domain/quantities';
import { calculateProgress, RUN_STATUSES } from '../runProgress';

interface RunCardProps {
  run: Run;
  activeDrivers: RunDriver[];
  isSelected: boolean;
  onPress: () => void;
}

export function RunCard({
  run,
  activeDrivers,
  isSelected,
  onPress,
}: RunCardProps): ReactNode {
  const { name, driverName, status, stops } = run;
  const { doneCount, shortCount, skippedCount, unapprovedCount } =
    calculateProgress(run);
  const isDriverDisabled =
    run.driverId !== null &&
    status !== 'done' &&
    activeDrivers.every(({ id }) => id !== run.driverId);
  const driverLabel = isDriverDisabled
    ? `${driverName} no longer has access`
    : (driverName ?? 'No driver yet');
  const position =
    status === 'in_progress'
      ? describePosition(doneCount, stops.length)
      : formatCount(stops.length, 'stop');
  return (
    <Touchable
      label={[name, driverLabel, RUN_STATUSES[status].label, position].join(
        ', ',
      )}
      onPress={onPress}
    >
      <Card isHighlighted={isSelected}>
        <Row gap="md">
          {driverName ? (
            <Avatar name={driverName} />
          ) : (
            <IconTile icon={Truck} tone="warning" size={40} />
          )}
          <Column fill>
            <Text variant="heading">{name}</Text>
            <Text
              variant="caption"
              color={
                driverName && !isDriverDisabled ? 'textSecondary' : 'warning'
              }
            >
              {driverLabel}
            </Text>
          </Column>
          <Badge {...RUN_STATUSES[status]} />
        </Row>
        <ProgressBar
          label="Stops done"
          value={doneCount}
          total={stops.length}
          color={status === 'done' ? 'successFill' : 'warningFill'}
        />
        <Row wrap>
          <Text variant="label">{position}</Text>
          {unapprovedCount > 0 && (
            <Badge label={`${unapprovedCount} to approve`} />
          )}
          {shortCount > 0 && (
            <Badge tone="warning" label={`${shortCount} short`} />
          )}
          {skippedCount > 0 && (
            <Badge tone="danger" label={`${skippedCount} not delivered`} />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}
