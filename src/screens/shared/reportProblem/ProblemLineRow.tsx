import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CreditableLine, ProblemReason } from '../../../api/api.generated';
import { CreditQuantityRow } from '../../../components/credits/CreditQuantityRow';
import { REASON_LABELS } from '../../../components/credits/problemLabels';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import {
  ChoiceRow,
  Column,
  ListRow,
  SegmentedControl,
} from '../../../design-system';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import type { LineProblem } from './useProblemForm';

const REASON_OPTIONS = Object.entries(REASON_LABELS).map(([value, label]) => ({
  value: value as ProblemReason,
  label,
}));

interface ProblemLineRowProps {
  line: CreditableLine;
  problem: LineProblem;
  onChange: (problem: LineProblem) => void;
}

export function ProblemLineRow({
  line,
  problem,
  onChange,
}: ProblemLineRowProps): ReactNode {
  const isChecked = problem.reportedQty > 0;
  const setQuantity = (reportedQty: number): void =>
    onChange({ ...problem, reportedQty });
  const rowProps = {
    leading: <ProductThumbnail product={line} />,
    title: line.name,
    subtitle: describeBalance(line),
  };
  if (line.availableQty === 0 && !isChecked) {
    return <ListRow {...rowProps} titleColor="textSecondary" />;
  }
  return (
    <>
      <ChoiceRow
        {...rowProps}
        role="checkbox"
        isChecked={isChecked}
        onPress={() =>
          setQuantity(isChecked ? 0 : Math.min(1, line.availableQty))
        }
      />
      {isChecked && (
        <Column gap="md" style={styles.controls}>
          <SegmentedControl
            label={`Problem with ${line.name}`}
            options={REASON_OPTIONS}
            value={problem.reason}
            onChange={reason => onChange({ ...problem, reason })}
          />
          <CreditQuantityRow
            line={line}
            quantity={problem.reportedQty}
            onChange={setQuantity}
          />
        </Column>
      )}
    </>
  );
}

/** Returns "12 bottles invoiced · 1 credited · 2 reported". */
function describeBalance({
  invoicedQty,
  creditedQty,
  pendingQty,
  unit,
}: CreditableLine): string {
  return [
    `${formatCount(invoicedQty, unit)} invoiced`,
    creditedQty > 0 && `${formatQuantity(creditedQty)}\u00a0credited`,
    pendingQty > 0 && `${formatQuantity(pendingQty)}\u00a0reported`,
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 14, paddingBottom: 14 },
});
