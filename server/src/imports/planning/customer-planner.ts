import { isDeepStrictEqual } from 'node:util';
import { postcodeSchema } from '../../common/contact-schemas.js';
import type { ImportRecord, ImportRecords } from '../import-records.js';
import type { ImportField, ImportMapping } from '../imports.dto.js';
import { CUSTOMER_FIELDS, type CustomerValues } from './customer-fields.js';
import {
  mergeCustomer,
  mergeSite,
  reportCustomer,
  reportSite,
  type Site,
} from './customer-records.js';
import { parseFields, requireValue, RowError } from './fields.js';
import {
  assertUniqueRow,
  listChanges,
  type MappedRow,
  type Planner,
  type ReportedValues,
  type RowPlan,
} from './import-report.js';
import { NameIndex, toNameKey } from './name-index.js';

type Customer = ImportRecord<'customers'>;

/** The fields on which all rows of one customer must agree. */
const SHARED_FIELDS = [
  'contactName',
  'contactEmail',
  'contactPhone',
  'priceList',
  'paymentTermsDays',
  'billingAddress',
  'billingPostcode',
  'notes',
] as const;

function getOnlyMatch<Match>(
  field: ImportField,
  matches: Match[],
): Match | undefined {
  if (matches.length > 1) {
    throw new RowError({ code: 'ambiguous_match', field });
  }
  return matches[0];
}

/** Each row is one site. Customers match by name, and a blank cell keeps the current value. */
export class CustomerPlanner implements Planner {
  private readonly priceLists: NameIndex;
  private readonly customersByName: Map<string, Customer[]>;
  private readonly sitesByCustomerId: Map<string, Site[]>;
  private readonly rowsBySite: Map<string, MappedRow[]>;
  private readonly sharedValues = new Map<
    string,
    { value: unknown; rowNumber: number }
  >();
  private readonly changedCustomerByName = new Map<string, Customer>();
  private readonly changedSites: Site[] = [];

  constructor(
    rows: MappedRow[],
    private readonly mapping: ImportMapping,
    stored: ImportRecords<'customers'>,
  ) {
    this.priceLists = new NameIndex(stored.priceLists);
    this.customersByName = Map.groupBy(stored.customers, ({ name }) =>
      toNameKey(name),
    );
    this.sitesByCustomerId = Map.groupBy(stored.sites, site => site.customerId);
    this.rowsBySite = Map.groupBy(rows, row => this.getSiteKey(row));
  }

  describeRow({ texts }: MappedRow): { name: string; reference: string } {
    return { name: texts.customerName ?? '', reference: texts.siteName ?? '' };
  }

  planRow(row: MappedRow): RowPlan {
    const nameKey = toNameKey(
      requireValue('customerName', row.texts.customerName),
    );
    assertUniqueRow(row, this.rowsBySite.get(this.getSiteKey(row)), 'siteName');
    const existing =
      this.changedCustomerByName.get(nameKey) ??
      getOnlyMatch('customerName', this.findCustomers(row));
    const existingSite = getOnlyMatch('siteName', this.findSites(row));
    const values = parseFields(CUSTOMER_FIELDS, row.texts);
    const valuesWithDefaults = {
      ...parseFields(CUSTOMER_FIELDS, this.mapping.defaultTextByField),
      ...values,
    };
    const details = mergeCustomer(
      existing,
      existing ? values : valuesWithDefaults,
    );
    const site = mergeSite(
      existingSite,
      existingSite ? values : valuesWithDefaults,
      details,
    );
    this.assertNoConflict(details.id, values);
    const customer = {
      ...details,
      priceListId: this.resolvePriceListId(values.priceList, existing),
    };

    this.recordSharedValues(customer.id, values, row.rowNumber);
    const customerChanges = listChanges(
      existing && this.toReportedValues(existing),
      this.toReportedValues(customer),
    );
    const siteChanges = listChanges(
      existingSite && reportSite(existingSite),
      reportSite(site),
    );
    if (customerChanges.length > 0) {
      this.changedCustomerByName.set(nameKey, customer);
    }
    if (siteChanges.length > 0) {
      this.changedSites.push(site);
    }
    return {
      isNew: !existingSite,
      changes: [...siteChanges, ...customerChanges],
    };
  }

  getChangedRecords(): ImportRecords<'customers'> {
    return {
      priceLists: this.priceLists.newRecords,
      customers: [...this.changedCustomerByName.values()],
      sites: this.changedSites,
    };
  }

  private findCustomers({ texts }: MappedRow): Customer[] {
    return this.customersByName.get(toNameKey(texts.customerName)) ?? [];
  }

  /** Matches by site name. A row without one matches by postcode, and then by its default name. */
  private findSites(row: MappedRow): Site[] {
    const { siteName } = row.texts;
    const sites = this.findCustomers(row).flatMap(
      ({ id }) => this.sitesByCustomerId.get(id) ?? [],
    );
    const postcode = postcodeSchema.safeParse(row.texts.postcode).data;
    const sitesAtPostcode = sites.filter(
      site => !postcode || site.postcode === postcode,
    );
    if (!siteName && sitesAtPostcode.length > 0) {
      return sitesAtPostcode;
    }
    const nameKey = this.getSiteNameKey(row);
    return sites.filter(site => toNameKey(site.name) === nameKey);
  }

  private getSiteNameKey({ texts }: MappedRow): string {
    return toNameKey(
      texts.siteName ||
        this.mapping.defaultTextByField.siteName ||
        texts.customerName,
    );
  }

  private getSiteKey(row: MappedRow): string {
    const [site] = this.findSites(row);
    return (
      site?.id ??
      `${toNameKey(row.texts.customerName)}\n${this.getSiteNameKey(row)}`
    );
  }

  /** A misspelt name in a cell is reported, because creating that list would leave it without prices. */
  private resolvePriceListId(
    name: string | undefined,
    existing: Customer | undefined,
  ): string {
    if (name === undefined) {
      return (
        existing?.priceListId ??
        this.priceLists.findOrCreate(this.mapping.priceListName).id
      );
    }
    const priceList = this.priceLists.findByName(name);
    if (!priceList) {
      throw new RowError({
        code: 'invalid_value',
        field: 'priceList',
        text: name,
      });
    }
    return priceList.id;
  }

  private assertNoConflict(customerId: string, values: CustomerValues): void {
    for (const field of SHARED_FIELDS.filter(name => name in values)) {
      const earlier = this.sharedValues.get(`${customerId}:${field}`);
      if (earlier && !isDeepStrictEqual(earlier.value, values[field])) {
        throw new RowError({
          code: 'conflicting_value',
          field,
          otherRowNumber: earlier.rowNumber,
        });
      }
    }
  }

  private recordSharedValues(
    customerId: string,
    values: CustomerValues,
    rowNumber: number,
  ): void {
    for (const field of SHARED_FIELDS.filter(name => name in values)) {
      this.sharedValues.set(`${customerId}:${field}`, {
        value: values[field],
        rowNumber,
      });
    }
  }

  private toReportedValues(customer: Customer): ReportedValues {
    return reportCustomer(
      customer,
      this.priceLists.findName(customer.priceListId),
    );
  }
}
