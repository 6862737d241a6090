import { useDebouncedValue } from './useDebouncedValue';

/** Returns the term to send to the server once typing pauses, or at once undefined for blank `text`. */
export function useSearchTerm(text: string): string | undefined {
  const term = text.trim() || undefined;
  const debouncedTerm = useDebouncedValue(term);
  return term && debouncedTerm;
}
