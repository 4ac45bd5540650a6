paths:
  /me/data-export:
    post:
      operationId: exportMyData
      summary: Returns a link to a ZIP of what is held about the caller.
      description: >-
        It never contains whistle-blower cases or anonymous survey answers. The error is 429 `too_many_attempts`, after 5 exports in an hour.
      x-roles: [employee, manager, hr_admin]
      x-timeout-seconds: 120
      responses:
        '200':
          description: The link.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileLink' } } }
        default: { $ref: '#/components/responses/Error' }
