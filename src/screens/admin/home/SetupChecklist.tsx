import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { SetupStatus } from '../../../api/api.generated';
import {
  Button,
  Column,
  createStylesHook,
  Icon,
  ListRow,
  ProgressBar,
  radius,
  RowGroup,
  SummaryCard,
  Text,
} from '../../../design-system';
import { SETUP_STEPS, type SetupStep } from './setupSteps';

interface StepRowProps {
  step: SetupStep;
  stepNumber: number;
  isDone: boolean;
}

function StepRow({ step, stepNumber, isDone }: StepRowProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const marker = (
    <Column
      align="center"
      justify="center"
      style={[styles.marker, isDone && styles.doneMarker]}
    >
      {isDone ? (
        <Icon icon={Check} color="success" size={18} />
      ) : (
        <Text variant="label" color="brand" maxFontSizeMultiplier={1.3}>
          {stepNumber}
        </Text>
      )}
    </Column>
  );
  return (
    <ListRow
      leading={marker}
      title={step.title}
      titleColor={isDone ? 'textSecondary' : 'text'}
      subtitle={isDone ? undefined : step.subtitle}
      accessibilityLabel={
        isDone
          ? `${step.title}, done`
          : `Step ${stepNumber}, ${step.title}, ${step.subtitle}, to do`
      }
      onPress={() => navigation.dispatch(step.action)}
    />
  );
}

export function SetupChecklist({
  status,
  nextStep,
}: {
  status: SetupStatus;
  nextStep: SetupStep;
}): ReactNode {
  const navigation = useNavigation();
  const doneCount = SETUP_STEPS.filter(step => status[step.statusKey]).length;
  return (
    <>
      <SummaryCard>
        <Column>
          <Text variant="labelMedium" color="onGradientSecondary">
            Get ready for your first order
          </Text>
          <Text
            variant="display"
            color="onGradient"
            maxFontSizeMultiplier={1.3}
          >
            {`${doneCount} of ${SETUP_STEPS.length} done`}
          </Text>
        </Column>
        <ProgressBar
          label="Set-up"
          value={doneCount}
          total={SETUP_STEPS.length}
          color="gold"
          trackColor="onGradientTint"
        />
        <Button
          label={nextStep.title}
          variant="gold"
          size="small"
          onPress={() => navigation.dispatch(nextStep.action)}
        />
      </SummaryCard>
      <RowGroup>
        {SETUP_STEPS.map((step, index) => (
          <StepRow
            key={step.statusKey}
            step={step}
            stepNumber={index + 1}
            isDone={status[step.statusKey]}
          />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  marker: {
    width: 32,
    height: 32,
    borderRadius: radius.full,
    backgroundColor: colors.brandTint,
  },
  doneMarker: { backgroundColor: colors.successTint },
}));
