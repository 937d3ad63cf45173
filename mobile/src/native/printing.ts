import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGIN_PT, type Printing } from '../device/printing';
import { discardCacheDirectory } from './files';
import { hasErrorCode } from './hasErrorCode';
import { createNamedCopy } from './outgoingFiles';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Where expo-print writes, inside the cache directory. */
const OUTPUT_DIRECTORY = 'Print';
const IOS_CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

const ANDROID_MARGIN_STYLE = `<style>@page { margin: ${PAGE_MARGIN_PT}pt }</style>`;
const IOS_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

export function createPrinting(): Printing {
  discardCacheDirectory(OUTPUT_DIRECTORY);

  return {
    async renderPdf(html) {
      const usesLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
      const { uri } = await printToFileAsync({
        ...(usesLetter ? LETTER_SIZE_PT : A4_SIZE_PT),
        ...(Platform.OS === 'ios'
          ? { html, margins: IOS_MARGINS }
          : // Without `textZoom`, the WebView applies the device's font scale.
            { html: html + ANDROID_MARGIN_STYLE, textZoom: 100 }),
      });
      return uri;
    },
    async printPdf(file) {
      try {
        // The print job takes the name of the file.
        await printAsync({ uri: await createNamedCopy(file) });
      } catch (error) {
        if (!hasErrorCode(error, [IOS_CANCELLED_ERROR_CODE])) throw error;
      }
    },
  };
}
