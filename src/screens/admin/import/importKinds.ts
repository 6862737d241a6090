import { type NavigationAction, StackActions } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import Store from 'lucide-react-native/icons/store';
import type { ImportField, ImportKind } from '../../../api/api.generated';
import type { IconComponent, Tone } from '../../../design-system';

interface KindDescription {
  title: string;
  /** What one row of the file is. */
  rowNoun: string;
  referencePrefix: string;
  guidance: {
    icon: IconComponent;
    tone: Tone;
    title: string;
    subtitle: string;
  }[];
  priceList: { label: string; hint: string };
  sections: { title: string; fields: ImportField[] }[];
  /** The field by which rows match existing records. It needs a column. */
  keyField: ImportField;
  /** These need a column or a default value. */
  defaultedFields: ImportField[];
  resultLink: { label: string; action: NavigationAction };
}

export const IMPORT_KINDS: Record<ImportKind, KindDescription> = {
  products: {
    title: 'Import products',
    rowNoun: 'product',
    referencePrefix: 'SKU ',
    guidance: [
      {
        icon: Barcode,
        tone: 'blue',
        title: 'A SKU and a name on each row',
        subtitle: 'A SKU you already have updates that product.',
      },
      {
        icon: PoundSterling,
        tone: 'green',
        title: 'Prices without VAT',
        subtitle: 'Per kg for anything sold by weight.',
      },
      {
        icon: ListPlus,
        tone: 'purple',
        title: 'Anything else you keep',
        subtitle:
          'Unit, pack size, category, VAT rate, weight, description and allergens.',
      },
    ],
    priceList: {
      label: 'Save the prices to',
      hint: 'Other price lists stay as they are.',
    },
    sections: [
      {
        title: 'Essentials',
        fields: ['sku', 'name', 'price', 'unit', 'vatRate'],
      },
      {
        title: 'More details',
        fields: [
          'packSize',
          'category',
          'soldByWeight',
          'nominalWeightKg',
          'description',
          'allergens',
          'active',
        ],
      },
    ],
    keyField: 'sku',
    defaultedFields: ['unit', 'vatRate'],
    resultLink: {
      label: 'View products',
      action: StackActions.popTo('Products'),
    },
  },
  customers: {
    title: 'Import customers',
    rowNoun: 'site',
    referencePrefix: '',
    guidance: [
      {
        icon: Store,
        tone: 'blue',
        title: 'A customer name on each row',
        subtitle: 'A name you already have updates that customer.',
      },
      {
        icon: MapPin,
        tone: 'green',
        title: 'An address and a postcode',
        subtitle: 'For several sites, use a row and a site name for each.',
      },
      {
        icon: ListPlus,
        tone: 'purple',
        title: 'Anything else you keep',
        subtitle:
          'Contact details, price list, payment terms and delivery instructions. Nobody is emailed.',
      },
    ],
    priceList: {
      label: 'Put new customers on',
      hint: 'Unless their row names another price list.',
    },
    sections: [
      {
        title: 'Customer',
        fields: ['customerName', 'contactName', 'contactEmail', 'contactPhone'],
      },
      {
        title: 'Delivery site',
        fields: [
          'siteName',
          'address',
          'addressLine2',
          'town',
          'county',
          'postcode',
          'sitePhone',
          'deliveryInstructions',
        ],
      },
      {
        title: 'Account',
        fields: [
          'priceList',
          'paymentTermsDays',
          'billingAddress',
          'billingPostcode',
          'notes',
        ],
      },
    ],
    keyField: 'customerName',
    defaultedFields: [],
    resultLink: {
      label: 'View customers',
      action: StackActions.popTo('Tabs', { screen: 'Customers' }),
    },
  },
};
