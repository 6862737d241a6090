import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RunPosition } from '../../../api/api.generated';
import {
  createStylesHook,
  Icon,
  radius,
  Row,
  Text,
} from '../../../design-system';
import { listTrackerNodes } from './trackerNodes';

const NODE_SIZE = 36;
const ICON_BY_NODE = {
  completed: { icon: Check, color: 'onGradient' },
  driver: { icon: Truck, color: 'night' },
  ellipsis: { icon: Ellipsis, color: 'onGradient' },
  destination: { icon: Store, color: 'navy' },
} as const;

/** Illustrates the position on a SummaryCard, whose title states it for screen readers. */
export function StopTracker({
  position,
}: {
  position: RunPosition;
}): ReactNode {
  const styles = useStyles();
  const nodes = listTrackerNodes(position);
  const driverIndex = nodes.indexOf('driver');
  return (
    <Row aria-hidden gap="none">
      {nodes.map((node, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View
              style={[styles.connector, index <= driverIndex && styles.gold]}
            />
          )}
          <View
            style={[
              styles.node,
              node === 'driver' && styles.gold,
              node === 'destination' && styles.destination,
            ]}
          >
            {typeof node === 'number' ? (
              <Text
                variant="label"
                color="onGradient"
                maxFontSizeMultiplier={1.2}
              >
                {node}
              </Text>
            ) : (
              <Icon {...ICON_BY_NODE[node]} size={19} />
            )}
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.onGradientTint,
  },
  connector: { flex: 1, height: 3, backgroundColor: colors.onGradientTint },
  gold: { backgroundColor: colors.gold },
  destination: { backgroundColor: colors.onGradient },
}));
