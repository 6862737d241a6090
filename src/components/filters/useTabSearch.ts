import { useState } from 'react';
import { useSearchTerm } from '../../hooks/useSearchTerm';

export interface TabSearch {
  /** Null while the search field is closed. */
  text: string | null;
  setText: (text: string | null) => void;
  /** The debounced text to send to the server; undefined when it is blank. */
  term: string | undefined;
}

export function useTabSearch(): TabSearch {
  const [text, setText] = useState<string | null>(null);
  const term = useSearchTerm(text ?? '');
  return { text, setText, term };
}
