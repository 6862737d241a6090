import { Module } from '@nestjs/common';
import { ImportWorker } from './import-worker.js';
import { ImportRepository } from './import.repository.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';
import { PriceExportRepository } from './price-export.repository.js';
import { PriceExportService } from './price-export.service.js';

@Module({
  controllers: [ImportsController],
  providers: [
    ImportRepository,
    ImportsService,
    ImportWorker,
    PriceExportRepository,
    PriceExportService,
  ],
})
export class ImportsModule {}
