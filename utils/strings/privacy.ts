import { bilingual } from '@/utils/strings/bilingual';

/** docs/privacy.md has the same words, for the stores' listings. A test keeps the two alike. */
export const privacyStrings = bilingual(
  {
    title: 'Privacy policy',
    sections: {
      summary: {
        heading: 'Nothing is collected',
        body: 'Townland Compass has no accounts, advertising, analytics or tracking. It sends nothing about you to its makers or to anyone else.',
      },
      location: {
        heading: 'Your location',
        body: 'The app uses your location and the direction in which the phone points to name townlands, on the phone itself. It does so while it is open, and with the phone locked only during a walk that you start. A walk ends when you stop it, or after 12 hours. The phone’s own location service follows its maker’s policy. You can refuse location and set one by hand.',
      },
      stored: {
        heading: 'What is stored',
        body: 'Your device holds your settings, any location that you set by hand, and your visits: which townland, on what day, and when you were first and last seen there. To work out visits it also holds the townlands and times of the last 15 minutes that it recorded. It stores no track. On a phone, all of this is kept out of backups and transfers to a new phone.',
      },
      shared: {
        heading: 'What you may share',
        body: 'You can save your history as a CSV file, or share a place or a day. This happens only when you ask, and you choose where it goes. Diagnostics lists recent errors and the sensors’ state, with no position or townland. It leaves the app only if you copy it.',
      },
      network: {
        heading: 'The internet',
        body: 'The app needs no connection. If you open a name in the placenames database, your browser visits logainm.ie, which learns your internet address and that name. The web version is downloaded from a website and checks there for updates. That site learns your internet address, but not your location or history.',
      },
      deleting: {
        heading: 'Deleting',
        body: 'You can turn recording off, delete a visit or clear them all. Removing the app, or clearing the site’s data in a browser, erases everything except the copies that you saved or shared.',
      },
    },
  },
  {
    title: 'Polasaí príobháideachais',
    sections: {
      summary: {
        heading: 'Ní bhailítear aon rud',
        body: 'Níl cuntais, fógraí, anailísíocht ná rianú san aip seo. Ní sheolann sí aon eolas fút chuig lucht a déanta ná chuig aon duine eile.',
      },
      location: {
        heading: 'Do shuíomh',
        body: 'Úsáideann an aip do shuíomh agus an treo ina bhfuil an fón dírithe chun bailte fearainn a ainmniú, ar an bhfón féin. Déanann sí é sin fad atá sí ar oscailt. Agus an fón faoi ghlas, ní dhéanann sí é ach le linn siúlóide a thosaíonn tú féin. Críochnaíonn siúlóid nuair a chuireann tú deireadh léi, nó tar éis 12 uair an chloig. Is é polasaí an déantóra a bhaineann le seirbhís suímh an fhóin féin. Is féidir leat an cead a dhiúltú agus suíomh a shocrú de láimh.',
      },
      stored: {
        heading: 'An méid a stóráiltear',
        body: 'Coinníonn do ghléas do shocruithe, aon suíomh a shocraíonn tú de láimh, agus do chuairteanna: an baile fearainn, an lá, agus an chéad uair agus an uair dheireanach a bhí tú ann. Chun cuairteanna a ríomh, coinníonn sé freisin na bailte fearainn agus na hamanna ón 15 nóiméad deiridh a taifeadadh. Ní stóráiltear do bhealach. Ar fhón, ní chuirtear aon chuid de seo i gcúltaca agus ní aistrítear chuig fón nua é.',
      },
      shared: {
        heading: 'An méid is féidir leat a chomhroinnt',
        body: 'Is féidir leat do stair a shábháil mar chomhad CSV, nó áit nó lá a chomhroinnt. Ní tharlaíonn sé sin ach nuair a iarrann tú é, agus is tusa a roghnaíonn cá dtéann sé. Liostaíonn an Diagnóisic na hearráidí is déanaí agus staid na mbraiteoirí, gan suíomh ná baile fearainn a lua. Ní fhágann sí an aip ach amháin má chóipeálann tú í.',
      },
      network: {
        heading: 'An t-idirlíon',
        body: 'Níl ceangal ag teastáil ón aip. Má osclaíonn tú ainm sa bhunachar logainmneacha, téann do bhrabhsálaí chuig logainm.ie, a fheiceann do sheoladh idirlín agus an t-ainm sin. Íoslódáiltear an leagan gréasáin ó láithreán, agus lorgaíonn sé nuashonruithe ann. Feiceann an láithreán sin do sheoladh idirlín, ach ní fheiceann sé do shuíomh ná do stair.',
      },
      deleting: {
        heading: 'Scriosadh',
        body: 'Is féidir leat an taifeadadh a mhúchadh, cuairt a scriosadh nó an stair ar fad a ghlanadh. Má bhaineann tú an aip, nó má ghlanann tú sonraí an láithreáin sa bhrabhsálaí, scriostar gach rud seachas na cóipeanna a shábháil tú nó a chomhroinn tú.',
      },
    },
  },
);
