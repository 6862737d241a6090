import { useWindowHeightClass } from './useWindowHeightClass';

/** True on a phone in landscape, where bars, summaries and dialogs are compact. */
export function useIsShort(): boolean {
  return useWindowHeightClass() === 'short';
}
