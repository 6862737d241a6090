import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useCreatePriceListMutation } from '../../api/api.generated';
import { Button } from '../../design-system';
import { FIRST_PRICE_LIST_NAME } from '../../domain/prices';
import { ErrorBanner } from '../ErrorBanner';

/** Lets a form that needs a price list create the supplier's first. */
export function FirstPriceListButton({
  onCreated,
}: {
  onCreated?: (priceListId: string) => void;
}): ReactNode {
  const [sendCreation, { error, isLoading, isSuccess }] =
    useCreatePriceListMutation();

  async function createPriceList(): Promise<void> {
    const { data } = await sendCreation({
      createPriceListRequest: { name: FIRST_PRICE_LIST_NAME },
    });
    if (data) {
      onCreated?.(data.id);
    }
  }

  return (
    <>
      <Button
        label={`Create a ${FIRST_PRICE_LIST_NAME} price list`}
        icon={Tags}
        variant="secondary"
        size="small"
        isLoading={isLoading || isSuccess}
        onPress={createPriceList}
      />
      <ErrorBanner error={error} />
    </>
  );
}
