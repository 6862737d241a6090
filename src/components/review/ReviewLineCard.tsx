import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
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
} from '../../design-system';
import { getBilledQty } from '../../domain/lineAmounts';
import { formatMoney, formatUnitPrice } from '../../domain/money';
import {
  formatCount,
  formatQuantity,
  formatWeight,
  isLooseGoods,
} from '../../domain/quantities';
import { ProductThumbnail } from '../ProductThumbnail';
import { QuantityStepper } from '../QuantityStepper';
import { WeightInput } from '../weighing/WeightInput';
import { BatchBadge } from './BatchBadge';
import { LineNote } from './LineNote';
import { getQuantityDifference, type ReviewLine } from './reviewLines';
import type { ReviewDraft } from './useReviewDraft';

/** Returns "Ordered 2 × 1 kg · £8.00 / kg" or "Ordered 12 bottles · £1.68". */
function describeLine(line: ReviewLine): string {
  const quantity =
    line.soldByWeight && !isLooseGoods(line)
      ? `${formatQuantity(line.orderedQty)} × ${formatWeight(line.nominalWeightKg ?? 1)}`
      : formatCount(line.orderedQty, line.unit);
  const origin = line.orderedQty > 0 ? `Ordered ${quantity}` : 'Added';
  return `${origin} · ${formatUnitPrice(line)}`;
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
  const total = formatMoney(line.lineTotalMinor);
  return (
    <Touchable
      label={`Options for ${line.name}`}
      accessibilityValue={{ text: `${describeLine(line)}, ${total}` }}
      onPress={onPress}
      style={styles.heading}
    >
      <ProductThumbnail product={line} />
      <Column fill style={styles.text}>
        <Row gap="xs" align="flex-start">
          <Text variant="bodyStrong" fill>
            {line.name}
          </Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {line.isEstimate && <Text variant="caption">est. </Text>}
            {total}
          </Text>
          <Icon icon={EllipsisVertical} color="textSecondary" />
        </Row>
        <Text variant="caption">{describeLine(line)}</Text>
      </Column>
    </Touchable>
  );
}

interface ReviewLineCardProps {
  line: ReviewLine;
  draft: ReviewDraft;
  onOpenOptions: () => void;
  onSubstitute: () => void;
}

export function ReviewLineCard({
  line,
  draft,
  onOpenOptions,
  onSubstitute,
}: ReviewLineCardProps): ReactNode {
  const field = draft.weights.fieldById.get(line.productId);
  const isShort = getQuantityDifference(line) < 0;
  const replacedLine = draft.lines.find(
    ({ productId }) => productId === line.substitutesProductId,
  );
  const hasSubstitute = draft.lines.some(
    ({ substitutesProductId }) => substitutesProductId === line.productId,
  );
  const shortage = (
    <>
      <DifferenceBadge line={line} />
      {isShort && !hasSubstitute && (
        <Button
          label="Substitute"
          accessibilityLabel={`Substitute ${line.name}`}
          variant="link"
          size="small"
          onPress={onSubstitute}
        />
      )}
    </>
  );
  return (
    <Card
      gap="sm"
      isHighlighted={field && field.id === draft.weights.activeId}
      style={styles.card}
    >
      <LineHeading line={line} onPress={onOpenOptions} />
      <LineNote note={line.note} />
      {replacedLine && (
        <Badge
          tone="purple"
          icon={ArrowLeftRight}
          label={`Instead of ${replacedLine.name}`}
        />
      )}
      <BatchBadge batchReference={line.batchReference} />
      <Row>
        <QuantityStepper
          product={line}
          value={getBilledQty(line)}
          onChange={quantity => draft.setQuantity(line, quantity)}
        />
        {field ? (
          <WeightInput field={field} entry={draft.weights} />
        ) : (
          <Row fill wrap gap="none" justify="space-between">
            {shortage}
          </Row>
        )}
      </Row>
      {field && isShort && <Row justify="space-between">{shortage}</Row>}
    </Card>
  );
}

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
});
