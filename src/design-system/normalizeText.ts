import UFuzzy from '@leeoniya/ufuzzy';

/** Removes case, accents and quotation marks, which iOS types as curly ones. */
export function normalizeText(text: string): string {
  return UFuzzy.latinize(text.toLowerCase())
    .replace(/['‘’"“”]/g, '')
    .replace(/[^ -~]/g, character =>
      character.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
    );
}
