// The one error class that services throw.

export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {'http'|'offline'|'network'|'timeout'} [details.kind] Only `http` has a `status`.
   * @param {string} [details.code] The server's error code; defaults to `kind`.
   * @param {Record<string, string>} [details.fields] Error code by request field.
   * @param {Record<string, string>} [details.params] Values for the translated message.
   */
  constructor({ kind = 'http', status, code = kind, fields, params, retryAfterSeconds }) {
    // The server's message is left out, because this text reaches the crash reporter.
    super(`API request failed: status=${status ?? 'none'} code=${code}`);
    this.name = 'ApiError';
    Object.assign(this, { kind, status, code, fields, params, retryAfterSeconds });
  }

  /** Builds the error for a non-2xx response. A proxy's error page has no `code` in its body. */
  static fromResponse(status, body) {
    const { code, fields, params, retryAfterSeconds } = body ?? {};
    const defaultCode = status >= 500 ? 'service_unavailable' : 'unknown';
    return new ApiError({ status, code: code ?? defaultCode, fields, params, retryAfterSeconds });
  }

  /** Whether no response arrived. The server may still have processed the request. */
  get isConnectionError() {
    return this.kind !== 'http';
  }

  /** Whether the server refuses this employee the resource, so a cached copy must not be shown. */
  get isRefusal() {
    return this.status === 403 || this.status === 404;
  }
}
