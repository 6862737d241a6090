import { acceptInvitation, createSupplier } from '../support/accountActions';
import {
  discardChanges,
  openTab,
  pressButton,
  pressFirstButton,
} from './support/actions';
import { test } from './support/fixtures';

test('new supplier', async ({ backend, page, recorder }) => {
  const email = 'priya@severn.example';
  await createSupplier(backend, { name: 'Severn Dairy', email });
  await acceptInvitation(page, backend, { name: 'Priya Shah', email });
  await openTab(page, 'Day');
  await recorder.captureState('day-empty');
  await openTab(page, 'Review');
  await recorder.captureState('review-empty');
  await openTab(page, 'Customers');
  await recorder.captureState('customers-empty');
  await pressButton(page, 'Add a customer');
  await recorder.captureState('customer-new-no-price-list');
  await pressButton(page, /^Create a .* price list$/);
  await page.getByLabel('Price list: Standard').waitFor();
  await discardChanges(page);

  await openTab(page, 'Admin');
  await recorder.captureState('admin-checklist');
  await pressButton(page, /^Delivery days/);
  await recorder.captureState('delivery-days-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Business details/);
  await recorder.captureState(
    'business-details-first-invoice',
    page.getByLabel('First invoice number'),
  );
  await pressButton(page, 'Back');
  await pressButton(page, /^Price lists/);
  await pressFirstButton(page, /customers · /);
  await recorder.captureState('price-list-empty');
  await pressButton(page, 'Add customers');
  await recorder.captureState('price-list-customers-empty');
});
