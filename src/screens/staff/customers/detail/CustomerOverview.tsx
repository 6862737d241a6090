import Archive from 'lucide-react-native/icons/archive';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import type { Customer } from '../../../../api/api.generated';
import {
  Banner,
  Column,
  Row,
  SummaryCard,
  Text,
} from '../../../../design-system';
import { formatDate } from '../../../../domain/dates';
import { formatCount } from '../../../../domain/quantities';
import { useToday } from '../../../../hooks/useSupplierTime';

export function CustomerOverview({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const today = useToday();
  const { archived, onHold, orderCount, lastDeliveryDate, notes } = customer;
  return (
    <>
      {archived && (
        <Banner
          icon={Archive}
          message="Archived. Nobody can order for this customer."
        />
      )}
      {onHold && !archived && (
        <Banner
          icon={CirclePause}
          message="On hold. No orders can be placed until you lift the hold in Trading terms."
        />
      )}
      <SummaryCard>
        <Row wrap justify="space-between" align="flex-start">
          <Column>
            <Text variant="labelMedium" color="onGradientSecondary">
              {formatCount(customer.siteCount, 'delivery site')}
            </Text>
            <Text
              variant="display"
              color="onGradient"
              maxFontSizeMultiplier={1.3}
            >
              {orderCount === 0
                ? 'No orders yet'
                : formatCount(orderCount, 'order')}
            </Text>
          </Column>
          {lastDeliveryDate ? (
            <Column align="flex-end" gap="xs">
              <Text variant="labelMedium" color="onGradientSecondary">
                Last delivery
              </Text>
              <Text variant="title" color="gold" maxFontSizeMultiplier={1.3}>
                {formatDate(lastDeliveryDate, today)}
              </Text>
            </Column>
          ) : null}
        </Row>
      </SummaryCard>
      {notes ? <Banner tone="brand" icon={StickyNote} message={notes} /> : null}
    </>
  );
}
