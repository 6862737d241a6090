import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { NoticeRepository } from './notice.repository.js';
import { NoticeService } from './notice.service.js';
import { NoticesController } from './notices.controller.js';

@Module({
  imports: [MailModule],
  controllers: [NoticesController],
  providers: [NoticeRepository, NoticeService],
  exports: [NoticeService],
})
export class NoticesModule {}
