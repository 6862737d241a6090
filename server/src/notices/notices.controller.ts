import { Body, Controller, Get, Put } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint } from '../common/decorators.js';
import { NoticeService } from './notice.service.js';
import {
  type NoticePreferences,
  noticePreferencesRequestSchema,
  noticePreferencesSchema,
} from './notices.dto.js';

@Controller('notice-preferences')
export class NoticesController {
  constructor(private readonly notices: NoticeService) {}

  @Get()
  @Endpoint({ access: ['customer'], response: noticePreferencesSchema })
  getNoticePreferences(
    @CurrentActor() actor: Actor,
  ): Promise<NoticePreferences> {
    return this.notices.getPreferences(actor);
  }

  @Put()
  @Endpoint({ access: ['customer'], response: noticePreferencesSchema })
  updateNoticePreferences(
    @CurrentActor() actor: Actor,
    @Body({ schema: noticePreferencesRequestSchema })
    request: NoticePreferences,
  ): Promise<NoticePreferences> {
    return this.notices.updatePreferences(actor, request);
  }
}
