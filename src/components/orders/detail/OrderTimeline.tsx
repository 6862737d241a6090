import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Order } from '../../../api/api.generated';
import {
  Card,
  Column,
  createStylesHook,
  Icon,
  radius,
  Row,
  spacing,
  Text,
} from '../../../design-system';
import { formatInstant } from '../../../domain/dates';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useToday } from '../../../hooks/useSupplierTime';
import { listTimelineSteps, type TimelineStep } from './timelineSteps';

const MARKER_SIZE = 20;

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { supplier } = useActiveContext().membership;
  const today = useToday();
  const steps = listTimelineSteps(order, supplier.name);
  return (
    <Card gap="none" role="list" aria-label="Timeline">
      {steps.map((step, index) => (
        <TimelineRow
          key={index}
          step={step}
          today={today}
          isLast={index === steps.length - 1}
        />
      ))}
    </Card>
  );
}

interface TimelineRowProps {
  step: TimelineStep;
  today: string;
  isLast: boolean;
}

function TimelineRow({
  step: { label, state, occurredAt, actorName, reason },
  today,
  isLast,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const timeText = occurredAt && formatInstant(occurredAt, today);
  const actorText = actorName ? ` by ${actorName}` : '';
  return (
    <Row
      accessible
      role="listitem"
      aria-label={[label + actorText, timeText ?? 'not yet', reason]
        .filter(Boolean)
        .join(', ')}
      align="stretch"
      gap="md"
    >
      <Column>
        <View style={[styles.marker, styles[state]]}>
          {state === 'completed' && (
            <Icon icon={Check} color="card" size={13} />
          )}
          {state === 'failed' && <Icon icon={X} color="card" size={13} />}
        </View>
        {!isLast && (
          <View
            style={[
              styles.connector,
              state === 'completed' && styles.completed,
            ]}
          />
        )}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <Text
          variant={state === 'current' ? 'bodyStrong' : 'bodyMedium'}
          color={state === 'pending' ? 'textSecondary' : 'text'}
        >
          {label}
          {actorText ? <Text variant="caption">{actorText}</Text> : null}
        </Text>
        {reason ? <Text variant="caption">{reason}</Text> : null}
      </Column>
      {timeText ? (
        <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.time}>
          {timeText}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  completed: { backgroundColor: colors.success },
  current: { borderWidth: 6, borderColor: colors.warningFill },
  failed: { backgroundColor: colors.danger },
  pending: { borderWidth: 1.5, borderColor: colors.borderStrong },
  connector: {
    position: 'absolute',
    top: MARKER_SIZE,
    bottom: 0,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.track,
  },
  spaced: { paddingBottom: spacing.lg },
  time: { paddingTop: 1 },
}));
