import type { ReactNode } from 'react';
import type { CustomerSummary } from '../../../api/api.generated';
import { Avatar, Badge, ListRow, type Tone } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';

interface CustomerRowProps {
  customer: CustomerSummary;
  isSelected: boolean;
  onPress: () => void;
}

function getStatusBadge({
  archived,
  onHold,
}: CustomerSummary): { label: string; tone: Tone } | undefined {
  if (archived) {
    return { label: 'Archived', tone: 'neutral' };
  }
  return onHold ? { label: 'On hold', tone: 'warning' } : undefined;
}

export function CustomerRow({
  customer,
  ...rowProps
}: CustomerRowProps): ReactNode {
  const badge = getStatusBadge(customer);
  const subtitle = `${formatCount(customer.siteCount, 'site')} · ${customer.priceListName}`;
  return (
    <ListRow
      leading={<Avatar name={customer.name} size={44} />}
      title={customer.name}
      subtitle={subtitle}
      accessibilityDetails={[badge?.label]}
      trailing={badge && <Badge {...badge} />}
      {...rowProps}
    />
  );
}
