import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Test } from '@nestjs/testing';
import { AppModule } from '../src/app.module.js';
import { configureApplication, createHttpAdapter } from '../src/application.js';
import { Clock } from '../src/common/clock.js';
import { AppConfig } from '../src/config/app-config.js';

/** Returns the whole application without a listening socket or job workers. */
export async function createInProcessApplication(
  config: AppConfig,
  clock: Clock,
): Promise<NestFastifyApplication> {
  const module = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(AppConfig)
    .useValue(config)
    .overrideProvider(Clock)
    .useValue(clock)
    .compile();
  const application = module.createNestApplication<NestFastifyApplication>(
    createHttpAdapter(config),
  );
  await configureApplication(application);
  return application.init();
}
