import { takeCodePoints } from '../../lib/codePoints';
import { findMatchRanges } from './matchRanges';

/** In code points. The lead-in is short, so that the match is visible on the narrowest screen. */
const MAX_LEAD_IN_LENGTH = 24;
/** About two lines of a phone. A match past the visible lines would still be rendered. */
const MAX_REMAINDER_LENGTH = 90;

function shortenLeadIn(leadIn: string): string {
  const shortLeadIn = Array.from(leadIn.slice(-2 * MAX_LEAD_IN_LENGTH))
    .slice(-MAX_LEAD_IN_LENGTH)
    .join('');
  // The first word may have been cut, so it is dropped.
  return shortLeadIn === leadIn ? leadIn : `…${shortLeadIn.replace(/^\S*\s+/, '')}`;
}

function shortenRemainder(remainder: string): string {
  const shortRemainder = takeCodePoints(remainder, MAX_REMAINDER_LENGTH);
  return shortRemainder === remainder ? remainder : `${shortRemainder}…`;
}

/** Returns the line of the first match, from shortly before the match, or else the first line. */
export function buildSnippet(text: string, terms: string[]): string {
  const matchStart = findMatchRanges(text, terms).next().value?.start ?? 0;
  const lineStart = text.lastIndexOf('\n', matchStart) + 1;
  const leadIn = shortenLeadIn(text.slice(lineStart, matchStart));
  return (leadIn + shortenRemainder(text.slice(matchStart))).trim().replace(/\n.*/s, '');
}
