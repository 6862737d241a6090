import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint } from '../common/decorators.js';
import { NoticeService } from './notice.service.js';
import {
  type NoticePreferences,
  type NoticePreferenceRequest,
  noticePreferenceRequestSchema,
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

  @Post()
  @Endpoint({ access: ['customer'] })
  setNoticePreference(
    @CurrentActor() actor: Actor,
    @Body({ schema: noticePreferenceRequestSchema })
    request: NoticePreferenceRequest,
  ): Promise<void> {
    return this.notices.setPreference(actor, request);
  }
}
