import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactNode } from 'react';
import { EditorLayout } from '../../../components/editor/EditorLayout';
import { OfferEditor } from './OfferEditor';
import { OfferList } from './OfferList';

export function OffersScreen(): ReactNode {
  return (
    <EditorLayout
      List={OfferList}
      Editor={OfferEditor}
      placeholder={{
        icon: BadgePercent,
        title: 'Choose an offer',
        message: 'Its price, dates and customers appear here.',
      }}
    />
  );
}
