import { readPdfPages, readPdfText } from '../../test/support/pdf-text.js';
import type { PdfBlock, PdfRow } from './pdf-description.js';
import { PdfRenderer } from './pdf-renderer.js';

const renderer = new PdfRenderer();

afterAll(() => renderer.onApplicationShutdown());

/** Renders one section for each block. */
function renderSections(...blocks: PdfBlock[]) {
  return renderer.renderPdf({
    title: 'Pick list',
    createdAt: '2027-01-12T06:00:00.000Z',
    sections: blocks.map(block => ({
      letterhead: { name: 'Test Foods', lines: [] },
      title: 'Pick list',
      subtitle: 'Tue 12 Jan 2027',
      blocks: [block],
    })),
  });
}

function createTable(rows: PdfRow[]): PdfBlock {
  return { type: 'table', columns: [{ header: 'Product' }], rows };
}

function createRows(rowCount: number): PdfRow[] {
  return Array.from({ length: rowCount }, () => ({ cells: ['Milk'] }));
}

it('uses A4 pages', async () => {
  const pdf = await renderSections(createTable([]));

  expect(pdf.toString('latin1')).toContain('/MediaBox [0 0 595.28 841.89]');
});

it('prints every row of a table that spans pages', async () => {
  const pdf = await renderSections(createTable(createRows(300)));

  expect((await readPdfText(pdf)).match(/Milk/g)).toHaveLength(300);
});

it('numbers the pages of each section separately', async () => {
  const pdf = await renderSections(
    createTable(createRows(40)),
    createTable(createRows(1)),
  );

  expect((await readPdfText(pdf)).match(/Page \d of \d/g)).toEqual([
    'Page 1 of 2',
    'Page 2 of 2',
    'Page 1 of 1',
  ]);
});

it('keeps a heading row on the page of the next row', async () => {
  const group = [{ cells: ['Dairy'], isHeading: true }, ...createRows(1)];
  const rows = Array.from({ length: 60 }, () => group).flat();

  const pdf = await renderSections(
    createTable(rows),
    createTable([...createRows(1), ...rows]),
  );

  expect(await readPdfText(pdf)).not.toMatch(/Dairy (?!Milk)/);
});

it('keeps a figure wider than its column on one line', async () => {
  const pdf = await renderSections({
    type: 'table',
    columns: [
      { header: 'Product' },
      { header: 'Net', width: 40, align: 'right' },
    ],
    rows: [{ cells: ['Saffron', '£9,999,999.99'] }],
  });

  expect(await readPdfText(pdf)).toContain('£9,999,999.99');
});

it('continues a long note on the next page', async () => {
  const text = `${'Line\n'.repeat(80)}Last line`;

  const pdf = await renderSections({ type: 'note', label: 'Note', text });

  expect((await readPdfPages(pdf))[1]).toContain('Last line');
});

it('omits the label of an empty note', async () => {
  const pdf = await renderSections({ type: 'note', label: 'Note', text: '' });

  expect(await readPdfText(pdf)).not.toContain('Note');
});

it.each(['Crème fraîche', 'Żurek', 'Tŷ Dŵr', 'Phở bò', 'Φέτα', 'Борщ'])(
  'prints %s',
  async name => {
    const pdf = await renderSections(createTable([{ cells: [name] }]));

    expect(await readPdfText(pdf)).toContain(name);
  },
);

it('renders equal descriptions to equal bytes', async () => {
  const table = createTable(createRows(3));

  expect(await renderSections(table)).toEqual(await renderSections(table));
});
