// A refusal that the error handler sends in the API's error format.
export class ApiError extends Error {
  constructor(status, code, details) {
    super(code.replaceAll('_', ' '));
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

/** Returns `record`, or refuses the request with 404 if it is undefined. */
export const requireFound = record => {
  if (!record) {
    throw new ApiError(404, 'not_found');
  }
  return record;
};
