/** A failure that the operator can correct; it is printed without a stack trace. */
export class OperatorError extends Error {}
