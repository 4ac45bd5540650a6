paths:
  /setup:
    get:
      operationId: getSetupStatus
      summary: Says whether this server accepts a new company.
      security: []
      responses:
        '200':
          description: The status.
          content: { application/json: { schema: { $ref: '#/components/schemas/SetupStatus' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestCompanySetup
      summary: Mails the founder a link that creates the company. A known email gets the same response.
      description: Errors are 403 `setup_closed`, and 422 `invalid_email` and `unknown_region`.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CompanySetupInput' } } }
      responses:
        '202': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
  /setup/confirm:
    post:
      operationId: confirmCompanySetup
      summary: Creates the company and its first HR admin, and signs them in.
      description: Errors are 403 `setup_closed`, and 422 `invalid_code` and `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/SetupConfirmation' } } }
      responses:
        '201':
          description: The founder's tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SetupStatus:
      type: object
      required: [isOpen]
      properties:
        isOpen: { type: boolean }
    CompanySetupInput:
      type: object
      additionalProperties: false
      required:
        [
          name,
          timeZone,
          currencyDefault,
          leaveYearStartMonth,
          defaultEntitledDays,
          fullName,
          email,
          locale,
        ]
      properties:
        name: { type: string, minLength: 1, maxLength: 100, pattern: '\S', example: Acme }
        regionCode:
          {
            type: string,
            description: Of the public holidays. Without it the calendar starts empty.,
            maxLength: 10,
            example: GB-SCT,
            x-go-type-skip-optional-pointer: true,
          }
        timeZone: { type: string, minLength: 1, maxLength: 100, example: Europe/London }
        currencyDefault: { type: string, pattern: '^[A-Z]{3}$', example: GBP }
        leaveYearStartMonth: { type: integer, format: int32, minimum: 1, maximum: 12 }
        defaultEntitledDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
        fullName: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, maxLength: 254, example: alex@example.com }
        locale: { $ref: '#/components/schemas/Locale' }
    SetupConfirmation:
      type: object
      additionalProperties: false
      required: [token, password]
      properties:
        token: { type: string, maxLength: 500 }
        password: { type: string, maxLength: 1000 }
