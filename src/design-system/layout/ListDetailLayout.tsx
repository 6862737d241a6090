import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { EmptyStateProps } from '../components/EmptyState';
import { MAX_LIST_PANE_WIDTH } from '../tokens/layout';
import { DetailPlaceholder } from './DetailPlaceholder';
import {
  BackActionContext,
  ListStatusContext,
  PaneCacheContext,
  TabBarContext,
  UnsavedDetailContext,
} from './layoutContexts';
import { SwipeBackView } from './SwipeBackView';
import { useIsWide } from './useIsWide';
import { useListStatus } from './useListStatus';
import { usePaneBack } from './usePaneBack';
import { usePaneCaches } from './usePaneCache';
import type { Selection } from './useSelection';

interface ListDetailLayoutProps {
  selection: Selection;
  /** A Screen. */
  list: ReactNode;
  /** Returns a Screen. */
  renderDetail: (selectedId: string) => ReactNode;
  /** Fills the detail pane of a wide window while nothing is selected, unless the list is empty. */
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
  const [listStatus, reportListStatus] = useListStatus();
  // An emptied list keeps its width, so that its search field and filters do not move during use.
  const hasTwoPanes = isWide && (listStatus !== 'empty' || selectedId !== null);
  const caches = usePaneCaches(hasTwoPanes);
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
      <DetailPlaceholder
        prompt={listStatus === 'emptied' ? undefined : placeholder}
      />
    ) : (
      <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
    );

  return (
    <View style={styles.panes}>
      <View
        collapsable={false}
        aria-hidden={isListCovered}
        style={hasTwoPanes ? styles.listPane : styles.fill}
      >
        <SafeAreaInsetsContext
          value={hasTwoPanes ? { ...insets, right: 0 } : insets}
        >
          <ListStatusContext value={reportListStatus}>
            <PaneCacheContext value={caches.list}>{list}</PaneCacheContext>
          </ListStatusContext>
        </SafeAreaInsetsContext>
      </View>
      {(hasTwoPanes || isListCovered) && (
        <SwipeBackView
          onClose={closeDetail}
          isUnsavedRef={isUnsavedRef}
          style={isWide ? styles.fill : StyleSheet.absoluteFill}
        >
          <SafeAreaInsetsContext
            value={isWide ? { ...insets, left: 0 } : insets}
          >
            <TabBarContext value={isWide ? tabBar : undefined}>
              <BackActionContext value={closeDetail}>
                <UnsavedDetailContext value={isUnsavedRef}>
                  <PaneCacheContext value={caches.detail}>
                    {detail}
                  </PaneCacheContext>
                </UnsavedDetailContext>
              </BackActionContext>
            </TabBarContext>
          </SafeAreaInsetsContext>
        </SwipeBackView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '45%', maxWidth: MAX_LIST_PANE_WIDTH },
  fill: { flex: 1 },
});
