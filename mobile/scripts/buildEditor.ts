// Bundles mobile/editor into one self-contained HTML string that the app imports. Print
// shares its font rules, so they are a separate export.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const EDITOR_DIRECTORY = path.join(__dirname, '../editor');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/features/editor/generated');

const FONT_SUBSETS = ['latin-ext', 'latin'] as const;
const FONT_FACES = [
  { family: 'Inter', weight: 400, style: 'normal' },
  { family: 'Inter', weight: 400, style: 'italic' },
  { family: 'Inter', weight: 600, style: 'normal' },
  { family: 'Newsreader', weight: 600, style: 'normal' },
];

type UnicodeRanges = Record<(typeof FONT_SUBSETS)[number], string>;

function buildFontFaceRules({ family, weight, style }: (typeof FONT_FACES)[number]): string[] {
  const fontId = family.toLowerCase();
  const readPackageFile = (file: string): Buffer =>
    readFileSync(require.resolve(`@fontsource/${fontId}/${file}`));
  const unicodeRanges = JSON.parse(readPackageFile('unicode.json').toString()) as UnicodeRanges;
  return FONT_SUBSETS.map((subset) => {
    const font = readPackageFile(`files/${fontId}-${subset}-${weight}-${style}.woff2`);
    return `@font-face {
      font-family: ${family}; font-weight: ${weight}; font-style: ${style};
      unicode-range: ${unicodeRanges[subset]};
      src: url(data:font/woff2;base64,${font.toString('base64')});
    }`;
  });
}

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(EDITOR_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome100'],
  });
  return outputFiles.map((file) => file.text).join('');
}

async function buildEditor(): Promise<void> {
  const [script, styles] = await Promise.all([bundleFile('main.ts'), bundleFile('styles.css')]);
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // With hashed styles, pasted HTML loses its inline styles and Google Docs text turns bold.
    "style-src 'unsafe-inline'",
    'font-src data:',
  ].join('; ');
  const htmlBeforeFonts = `<!doctype html><html lang="en"><head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
    <title>Daybinder</title>
    <style>`;
  const fontFaceCss = FONT_FACES.flatMap(buildFontFaceRules).join('');
  const htmlAfterFonts = `${styles}</style>
    </head><body><main>
    <header>
      <p id="caption"></p>
      <button id="previous-page" disabled></button><button id="next-page" disabled></button>
    </header>
    <textarea id="title" rows="1" dir="auto" enterkeyhint="next" readonly></textarea>
    <div id="body"></div>
    </main><script>${script}</script></body></html>`;

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'editorHtml.ts'),
    `export const FONT_FACE_CSS: string = ${JSON.stringify(fontFaceCss)};
    export const EDITOR_HTML: string =
      ${JSON.stringify(htmlBeforeFonts)} + FONT_FACE_CSS + ${JSON.stringify(htmlAfterFonts)};\n`,
  );
}

void buildEditor();
