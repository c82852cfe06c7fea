import { type Bilingual, bilingual } from '@/utils/strings/bilingual';
import { MAX_TYPED_LENGTH, type Refusal } from '@/utils/typedLocation/reading';

const LIMIT = MAX_TYPED_LENGTH.toLocaleString('en-IE');

export const refusalStrings: Bilingual<Record<Refusal, string>> = bilingual(
  {
    empty: 'Type coordinates or a grid reference, or choose a town below.',
    tooLong: `That is more than ${LIMIT} characters. Enter only the location.`,
    unreadable: 'That is not a location the app can read. Try 53.0104, -6.3275 or T 123 968.',
    ambiguous: 'That can be read in two ways. Put a comma between the latitude and the longitude.',
    twoPlaces: 'That holds more than one location. Keep only the one you want.',
    oneNumber: 'That is one coordinate. Give both the latitude and the longitude.',
    minutesRange: 'Minutes and seconds must be less than 60.',
    latitudeRange: 'Latitude must be between -90 and 90.',
    longitudeRange: 'Longitude must be between -180 and 180.',
    gridLetter: 'The Irish Grid has no square with that letter.',
    gridNoLetter:
      'A grid reference needs the letter of its square, as in T 123 968. It is printed on the map.',
    linkWithoutPoint:
      'That link holds no coordinates, so it cannot be read offline. Open it in your map app, hold a finger on the place and copy the coordinates.',
    shortPlusCode:
      'That plus code is a short one, which cannot be read offline. Use the full code, which starts with 9C, or the coordinates.',
    eircode:
      'An Eircode cannot be read offline. Look it up in your map app and copy the coordinates, or search for the townland by name.',
    postcode:
      'A postcode cannot be read offline. Look it up in your map app and copy the coordinates, or search for the townland by name.',
    gridFigures: 'A grid reference needs two groups of the same length, each of 2 to 5 figures.',
    missingMinus:
      'Pick a point in Ireland. The longitude is west, so it needs a minus sign or a W.',
    swapped: 'Pick a point in Ireland. Latitude and longitude look swapped: latitude comes first.',
    outsideIreland: 'Pick a point in Ireland',
  },
  {
    empty: 'Clóscríobh comhordanáidí nó tagairt eangaí, nó roghnaigh baile thíos.',
    tooLong: `Tá níos mó ná ${LIMIT} carachtar ansin. Ná cuir isteach ach an suíomh.`,
    unreadable:
      'Ní féidir é sin a léamh mar shuíomh. Bain triail as 53.0104, -6.3275 nó T 123 968.',
    ambiguous:
      'Is féidir é sin a léamh ar dhá bhealach. Cuir camóg idir an domhanleithead agus an domhanfhad.',
    twoPlaces: 'Tá níos mó ná suíomh amháin ansin. Ná coinnigh ach an ceann atá uait.',
    oneNumber: 'Níl ansin ach comhordanáid amháin. Tabhair an domhanleithead agus an domhanfhad.',
    minutesRange: 'Ní mór do na nóiméid agus do na soicindí a bheith faoi bhun 60.',
    latitudeRange: 'Ní mór don domhanleithead a bheith idir -90 agus 90.',
    longitudeRange: 'Ní mór don domhanfhad a bheith idir -180 agus 180.',
    gridLetter: 'Níl aon chearnóg leis an litir sin ar Eangach na hÉireann.',
    gridNoLetter:
      'Teastaíonn litir na cearnóige i dtagairt eangaí, mar atá in T 123 968. Tá sí priontáilte ar an léarscáil.',
    linkWithoutPoint:
      'Níl comhordanáidí sa nasc sin, mar sin ní féidir é a léamh as líne. Oscail i d’aip léarscáile é, coinnigh méar ar an áit agus cóipeáil na comhordanáidí.',
    shortPlusCode:
      'Is pluschód gearr é sin, agus ní féidir é a léamh as líne. Úsáid an cód iomlán, a thosaíonn le 9C, nó na comhordanáidí.',
    eircode:
      'Ní féidir Éirchód a léamh as líne. Aimsigh i d’aip léarscáile é agus cóipeáil na comhordanáidí, nó cuardaigh ainm an bhaile fearainn.',
    postcode:
      'Ní féidir cód poist a léamh as líne. Aimsigh i d’aip léarscáile é agus cóipeáil na comhordanáidí, nó cuardaigh ainm an bhaile fearainn.',
    gridFigures:
      'Teastaíonn dhá ghrúpa ar comhfhad, idir 2 agus 5 fhigiúr an ceann, i dtagairt eangaí.',
    missingMinus:
      'Roghnaigh pointe in Éirinn. Domhanfhad thiar atá in Éirinn, mar sin teastaíonn míneas nó W.',
    swapped:
      'Roghnaigh pointe in Éirinn. Tá na huimhreacha droim ar ais: cuir an domhanleithead ar dtús.',
    outsideIreland: 'Roghnaigh pointe in Éirinn',
  },
);
