import { Injectable } from '@nestjs/common';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import type { OrderSnapshot } from './document.model.js';

/** The current data from which an order's documents are issued. */
export interface DocumentSource {
  orderId: string;
  customerId: string;
  deliveryDate: string;
  note: string;
  snapshot: OrderSnapshot;
  invoicePrefix: string;
  paymentDetails: string;
  paymentTermsDays: number;
  /** Includes superseded delivery notes. */
  deliveryNoteCount: number;
}

@Injectable()
export class DocumentSourceRepository {
  constructor(private readonly database: Database) {}

  findSources(
    supplierId: string,
    orderIds: string[],
  ): Promise<DocumentSource[]> {
    return this.database.query
      .selectFrom('orders')
      .innerJoin('suppliers', 'suppliers.id', 'orders.supplierId')
      .innerJoin('customers', 'customers.id', 'orders.customerId')
      .innerJoin('sites', 'sites.id', 'orders.siteId')
      .select(({ fn, ref, selectFrom }) => [
        'orders.id as orderId',
        'orders.customerId',
        'orders.deliveryDate',
        'orders.note',
        'suppliers.invoicePrefix',
        'suppliers.paymentDetails',
        fn
          .coalesce(
            'customers.paymentTermsDays',
            'suppliers.defaultPaymentTermsDays',
          )
          .as('paymentTermsDays'),
        selectFrom('documents')
          .select(eb => eb.fn.countAll<number>().as('count'))
          .where('documents.supplierId', '=', supplierId)
          .whereRef('documents.orderId', '=', 'orders.id')
          .where('documents.kind', '=', 'delivery_note')
          .$asScalar()
          .$notNull()
          .as('deliveryNoteCount'),
        jsonBuildObject({
          orderNumber: ref('orders.number'),
          poReference: ref('orders.poReference'),
          supplier: jsonBuildObject({
            name: ref('suppliers.name'),
            addressLines: ref('suppliers.addressLines'),
            postcode: ref('suppliers.postcode'),
            email: ref('suppliers.contactEmail'),
            phone: ref('suppliers.contactPhone'),
            vatNumber: ref('suppliers.vatNumber'),
          }),
          customer: jsonBuildObject({
            name: ref('customers.name'),
            addressLines: ref('customers.billingAddressLines'),
            postcode: ref('customers.billingPostcode'),
            email: ref('customers.contactEmail'),
          }),
          site: jsonBuildObject({
            name: ref('sites.name'),
            addressLines: ref('sites.addressLines'),
            postcode: ref('sites.postcode'),
            phone: ref('sites.phone'),
            deliveryInstructions: ref('sites.deliveryInstructions'),
          }),
        }).as('snapshot'),
      ])
      .where('orders.supplierId', '=', supplierId)
      .where(matchAnyId('orders.id', orderIds))
      .orderBy('orders.number')
      .execute();
  }
}
