import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { EmptyState, type EmptyStateProps } from '../components/EmptyState';
import { spacing } from '../tokens/layout';
import {
  BackActionContext,
  TabBarContext,
  UnsavedDetailContext,
} from './layoutContexts';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';
import { useIsWide } from './useIsWide';
import { usePaneBack } from './usePaneBack';
import type { Selection } from './useSelection';

interface ListDetailLayoutProps {
  selection: Selection;
  /** A Screen. */
  list: ReactNode;
  /** Returns a Screen. */
  renderDetail: (selectedId: string) => ReactNode;
  /** Fills the detail pane of a wide window while nothing is selected. */
  placeholder: EmptyStateProps;
}

/**
 * Shows the detail beside the list in a wide window, and over it in a narrow one. Both panes keep
 * their position in the tree, so selection, typed text and scroll position survive a resize.
 */
export function ListDetailLayout({
  selection,
  list,
  renderDetail,
  placeholder,
}: ListDetailLayoutProps): ReactNode {
  const { selectedId, selectId, isUnsavedRef } = selection;
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const tabBar = useContext(TabBarContext);
  const isListCovered = !isWide && selectedId !== null;
  const closeDetail = isListCovered
    ? () => {
        selectId(null);
      }
    : undefined;
  usePaneBack(closeDetail);

  useEffect(() => {
    if (isListCovered && isFocused) {
      tabBar?.setIsHidden(true);
      return () => tabBar?.setIsHidden(false);
    }
  }, [isListCovered, isFocused, tabBar]);

  const detail =
    selectedId === null ? (
      <View style={styles.placeholder}>
        <Screen isPanel isFullWidth>
          <ScreenScroll>
            <EmptyState {...placeholder} />
          </ScreenScroll>
        </Screen>
      </View>
    ) : (
      <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
    );

  return (
    <View style={styles.panes}>
      <View
        collapsable={false}
        aria-hidden={isListCovered}
        style={isWide ? styles.listPane : styles.fill}
      >
        <SafeAreaInsetsContext
          value={isWide ? { ...insets, right: 0 } : insets}
        >
          {list}
        </SafeAreaInsetsContext>
      </View>
      {(isWide || isListCovered) && (
        <View style={isWide ? styles.fill : StyleSheet.absoluteFill}>
          <SafeAreaInsetsContext
            value={isWide ? { ...insets, left: 0 } : insets}
          >
            <TabBarContext value={isWide ? tabBar : undefined}>
              <BackActionContext value={closeDetail}>
                <UnsavedDetailContext value={isUnsavedRef}>
                  {detail}
                </UnsavedDetailContext>
              </BackActionContext>
            </TabBarContext>
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '45%', maxWidth: 440 },
  fill: { flex: 1 },
  placeholder: { flex: 1, paddingRight: spacing.lg },
});
