import { documentDirectory } from 'expo-file-system/legacy';

/** Where expo-sqlite keeps its databases on both platforms, as the URI that file functions need. */
export const DATABASE_FOLDER = `${documentDirectory}SQLite/`;
