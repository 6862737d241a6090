import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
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

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles().backdrop]}
      {...props}
    />
  );
}

// The library's background and handle announce themselves as sliders, which they are not.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** VoiceOver hides only the siblings of a modal view, and this one is the navigator's sibling. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, useStyles().container]}
    >
      {children}
    </View>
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
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  // The dismissal that follows an unmount must not close a sheet that has opened since.
  function handleDismiss(): void {
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={handleDismiss}
      containerComponent={ModalContainer}
      topInset={insets.top + spacing.lg}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundComponent={Background}
      handleComponent={Handle}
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
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.3}
              fill
            >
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
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  content: { paddingHorizontal: spacing.lg },
}));
