import {
  Controller,
  Get,
  Query,
  Res,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../common/actor.js';
import { prepareConditionalReply } from '../common/conditional-response.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { createPdfResponse, PDF_CONTENT_TYPE } from '../pdf/pdf-file.js';
import {
  type DayOrderList,
  dayOrderListSchema,
  type DayProduct,
  dayProductSchema,
  type DayQuery,
  dayQuerySchema,
  dayViewSchema,
  type PickListQuery,
  pickListQuerySchema,
} from './day-view.dto.js';
import { DayViewService } from './day-view.service.js';

@Controller('day-view')
export class DayViewController {
  constructor(private readonly days: DayViewService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: dayViewSchema })
  async getDayView(
    @CurrentActor() actor: Actor,
    @Query({ schema: dayQuerySchema }) query: DayQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer | undefined> {
    const ifNoneMatch = reply.request.headers['if-none-match'];
    return prepareConditionalReply(
      reply,
      await this.days.getDayView(actor, query, ifNoneMatch),
    );
  }

  @Get('orders')
  @Endpoint({ access: ['staff'], response: dayOrderListSchema })
  listDayOrders(
    @CurrentActor() actor: Actor,
    @Query({ schema: dayQuerySchema }) query: DayQuery,
  ): Promise<DayOrderList> {
    return this.days.listDayOrders(actor, query);
  }

  @Get('products/:id')
  @Endpoint({ access: ['staff'], response: dayProductSchema })
  getDayProduct(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({ schema: dayQuerySchema }) query: DayQuery,
  ): Promise<DayProduct> {
    return this.days.getDayProduct(actor, id, query);
  }

  @Get('pick-list')
  @Endpoint({ access: ['staff'], contentType: PDF_CONTENT_TYPE })
  async getPickList(
    @CurrentActor() actor: Actor,
    @Query({ schema: pickListQuerySchema }) query: PickListQuery,
  ): Promise<StreamableFile> {
    return createPdfResponse(await this.days.renderPickList(actor, query));
  }
}
