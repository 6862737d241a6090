import UFuzzy from '@leeoniya/ufuzzy';
import { normalizeText } from '../design-system/normalizeText';

const MIN_TYPO_TERM_LENGTH = 3;

const typoMatcher = new UFuzzy({
  intraMode: 1,
  intraChars: '\\S',
  intraRules(term) {
    const isWord = term.length >= MIN_TYPO_TERM_LENGTH && !/\d/.test(term);
    // In a short term, a wrong, extra or first letter would match unrelated words.
    const isLongWord = isWord && term.length > MIN_TYPO_TERM_LENGTH;
    return {
      intraSlice: [term.length > 5 ? 0 : 1, Infinity],
      intraIns: isWord ? 1 : 0,
      intraTrn: isWord ? 1 : 0,
      intraSub: isLongWord ? 1 : 0,
      intraDel: isLongWord ? 1 : 0,
    };
  },
  // The defaults use Intl, which Hermes implements with slow platform calls. Nothing is sorted.
  toLower: text => text.toLowerCase(),
  compare: () => 0,
});

/** Matches the indexes of the texts that contain `term` or, when none does, `term` with one typo. */
function createMatcher(
  texts: string[],
  term: string,
): (index: number) => boolean {
  if (texts.some(text => text.includes(term))) {
    return index => texts[index].includes(term);
  }
  const typoIndexes = new Set(typoMatcher.filter(texts, term));
  return index => typoIndexes.has(index);
}

/** A whole word scores 2 and the start of a word 1, so "ham" ranks Ham above Champagne. */
function createScorer(terms: string[]): (text: string) => number {
  const patterns = terms.flatMap(term => [` ${term}`, ` ${term} `]);
  return text => patterns.filter(pattern => text.includes(pattern)).length;
}

/**
 * Returns a function that searches `items` by `getText`, best match first. It ignores case,
 * accents and word order, and forgives one typo per word.
 */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (searchText: string) => Item[] {
  const texts = items.map(item =>
    normalizeText(` ${getText(item)} `).replaceAll(',', ' '),
  );
  return function searchItems(searchText) {
    const terms = normalizeText(searchText)
      .split(/[\s,]+/)
      .filter(Boolean);
    const matchers = terms.map(term => createMatcher(texts, term));
    const calculateScore = createScorer(terms);
    // There are few distinct scores, so grouping by score is faster than sorting.
    const itemsByScore: Item[][] = [];
    texts.forEach((text, index) => {
      if (matchers.every(isMatch => isMatch(index))) {
        const score = calculateScore(text);
        itemsByScore[score] ??= [];
        itemsByScore[score].push(items[index]);
      }
    });
    return itemsByScore.reverse().flat();
  };
}
