import { assignRequestSections, type OrderItem } from '../../model/playState';
import type { RunningOrder } from '../../model/runningOrder';
import type { SqlConnection } from '../sqlDriver';
import { requireRow } from '../sqlHelpers';

/** Returns the songs of `order`, each with its section in `setlistId`. Null gives no sections. */
export function listOrderItems(
  db: SqlConnection,
  order: RunningOrder,
  setlistId: string | null,
): OrderItem[] {
  const items = db.execute<OrderItem>(
    `SELECT songs.id, identity, title, songs.key, bpm, lengthSeconds,
      coalesce(sections.id, '') AS sectionId, coalesce(sections.name, '') AS sectionName
    FROM json_each(?1) AS item
    CROSS JOIN songs ON songs.id = item.value
    LEFT JOIN sections ON songs.setlistId = ?2 AND sections.id = (
      SELECT id FROM sections WHERE setlistId = ?2 AND startPosition <= songs.position
      ORDER BY position DESC LIMIT 1
    )
    ORDER BY item.key`,
    [JSON.stringify(order.songOrder), setlistId],
  );
  return assignRequestSections(items, order.requestedSongIds);
}

/** Returns the id of the song's copy in `setlistId`, or else of its representative copy. */
export function getPreferredCopyId(
  db: SqlConnection,
  identity: string,
  setlistId: string | null,
): string {
  const [row] = db.execute<{ id: string }>(
    `SELECT coalesce(
      (SELECT id FROM songs WHERE identity = ?1 AND setlistId = ?2 ORDER BY position LIMIT 1),
      songId
    ) AS id FROM repertoire WHERE identity = ?1`,
    [identity, setlistId],
  );
  return requireRow(row, 'repertoire', identity).id;
}
