import fc from 'fast-check';
import { buildDamagedJsonArbitrary, FORMATTED_BODY, getFuzzParameters } from '../../../test/fuzz';
import { convertBodyToText } from './bodyText';
import { convertBodyToMarkdown } from './markdown';
import { convertBodyToHtml } from './print/bodyHtml';

describe.each([
  ['email text', convertBodyToText],
  ['Markdown', convertBodyToMarkdown],
  ['print HTML', convertBodyToHtml],
])('%s', (_, convertBody) => {
  test('of a damaged body has no stringified object', () => {
    fc.assert(
      fc.property(buildDamagedJsonArbitrary(FORMATTED_BODY.bodyJson), (bodyJson) => {
        expect(convertBody({ ...FORMATTED_BODY, bodyJson })).not.toContain('object Object');
      }),
      getFuzzParameters(1000),
    );
  });

  test('of a body with no blocks is the plain text', () => {
    expect(convertBody({ bodyJson: '{}', plainText: 'Kept' })).toContain('Kept');
  });
});
