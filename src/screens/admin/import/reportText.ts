import type {
  Allergen,
  ImportChange,
  ImportField,
  ImportIssue,
  ImportReport,
  ImportValue,
} from '../../../api/api.generated';
import { ALLERGEN_LABELS } from '../../../domain/allergens';
import { formatMoney } from '../../../domain/money';
import {
  formatCount,
  formatQuantity,
  formatWeight,
} from '../../../domain/quantities';
import { IMPORT_FIELDS } from './importFields';

const NUMBER_FORMATTERS: Partial<
  Record<ImportField, (value: number) => string>
> = {
  price: formatMoney,
  nominalWeightKg: formatWeight,
  vatRate: rate => `${rate}%`,
  paymentTermsDays: dayCount => formatCount(dayCount, 'day'),
};

export function formatValue(field: ImportField, value: ImportValue): string {
  if (Array.isArray(value)) {
    return (
      value.map(name => ALLERGEN_LABELS[name as Allergen]).join(', ') || 'None'
    );
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'number'
    ? (NUMBER_FORMATTERS[field] ?? String)(value)
    : value;
}

export function describeChange({ field, from, to }: ImportChange): string {
  const previous =
    from === undefined ? '' : ` (was ${formatValue(field, from)})`;
  return `${IMPORT_FIELDS[field].label}: ${formatValue(field, to)}${previous}`;
}

/** Summarises a new record by the values that staff most need to check. */
export function summarizeAddition(changes: ImportChange[]): string[] {
  return changes.flatMap(({ field, to }) => {
    switch (field) {
      case 'unit':
      case 'packSize':
      case 'category':
      case 'address':
      case 'postcode':
      case 'priceList':
        return formatValue(field, to);
      case 'vatRate':
        return `${formatValue(field, to)} VAT`;
      case 'soldByWeight':
        return to ? 'priced per kg' : [];
      case 'active':
        return to ? [] : 'inactive';
      default:
        return [];
    }
  });
}

export function describeIssue({
  code,
  field,
  text,
  otherRowNumber,
}: ImportIssue): string {
  if (!field) {
    return 'This row has more cells than there are headings. Check it for a stray comma.';
  }
  const { label, advice = 'Check the cell.' } = IMPORT_FIELDS[field];
  switch (code) {
    case 'missing_value':
      return `${label} is missing.`;
    case 'too_long':
      return `${label} is too long.`;
    case 'conflicting_value':
      return `${label} differs from row ${otherRowNumber}, which is the same customer.`;
    case 'duplicate':
      return field === 'sku'
        ? `Row ${otherRowNumber} has the same SKU.`
        : `Row ${otherRowNumber} is the same site. Give each site its own name.`;
    case 'ambiguous_match':
      return field === 'sku'
        ? `This may be your SKU ${text} without its leading zeros. Format the column as text.`
        : `${label} matches more than one that you already have.`;
    default:
      return `${label} “${text}” can’t be used. ${advice}`;
  }
}

/** Returns "77 products added, 2 changed". */
export function describeResult(
  { added, changed }: ImportReport,
  rowNoun: string,
): string {
  if (added.rowCount === 0) {
    return changed.rowCount === 0
      ? 'Everything is up to date'
      : `${formatCount(changed.rowCount, rowNoun)} changed`;
  }
  const addedText = `${formatCount(added.rowCount, rowNoun)} added`;
  return changed.rowCount === 0
    ? addedText
    : `${addedText}, ${formatQuantity(changed.rowCount)}\u00A0changed`;
}
