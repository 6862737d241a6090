import type { ReactNode } from 'react';
import {
  Badge,
  Column,
  Row,
  Text,
  useIsLargeText,
  ValueRow,
} from '../../design-system';
import { formatCount } from '../../domain/quantities';
import type {
  Completion,
  RecordedLine,
} from '../../store/deliveryQueue/pendingDelivery';
import { LineNote } from '../review/LineNote';
import { SignatureView } from '../signature/SignatureView';
import { describeShortage } from './describeStops';

function RecordedLineRow({ line }: { line: RecordedLine }): ReactNode {
  const isStacked = useIsLargeText();
  const quantity = (
    <Text variant="bodyStrong">
      {formatCount(line.deliveredQty, line.unit)}
    </Text>
  );
  return (
    <Row accessible align="flex-start" gap="md">
      <Column fill gap="xs">
        <Text>{line.name}</Text>
        {isStacked && quantity}
        {line.deliveredQty < line.approvedQty && (
          <Badge tone="warning" label={describeShortage(line)} />
        )}
        {line.deliveredQty > line.approvedQty && (
          <Badge
            tone="danger"
            label={`${formatCount(line.approvedQty, line.unit)} on the order`}
          />
        )}
      </Column>
      {!isStacked && quantity}
    </Row>
  );
}

/** What was recorded at a stop, as rows for a Card or a Sheet. */
export function DeliveryRecord({
  record,
}: {
  record: Partial<Completion>;
}): ReactNode {
  const { lines = [], comment = '', recipientName, signaturePath } = record;
  return (
    <>
      {lines.map(line => (
        <RecordedLineRow key={line.lineId} line={line} />
      ))}
      <LineNote note={comment} />
      {recipientName ? (
        <ValueRow label="Received by" value={recipientName} />
      ) : null}
      {signaturePath ? <SignatureView path={signaturePath} /> : null}
    </>
  );
}
