import { getDemoId } from '../demo-ids.js';
import { readDemoProducts } from '../demo-products.js';
import type { DemoSupplier } from '../demo-supplier.js';
import { HARBOUR_CUSTOMERS } from './harbour-customers.js';
import { HARBOUR_ROUTES } from './harbour-routes.js';
import { PARK_ROW_BUYER } from './park-row-hotels.js';

export const HARBOUR_FOODS: DemoSupplier = {
  id: getDemoId('supplier', 'Harbour Foods'),
  details: {
    name: 'Harbour Foods',
    addressLines: ['Unit 7, Albert Crescent', 'St Philip’s', 'Bristol'],
    postcode: 'BS2 0YQ',
    contactEmail: 'orders@harbour.example',
    contactPhone: '0117 496 0100',
    vatNumber: 'GB999999973',
    paymentDetails:
      'Harbour Foods Ltd, sort code 00-00-00, account 12345678. Please quote the invoice number.',
    invoicePrefix: 'HF-',
  },
  weeklyPattern: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    weekday,
    cutoffTime: '22:00',
    cutoffDaysBefore: 1,
  })),
  categories: [
    { name: 'Meat', icon: 'meat' },
    { name: 'Fish', icon: 'fish' },
    { name: 'Dairy', icon: 'dairy' },
    { name: 'Cheese', icon: 'dairy' },
    { name: 'Vegetables', icon: 'vegetables' },
    { name: 'Fruit', icon: 'fruit' },
    { name: 'Herbs', icon: 'herbs' },
    { name: 'Bakery', icon: 'bakery' },
    { name: 'Pantry', icon: 'pantry' },
    { name: 'Frozen', icon: 'frozen' },
    { name: 'Drinks', icon: 'drinks' },
    { name: 'Kitchen supplies', icon: 'cleaning' },
  ],
  products: readDemoProducts('harbour-products.csv'),
  priceLists: [
    { name: 'Standard', percentOfBasePrice: 100 },
    { name: 'Key accounts', percentOfBasePrice: 94 },
  ],
  offers: [
    { sku: 'FI-001', priceMinor: 1550, dayOffsets: [-4, 6] },
    { sku: 'ME-006', priceMinor: 990, dayOffsets: [-2, 4] },
    { sku: 'CH-002', priceMinor: 1150, dayOffsets: [-6, 8] },
    { sku: 'FR-007', priceMinor: 240, dayOffsets: [-1, 2] },
    { sku: 'PA-007', priceMinor: 3600, dayOffsets: [-9, 12] },
    {
      sku: 'FI-007',
      priceMinor: 1195,
      dayOffsets: [-3, 10],
      customerNames: ['Park Row Hotels'],
    },
    { sku: 'FI-009', priceMinor: 1750, dayOffsets: [5, 12] },
    { sku: 'VE-002', priceMinor: 1400, dayOffsets: [-18, -8] },
  ],
  customers: HARBOUR_CUSTOMERS,
  routes: HARBOUR_ROUTES,
  standingOrders: [
    {
      siteName: 'Park Row Hotel',
      weekdays: [1, 3, 5],
      quantityBySku: { 'DA-001': 18, 'DA-009': 6, 'BA-001': 3 },
    },
    {
      siteName: 'Park Row Townhouse',
      weekdays: [6],
      quantityBySku: { 'DA-001': 6, 'BA-003': 4, 'FI-007': 1 },
    },
    {
      siteName: 'Mill Lane Café',
      weekdays: [2, 4],
      quantityBySku: { 'DA-001': 8, 'DA-009': 3, 'BA-001': 2 },
    },
  ],
  problems: [
    {
      siteName: 'The Anchor, Quayside',
      sku: 'DA-001',
      reason: 'damaged',
      note: 'One bottle had split.',
      response: 'Sorry, Sam. Credited in full.',
    },
    {
      siteName: 'Park Row Hotel',
      sku: 'DA-009',
      reason: 'damaged',
      note: 'The bottom tray was crushed.',
    },
    {
      siteName: 'Park Row Townhouse',
      sku: 'DA-001',
      reason: 'missing',
      note: 'We counted one bottle fewer than the delivery note.',
    },
  ],
  members: [
    {
      email: 'staff@harbour.example',
      displayName: 'Priya Nair',
      role: 'staff',
    },
    {
      email: 'driver@harbour.example',
      displayName: 'Tom Hale',
      role: 'driver',
    },
    {
      email: 'driver2@harbour.example',
      displayName: 'Marta Kowalska',
      role: 'driver',
    },
    {
      email: 'chef@anchor.example',
      displayName: 'Sam Okafor',
      role: 'customer',
      customerName: 'The Anchor',
    },
    PARK_ROW_BUYER,
  ],
};
