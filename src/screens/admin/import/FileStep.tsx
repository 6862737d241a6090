import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import type { ImportKind } from '../../../api/api.generated';
import {
  ActionBar,
  Button,
  Header,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionTitle,
  Text,
} from '../../../design-system';
import { IMPORT_KINDS } from './importKinds';
import { StepCard } from './StepCard';
import { UploadErrorBanner } from './UploadErrorBanner';
import type { FileUpload } from './useFileUpload';

interface FileStepProps {
  kind: ImportKind;
  upload: FileUpload;
}

export function FileStep({ kind, upload }: FileStepProps): ReactNode {
  const { title, guidance } = IMPORT_KINDS[kind];
  const isReading = upload.pendingName !== undefined;
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={upload.pendingName ?? 'From a spreadsheet'}
        />
      }
      footer={
        <>
          <UploadErrorBanner upload={upload} />
          <ActionBar>
            <Button
              label={isReading ? 'Reading your file…' : 'Choose a file'}
              icon={FileUp}
              isLoading={isReading}
              onPress={upload.chooseFile}
              fill
            />
          </ActionBar>
        </>
      }
    >
      <ScreenScroll>
        <StepCard
          stepNumber={1}
          title="Choose your spreadsheet"
          message="Use the file you already keep, with its columns in any order. You check every change before it is saved."
          isBusy={isReading}
        />
        <SectionTitle title="What to include" />
        <RowGroup>
          {guidance.map(({ icon, tone, ...text }) => (
            <ListRow
              key={text.title}
              leading={<IconTile icon={icon} tone={tone} />}
              {...text}
            />
          ))}
        </RowGroup>
        <Text variant="caption" align="center">
          Excel (.xlsx) or CSV, up to 10 MB and 50,000 rows
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
