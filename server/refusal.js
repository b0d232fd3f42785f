/** A call that the server will not carry out. The API answers it as a problem with this code. */
export class Refusal extends Error {
  /**
   * @param {'invalid' | 'unknown_device' | 'plan_limit' | 'not_found' | 'too_large' |
   *   'rate_limited' | 'unavailable'} code
   * @param {string} detail
   * @param {string} [field] the one that is invalid
   */
  constructor(code, detail, field) {
    super(detail);
    this.code = code;
    this.field = field;
  }
}
