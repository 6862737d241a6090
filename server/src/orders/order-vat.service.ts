import { Injectable } from '@nestjs/common';
import { OrderMutationService } from './order-mutation.service.js';
import { OrderRepository } from './order.repository.js';

@Injectable()
export class OrderVatService {
  constructor(
    private readonly orders: OrderRepository,
    private readonly mutations: OrderMutationService,
  ) {}

  /**
   * VAT is due by the supplier's registration on the day of supply, so joining or leaving the
   * register recalculates every undelivered order. The caller holds the schedule lock, which
   * blocks placements.
   */
  async applyVatRegistration(
    supplierId: string,
    isVatRegistered: boolean,
  ): Promise<void> {
    const orders = await this.orders.lockUndeliveredOrders(supplierId);
    const orderIds = orders.map(order => order.id);
    await this.orders.resetVatRates(supplierId, orderIds, isVatRegistered);
    const linesByOrderId = await this.orders.findLinesByOrderId(
      supplierId,
      orderIds,
    );
    await this.mutations.saveLines(
      orders.map(order => ({
        order,
        lines: linesByOrderId.get(order.id) ?? [],
      })),
    );
  }
}
