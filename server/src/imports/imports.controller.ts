import {
  Body,
  Controller,
  Get,
  Post,
  type StreamableFile,
} from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import {
  BodyLimit,
  CurrentActor,
  Endpoint,
  IdParam,
} from '../common/decorators.js';
import { MAX_UPLOAD_BODY_BYTES } from './import-limits.js';
import {
  type ImportFile,
  importFileSchema,
  type ImportMapping,
  importMappingSchema,
  type ImportReport,
  importReportSchema,
  type ImportUpload,
  importUploadSchema,
} from './imports.dto.js';
import { ImportsService } from './imports.service.js';

@Controller()
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post('imports')
  @BodyLimit(MAX_UPLOAD_BODY_BYTES)
  @Endpoint({ access: ['staff'], response: importFileSchema })
  uploadImportFile(
    @CurrentActor() actor: Actor,
    @Body({ schema: importUploadSchema }) upload: ImportUpload,
  ): Promise<ImportFile> {
    return this.imports.uploadFile(actor, upload);
  }

  @Post('imports/:id/preview')
  @Endpoint({ access: ['staff'], response: importReportSchema })
  previewImport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: importMappingSchema }) mapping: ImportMapping,
  ): Promise<ImportReport> {
    return this.imports.previewImport(actor, id, mapping);
  }

  @Post('imports/:id/apply')
  @Endpoint({ access: ['staff'], response: importReportSchema })
  applyImport(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: importMappingSchema }) mapping: ImportMapping,
  ): Promise<ImportReport> {
    return this.imports.applyImport(actor, id, mapping);
  }

  @Get('price-lists/:id/export')
  @Endpoint({ access: ['staff'], contentType: 'text/csv' })
  exportPriceList(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return this.imports.exportPriceList(actor, id);
  }
}
