import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { PhotoFile } from './photo-processing.js';

@Injectable()
export class PhotoRepository {
  constructor(private readonly database: Database) {}

  findPhoto(
    supplierId: string,
    storagePath: string,
  ): Promise<PhotoFile | undefined> {
    return this.database.query
      .selectFrom('files')
      .select(['storagePath', 'contentType', 'content'])
      .where('supplierId', '=', supplierId)
      .where('storagePath', '=', storagePath)
      .executeTakeFirst();
  }

  async insertPhoto(supplierId: string, photo: PhotoFile): Promise<void> {
    await this.database.query
      .insertInto('files')
      .values({ ...photo, supplierId })
      .execute();
  }

  /** Deletes the photo unless a product still shows it. */
  async deleteUnusedPhoto(
    supplierId: string,
    storagePath: string,
  ): Promise<void> {
    const { query } = this.database;
    const productsWithPhoto = query
      .selectFrom('products')
      .select('id')
      .where('supplierId', '=', supplierId)
      .where('photoStoragePath', '=', storagePath);
    await query
      .deleteFrom('files')
      .where('supplierId', '=', supplierId)
      .where('storagePath', '=', storagePath)
      .where(eb => eb.not(eb.exists(productsWithPhoto)))
      .execute();
  }
}
