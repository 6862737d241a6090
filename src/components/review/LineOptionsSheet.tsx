import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PackageX from 'lucide-react-native/icons/package-x';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import {
  IconTile,
  ListRow,
  RowGroup,
  Sheet,
  useDialogs,
} from '../../design-system';
import { getBilledQty } from '../../domain/lineAmounts';
import { formatCount } from '../../domain/quantities';
import { BATCH_REFERENCE_FIELD } from './BatchBadge';
import { getQuantityDifference, type ReviewLine } from './reviewLines';
import type { ReviewDraft } from './useReviewDraft';

interface LineOptionsSheetProps {
  line: ReviewLine;
  draft: ReviewDraft;
  onSubstitute: () => void;
  onClose: () => void;
}

export function LineOptionsSheet({
  line,
  draft,
  onSubstitute,
  onClose,
}: LineOptionsSheetProps): ReactNode {
  const dialogs = useDialogs();
  const isOrdered = line.orderedQty > 0;

  function editBatchReference(): void {
    onClose();
    dialogs.showPrompt({
      title: line.name,
      field: BATCH_REFERENCE_FIELD,
      initialText: line.batchReference,
      submitLabel: 'Done',
      onSubmit: text => draft.setBatchReference(line, text),
    });
  }

  function chooseSubstitute(): void {
    onClose();
    onSubstitute();
  }

  function setQuantity(quantity: number): void {
    onClose();
    draft.setQuantity(line, quantity);
  }

  return (
    <Sheet title={line.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Tag} />}
          title="Batch reference"
          subtitle={line.batchReference || 'Printed on the delivery note'}
          onPress={editBatchReference}
        />
        {isOrdered && (
          <ListRow
            leading={<IconTile icon={ArrowLeftRight} tone="purple" />}
            title="Substitute"
            subtitle="Send another product instead"
            onPress={chooseSubstitute}
          />
        )}
        {isOrdered && getQuantityDifference(line) !== 0 && (
          <ListRow
            leading={<IconTile icon={Undo2} tone="green" />}
            title="Send as ordered"
            subtitle={formatCount(line.orderedQty, line.unit)}
            onPress={() => setQuantity(line.orderedQty)}
          />
        )}
        {getBilledQty(line) > 0 && (
          <ListRow
            leading={<IconTile icon={PackageX} tone="danger" />}
            title={isOrdered ? 'Out of stock' : 'Remove'}
            subtitle="Set the quantity to 0"
            onPress={() => setQuantity(0)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
