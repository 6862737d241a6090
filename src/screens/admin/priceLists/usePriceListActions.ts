import { useState } from 'react';
import {
  type PriceList,
  useCreatePriceListMutation,
  useDeletePriceListMutation,
  useRenamePriceListMutation,
} from '../../../api/api.generated';
import { getErrorMessage } from '../../../api/errorMessages';
import { toRequestError } from '../../../api/requestError';
import { type Selection, useDialogs, useToast } from '../../../design-system';
import { useDevice } from '../../../device/DeviceServices';
import { useNamePrompt } from '../../../hooks/useNamePrompt';
import { downloadApiFile } from '../../../store/downloadApiFile';
import { useAppDispatch } from '../../../store/storeHooks';

const IN_USE_MESSAGE =
  'Move this list’s customers, including archived ones, to another list first.';

export interface PriceListActions {
  errorMessage: string | undefined;
  clearError: () => void;
  renameList: (priceList: PriceList) => void;
  copyList: (priceList: PriceList) => void;
  exportList: (priceList: PriceList) => Promise<void>;
  deleteList: (priceList: PriceList) => Promise<void>;
}

export function usePriceListActions(
  selectId: Selection['selectId'],
): PriceListActions {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const showToast = useToast();
  const promptForName = useNamePrompt();
  const { files } = useDevice();
  const [createPriceList] = useCreatePriceListMutation();
  const [renamePriceList] = useRenamePriceListMutation();
  const [deletePriceList] = useDeletePriceListMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    const isInUse = toRequestError(error).code === 'RESOURCE_IN_USE';
    setErrorMessage(isInUse ? IN_USE_MESSAGE : getErrorMessage(error));
  }

  function renameList({ id, name: initialText }: PriceList): void {
    promptForName({
      title: 'Rename price list',
      label: 'Price list name',
      initialText,
      submitLabel: 'Save name',
      saveName: name =>
        renamePriceList({ id, renamePriceListRequest: { name } }).unwrap(),
    });
  }

  function copyList(priceList: PriceList): void {
    promptForName({
      title: 'Copy price list',
      message: 'The copy has the same prices and no customers.',
      label: 'Price list name',
      initialText: `${priceList.name} copy`,
      submitLabel: 'Create copy',
      async saveName(name) {
        const copy = await createPriceList({
          createPriceListRequest: { name, copyFromId: priceList.id },
        }).unwrap();
        await selectId(copy.id);
      },
    });
  }

  async function exportList({ id, name }: PriceList): Promise<void> {
    const result = await dispatch(
      downloadApiFile({
        path: `/price-lists/${id}/export`,
        fileName: `${name} prices.csv`,
        mimeType: 'text/csv',
      }),
    );
    if (result.error) {
      showError(result.error);
    } else {
      await files.shareFile(result.file).catch(showError);
    }
  }

  async function deleteList({
    id,
    name,
    customerCount,
  }: PriceList): Promise<void> {
    if (customerCount > 0) {
      setErrorMessage(IN_USE_MESSAGE);
      return;
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${name}?`,
      message:
        'Its prices are deleted with it. Orders already placed keep their prices.',
      confirmLabel: 'Delete price list',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deletePriceList({ id });
    if (error) {
      showError(error);
    } else {
      showToast('Price list deleted');
      await selectId(null);
    }
  }

  return {
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    renameList,
    copyList,
    exportList,
    deleteList,
  };
}
