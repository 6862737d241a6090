import type { ReactNode } from 'react';
import { Header } from '../design-system';
import { useActiveContext } from '../hooks/useActiveContext';

/** The header of any other tab: its title over the supplier and site. */
export function TabHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  const { membership, site } = useActiveContext();
  const subtitle = [membership.supplier.name, site?.name]
    .filter(Boolean)
    .join(' · ');
  return <Header title={title} subtitle={subtitle} trailing={trailing} />;
}
