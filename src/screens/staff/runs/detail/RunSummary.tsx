import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Run } from '../../../../api/api.generated';
import { describePosition } from '../../../../components/runs/describeStops';
import { RunTotals } from '../../../../components/runs/RunTotals';
import {
  Button,
  Column,
  ProgressBar,
  Row,
  SummaryCard,
  Text,
} from '../../../../design-system';
import { formatInstant } from '../../../../domain/dates';
import { formatCount } from '../../../../domain/quantities';
import { calculateProgress } from '../runProgress';

export function RunSummary({ run }: { run: Run }): ReactNode {
  const navigation = useNavigation();
  const { id, name, date, status, startedAt, stops } = run;
  const { doneCount, shortCount, unapprovedCount } = calculateProgress(run);

  function openDeliveryNotes(): void {
    navigation.navigate('PdfViewer', {
      title: `${name} delivery notes`,
      path: `/runs/${id}/delivery-notes`,
      fileName: `Delivery notes ${name} ${date}.pdf`,
    });
  }

  return (
    <SummaryCard>
      <Column accessible>
        <Text variant="labelMedium" color="onGradientSecondary">
          {startedAt
            ? `Started ${formatInstant(startedAt, date)}`
            : 'Not started by the driver'}
        </Text>
        <Text variant="display" color="onGradient">
          {status === 'planned'
            ? formatCount(stops.length, 'stop')
            : describePosition(doneCount, stops.length)}
        </Text>
      </Column>
      <ProgressBar
        label="Stops done"
        value={doneCount}
        total={stops.length}
        color="gold"
        trackColor="onGradientTint"
      />
      {doneCount > 0 && <RunTotals stops={stops} shortStopCount={shortCount} />}
      <Row wrap>
        <Button
          label="Add stops"
          variant="gold"
          size="small"
          icon={Plus}
          onPress={() => navigation.navigate('AddStops', { date, runId: id })}
          fill
        />
        <Button
          label="Delivery notes"
          variant="onGradient"
          size="small"
          icon={FileText}
          disabled={unapprovedCount === stops.length}
          onPress={openDeliveryNotes}
          fill
        />
      </Row>
    </SummaryCard>
  );
}
