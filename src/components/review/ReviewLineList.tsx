import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useCallback, useState } from 'react';
import type { CatalogueProduct } from '../../api/api.generated';
import {
  Banner,
  Button,
  Card,
  Row,
  useStableCallback,
  useToast,
  ValueRow,
} from '../../design-system';
import { sumLineAmounts } from '../../domain/lineAmounts';
import { formatAmount } from '../../domain/money';
import { QueryList } from '../QueryList';
import { AddProductDialog } from './AddProductDialog';
import { LineOptionsSheet } from './LineOptionsSheet';
import { ReviewLineCard } from './ReviewLineCard';
import type { ReviewLine } from './reviewLines';
import type { OrderReviewState } from './useOrderReview';

function VatSummary({ lines }: { lines: ReviewLine[] }): ReactNode {
  const { netMinor, vatMinor, isEstimate } = sumLineAmounts(lines);
  return (
    vatMinor > 0 && (
      <Card gap="sm">
        <ValueRow label="Subtotal" value={formatAmount(netMinor, isEstimate)} />
        <ValueRow label="VAT" value={formatAmount(vatMinor, isEstimate)} />
      </Card>
    )
  );
}

interface ReviewLineListProps {
  review: OrderReviewState;
  notice: ReactNode;
}

export function ReviewLineList({
  review,
  notice,
}: ReviewLineListProps): ReactNode {
  const showToast = useToast();
  const [optionsLine, setOptionsLine] = useState<ReviewLine>();
  const [addition, setAddition] = useState<{ replacedLine?: ReviewLine }>();
  const { order, draft } = review;
  const { lines, weights } = draft;

  const setQuantity = useStableCallback(draft.setQuantity);
  const chooseSubstitute = useCallback(
    (replacedLine: ReviewLine) => setAddition({ replacedLine }),
    [],
  );
  const openOptions = useCallback((line: ReviewLine) => {
    setOptionsLine(line);
  }, []);

  function addProduct(product: CatalogueProduct): void {
    if (addition?.replacedLine) {
      draft.substituteProduct(addition.replacedLine, product);
    } else {
      draft.addProduct(product);
    }
    showToast(`${product.name} added`);
  }

  const header = (notice || order?.note) && (
    <>
      {notice}
      {order?.note ? (
        <Banner icon={MessageSquareText} message={`“${order.note}”`} />
      ) : null}
    </>
  );
  const footer = order && (
    <>
      <VatSummary lines={lines} />
      <Row>
        <Button
          label="Add product"
          icon={Plus}
          variant="secondary"
          size="small"
          fill
          onPress={() => setAddition({})}
        />
        <Button
          label="Details"
          accessibilityLabel="Order details"
          icon={ReceiptText}
          variant="secondary"
          size="small"
          fill
          onPress={review.openDetails}
        />
      </Row>
      <Button
        label="Cancel order"
        variant="dangerLink"
        size="small"
        onPress={review.cancelOrder}
      />
    </>
  );

  return (
    <>
      <QueryList
        ref={weights.listRef}
        query={review.query}
        items={order && lines}
        variant="cards"
        getKey={line => line.productId}
        renderItem={line => (
          <ReviewLineCard
            line={line}
            replacedName={
              lines.find(other => other.productId === line.substitutesProductId)
                ?.name
            }
            hasSubstitute={lines.some(
              other => other.substitutesProductId === line.productId,
            )}
            field={weights.fieldById.get(line.productId)}
            inputState={weights.getInputState(line.productId)}
            weightHandlers={weights.handlers}
            onChangeQuantity={setQuantity}
            onOpenOptions={openOptions}
            onSubstitute={chooseSubstitute}
          />
        )}
        header={header}
        footer={footer}
      />
      {optionsLine && (
        <LineOptionsSheet
          line={optionsLine}
          draft={draft}
          onSubstitute={() => chooseSubstitute(optionsLine)}
          onClose={() => setOptionsLine(undefined)}
        />
      )}
      {order && addition && (
        <AddProductDialog
          customerId={order.customerId}
          replacedLine={addition.replacedLine}
          onSelect={addProduct}
          onClose={() => setAddition(undefined)}
        />
      )}
    </>
  );
}
