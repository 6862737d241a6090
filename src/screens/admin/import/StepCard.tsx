import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Column,
  ProgressBar,
  Row,
  SummaryCard,
  Text,
  useColors,
} from '../../../design-system';

const STEP_COUNT = 3;

interface StepCardProps {
  stepNumber: number;
  title: string;
  message?: string;
  isBusy: boolean;
  children?: ReactNode;
}

export function StepCard({
  stepNumber,
  title,
  message,
  isBusy,
  children,
}: StepCardProps): ReactNode {
  const colors = useColors();
  return (
    <SummaryCard>
      <Row>
        <Column fill>
          <Text
            variant="caption"
            color="onGradientSecondary"
          >{`Step ${stepNumber} of ${STEP_COUNT}`}</Text>
          <Text
            role="heading"
            aria-live="polite"
            variant="title"
            color="onGradient"
          >
            {title}
          </Text>
        </Column>
        {isBusy && <ActivityIndicator aria-hidden color={colors.gold} />}
      </Row>
      <ProgressBar
        label="Import progress"
        value={stepNumber}
        total={STEP_COUNT}
        color="gold"
        trackColor="onGradientTint"
      />
      {message ? (
        <Text variant="labelMedium" color="onGradientSecondary">
          {message}
        </Text>
      ) : null}
      {children}
    </SummaryCard>
  );
}
