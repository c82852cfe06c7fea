import { bilingual } from '@/utils/strings/bilingual';
import { MAX_COPY_MB } from '@/utils/userData/copy/columns';

export const copyStrings = bilingual(
  {
    title: 'Save or restore',
    help: 'Your history is only on this device, and is in no backup. A copy opens in a spreadsheet, and moves your history to a new phone. Restoring adds to what is here and deletes nothing.',
    save: 'Save a copy',
    restore: 'Restore',
    restoreCopy: 'Restore a saved copy',
    working: 'Working…',
    offered: (count: string): string => `Visits in the copy: ${count}`,
    nothingToSave: 'There are no visits to save yet.',
    notSaved: 'The copy could not be made. Check that there is free space, and try again.',
    restored: 'Restored',
    counts: { added: 'Visits added', extended: 'Extended', unchanged: 'Already here' },
    notRestored: 'Nothing was changed',
    row: 'Row',
    causes: {
      storage: 'The history could not be written. Check that there is free space, and try again.',
      tooLarge: `The file is larger than ${MAX_COPY_MB} MB.`,
      unreadable:
        'The file could not be read. If a spreadsheet saved it, save it again as “CSV UTF-8”.',
      notACopy:
        'This is not a copy of the history. If a spreadsheet saved it, keep the row of headings and save it again as “CSV UTF-8”.',
      quotes: 'A quotation mark is out of place or never closed.',
      shifted: 'It has more cells than there are headings.',
      noColumn: 'There must be exactly one column with this heading.',
      empty: 'This cell is empty.',
      long: 'This cell is too long.',
      accents: 'Its fadas are damaged. Use the original copy, or save it as “CSV UTF-8”.',
      id: 'This is not an id that the app wrote. Use the original copy.',
      repeated: 'A different visit has the same id.',
      time: 'It must be written like 2027-06-20T10:00:00Z. Use the original copy, or open this column as text.',
      order: 'It is earlier than “First seen”.',
      offset: 'It must be a whole number of minutes, such as 0 or 60.',
    },
  },
  {
    title: 'Sábháil nó athchóirigh',
    help: 'Is ar an ngléas seo amháin atá do stair, agus níl sí in aon chúltaca. Is féidir cóip a oscailt i scarbhileog, nó do stair a thabhairt chuig fón nua léi. Cuireann athchóiriú leis an méid atá anseo agus ní scriosann sé aon rud.',
    save: 'Sábháil cóip',
    restore: 'Athchóirigh',
    restoreCopy: 'Athchóirigh ó chóip shábháilte',
    working: 'Ag obair…',
    offered: (count) => `Cuairteanna sa chóip: ${count}`,
    nothingToSave: 'Níl aon chuairt le sábháil fós.',
    notSaved:
      'Níorbh fhéidir an chóip a dhéanamh. Cinntigh go bhfuil spás saor ann, agus bain triail eile as.',
    restored: 'Athchóirithe',
    counts: {
      added: 'Cuairteanna nua',
      extended: 'Cuairteanna ar cuireadh leo',
      unchanged: 'Anseo cheana',
    },
    notRestored: 'Níor athraíodh aon rud',
    row: 'Ró',
    causes: {
      storage:
        'Níorbh fhéidir an stair a scríobh. Cinntigh go bhfuil spás saor ann, agus bain triail eile as.',
      tooLarge: `Tá an comhad níos mó ná ${MAX_COPY_MB} MB.`,
      unreadable:
        'Níorbh fhéidir an comhad a léamh. Más scarbhileog a shábháil é, sábháil arís é mar “CSV UTF-8”.',
      notACopy:
        'Ní cóip den stair é seo. Más scarbhileog a shábháil é, coinnigh ró na gceannteideal agus sábháil arís é mar “CSV UTF-8”.',
      quotes: 'Tá comhartha athfhriotail as áit nó gan dúnadh.',
      shifted: 'Tá níos mó ceall ann ná mar atá de cheannteidil.',
      noColumn: 'Ní mór colún amháin go díreach a bheith faoin gceannteideal seo.',
      empty: 'Tá an chill seo folamh.',
      long: 'Tá an chill seo rófhada.',
      accents: 'Tá na sínte fada millte. Úsáid an bhunchóip, nó sábháil an comhad mar “CSV UTF-8”.',
      id: 'Ní hí an aip a scríobh an t-aitheantóir seo. Úsáid an bhunchóip.',
      repeated: 'Tá an t-aitheantóir céanna ag cuairt eile.',
      time: 'Ní mór é a scríobh mar seo: 2027-06-20T10:00:00Z. Úsáid an bhunchóip, nó oscail an colún seo mar théacs.',
      order: 'Tá sé níos luaithe ná “First seen”.',
      offset: 'Ní mór slánuimhir nóiméad a bheith ann, mar shampla 0 nó 60.',
    },
  },
);
