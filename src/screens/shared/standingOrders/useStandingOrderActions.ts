import { useState } from 'react';
import {
  type StandingOrder,
  useEndStandingOrderMutation,
  useResumeStandingOrderMutation,
} from '../../../api/api.generated';
import { useDialogs, useToast } from '../../../design-system';
import { useToday } from '../../../hooks/useSupplierTime';
import { describePlacedOrders } from './standingOrderStatus';

interface StandingOrderActions {
  resumeStandingOrder: () => Promise<void>;
  isResuming: boolean;
  endStandingOrder: () => Promise<void>;
  isEnding: boolean;
  error: unknown;
}

export function useStandingOrderActions(
  standingOrder: StandingOrder,
  onEnded: () => void,
): StandingOrderActions {
  const { id } = standingOrder;
  const today = useToday();
  const dialogs = useDialogs();
  const showToast = useToast();
  const [sendResume, { isLoading: isResuming }] =
    useResumeStandingOrderMutation();
  const [sendEnd, { isLoading: isEnding }] = useEndStandingOrderMutation();
  const [error, setError] = useState<unknown>();

  async function resumeStandingOrder(): Promise<void> {
    const result = await sendResume({ id });
    setError(result.error);
    if (!result.error) {
      showToast('Standing order resumed');
    }
  }

  async function endStandingOrder(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'End this standing order?',
      message: `It will place no more orders. ${describePlacedOrders(standingOrder, today)}`,
      confirmLabel: 'End it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await sendEnd({ id });
    setError(result.error);
    if (!result.error) {
      showToast('Standing order ended');
      onEnded();
    }
  }

  return { resumeStandingOrder, isResuming, endStandingOrder, isEnding, error };
}
