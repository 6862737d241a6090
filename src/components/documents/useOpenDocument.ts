import { useNavigation } from '@react-navigation/native';
import type { OrderDocument } from '../../api/api.generated';
import { getDocumentSource } from './documentKinds';

export function useOpenDocument(): (document: OrderDocument) => void {
  const navigation = useNavigation();
  return document =>
    navigation.navigate('PdfViewer', getDocumentSource(document));
}
