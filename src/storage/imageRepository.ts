import type { Image, Model } from '../model/records';
import type { SqlConnection } from '../services/database';

/** An image never changes, so one that the canvas already has is not written again. */
export async function writeImages(
  connection: SqlConnection,
  canvasId: string,
  images: Model['images'],
): Promise<void> {
  if (images.size === 0) return;
  const rows = await connection.getRows<{ id: string }>(
    'SELECT id FROM images WHERE canvas_id = ?',
    [canvasId],
  );
  const storedIds = new Set(rows.map(({ id }) => id));
  for (const { id, mediaType, bytes } of images.values()) {
    if (storedIds.has(id)) continue;
    await connection.run(
      'INSERT INTO images (canvas_id, id, media_type, bytes) VALUES (?, ?, ?, ?)',
      [canvasId, id, mediaType, bytes],
    );
  }
}

/** All images of the canvas, or those of `imageIds`. */
export async function readImages(
  connection: SqlConnection,
  canvasId: string,
  imageIds?: readonly (string | undefined)[],
): Promise<Model['images']> {
  const images = await connection.getRows<Image>(
    `SELECT id, media_type AS mediaType, bytes FROM images
     WHERE canvas_id = ?1 AND (?2 IS NULL OR id IN (SELECT value FROM json_each(?2)))
     ORDER BY rowid`,
    [canvasId, imageIds ? JSON.stringify(imageIds) : null],
  );
  return new Map(images.map((image) => [image.id, image]));
}
