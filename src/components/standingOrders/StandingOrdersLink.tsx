import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { Icon, ListRow, RowGroup } from '../../design-system';
import type { OrderSite } from '../ordering/BasketScope';
import { Notices } from '../ordering/Notices';
import { useStandingOrderNotices } from './useStandingOrderNotices';

/** Opens a site's standing orders, and shows what they skipped or left out. */
export function StandingOrdersLink({ site }: { site: OrderSite }): ReactNode {
  const navigation = useNavigation();
  const notices = useStandingOrderNotices(site.siteId);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon icon={CalendarSync} color="brand" />}
          title="Standing orders"
          onPress={() => navigation.navigate('StandingOrders', site)}
        />
      </RowGroup>
      <Notices notices={notices} />
    </>
  );
}
