paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      x-no-access-log: true
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Checks each dependency. A 503 names the failed ones in `fields`.
      security: []
      x-no-access-log: true
      responses:
        '204': { description: Every dependency responds. }
        default: { $ref: '#/components/responses/Error' }
