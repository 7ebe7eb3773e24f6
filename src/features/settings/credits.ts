import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export interface Credit {
  name: string;
  licence: string;
  url: string;
}

export interface CreditGroup {
  title: MessageDescriptor;
  credits: Credit[];
}

/** Everything in the app that is not an npm package; those are in packageLicences.json. */
export const CREDIT_GROUPS: CreditGroup[] = [
  {
    title: msg`Works and images`,
    credits: [
      {
        name: 'The Metropolitan Museum of Art',
        licence: 'CC0 1.0',
        url: 'https://www.metmuseum.org/hubs/open-access',
      },
      {
        name: 'Art Institute of Chicago',
        licence: 'CC0 1.0',
        url: 'https://www.artic.edu/open-access',
      },
      {
        name: 'The Cleveland Museum of Art',
        licence: 'CC0 1.0',
        url: 'https://www.clevelandart.org/open-access',
      },
      {
        name: 'Wikidata',
        licence: 'CC0 1.0',
        url: 'https://www.wikidata.org/wiki/Wikidata:Licensing',
      },
      {
        name: 'Wikimedia Commons',
        licence: 'PD-Art',
        url: 'https://commons.wikimedia.org/wiki/Commons:Licensing',
      },
    ],
  },
  {
    title: msg`Museums and map`,
    credits: [
      {
        name: '© OpenStreetMap contributors',
        licence: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'Wikipedia',
        licence: 'CC BY-SA 4.0',
        url: 'https://creativecommons.org/licenses/by-sa/4.0/',
      },
      {
        name: 'Natural Earth',
        licence: 'Public domain',
        url: 'https://www.naturalearthdata.com/about/terms-of-use/',
      },
      { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org/about.html' },
      {
        name: 'Timezone Boundary Builder',
        licence: 'ODbL 1.0',
        url: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
    ],
  },
  {
    title: msg`Fonts and engines`,
    credits: [
      {
        name: 'Newsreader',
        licence: 'OFL 1.1',
        url: 'https://github.com/productiontype/Newsreader',
      },
      { name: 'Inter', licence: 'OFL 1.1', url: 'https://github.com/rsms/inter' },
      { name: 'Skia', licence: 'BSD-3-Clause', url: 'https://skia.org' },
      { name: 'LiteRT', licence: 'Apache-2.0', url: 'https://github.com/google-ai-edge/LiteRT' },
      { name: 'Tesseract OCR', licence: 'Apache-2.0', url: 'https://github.com/tesseract-ocr' },
      {
        name: 'Tesseract4Android',
        licence: 'Apache-2.0',
        url: 'https://github.com/adaptech-cz/Tesseract4Android',
      },
      {
        name: 'Leptonica',
        licence: 'BSD-2-Clause',
        url: 'https://github.com/DanBloomberg/leptonica',
      },
      { name: 'Independent JPEG Group', licence: 'IJG', url: 'https://www.ijg.org' },
      { name: 'libpng', licence: 'libpng-2.0', url: 'https://github.com/pnggroup/libpng' },
    ],
  },
];
