import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { PriceList } from '../../../api/api.generated';
import {
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Sheet,
} from '../../../design-system';
import type { PriceListActions } from './usePriceListActions';

interface PriceListMenuProps {
  priceList: PriceList;
  actions: PriceListActions;
  /** The actions use the saved prices, so they wait until changes are saved or discarded. */
  hasUnsavedChanges: boolean;
}

export function PriceListMenu({
  priceList,
  actions,
  hasUnsavedChanges,
}: PriceListMenuProps): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    actions.clearError();
    setIsOpen(true);
  }

  function runAction(action: (target: PriceList) => unknown): void {
    setIsOpen(false);
    action(priceList);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Price list options"
        disabled={hasUnsavedChanges}
        onPress={openMenu}
      />
      {isOpen && (
        <Sheet title={priceList.name} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ListRow
              title="Rename"
              leading={<IconTile icon={Pencil} />}
              onPress={() => runAction(actions.renameList)}
            />
            <ListRow
              title="Make a copy"
              leading={<IconTile icon={Copy} />}
              onPress={() => runAction(actions.copyList)}
            />
            <ListRow
              title="Export as CSV"
              subtitle="Edit it in Excel, then import it"
              leading={<IconTile icon={Share} tone="green" />}
              onPress={() => runAction(actions.exportList)}
            />
            <ListRow
              title="Import prices"
              subtitle="From a CSV or Excel file"
              leading={<IconTile icon={FileUp} tone="green" />}
              onPress={() =>
                runAction(() =>
                  navigation.navigate('Import', {
                    kind: 'products',
                    priceListName: priceList.name,
                  }),
                )
              }
            />
            <ListRow
              title="Delete"
              titleColor="danger"
              leading={<IconTile icon={Trash} tone="danger" />}
              onPress={() => runAction(actions.deleteList)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
