import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import type { RunStop } from '../../../../api/api.generated';
import {
  describeOutcome,
  describeShortage,
} from '../../../../components/runs/describeStops';
import { StopMarker } from '../../../../components/runs/StopMarker';
import {
  Badge,
  Card,
  Column,
  Icon,
  ListRow,
  spacing,
  Text,
  useIsLargeText,
} from '../../../../design-system';
import { formatDestination } from '../../../../domain/orderNames';
import { isAwaitingApproval } from '../runProgress';

interface RunStopCardProps {
  stop: RunStop;
  number: number;
  onPress: () => void;
}

function describeShortLine(line: RunStop['shortages'][number]): string {
  return `${line.name}: ${describeShortage(line)}`;
}

export function RunStopCard({
  stop,
  number,
  onPress,
}: RunStopCardProps): ReactNode {
  const { order, status, shortages, comment } = stop;
  const isLargeText = useIsLargeText();
  const title = formatDestination(order);
  const subtitle = `${describeOutcome(stop) ?? order.postcode} · Order ${order.number}`;
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <Column fill>
        <ListRow
          leading={
            !isLargeText && <StopMarker status={status} number={number} />
          }
          title={isLargeText ? `${number}. ${title}` : title}
          subtitle={subtitle}
          accessibilityLabel={[
            `Stop ${number}`,
            title,
            subtitle,
            isAwaitingApproval(order) && 'Waiting for approval',
            ...shortages.map(describeShortLine),
            comment,
          ]
            .filter(Boolean)
            .join(', ')}
          trailing={false}
          onPress={onPress}
        >
          {isAwaitingApproval(order) && <Badge label="Waiting for approval" />}
          {shortages.map(line => (
            <Badge
              key={line.lineId}
              tone="warning"
              label={describeShortLine(line)}
            />
          ))}
          {comment ? (
            <Text
              variant="caption"
              color="text"
              numberOfLines={2}
            >{`“${comment}”`}</Text>
          ) : null}
        </ListRow>
      </Column>
      {status === 'pending' && (
        <Sortable.Handle style={styles.handle}>
          <Icon icon={GripVertical} color="textSecondary" />
        </Sortable.Handle>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', overflow: 'hidden' },
  handle: {
    width: spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
