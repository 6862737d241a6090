import * as fc from 'fast-check';
import { sendReport } from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

interface GeneratedLine {
  unitPriceMinor: number;
  vatRate: number;
  orderedQty: number;
  approvedQty: number;
  deliveredQty: number;
  /** Null for a product that is not sold by weight. */
  weightGrams: number | null;
}

const SEED = 20270112;

const server = useTestServer();

function createLineArbitrary(
  minDeliveredQty: number,
): fc.Arbitrary<GeneratedLine> {
  return fc.integer({ min: minDeliveredQty, max: 12 }).chain(approvedQty =>
    fc.record({
      unitPriceMinor: fc.nat(50_000),
      vatRate: fc.constantFrom(0, 5, 20),
      orderedQty: fc.integer({ min: 1, max: 12 }),
      approvedQty: fc.constant(approvedQty),
      deliveredQty: fc.integer({ min: minDeliveredQty, max: approvedQty }),
      weightGrams: fc.option(fc.integer({ min: 1, max: 50_000 }), { freq: 2 }),
    }),
  );
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function divideHalfUp(dividend: number, divisor: number) {
  return Number(BigInt(2 * dividend + divisor) / BigInt(2 * divisor));
}

/** The pricing rule in integer arithmetic, independent of the server's implementation. */
function calculateExpectedAmounts(line: GeneratedLine) {
  const { unitPriceMinor, vatRate, approvedQty, deliveredQty, weightGrams } =
    line;
  const netMinor =
    weightGrams === null
      ? unitPriceMinor * deliveredQty
      : divideHalfUp(
          unitPriceMinor * weightGrams * deliveredQty,
          1000 * approvedQty,
        );
  return { netMinor, vatMinor: divideHalfUp(netMinor * vatRate, 100) };
}

async function deliverLines(
  tenant: TestTenant,
  generatedLines: GeneratedLine[],
) {
  const lines = [];
  const lineEdits = [];
  for (const {
    unitPriceMinor,
    vatRate,
    orderedQty,
    approvedQty,
    weightGrams,
  } of generatedLines) {
    const createProduct = weightGrams
      ? createWeighedProduct
      : createTestProduct;
    const product = await createProduct(tenant, { unitPriceMinor, vatRate });
    lines.push(createRequestedLine(product, orderedQty));
    lineEdits.push({
      productId: product.id,
      approvedQty,
      actualWeightKg: weightGrams && weightGrams / 1000,
    });
  }
  const deliveredQuantities = generatedLines.map(line => line.deliveredQty);
  return createDeliveredOrder(tenant, {
    lines,
    lineEdits,
    deliveredQuantities,
  });
}

async function listDocuments({ customer }: TestTenant, kind: string) {
  return (await getSuccessBody(customer.get(`/documents?kind=${kind}`))).items;
}

function readLineAmounts(documentId: string) {
  return server.database
    .selectFrom('documentLines')
    .select(['netMinor', 'vatMinor'])
    .where('documentId', '=', documentId)
    .orderBy('position')
    .execute();
}

it('gives every invoice a total that equals the sum of its delivered lines', async () => {
  const property = fc.asyncProperty(
    createLineArbitrary(1),
    fc.array(createLineArbitrary(0)),
    async (firstLine, otherLines) => {
      const tenant = await createTestTenant(server);
      const lines = [firstLine, ...otherLines];
      const expectedAmounts = lines
        .filter(line => line.deliveredQty > 0)
        .map(calculateExpectedAmounts);

      await deliverLines(tenant, lines);

      const [invoice] = await listDocuments(tenant, 'invoice');
      expect(await readLineAmounts(invoice.id)).toEqual(expectedAmounts);
      expect(invoice.totalMinor).toBe(
        sumValues(expectedAmounts.map(line => line.netMinor + line.vatMinor)),
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

it('invoices loose goods at their delivered weight', async () => {
  const property = fc.asyncProperty(
    createLineArbitrary(1),
    fc.integer({ min: 1, max: 50_000 }),
    fc.nat(5_000),
    async (
      { unitPriceMinor, vatRate, orderedQty },
      deliveredGrams,
      shortGrams,
    ) => {
      const tenant = await createTestTenant(server);
      const product = await createWeighedProduct(tenant, {
        unit: 'kg',
        unitPriceMinor,
        vatRate,
      });
      const netMinor = divideHalfUp(unitPriceMinor * deliveredGrams, 1000);

      await createDeliveredOrder(tenant, {
        lines: [createRequestedLine(product, orderedQty)],
        lineEdits: [
          {
            productId: product.id,
            actualWeightKg: (deliveredGrams + shortGrams) / 1000,
          },
        ],
        deliveredQuantities: [deliveredGrams / 1000],
      });

      const [invoice] = await listDocuments(tenant, 'invoice');
      expect(invoice.totalMinor).toBe(
        netMinor + divideHalfUp(netMinor * vatRate, 100),
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 20 });
});

it('reverses exactly the invoice total when a line is credited one unit at a time', async () => {
  const property = fc.asyncProperty(createLineArbitrary(2), async line => {
    const tenant = await createTestTenant(server);
    const order = await deliverLines(tenant, [line]);

    for (
      let creditedQty = 0;
      creditedQty < line.deliveredQty;
      creditedQty += 1
    ) {
      await getSuccessBody(sendReport(tenant.staff, order, 1));
    }

    const documents = [
      ...(await listDocuments(tenant, 'invoice')),
      ...(await listDocuments(tenant, 'credit_note')),
    ];
    expect(documents).toHaveLength(1 + line.deliveredQty);
    expect(sumValues(documents.map(document => document.totalMinor))).toBe(0);
  });

  await fc.assert(property, { seed: SEED, numRuns: 15 });
});
