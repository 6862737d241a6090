import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.js';
import { MailModule } from '../mail/mail.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { NoticeRepository } from './notice.repository.js';
import { NoticeService } from './notice.service.js';
import { NoticesController } from './notices.controller.js';
import { OrderNoticeService } from './order-notice.service.js';

@Module({
  imports: [DocumentsModule, MailModule, OrdersModule],
  controllers: [NoticesController],
  providers: [NoticeRepository, NoticeService, OrderNoticeService],
  exports: [NoticeService],
})
export class NoticesModule {}
