import { useState } from 'react';
import {
  type ImportColumn,
  type ImportField,
  type ImportMapping,
  type PriceListCollection,
  useListPriceListsQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { FIRST_PRICE_LIST_NAME } from '../../../domain/prices';
import type { RootRoutes } from '../../../navigation/routeParams';
import {
  type FieldSource,
  type FieldSources,
  proposeSources,
  toImportMapping,
} from './fieldSources';

export interface ColumnMapping {
  priceListsQuery: QueryState<PriceListCollection>;
  /** The list with the most customers comes first. */
  priceListNames: string[];
  sources: FieldSources;
  importMapping: ImportMapping;
  setPriceListName: (name: string) => void;
  setSource: (field: ImportField, source: FieldSource) => void;
}

export function useColumnMapping(
  params: RootRoutes['Import'],
  columns: ImportColumn[],
): ColumnMapping {
  const priceListsQuery = useListPriceListsQuery();
  const [sources, setSources] = useState(() =>
    proposeSources(params.kind, columns),
  );
  const [priceListName, setPriceListName] = useState(params.priceListName);

  const existingNames = [...(priceListsQuery.currentData?.items ?? [])]
    .sort((first, second) => second.customerCount - first.customerCount)
    .map(priceList => priceList.name);
  const priceListNames =
    existingNames.length > 0 ? existingNames : [FIRST_PRICE_LIST_NAME];

  return {
    priceListsQuery,
    priceListNames,
    sources,
    importMapping: toImportMapping(sources, priceListName ?? priceListNames[0]),
    setPriceListName,
    setSource: (field, source) =>
      setSources(current => ({ ...current, [field]: source })),
  };
}
