import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import type { DocumentSummary } from '../../../api/api.generated';
import { getDocumentSource } from '../../../components/documents/documentKinds';
import { PdfViewer } from '../../../components/documents/PdfViewer';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { DocumentList } from './DocumentList';

export function DocumentsScreen(): ReactNode {
  const selection = useSelection();
  // Held apart from the list, so that the PDF stays open when a filter hides its row.
  const [selectedDocument, setSelectedDocument] = useState<DocumentSummary>();

  function selectDocument(document: DocumentSummary): void {
    setSelectedDocument(document);
    selection.selectId(document.id);
  }

  return (
    <ListDetailLayout
      selection={selection}
      list={
        <DocumentList
          selectedId={selection.selectedId}
          onSelect={selectDocument}
        />
      }
      renderDetail={() =>
        selectedDocument && (
          <PdfViewer {...getDocumentSource(selectedDocument)} />
        )
      }
      placeholder={{
        icon: FileText,
        title: 'Choose a document',
        message: 'It opens here, ready to read or share.',
      }}
    />
  );
}
