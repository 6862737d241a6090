import { Module } from '@nestjs/common';
import { ImportWorker } from './import-worker.js';
import { ImportRepository } from './import.repository.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  controllers: [ImportsController],
  providers: [ImportRepository, ImportsService, ImportWorker],
})
export class ImportsModule {}
