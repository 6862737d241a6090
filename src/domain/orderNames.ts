interface Destination {
  customerName: string;
  siteName: string;
}

/** Returns the site's name, after the customer's unless it already holds it. */
export function formatDestination({
  customerName,
  siteName,
}: Destination): string {
  return siteName.includes(customerName)
    ? siteName
    : `${customerName}, ${siteName}`;
}

/** Keeps the orders whose customer, site or number contains `searchText`. */
export function filterOrders<Order extends Destination & { number: number }>(
  orders: Order[],
  searchText: string | null,
): Order[] {
  const text = searchText?.trim().toLowerCase() ?? '';
  return orders.filter(order =>
    `${formatDestination(order)} ${order.number}`.toLowerCase().includes(text),
  );
}
