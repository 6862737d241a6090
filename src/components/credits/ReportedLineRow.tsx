import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProblemReportLine } from '../../api/api.generated';
import { Badge, ListRow, spacing } from '../../design-system';
import { formatCount } from '../../domain/quantities';
import { ProductThumbnail } from '../ProductThumbnail';
import { CreditQuantityRow } from './CreditQuantityRow';
import { REASON_LABELS } from './problemLabels';
import type { ReportResolution } from './useReportResolution';

interface ReportedLineRowProps {
  line: ProblemReportLine;
  resolution: ReportResolution;
}

export function ReportedLineRow({
  line,
  resolution,
}: ReportedLineRowProps): ReactNode {
  return (
    <>
      <ListRow
        leading={<ProductThumbnail product={line} />}
        title={line.name}
        subtitle={`${REASON_LABELS[line.reason]}: ${formatCount(line.reportedQty, line.unit)}`}
      >
        <OutcomeBadge line={line} />
      </ListRow>
      {resolution.canResolve && (
        <View style={styles.controls}>
          <CreditQuantityRow
            line={line}
            quantity={resolution.getQuantity(line)}
            onChange={quantity =>
              resolution.setQuantity(line.productId, quantity)
            }
          />
        </View>
      )}
    </>
  );
}

function OutcomeBadge({
  line: { acceptedQty, reportedQty, unit },
}: {
  line: ProblemReportLine;
}): ReactNode {
  if (acceptedQty === null) {
    return null;
  }
  return acceptedQty === 0 ? (
    <Badge label="Not credited" />
  ) : (
    <Badge
      tone={acceptedQty < reportedQty ? 'warning' : 'success'}
      label={`${formatCount(acceptedQty, unit)} credited`}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
