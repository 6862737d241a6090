import type { ReactNode } from 'react';
import type { Order, OrderDocument } from '../../../api/api.generated';
import {
  Card,
  Column,
  Divider,
  RowGroup,
  SectionTitle,
  Text,
  ValueRow,
} from '../../../design-system';
import { formatAmount } from '../../../domain/money';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { ContactRow, PHONE } from '../../contacts/ContactRow';
import { DocumentRow } from '../../documents/DocumentRow';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { SignatureView } from '../../signature/SignatureView';
import { formatOrderTotal } from '../OrderSummaryRow';

/** Offers a customer a call to the supplier, who alone can change a closed order. */
export function SupplierContact(): ReactNode {
  const { role, supplier } = useActiveContext().membership;
  if (role !== 'customer' || supplier.contactPhone === '') {
    return null;
  }
  return (
    <RowGroup>
      <ContactRow
        kind={PHONE}
        name={supplier.name}
        address={supplier.contactPhone}
      />
    </RowGroup>
  );
}

export function OrderTotals({ order }: { order: Order }): ReactNode {
  const { netMinor, vatMinor, isEstimate } = order;
  return (
    <Column padding="lg" gap="xs">
      {vatMinor > 0 && (
        <>
          <ValueRow
            label="Subtotal"
            value={formatAmount(netMinor, isEstimate)}
          />
          <ValueRow label="VAT" value={formatAmount(vatMinor, isEstimate)} />
        </>
      )}
      <ValueRow label="Total" value={formatOrderTotal(order)} isTotal />
    </Column>
  );
}

export function DeliveryDetails({ order }: { order: Order }): ReactNode {
  const { siteName, poReference, note, lastDeliveryAttempt: attempt } = order;
  return (
    <>
      <SectionTitle title="Delivery" />
      <Card gap="sm">
        <ValueRow label="Site" value={siteName} />
        {poReference ? (
          <ValueRow label="PO reference" value={poReference} />
        ) : null}
        {attempt?.recipientName ? (
          <ValueRow label="Received by" value={attempt.recipientName} />
        ) : null}
        {attempt?.signaturePath ? (
          <SignatureView path={attempt.signaturePath} />
        ) : null}
        {note ? (
          <>
            <Divider />
            <Column gap="xs">
              <Text color="textSecondary">Order note</Text>
              <Text variant="bodyMedium">{note}</Text>
            </Column>
          </>
        ) : null}
      </Card>
    </>
  );
}

export function OrderDocuments({
  documents,
}: {
  documents: OrderDocument[];
}): ReactNode {
  const openDocument = useOpenDocument();
  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Documents" />
      <RowGroup>
        {documents.map(document => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => openDocument(document)}
          />
        ))}
      </RowGroup>
    </>
  );
}
