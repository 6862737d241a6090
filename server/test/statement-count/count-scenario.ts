import pg from 'pg';
import type { Scenario } from '../../benchmark/scenario.js';
import type { ImportKind } from '../../src/imports/imports.dto.js';

/** A route that handles lists but is too rare to benchmark. */
export interface CountScenario extends Scenario {
  /** Run first, as the table owner. Each may read `context (today)`. */
  setupStatements?: string[];
}

export function toJsonLiteral(value: object): string {
  return `${pg.escapeLiteral(JSON.stringify(value))}::jsonb`;
}

/** Uploads, previews and applies a CSV file. `lineQuery` selects each `line`, in the order of `fields`. */
export function createImportScenarios(
  kind: ImportKind,
  fields: string[],
  lineQuery: string,
): CountScenario[] {
  const mapping = toJsonLiteral({
    columnIndexByField: Object.fromEntries(
      fields.map((field, index) => [field, index]),
    ),
    defaultTextByField: {},
    priceListName: 'Standard',
  });
  return [
    {
      name: `uploadImportFile: ${kind}`,
      method: 'POST',
      query: `select '/imports' as url, json_build_object('kind', '${kind}', 'contentBase64', replace(
          encode(('${fields.join()}\n' || string_agg(line, '\n'))::bytea, 'base64'), '\n', '')) as body
        from (${lineQuery}) lines`,
    },
    ...['preview', 'apply'].map(action => ({
      name: `${action}Import: ${kind}`,
      method: 'POST' as const,
      query: `select '/imports/' || id || '/${action}' as url, ${mapping} as body
        from import_files where kind = '${kind}'`,
    })),
  ];
}
