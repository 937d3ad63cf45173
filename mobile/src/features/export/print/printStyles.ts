import { BASE_COLORS } from '../../../theme/palette';

const { text, secondary, border, highlight, onAccent } = BASE_COLORS.light;

/**
 * The document sets --accent, --tint and --columnCount. Figures are inline blocks, which no engine
 * splits across pages. An engine without page margin boxes prints no page numbers.
 */
export const PRINT_CSS = `
@page {
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Inter, sans-serif; color: ${secondary} }
}
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { margin: 0; font: 10.5pt/16.5pt Inter, system-ui, sans-serif; color: ${text}; overflow-wrap: anywhere }
p, h1, h2, h3 { margin: 0; white-space: pre-wrap; unicode-bidi: plaintext }

header {
  display: flex; justify-content: space-between; align-items: baseline; gap: 12pt;
  margin-bottom: 22pt; border-bottom: 1.5pt solid var(--accent); font-size: 9.5pt;
}
.tab { padding: 3pt 12pt; border-radius: 6pt 6pt 0 0; font-weight: 600; color: var(--accent); background: var(--tint) }
.date { flex: none; color: ${secondary} }

h1, h2, h3 { font: 600 16pt/20pt Newsreader, Georgia, serif; break-inside: avoid; break-after: avoid }
h1 { margin-bottom: 10pt; font-size: 27pt; line-height: 31pt }
h3 { font-size: 13pt; line-height: 17pt }
main > * + * { margin-top: 5pt }
main > * + :is(h2, h3) { margin-top: 16pt }
strong { font-weight: 600 }
u { text-underline-offset: 0.15em }
mark { padding: 0 1pt; border-radius: 2pt; color: inherit; background: ${highlight} }

ul { margin-bottom: 0; padding-inline-start: 17pt; list-style: disc }
li { position: relative; margin-top: 2pt }
li::marker { color: var(--accent) }
.checklist { list-style: none }
.checklist > li::before {
  content: ''; position: absolute; top: 3pt; inset-inline-start: -17pt; box-sizing: border-box;
  width: 10.5pt; height: 10.5pt; border: 1pt solid var(--accent); border-radius: 3pt;
}
.checked::before { background: var(--accent) }
.checked::after {
  content: ''; position: absolute; top: 4.6pt; inset-inline-start: -13.4pt; width: 2.4pt; height: 5pt;
  border: solid ${onAccent}; border-width: 0 1.2pt 1.2pt 0; transform: rotate(45deg);
}
.checked > p { color: ${secondary}; text-decoration: line-through }

.gallery { overflow-x: clip }
.figures { margin: 10pt -5pt 0; orphans: 1; widows: 1 }
figure {
  display: inline-block; box-sizing: border-box; width: calc(100% / var(--columnCount));
  margin: 0; padding: 12pt 5pt 0; vertical-align: top; break-inside: avoid;
}
img { display: block; box-sizing: border-box; max-width: 100%; max-height: 300pt; border: 0.5pt solid ${border}; border-radius: 6pt }
.sketch img { max-height: 380pt }
figcaption { margin-top: 4pt; font-size: 8.5pt; line-height: 12pt; color: ${secondary} }

footer { margin-top: 22pt; padding-top: 10pt; border-top: 0.5pt solid ${border}; font-size: 9.5pt; break-inside: avoid }
footer h2 { font: 600 8pt/16pt Inter, sans-serif; letter-spacing: 0.4pt; text-transform: uppercase; color: ${secondary} }
footer span { color: ${secondary} }
`;
