import { Controller, Get } from '@nestjs/common';
import { sql } from 'kysely';
import { Endpoint } from '../common/decorators.js';
import { Database } from '../database/database.js';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Also answers the app's connectivity probe, which sends HEAD and expects 204. */
  @Get('live')
  @Endpoint({ access: 'public' })
  checkLiveness(): void {}

  @Get('ready')
  @Endpoint({ access: 'public' })
  async checkReadiness(): Promise<void> {
    await sql`select 1`.execute(this.database.query);
  }
}
