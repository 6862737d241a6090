import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  BackActionContext,
  spacing,
  SwipeBackView,
  usePaneBack,
} from '../../design-system';
import { usePaneLayout } from './usePaneLayout';

type Pane = 'catalogue' | 'basket';

interface OrderingPanesProps {
  /** The pane that Back returns to in a narrow window. */
  mainPane: Pane;
  initialPane?: Pane;
  renderCatalogue: (showBasket: () => void) => ReactNode;
  renderBasket: (showCatalogue: () => void) => ReactNode;
}

/** Shows the basket beside the catalogue in a wide window, and one over the other in a narrow one. */
export function OrderingPanes({
  mainPane,
  initialPane = mainPane,
  renderCatalogue,
  renderBasket,
}: OrderingPanesProps): ReactNode {
  const { hasBasketPanel, panelWidth } = usePaneLayout();
  const insets = useSafeAreaInsets();
  const leaveScreen = useContext(BackActionContext);
  const [frontPane, setFrontPane] = useState(initialPane);
  const isMainPaneCovered = !hasBasketPanel && frontPane !== mainPane;
  const showMainPane = isMainPaneCovered
    ? () => setFrontPane(mainPane)
    : undefined;
  usePaneBack(showMainPane);

  function renderPane(pane: Pane, content: ReactNode): ReactNode {
    const paneStyle =
      hasBasketPanel && pane === 'basket' ? { width: panelWidth } : styles.fill;
    if (pane === mainPane) {
      return (
        <View aria-hidden={isMainPaneCovered} style={paneStyle}>
          {content}
        </View>
      );
    }
    return (
      (hasBasketPanel || isMainPaneCovered) && (
        <SwipeBackView
          onClose={showMainPane}
          style={
            hasBasketPanel ? paneStyle : [StyleSheet.absoluteFill, styles.front]
          }
        >
          {content}
        </SwipeBackView>
      )
    );
  }

  return (
    <View
      style={[
        styles.panes,
        hasBasketPanel && {
          paddingLeft: insets.left,
          paddingRight: insets.right + spacing.lg,
        },
      ]}
    >
      <SafeAreaInsetsContext
        value={hasBasketPanel ? { ...insets, left: 0, right: 0 } : insets}
      >
        <BackActionContext value={showMainPane ?? leaveScreen}>
          {renderPane(
            'catalogue',
            renderCatalogue(() => setFrontPane('basket')),
          )}
          {renderPane(
            'basket',
            renderBasket(() => setFrontPane('catalogue')),
          )}
        </BackActionContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, zIndex: 0 },
  front: { zIndex: 1 },
});
