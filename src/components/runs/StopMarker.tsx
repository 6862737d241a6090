import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StopStatus } from '../../api/api.generated';
import { createStylesHook, Icon, radius, Text } from '../../design-system';

/** The stop's number while it is pending, then a tick or a cross. */
export function StopMarker({
  status,
  number,
}: {
  status: StopStatus;
  number?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'pending' && (
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      )}
      {status === 'delivered' && (
        <Icon icon={Check} color="success" size={18} />
      )}
      {status === 'skipped' && <Icon icon={X} color="danger" size={18} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pending: { backgroundColor: colors.track },
  delivered: { backgroundColor: colors.successTint },
  skipped: { backgroundColor: colors.dangerTint },
}));
