import { parseArgs } from 'node:util';
import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '../common/schemas.js';
import { timezoneSchema } from '../suppliers/suppliers.dto.js';
import { OperatorError } from './operator-error.js';
import type { OperatorService } from './operator.service.js';

const USAGE = `Usage: npm run operator -- COMMAND

  create-supplier --name NAME --email EMAIL [--timezone Europe/London]
      Create a supplier and invite its first staff user.
  list-suppliers
      Print each supplier's id and name.
  invite-staff --supplier ID --email EMAIL
      Invite a staff user, or resend their invitation.
  erase-user --email EMAIL [--force]
      Anonymise a user permanently. --force also erases a supplier's last staff user.`;

const commandSchema = z.discriminatedUnion(
  'command',
  [
    z.strictObject({
      command: z.literal('create-supplier'),
      name: nameSchema,
      email: emailSchema,
      timezone: timezoneSchema.default('Europe/London'),
    }),
    z.strictObject({ command: z.literal('list-suppliers') }),
    z.strictObject({
      command: z.literal('invite-staff'),
      supplier: idSchema,
      email: emailSchema,
    }),
    z.strictObject({
      command: z.literal('erase-user'),
      email: emailSchema,
      force: z.boolean().default(false),
    }),
  ],
  'Expected one of the commands below',
);

function parseOptions([command, ...args]: string[]): z.infer<
  typeof commandSchema
> {
  try {
    const { values } = parseArgs({
      args,
      options: {
        name: { type: 'string' },
        email: { type: 'string' },
        timezone: { type: 'string' },
        supplier: { type: 'string' },
        force: { type: 'boolean' },
      },
    });
    return commandSchema.parse({ command, ...values });
  } catch (error) {
    const message =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(`${message}\n\n${USAGE}`);
  }
}

/** Validates the command line, and returns a function that runs it and resolves with its output. */
export function parseOperatorCommand(
  commandLine: string[],
): (operator: OperatorService) => Promise<string> {
  const options = parseOptions(commandLine);
  switch (options.command) {
    case 'create-supplier':
      return operator => operator.createSupplier(options);
    case 'list-suppliers':
      return operator => operator.listSuppliers();
    case 'invite-staff':
      return operator => operator.inviteStaff(options.supplier, options.email);
    case 'erase-user':
      return operator => operator.eraseUser(options);
  }
}
