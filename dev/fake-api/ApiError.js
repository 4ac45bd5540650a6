// A refusal that the error handler sends in the API's error format.
export class ApiError extends Error {
  constructor(status, code, details) {
    super(code.replaceAll('_', ' '));
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}
