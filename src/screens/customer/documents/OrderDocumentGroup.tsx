import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DocumentSummary } from '../../../api/api.generated';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { Button, Row, RowGroup, spacing, Text } from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';

interface OrderDocumentGroupProps {
  /** At least one document, all of one order. */
  documents: DocumentSummary[];
  selectedId: string | null;
  onSelect: (document: DocumentSummary) => void;
}

export function OrderDocumentGroup({
  documents,
  selectedId,
  onSelect,
}: OrderDocumentGroupProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [{ orderId, orderNumber, deliveryDate }] = documents;
  return (
    <RowGroup>
      <Row style={styles.heading}>
        <Text role="heading" variant="heading" fill>
          {formatRelativeDate(deliveryDate, today)}
        </Text>
        <Button
          label={`Order ${orderNumber}`}
          accessibilityLabel={`Open order ${orderNumber}`}
          variant="link"
          size="small"
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      </Row>
      {documents.map(document => (
        <DocumentRow
          key={document.id}
          document={document}
          isDateHidden
          isSelected={document.id === selectedId}
          onPress={() => onSelect(document)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.lg, paddingRight: 10, paddingVertical: 2 },
});
