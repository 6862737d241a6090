import { screen } from '@testing-library/react-native';
import {
  createProductAdminApi,
  DAIRY,
  MILK,
  MILK_OFFER,
} from '../../../test/factories/productAdminFactories';
import { createTestSchedule } from '../../../test/factories/scheduleFactories';
import type { FakeApi } from '../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../test/fakeApi/FakeApiServer';
import { openBusinessDetails } from '../../../test/openBusinessDetails';
import { openCustomers } from '../../../test/openCustomers';
import { openDeliveryDays } from '../../../test/openDeliveryDays';
import {
  enterText,
  launchSignedIn,
  pressControl,
  triggerRefetch,
} from '../../../test/renderApp';
import { openRun } from '../../../test/runPlanActions';

const CONFLICT_MESSAGE = /This changed after you opened it/;
const CUSTOMER_ROUTE = 'PUT /customers/:id';

interface OpenForm {
  api: FakeApi;
  /** The object that the fake serves. */
  record: { revision: string };
}

/** Saves a colleague's `changes`, after which `route` refuses the earlier revision. */
function changeOnServer(
  { api, record }: OpenForm,
  route: string,
  changes = {},
) {
  Object.assign(record, changes, { revision: 'revision-2' });
  api.setHandler(route, ({ query }) => {
    if (query.revision !== record.revision) {
      throw new FakeApiError(409, 'RECORD_CHANGED');
    }
    return { ...record, keptDates: [] };
  });
}

async function openCustomerForm(label: string) {
  const { api, device, customers } = await openCustomers();
  await pressControl(/^The Anchor/);
  await pressControl(label);
  return { api, device, record: customers[0] };
}

async function openSiteForm() {
  const { api, record } = await openCustomerForm('Edit Quayside');
  return { api, record: record.sites[0] };
}

async function openAdminForm(api: FakeApi, ...labels: (string | RegExp)[]) {
  await launchSignedIn(api);
  for (const label of ['Admin', ...labels]) {
    await pressControl(label);
  }
}

async function openProductForm() {
  const record = { ...MILK };
  const api = createProductAdminApi({ products: [record] });
  await openAdminForm(api, /^Products/, /^Whole milk/);
  return { api, record };
}

async function openCategoryForm() {
  const record = { ...DAIRY };
  const api = createProductAdminApi();
  api.setHandler('GET /categories', () => ({ items: [record] }));
  await openAdminForm(api, /^Products/, 'Categories', /^Dairy,/);
  return { api, record };
}

async function openOfferForm() {
  const record = { ...MILK_OFFER };
  const api = createProductAdminApi();
  api.setHandler('GET /offers', () => ({ items: [record] }));
  api.setHandler('GET /offers/:id', () => record);
  api.setHandler('GET /products/:id/customer-prices', () => ({ items: [] }));
  await openAdminForm(api, /^Offers/, /^Whole milk/);
  return { api, record };
}

async function openBusinessForm() {
  const { api, details } = await openBusinessDetails();
  return { api, record: details };
}

async function openPatternForm() {
  const record = createTestSchedule({});
  const api = await openDeliveryDays();
  api.setHandler('GET /delivery-schedule', () => record);
  await pressControl('Change days and cut-offs');
  return { api, record };
}

async function openRunForm() {
  const { api, plan } = await openRun();
  await pressControl('Change name or driver');
  return { api, record: plan.runs[0] };
}

it.each<[string, string, () => Promise<OpenForm>]>([
  ['PUT /products/:id', 'Save product', openProductForm],
  ['PUT /categories/:id', 'Save category', openCategoryForm],
  ['PUT /offers/:id', 'Save offer', openOfferForm],
  [CUSTOMER_ROUTE, 'Save customer', () => openCustomerForm('Edit customer')],
  [
    `${CUSTOMER_ROUTE}/trading-terms`,
    'Save terms',
    () => openCustomerForm('Change trading terms'),
  ],
  ['PUT /sites/:id', 'Save site', openSiteForm],
  ['PUT /supplier', 'Save details', openBusinessForm],
  ['PUT /delivery-schedule/pattern', 'Save delivery days', openPatternForm],
  ['PUT /runs/:id', 'Save', openRunForm],
])(
  'sends %s the latest revision only after Reload',
  async (route, saveLabel, openForm) => {
    const form = await openForm();
    changeOnServer(form, route);
    await pressControl(saveLabel);

    await pressControl('Reload');
    await pressControl(saveLabel);

    expect(
      form.api.getRequests(route).map(({ query }) => query.revision),
    ).toEqual(['revision-1', 'revision-2']);
  },
);

it('saves without a conflict when the refetch comes before the first edit', async () => {
  const form = await openCustomerForm('Edit customer');
  changeOnServer(form, CUSTOMER_ROUTE);
  await triggerRefetch(form.api, form.device);
  await enterText('Notes', 'Mine');

  await pressControl('Save customer');

  expect(await screen.findByText('Customer saved')).toBeOnTheScreen();
});

it('reports a later conflict when Reload found the record already refetched', async () => {
  const form = await openCustomerForm('Edit customer');
  changeOnServer(form, CUSTOMER_ROUTE);
  await pressControl('Save customer');
  await triggerRefetch(form.api, form.device);
  await pressControl('Reload');
  await enterText('Notes', 'Mine');
  form.record.revision = 'revision-3';
  await triggerRefetch(form.api, form.device);

  await pressControl('Save customer');

  expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});

describe('when a colleague saves during an edit', () => {
  async function editOutdatedCustomer() {
    const form = await openCustomerForm('Edit customer');
    await enterText('Notes', 'Mine');
    changeOnServer(form, CUSTOMER_ROUTE, {
      contactName: 'Alex Stone',
      notes: 'Theirs',
    });
    return form;
  }

  async function reloadWithChoice(label: string) {
    await editOutdatedCustomer();
    await pressControl('Save customer');
    await pressControl('Reload');
    await pressControl(label);
  }

  it('reports the conflict even after a background refetch', async () => {
    const { api, device } = await editOutdatedCustomer();
    await triggerRefetch(api, device);

    await pressControl('Save customer');

    expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['Keep my changes', 'Mine'],
    ['Discard my changes', 'Theirs'],
  ])('shows the latest details after "%s"', async (label, expectedNotes) => {
    await reloadWithChoice(label);

    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue(
      'Alex Stone',
    );
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(expectedNotes);
  });

  it('saves the changes that were kept', async () => {
    await reloadWithChoice('Keep my changes');

    await pressControl('Save customer');

    expect(await screen.findByText('Customer saved')).toBeOnTheScreen();
  });

  it('keeps the conflict and the typing when the question is dismissed', async () => {
    await reloadWithChoice('Close');

    expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Mine');
  });
});
