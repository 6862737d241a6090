import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { useHardwareBack } from '../layout/useHardwareBack';
import { createStylesHook } from '../theme';
import { radius, spacing } from '../tokens/layout';

const MAX_SHEET_WIDTH = 560;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />
  );
}

/** A bottom sheet for content without text fields, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  useHardwareBack(onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      onDismiss={onClose}
      topInset={insets.top + spacing.lg}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="md"
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <Row>
            <Text role="heading" variant="title" fill>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(colors => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { width: 40, backgroundColor: colors.track },
  content: { paddingHorizontal: spacing.lg },
}));
