/** A rule said no. `reason` is the key of the message that tells the user why, and `values` fill it in. */
export class Refusal extends Error {
  readonly reason: string;
  readonly values: Record<string, string | number>;

  constructor(reason: string, values: Record<string, string | number> = {}) {
    super(reason);
    this.reason = reason;
    this.values = values;
  }
}
