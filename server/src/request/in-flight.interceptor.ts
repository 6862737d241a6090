import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  type OnApplicationShutdown,
} from '@nestjs/common';
import {
  BehaviorSubject,
  filter,
  finalize,
  firstValueFrom,
  type Observable,
} from 'rxjs';

/**
 * Delays shutdown until every handler has finished. The HTTP server waits only for open sockets,
 * so the connection pools would close under a handler whose client has disconnected.
 */
@Injectable()
export class InFlightInterceptor
  implements NestInterceptor, OnApplicationShutdown
{
  private readonly handlerCount = new BehaviorSubject(0);

  intercept(
    _context: ExecutionContext,
    next: CallHandler,
  ): Observable<unknown> {
    this.addToHandlerCount(1);
    return next.handle().pipe(finalize(() => this.addToHandlerCount(-1)));
  }

  async onApplicationShutdown(): Promise<void> {
    await firstValueFrom(this.handlerCount.pipe(filter(count => count === 0)));
  }

  private addToHandlerCount(increment: number): void {
    this.handlerCount.next(this.handlerCount.value + increment);
  }
}
