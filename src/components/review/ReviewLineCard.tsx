import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  useIsNarrow,
} from '../../design-system';
import { getBilledQty } from '../../domain/lineAmounts';
import { formatAmount, formatMoney, formatUnitPrice } from '../../domain/money';
import {
  formatCount,
  formatQuantity,
  formatWeight,
  isLooseGoods,
} from '../../domain/quantities';
import { ProductThumbnail } from '../ProductThumbnail';
import { QuantityStepper } from '../QuantityStepper';
import type {
  WeightHandlers,
  WeightInputState,
} from '../weighing/useWeightEntry';
import type { WeightField } from '../weighing/weightFields';
import { WeightInput } from '../weighing/WeightInput';
import { BatchBadge } from './BatchBadge';
import { LineNote } from './LineNote';
import { getQuantityDifference, type ReviewLine } from './reviewLines';

/** Returns "Ordered 2 × 1 kg · £8.00 / kg" or "Ordered 12 bottles · £1.68 each". */
function describeLine(line: ReviewLine): string {
  const quantity =
    line.soldByWeight && !isLooseGoods(line)
      ? `${formatQuantity(line.orderedQty)} × ${formatWeight(line.nominalWeightKg ?? 1)}`
      : formatCount(line.orderedQty, line.unit);
  const origin = line.orderedQty > 0 ? `Ordered ${quantity}` : 'Added';
  const priceSuffix = line.soldByWeight ? '' : ' each';
  return `${origin} · ${formatUnitPrice(line)}${priceSuffix}`;
}

function DifferenceBadge({ line }: { line: ReviewLine }): ReactNode {
  const difference = getQuantityDifference(line);
  if (difference === 0 || line.orderedQty === 0) {
    return null;
  }
  return difference < 0 ? (
    <Badge tone="warning" label={`${formatQuantity(-difference)} short`} />
  ) : (
    <Badge tone="brand" label={`${formatQuantity(difference)} extra`} />
  );
}

function LineHeading({
  line,
  onPress,
}: {
  line: ReviewLine;
  onPress: () => void;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isTotalBelow = isNarrow || isLargeText;
  const total = (
    <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
      {line.isEstimate && (
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {'est. '}
        </Text>
      )}
      {formatMoney(line.lineTotalMinor)}
    </Text>
  );
  return (
    <Touchable
      label={`Options for ${line.name}, ${formatAmount(line.lineTotalMinor, line.isEstimate)}, ${describeLine(line)}`}
      onPress={onPress}
      style={styles.heading}
    >
      {!isLargeText && <ProductThumbnail product={line} />}
      <Column fill style={styles.text}>
        <Row gap="xs" align="flex-start">
          <Text variant="bodyStrong" fill>
            {line.name}
          </Text>
          {!isTotalBelow && total}
          <Icon icon={EllipsisVertical} color="textSecondary" />
        </Row>
        {isTotalBelow && total}
        <Text variant="caption">{describeLine(line)}</Text>
      </Column>
    </Touchable>
  );
}

interface ReviewLineCardProps {
  line: ReviewLine;
  /** The name of the product that this line replaces. */
  replacedName: string | undefined;
  hasSubstitute: boolean;
  field: WeightField | undefined;
  inputState: WeightInputState;
  weightHandlers: WeightHandlers;
  onChangeQuantity: (line: ReviewLine, quantity: number) => void;
  onOpenOptions: (line: ReviewLine) => void;
  onSubstitute: (line: ReviewLine) => void;
}

/** Memoised, so that typing a weight renders one card. */
export const ReviewLineCard = memo(function LineCard({
  line,
  replacedName,
  hasSubstitute,
  field,
  inputState,
  weightHandlers,
  onChangeQuantity,
  onOpenOptions,
  onSubstitute,
}: ReviewLineCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isShort = getQuantityDifference(line) < 0;
  const shortage = (
    <>
      <DifferenceBadge line={line} />
      {isShort && !hasSubstitute && (
        <Button
          label="Substitute"
          accessibilityLabel={`Substitute ${line.name}`}
          variant="link"
          size="small"
          onPress={() => onSubstitute(line)}
        />
      )}
    </>
  );
  return (
    <Card gap="sm" isHighlighted={inputState !== 'idle'} style={styles.card}>
      <LineHeading line={line} onPress={() => onOpenOptions(line)} />
      <LineNote note={line.note} />
      {replacedName !== undefined && (
        <Badge
          tone="purple"
          icon={ArrowLeftRight}
          label={`Instead of ${replacedName}`}
        />
      )}
      <BatchBadge batchReference={line.batchReference} />
      <Row wrap={isLargeText}>
        <QuantityStepper
          product={line}
          value={getBilledQty(line)}
          onChange={quantity => onChangeQuantity(line, quantity)}
        />
        <Row
          wrap={!field}
          gap="none"
          justify="space-between"
          fill={!isLargeText}
          style={isLargeText && styles.fullWidth}
        >
          {field ? (
            <WeightInput
              field={field}
              state={inputState}
              handlers={weightHandlers}
            />
          ) : (
            shortage
          )}
        </Row>
      </Row>
      {field && isShort && (
        <Row wrap justify="space-between">
          {shortage}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginRight: -spacing.sm,
    marginBottom: 2,
  },
  text: { gap: 2 },
  fullWidth: { width: '100%' },
});
