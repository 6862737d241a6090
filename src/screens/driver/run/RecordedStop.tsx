import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { DeliveryRecord } from '../../../components/runs/DeliveryRecord';
import { describeOutcome } from '../../../components/runs/describeStops';
import { StopMarker } from '../../../components/runs/StopMarker';
import {
  Banner,
  Card,
  Divider,
  Row,
  Screen,
  ScreenScroll,
  Text,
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
  const outcome = describeOutcome(stop, stop.shortLineCount);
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
        {outcome ? (
          <Card>
            <Row gap="md">
              <StopMarker status={stop.status} />
              <Text variant="heading" fill>
                {outcome}
              </Text>
            </Row>
            <Divider />
            <DeliveryRecord record={{ ...stop, lines: stop.recordedLines }} />
          </Card>
        ) : null}
        <SiteCard stop={stop} />
      </ScreenScroll>
    </Screen>
  );
}
