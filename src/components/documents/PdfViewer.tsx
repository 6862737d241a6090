import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  createStylesHook,
  Header,
  radius,
  Screen,
  ScreenContentContext,
  ScreenScroll,
  spacing,
} from '../../design-system';
import { useDevice } from '../../device/DeviceServices';
import type { LocalFile, PdfViewProps } from '../../device/Files';
import { QueryPlaceholder } from '../QueryView';
import type { PdfSource } from './documentKinds';
import { usePdfDownload } from './usePdfDownload';

/** Downloads, shows and shares one PDF, as a screen or as the detail pane of a list. */
export function PdfViewer({
  title,
  subtitle,
  path,
  fileName,
}: PdfSource): ReactNode {
  const { files } = useDevice();
  const download = usePdfDownload(path, fileName);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const file = download.currentData;

  async function shareFile(downloadedFile: LocalFile): Promise<void> {
    setHasShareFailed(false);
    await files.shareFile(downloadedFile).catch(() => setHasShareFailed(true));
  }

  return (
    <Screen
      isHeaderAlwaysPinned
      header={
        <Header
          title={title}
          subtitle={subtitle}
          trailing={
            <Button
              label="Share"
              icon={Share}
              size="small"
              disabled={!file}
              onPress={() => file && shareFile(file)}
            />
          }
        />
      }
      footer={
        hasShareFailed && (
          <Banner tone="danger" message="That couldn’t be shared. Try again." />
        )
      }
    >
      {file ? (
        <PdfPages file={file} onError={download.markUnreadable} />
      ) : (
        <ScreenScroll>
          <QueryPlaceholder query={download} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

function PdfPages(props: PdfViewProps): ReactNode {
  const styles = useStyles();
  const { PdfView } = useDevice().files;
  const { bottomPadding } = useContext(ScreenContentContext);
  return (
    <View style={[styles.frame, { marginBottom: bottomPadding - spacing.sm }]}>
      <PdfView {...props} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flex: 1,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
}));
