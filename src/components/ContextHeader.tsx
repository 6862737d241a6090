import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  HeaderBar,
  Icon,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Text,
  Touchable,
} from '../design-system';
import { useActiveContext } from '../hooks/useActiveContext';
import { ROLE_LABELS } from './roleLabels';

/** The header of a role's first tab. Pressing it switches supplier, role or site. */
export function ContextHeader({
  trailing,
}: {
  trailing?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const { membership, site } = useActiveContext();
  const supplierName = membership.supplier.name;
  const [caption, title] = site
    ? [supplierName, site.name]
    : [ROLE_LABELS[membership.role], supplierName];
  return (
    <HeaderBar>
      <Touchable
        label={`${caption}, ${title}. Switch`}
        onPress={() => navigation.navigate('ContextPicker')}
        style={styles.switcher}
      >
        <Avatar name={supplierName} />
        <Column fill>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
          <Row gap="xs">
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <Icon icon={ChevronDown} size={18} />
          </Row>
        </Column>
      </Touchable>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
