import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TWO_PANE_MIN_WIDTH, useIsShort, useIsWide } from '../../design-system';

const MAX_PANEL_WIDTH = 392;
const PANEL_WIDTH_RATIO = 0.48;
/** A narrower pane has no room for a thumbnail beside a name and a stepper. */
const MIN_REGULAR_WIDTH = 355;

interface PaneLayout {
  hasBasketPanel: boolean;
  /** In a short window, the card would push the first product out of view. */
  isDeliveryCardInPanel: boolean;
  panelWidth: number;
  columnCount: 1 | 2;
  isCompact: boolean;
}

export function usePaneLayout(): PaneLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasBasketPanel = useIsWide();
  const isShort = useIsShort();
  const width = windowWidth - insets.left - insets.right;
  const panelWidth = hasBasketPanel
    ? Math.min(width * PANEL_WIDTH_RATIO, MAX_PANEL_WIDTH)
    : 0;
  const textScale = Math.max(fontScale, 1);
  return {
    hasBasketPanel,
    isDeliveryCardInPanel: hasBasketPanel && isShort,
    panelWidth,
    columnCount: (width - panelWidth) / textScale >= TWO_PANE_MIN_WIDTH ? 2 : 1,
    isCompact: (panelWidth || width) / textScale < MIN_REGULAR_WIDTH,
  };
}
