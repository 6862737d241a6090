import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import type { DocumentKind, OrderDocument } from '../../api/api.generated';
import type { IconComponent, Tone } from '../../design-system';
import type { RootRoutes } from '../../navigation/routeParams';

export const DOCUMENT_KINDS: Record<
  DocumentKind,
  { label: string; icon: IconComponent; tone: Tone }
> = {
  delivery_note: {
    label: 'Delivery note',
    icon: ClipboardList,
    tone: 'orange',
  },
  invoice: { label: 'Invoice', icon: FileText, tone: 'brand' },
  credit_note: { label: 'Credit note', icon: FileMinus, tone: 'green' },
};

export type PdfSource = RootRoutes['PdfViewer'];

export function getDocumentSource({
  id,
  kind,
  reference,
}: OrderDocument): PdfSource {
  return {
    title: DOCUMENT_KINDS[kind].label,
    subtitle: reference,
    path: `/documents/${id}`,
    fileName: `${reference}.pdf`,
  };
}
