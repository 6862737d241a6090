// Compiles each schema on its first use. It applies only to the modules imported after it.
import 'zod/compile';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { configureApplication, createHttpAdapter } from './application.js';
import { AppConfig } from './config/app-config.js';
import { JobQueue } from './jobs/job-queue.js';

const config = new AppConfig(process.env);
const application = await NestFactory.create<NestFastifyApplication>(
  AppModule,
  createHttpAdapter(config),
  { bufferLogs: true },
);
await configureApplication(application);
application.enableShutdownHooks();
await application.listen(config.values.PORT, config.values.HOST);
await application.get(JobQueue).startWorkers();
