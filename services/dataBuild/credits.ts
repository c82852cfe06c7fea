import type { Source, SourceCredit } from '@/utils/data/dataVersion';

/** The notice that each licence asks for, word for word. utils/strings/credits.ts has the rest. */
const NOTICES: Record<Source, string | null> = {
  sample: null,
  townlands: '© OpenStreetMap contributors',
  tailteBoundaries: '© Tailte Éireann',
  tailteNames: '© Tailte Éireann',
  osniBoundaries:
    'Contains LPS Intellectual Property © Crown copyright and database right (year). This information is licensed under the terms of the Open Government Licence.',
  logainm:
    'Irish-language placename data by Logainm © Government of Ireland and licensed under CC BY 4.0.',
  terrain:
    'Produced using Copernicus WorldDEM-90 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved. The organisations in charge of the Copernicus programme by law or by delegation do not incur any liability for any use of the Copernicus WorldDEM-90.',
  baseMap: '© OpenMapTiles © OpenStreetMap contributors',
};

export function creditOf(source: Source, date: string): SourceCredit {
  const credit = NOTICES[source]?.replace('(year)', `(${date.slice(0, 4)})`) ?? null;
  return { source, date, credit };
}
