import { useState } from 'react';
import { useRepeatOrder } from '../ordering/useRepeatOrder';

interface TrackedRepeat {
  repeatOrder: (orderId: string) => Promise<void>;
  /** The order whose Repeat button shows a spinner. */
  repeatingOrderId: string | undefined;
}

export function useTrackedRepeat(): TrackedRepeat {
  const copyOrderToBasket = useRepeatOrder();
  const [repeatingOrderId, setRepeatingOrderId] = useState<string>();

  function repeatOrder(orderId: string): Promise<void> {
    setRepeatingOrderId(orderId);
    return copyOrderToBasket(orderId).finally(() =>
      setRepeatingOrderId(undefined),
    );
  }

  return { repeatOrder, repeatingOrderId };
}
