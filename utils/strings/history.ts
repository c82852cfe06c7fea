import { bilingual } from '@/utils/strings/bilingual';

export const historyStrings = bilingual(
  {
    title: 'History',
    record: 'Record visits',
    whileOpen: 'Visits are recorded while the app is open',
    empty: 'No townlands visited yet — your visits appear here as you move.',
    delete: 'Delete',
    deleteVisit: (name: string): string => `Delete the visit to ${name}`,
    clearAll: 'Clear all',
    confirmTitle: 'Clear all visits?',
    confirmBody: 'Every visit is erased from this phone. This cannot be undone.',
    cancel: 'Cancel',
  },
  {
    title: 'Stair',
    record: 'Taifead cuairteanna',
    whileOpen: 'Taifeadtar cuairteanna fad atá an aip ar oscailt',
    empty:
      'Gan cuairt ar aon bhaile fearainn fós — beidh do chuairteanna anseo de réir mar a bhogann tú.',
    delete: 'Scrios',
    deleteVisit: (name) => `Scrios an chuairt: ${name}`,
    clearAll: 'Glan uile',
    confirmTitle: 'Glan gach cuairt?',
    confirmBody: 'Scriosfar gach cuairt den fhón seo. Ní féidir é seo a chur ar ceal.',
    cancel: 'Cealaigh',
  },
);
