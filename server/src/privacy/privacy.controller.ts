import { Controller, Get, Header } from '@nestjs/common';
import { Endpoint } from '../common/decorators.js';
import { AppConfig } from '../config/app-config.js';
import { renderPrivacyPolicy } from './privacy-policy.js';
import { type OperatorContact, operatorContactSchema } from './privacy.dto.js';

@Controller('privacy')
export class PrivacyController {
  constructor(private readonly config: AppConfig) {}

  @Get()
  @Header('Content-Type', 'text/html; charset=utf-8')
  @Endpoint({ access: 'public', contentType: 'text/html' })
  getPrivacyPolicy(): string {
    return renderPrivacyPolicy(this.getOperatorContact());
  }

  @Get('contact')
  @Endpoint({ access: 'public', response: operatorContactSchema })
  getOperatorContact(): OperatorContact {
    const { OPERATOR_NAME, OPERATOR_EMAIL } = this.config.values;
    return { name: OPERATOR_NAME, email: OPERATOR_EMAIL };
  }
}
