import type { Database } from '@/services/database/Database';
import type { Box } from '@/utils/geometry/outline';
import { piecesOf, type StoredPiece } from '@/utils/terrain/terrain';

export function readTerrain(db: Database, box: Box): Promise<StoredPiece[]> {
  return db.getAllAsync<StoredPiece>(
    'SELECT piece, heights FROM Terrain WHERE piece IN (SELECT value FROM json_each(?))',
    [JSON.stringify(piecesOf(box))],
  );
}
