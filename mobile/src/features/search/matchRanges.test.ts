import { findMatchRanges } from './matchRanges';
import { parseTerms } from './normalizeText';

test.each([
  ['Maßnahme Łódź Résumé', 'massnahme', ['Maßnahme']],
  ['Maßnahme Łódź Résumé', 'nahme lodz', ['nahme', 'Łódź']],
  ['Maßnahme Łódź Résumé', 'resume', ['Résumé']],
  ['Re\u0301sume\u0301s', 'sume', ['sume\u0301']],
  ['🎉Jahresbudget, BUDGET', 'Budget', ['budget', 'BUDGET']],
  ['budget', 'dget bud', ['budget']],
  ['明天讨论预算方案', '预算', ['预算']],
  ['ｶﾞｲﾄﾞ', 'ガイ', ['ｶﾞｲ']],
  ['في مَدْرَسَة', 'مدرسة', ['مَدْرَسَة']],
  ['I won’t', "won't", ['won’t']],
  ['budget', 'flat', []],
])('in %s, %s highlights %j', (text, query, expected) => {
  const ranges = [...findMatchRanges(text, parseTerms(query))];
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('a match after many words has its offset in the whole text', () => {
  const text = `${'word '.repeat(100)}budget`;
  expect([...findMatchRanges(text, ['budget'])]).toEqual([{ start: 500, end: 506 }]);
});
