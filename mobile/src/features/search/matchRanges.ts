import { normalizeText } from './normalizeText';

/** UTF-16 offsets. `end` is excluded. */
interface TextRange {
  start: number;
  end: number;
}

/** A character with what NFC may compose into it: marks, Hangul jamo and half-width voicing marks. */
const CHARACTER_CLUSTERS = /\S[\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
/** Normalization has a high cost for each call, so words are first tested a group at a time. */
const WORD_GROUPS = /(?:\S+\s*){1,12}/g;

function containsAnyTerm(text: string, terms: string[]): boolean {
  const normalizedText = normalizeText(text);
  return terms.some((term) => normalizedText.includes(term));
}

function findRangesInWord(word: string, wordOffset: number, terms: string[]): TextRange[] {
  // Normalization changes lengths, so each normalized code unit records the cluster it came from.
  const sourceRanges: TextRange[] = [];
  let normalizedWord = '';
  for (const { 0: cluster, index } of word.matchAll(CHARACTER_CLUSTERS)) {
    const range = { start: wordOffset + index, end: wordOffset + index + cluster.length };
    normalizedWord += normalizeText(cluster);
    while (sourceRanges.length < normalizedWord.length) sourceRanges.push(range);
  }

  const matchedRanges = new Set<TextRange>();
  for (const term of terms) {
    let index = normalizedWord.indexOf(term);
    while (index !== -1) {
      for (const range of sourceRanges.slice(index, index + term.length)) matchedRanges.add(range);
      index = normalizedWord.indexOf(term, index + term.length);
    }
  }
  return mergeRanges(sourceRanges.filter((range) => matchedRanges.has(range)));
}

function mergeRanges(sortedRanges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange.end) lastRange.end = end;
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Yields the ranges of `text` that match one of the normalized `terms`, in order and disjoint. */
export function* findMatchRanges(text: string, terms: string[]): Generator<TextRange, undefined> {
  for (const { 0: group, index: groupOffset } of text.matchAll(WORD_GROUPS)) {
    if (!containsAnyTerm(group, terms)) continue;
    for (const { 0: word, index } of group.matchAll(/\S+/g)) {
      if (containsAnyTerm(word, terms)) yield* findRangesInWord(word, groupOffset + index, terms);
    }
  }
}
