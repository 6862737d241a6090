import { normalizeText } from '../design-system/normalizeText';

interface Destination {
  customerName: string;
  siteName: string;
}

/** Shorter words, such as "the" and "inn", do not identify a customer. */
const MIN_IDENTIFYING_WORD_LENGTH = 4;

function identifiesCustomer({ customerName, siteName }: Destination): boolean {
  const firstWord = customerName
    .split(' ')
    .find(word => word.length >= MIN_IDENTIFYING_WORD_LENGTH);
  return siteName.includes(firstWord ?? customerName);
}

/** Returns the site's name, after the customer's when it is as general as "Main kitchen". */
export function formatDestination(destination: Destination): string {
  const { customerName, siteName } = destination;
  return identifiesCustomer(destination)
    ? siteName
    : `${customerName}, ${siteName}`;
}

/** Keeps the orders whose customer, site or number contains `searchText`. */
export function filterOrders<Order extends Destination & { number: number }>(
  orders: Order[],
  searchText: string | null,
): Order[] {
  const text = normalizeText(searchText ?? '').trim();
  return orders.filter(
    order =>
      text === '' ||
      normalizeText(
        `${order.customerName} ${order.siteName} ${order.number}`,
      ).includes(text),
  );
}
