import type { DemoCustomer } from '../demo-supplier.js';
import { PARK_ROW_HOTELS } from './park-row-hotels.js';

export const HARBOUR_CUSTOMERS: DemoCustomer[] = [
  { ...PARK_ROW_HOTELS, priceListName: 'Key accounts' },
  {
    name: 'The Anchor',
    contactName: 'Sam Okafor',
    contactEmail: 'chef@anchor.example',
    contactPhone: '0117 496 0211',
    priceListName: 'Standard',
    notes: 'Closed for lunch on Mondays; call Sam’s mobile, 07700 900123.',
    sites: [
      {
        name: 'The Anchor, Quayside',
        addressLines: ['3 Quay Street', 'Bristol'],
        postcode: 'BS1 4RW',
        phone: '0117 496 0211',
        deliveryInstructions:
          'Kitchen door on the quay. Knock loudly before 07:00.',
      },
    ],
  },
  {
    name: 'Corn Street Deli',
    contactName: 'Luca Bianchi',
    contactEmail: 'luca@cornstreet.example',
    contactPhone: '0117 496 0248',
    priceListName: 'Standard',
    sites: [
      {
        name: 'Corn Street Deli',
        addressLines: ['27 Corn Street', 'Bristol'],
        postcode: 'BS1 1HT',
        phone: '0117 496 0248',
        deliveryInstructions: 'No stopping after 07:30.',
      },
    ],
  },
  {
    name: 'The Wharf Kitchen',
    contactName: 'Amira Haddad',
    contactEmail: 'amira@wharfkitchen.example',
    contactPhone: '0117 496 0285',
    priceListName: 'Key accounts',
    sites: [
      {
        name: 'The Wharf Kitchen',
        addressLines: ['5 Gaol Ferry Steps', 'Bristol'],
        postcode: 'BS1 6WE',
        phone: '0117 496 0285',
        deliveryInstructions: 'Use the service lift.',
      },
    ],
  },
  {
    name: 'Mill Lane Café',
    contactName: 'Beth Rowe',
    contactEmail: 'beth@milllane.example',
    contactPhone: '0117 496 0322',
    priceListName: 'Standard',
    sites: [
      {
        name: 'Mill Lane Café',
        addressLines: ['14 Mill Lane', 'Bristol'],
        postcode: 'BS1 6QA',
        phone: '0117 496 0322',
        deliveryInstructions:
          'Side door in the yard. Chilled goods go straight into the walk-in fridge.',
      },
    ],
  },
  {
    name: 'Redcliffe Bakehouse',
    contactName: 'Jon Pryce',
    contactEmail: 'jon@bakehouse.example',
    contactPhone: '0117 496 0359',
    priceListName: 'Standard',
    sites: [
      {
        name: 'Redcliffe Bakehouse',
        addressLines: ['62 Redcliff Street', 'Bristol'],
        postcode: 'BS1 6NL',
        phone: '0117 496 0359',
        deliveryInstructions: 'The bakers are in from 04:00.',
      },
    ],
  },
  {
    name: 'Saffron House',
    contactName: 'Nasrin Akhtar',
    contactEmail: 'nasrin@saffronhouse.example',
    contactPhone: '0117 496 0396',
    priceListName: 'Standard',
    minimumOrderMinor: 4000,
    sites: [
      {
        name: 'Saffron House',
        addressLines: ['118 North Street', 'Bristol'],
        postcode: 'BS3 1HF',
        phone: '0117 496 0396',
      },
    ],
  },
  {
    name: 'Totterdown Canteen',
    contactName: 'Ewa Zielińska',
    contactEmail: 'ewa@canteen.example',
    contactPhone: '0117 496 0433',
    priceListName: 'Standard',
    paymentTermsDays: 14,
    sites: [
      {
        name: 'Totterdown Canteen',
        addressLines: ['141 Wells Road', 'Bristol'],
        postcode: 'BS4 2BU',
        phone: '0117 496 0433',
        deliveryInstructions: 'Park on the side street.',
      },
    ],
  },
  {
    name: 'The Clifton Grill',
    contactName: 'Marcus Bell',
    contactEmail: 'marcus@cliftongrill.example',
    contactPhone: '0117 496 0470',
    priceListName: 'Key accounts',
    sites: [
      {
        name: 'The Clifton Grill',
        addressLines: ['22 The Mall', 'Bristol'],
        postcode: 'BS8 4DS',
        phone: '0117 496 0470',
        deliveryInstructions: 'Through the mews at the back.',
      },
    ],
  },
  {
    name: 'Gorge View Care Home',
    contactName: 'Denise Clarke',
    contactEmail: 'kitchen@gorgeview.example',
    contactPhone: '0117 496 0507',
    priceListName: 'Key accounts',
    sites: [
      {
        name: 'Gorge View Care Home',
        addressLines: ['8 Bridge Road', 'Bristol'],
        postcode: 'BS8 3PE',
        phone: '0117 496 0507',
        deliveryInstructions: 'Sign in at reception.',
      },
    ],
  },
  {
    name: 'Little Acorns Nursery',
    contactName: 'Katie Dunn',
    contactEmail: 'katie@littleacorns.example',
    contactPhone: '0117 496 0544',
    priceListName: 'Standard',
    deliveryWeekdays: [1, 3, 5],
    sites: [
      {
        name: 'Little Acorns Nursery',
        addressLines: ['35 Redland Road', 'Bristol'],
        postcode: 'BS6 6AG',
        phone: '0117 496 0544',
        deliveryInstructions: 'Keep the gate shut.',
      },
    ],
  },
  {
    name: 'The Ropewalk Tavern',
    contactName: 'Gary Stokes',
    contactEmail: 'gary@ropewalk.example',
    contactPhone: '0117 496 0581',
    priceListName: 'Standard',
    onHold: true,
    notes: 'On hold until the overdue invoices are paid.',
    sites: [
      {
        name: 'The Ropewalk Tavern',
        addressLines: ['2 Nelson Parade', 'Bristol'],
        postcode: 'BS3 4JA',
        phone: '0117 496 0581',
      },
    ],
  },
];
