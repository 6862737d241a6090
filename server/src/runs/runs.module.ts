import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { RunCopyService } from './run-copy.service.js';
import { RunLifecycleService } from './run-lifecycle.service.js';
import { RunPlanRepository } from './run-plan.repository.js';
import { RunPlanningService } from './run-planning.service.js';
import { RunQueryService } from './run-query.service.js';
import { RunRepository } from './run.repository.js';
import { RunsController } from './runs.controller.js';
import { StopAssignmentService } from './stop-assignment.service.js';
import { StopRepository } from './stop.repository.js';

const providers = [
  RunCopyService,
  RunLifecycleService,
  RunPlanningService,
  RunPlanRepository,
  RunQueryService,
  RunRepository,
  StopAssignmentService,
  StopRepository,
];

@Module({
  imports: [DocumentsModule, OrdersModule],
  controllers: [RunsController],
  providers,
  exports: providers,
})
export class RunsModule {}
