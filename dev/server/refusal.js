/** A dev request that cannot be granted. The panel shows its message. */
export class DevRefusal extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}
