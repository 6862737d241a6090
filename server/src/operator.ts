import { NestFactory } from '@nestjs/core';
import { parseOperatorCommand } from './operator/operator-commands.js';
import { OperatorError } from './operator/operator-error.js';
import { OperatorModule } from './operator/operator.module.js';
import { OperatorService } from './operator/operator.service.js';

try {
  const executeCommand = parseOperatorCommand(process.argv.slice(2));
  const application = await NestFactory.createApplicationContext(
    OperatorModule,
    {
      logger: ['error'],
    },
  );
  console.log(
    await executeCommand(application.get(OperatorService)).finally(() =>
      application.close(),
    ),
  );
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
