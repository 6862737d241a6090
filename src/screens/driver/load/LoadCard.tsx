import type { ReactNode } from 'react';
import type { DriverLine } from '../../../api/api.generated';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { StopMarker } from '../../../components/runs/StopMarker';
import {
  Badge,
  Column,
  createStylesHook,
  ListRow,
  RowGroup,
  StackableRow,
  Text,
} from '../../../design-system';
import {
  formatQuantity,
  formatWeight,
  inflectNoun,
  isLooseGoods,
} from '../../../domain/quantities';
import type { TrackedStop } from '../../../store/deliveryQueue/trackedRuns';

function LoadLineRow({ line }: { line: DriverLine }): ReactNode {
  const { name, packSize, unit, approvedQty, actualWeightKg } = line;
  const weight =
    actualWeightKg &&
    !isLooseGoods(line) &&
    `${formatWeight(actualWeightKg)} in total`;
  return (
    <Column accessible>
      <StackableRow
        leading={<ProductThumbnail product={line} size={36} />}
        title={name}
        subtitle={[packSize, weight].filter(Boolean).join(' · ')}
        trailing={
          <>
            <Text variant="heading">{formatQuantity(approvedQty)}</Text>
            <Text variant="caption">{inflectNoun(unit, approvedQty)}</Text>
          </>
        }
      />
    </Column>
  );
}

export function LoadCard({ stop }: { stop: TrackedStop }): ReactNode {
  return (
    <RowGroup>
      <Column style={useStyles().heading}>
        <ListRow
          leading={<StopMarker status={stop.status} number={stop.number} />}
          title={stop.title}
          titleColor="brand"
          subtitle={`Stop ${stop.number} · Order ${stop.orderNumber}`}
        >
          {stop.status === 'skipped' && (
            <Badge tone="danger" label="Not delivered" />
          )}
          {stop.status === 'pending' && !stop.isApproved && (
            <Badge tone="warning" label="Waiting for approval" />
          )}
        </ListRow>
      </Column>
      {stop.lines.map(line => (
        <LoadLineRow key={line.id} line={line} />
      ))}
    </RowGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: { backgroundColor: colors.brandTint },
}));
