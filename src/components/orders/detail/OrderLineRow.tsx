import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { OrderLine } from '../../../api/api.generated';
import { Badge, StackableRow, Text, useIsNarrow } from '../../../design-system';
import { formatMoney } from '../../../domain/money';
import { ProductThumbnail } from '../../ProductThumbnail';
import { BatchBadge } from '../../review/BatchBadge';
import { describeCharge, listQuantityChanges } from './lineText';

interface OrderLineRowProps {
  line: OrderLine;
  allLines: OrderLine[];
}

export function OrderLineRow({ line, allLines }: OrderLineRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <StackableRow
      leading={!isNarrow && <ProductThumbnail product={line} />}
      title={line.name}
      subtitle={describeCharge(line)}
      trailing={
        <>
          {line.isEstimate && <Text variant="caption">est.</Text>}
          <Text variant="label">{formatMoney(line.lineTotalMinor)}</Text>
        </>
      }
    >
      {line.note ? <Text variant="caption">{`“${line.note}”`}</Text> : null}
      {listQuantityChanges(line).map(({ label, isShort }) => (
        <Badge
          key={label}
          tone={isShort ? 'warning' : 'neutral'}
          label={label}
        />
      ))}
      {line.isEstimate && (
        <Badge icon={Scale} label="charged on actual weight" />
      )}
      <OriginBadge line={line} allLines={allLines} />
      <BatchBadge batchReference={line.batchReference} />
    </StackableRow>
  );
}

/** Marks a line that staff substituted or added. */
function OriginBadge({ line, allLines }: OrderLineRowProps): ReactNode {
  const replacedLine = allLines.find(
    ({ productId }) => productId === line.substitutesProductId,
  );
  if (replacedLine) {
    return (
      <Badge
        tone="purple"
        icon={ArrowLeftRight}
        label={`Instead of ${replacedLine.name}`}
      />
    );
  }
  return (
    line.orderedQty === 0 && (
      <Badge tone="purple" label="Added by the supplier" />
    )
  );
}
