/** Stored by these ids, so that they follow the language. Any other method is the user's own text. */
export const PAYMENT_METHODS = ['transfer', 'cash', 'check', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const isUsualMethod = (method: string): method is PaymentMethod =>
  PAYMENT_METHODS.some((usual) => usual === method);
