import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../design-system';

interface SearchToggleProps {
  label: string;
  /** The search text; null while the search field is closed. */
  value: string | null;
  onChange: (text: string | null) => void;
}

/** The header button that opens and closes a search field. */
export function SearchToggle({
  label,
  value,
  onChange,
}: SearchToggleProps): ReactNode {
  return value === null ? (
    <IconButton icon={Search} label={label} onPress={() => onChange('')} />
  ) : (
    <IconButton icon={X} label="Close search" onPress={() => onChange(null)} />
  );
}
