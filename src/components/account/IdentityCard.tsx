import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  createStylesHook,
  Icon,
  radius,
  Row,
  spacing,
  SummaryCard,
  Text,
} from '../../design-system';

interface IdentityCardProps {
  name: string;
  caption: string;
  email: string;
  trailing?: ReactNode;
}

export function IdentityCard({
  name,
  caption,
  email,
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
          <Text variant="title" color="onGradient" maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
          <Text variant="caption" color="onGradientSecondary">
            {caption}
          </Text>
        </Column>
        {trailing}
      </Row>
      <Row style={styles.emailRow}>
        <Icon icon={Mail} color="gold" size={16} />
        <Text variant="labelMedium" color="onGradient" selectable fill>
          {email}
        </Text>
      </Row>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: { borderWidth: 2, borderRadius: radius.card, borderColor: colors.gold },
  emailRow: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.onGradientTint,
  },
}));
