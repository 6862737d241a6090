import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  createStylesHook,
  radius,
  Row,
  SummaryCard,
  Text,
} from '../../design-system';

interface IdentityCardProps {
  name: string;
  detail: string;
  trailing?: ReactNode;
}

export function IdentityCard({
  name,
  detail,
  trailing,
}: IdentityCardProps): ReactNode {
  const styles = useStyles();
  return (
    <SummaryCard>
      <Row gap="md">
        <View style={styles.ring}>
          <Avatar name={name} size={52} />
        </View>
        <Column fill>
          <Text variant="title" color="onGradient">
            {name}
          </Text>
          <Text variant="caption" color="onGradientSecondary">
            {detail}
          </Text>
        </Column>
        {trailing}
      </Row>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: { borderWidth: 2, borderRadius: radius.card, borderColor: colors.gold },
}));
