import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import {
  Column,
  Icon,
  IconButton,
  Row,
  SummaryCard,
  Text,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';

export function BusinessCard({
  isSetupComplete,
}: {
  isSetupComplete: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { name, contactEmail, contactPhone } =
    useActiveContext().membership.supplier;
  return (
    <SummaryCard>
      <Row align="flex-start">
        <Column fill>
          <Text variant="title" color="onGradient">
            {name}
          </Text>
          {[contactEmail, contactPhone].filter(Boolean).map(contact => (
            <Text
              key={contact}
              variant="labelMedium"
              color="onGradientSecondary"
            >
              {contact}
            </Text>
          ))}
        </Column>
        <IconButton
          icon={Pencil}
          variant="onGradient"
          label="Edit business details"
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      </Row>
      {isSetupComplete && (
        <Row>
          <Icon icon={CircleCheck} color="gold" size={18} />
          <Text variant="label" color="gold" fill>
            Ready to take orders
          </Text>
        </Row>
      )}
    </SummaryCard>
  );
}
