import { useState } from 'react';
import type { DriverLine } from '../../api/api.generated';
import type { Completion } from '../../store/deliveryQueue/pendingDelivery';

export type DeliveryProof = Pick<Completion, 'recipientName' | 'signaturePath'>;
type DeliveryDetails = Omit<Completion, 'lines'>;

interface DeliveryDraft {
  completion: Completion;
  isDirty: boolean;
  setQuantity: (lineId: string, quantity: number) => void;
  updateDetails: (changes: Partial<DeliveryDetails>) => void;
}

/** Holds only what the user changed, so a refetch of `lines` overwrites nothing. */
export function useDeliveryDraft(lines: DriverLine[]): DeliveryDraft {
  const [quantities, setQuantities] = useState<Partial<Record<string, number>>>(
    {},
  );
  const [details, setDetails] = useState<DeliveryDetails>({
    comment: '',
    recipientName: '',
    signaturePath: null,
  });
  const recordedLines = lines.map(({ id, name, unit, approvedQty }) => ({
    lineId: id,
    name,
    unit,
    approvedQty,
    deliveredQty: Math.min(quantities[id] ?? approvedQty, approvedQty),
  }));
  return {
    completion: { ...details, lines: recordedLines },
    isDirty:
      Object.values(details).some(Boolean) ||
      recordedLines.some(line => line.deliveredQty < line.approvedQty),
    setQuantity: (lineId, quantity) =>
      setQuantities(current => ({ ...current, [lineId]: quantity })),
    updateDetails: changes =>
      setDetails(current => ({ ...current, ...changes })),
  };
}
