import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { DeliveryRecord } from '../../../components/runs/DeliveryRecord';
import { StopOutcomeHeading } from '../../../components/runs/StopOutcomeHeading';
import {
  Banner,
  Card,
  Divider,
  Screen,
  ScreenScroll,
} from '../../../design-system';
import type { TrackedStop } from '../../../store/deliveryQueue/trackedRuns';
import { SiteCard } from './SiteCard';
import { SyncBanners } from './SyncBanners';

export function RecordedStop({
  header,
  stop,
}: {
  header: ReactNode;
  stop: TrackedStop;
}): ReactNode {
  return (
    <Screen header={header} isHeaderAlwaysPinned>
      <ScreenScroll>
        {stop.syncStatus === 'rejected' && <SyncBanners />}
        {stop.syncStatus === 'conflict' && (
          <Banner
            icon={Info}
            tone="brand"
            message="This order changed before your record arrived. The office has your record and will settle it."
          />
        )}
        {stop.status !== 'pending' && (
          <Card>
            <StopOutcomeHeading
              stop={stop}
              shortLineCount={stop.shortLineCount}
            />
            <Divider />
            <DeliveryRecord record={{ ...stop, lines: stop.recordedLines }} />
          </Card>
        )}
        <SiteCard stop={stop} />
      </ScreenScroll>
    </Screen>
  );
}
