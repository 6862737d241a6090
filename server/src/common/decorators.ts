import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  HttpStatus,
  Param,
  SerializeOptions,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiResponse, ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { MembershipRole } from '../database/tables.generated.js';
import type { Actor, Session } from './actor.js';
import { errorResponseSchema } from './api-error.js';
import { idSchema } from './schemas.js';

/** Who may call a route: anyone, any signed-in user, or a membership with a listed role. */
export type Access = 'public' | 'session' | MembershipRole[];

export interface AuthenticatedRequest extends FastifyRequest {
  session?: Session;
  actor?: Actor;
}

interface EndpointOptions {
  access: Access;
  /** Schema of the JSON response. Serialisation drops the properties that it does not declare. */
  response?: z.ZodType;
  /** Media type of a response that is not JSON. */
  contentType?: string;
}

export const RequiredAccess = Reflector.createDecorator<Access>();

/** Declares a route's access and response, for both enforcement and the OpenAPI file. */
export function Endpoint(options: EndpointOptions): MethodDecorator {
  return applyDecorators(
    RequiredAccess(options.access),
    ...createSecurityDecorators(options.access),
    ...createResponseDecorators(options),
    ApiResponse({
      status: 'default',
      description: 'Error',
      standardSchema: errorResponseSchema,
    }),
  );
}

function createSecurityDecorators(access: Access): MethodDecorator[] {
  if (access === 'public') {
    return [];
  }
  return [
    ApiSecurity(
      access === 'session' ? { session: [] } : { session: [], membership: [] },
    ),
  ];
}

function createResponseDecorators({
  response,
  contentType,
}: EndpointOptions): MethodDecorator[] {
  const success = { status: HttpStatus.OK, description: 'Success' };
  if (response) {
    return [
      HttpCode(HttpStatus.OK),
      SerializeOptions({ schema: response }),
      ApiResponse({ ...success, standardSchema: response }),
    ];
  }
  if (contentType) {
    return [
      HttpCode(HttpStatus.OK),
      ApiResponse({
        ...success,
        content: {
          [contentType]: { schema: { type: 'string', format: 'binary' } },
        },
      }),
    ];
  }
  return [
    HttpCode(HttpStatus.NO_CONTENT),
    ApiResponse({ ...success, status: HttpStatus.NO_CONTENT }),
  ];
}

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

/** Replaces MAX_JSON_BODY_BYTES for one route. */
export function BodyLimit(maxBytes: number): MethodDecorator {
  return RouteConfig({ bodyLimit: maxBytes });
}

export const CurrentActor = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor,
);

export const CurrentSession = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
