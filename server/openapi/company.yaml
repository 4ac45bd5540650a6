paths:
  /company/branding:
    get:
      operationId: getBranding
      summary: Returns the company's brand.
      x-roles: [employee, manager, hr_admin]
      responses:
        '200':
          description: The brand.
          content: { application/json: { schema: { $ref: '#/components/schemas/Branding' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateBranding
      summary: Replaces the company's brand.
      x-roles: [hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BrandingInput' } } }
      responses:
        '200':
          description: The brand.
          content: { application/json: { schema: { $ref: '#/components/schemas/Branding' } } }
        default: { $ref: '#/components/responses/Error' }
  /logos/{id}:
    get:
      operationId: getLogo
      summary: Returns a company's current logo. It is public because mail shows it.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The logo.
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/png: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /logos/{id}/data:
    get:
      operationId: getLogoData
      summary: Returns the logo in a form that the app can store for offline use.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The logo.
          content: { application/json: { schema: { $ref: '#/components/schemas/LogoData' } } }
        default: { $ref: '#/components/responses/Error' }
  /company/modules/{module}:
    put:
      operationId: setModuleEnabled
      summary: Switches a module on or off. Its data is kept.
      x-roles: [hr_admin]
      parameters:
        - {
            name: module,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Module' },
          }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ModuleInput' } } }
      responses:
        '200':
          description: The enabled modules.
          content: { application/json: { schema: { $ref: '#/components/schemas/CompanyModules' } } }
        default: { $ref: '#/components/responses/Error' }
  /company/settings:
    get:
      operationId: getCompanySettings
      summary: Returns the company's settings.
      x-roles: [hr_admin]
      responses:
        '200':
          description: The settings.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/CompanySettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCompanySettings
      summary: Replaces the company's settings.
      description: >-
        Errors are 422 `leave_year_locked` and `default_below_booked`.
      x-roles: [hr_admin]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CompanySettingsInput' } } }
      responses:
        '200':
          description: The settings.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/CompanySettings' } } }
        default: { $ref: '#/components/responses/Error' }
  /company/setup-checklist:
    delete:
      operationId: hideSetupChecklist
      summary: Removes the set-up checklist from Home.
      x-roles: [hr_admin]
      responses:
        '204':
          description: The checklist is hidden.
        default: { $ref: '#/components/responses/Error' }
  /time-zones:
    get:
      operationId: listTimeZones
      summary: Lists the time zones that a company can choose.
      security: []
      responses:
        '200':
          description: IANA names.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeZoneList' } } }
        default: { $ref: '#/components/responses/Error' }
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: Lists the company's audit log, newest first.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AllowanceDaysInput: { type: number, format: double, minimum: 0, maximum: 366, multipleOf: 0.5 }
    Branding:
      type: object
      required: [name, primaryColor, accentColor]
      properties:
        name: { type: string }
        primaryColor: { type: string }
        accentColor: { type: string }
        logoId: { type: string, format: uuid }
        logoUrl: { type: string, description: A path relative to the API's address. }
    BrandingInput:
      type: object
      additionalProperties: false
      required: [name, primaryColor, accentColor]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        primaryColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$', example: '#0A7F5A' }
        accentColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$', example: '#0A7F5A' }
        logoId:
          {
            type: string,
            format: uuid,
            description: 'The current logo, or a new upload. Omitting it removes the logo.',
          }
    LogoData:
      type: object
      required: [dataUri]
      properties:
        dataUri: { type: string }
    ModuleInput:
      type: object
      additionalProperties: false
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }
    CompanyModules:
      type: object
      required: [modules]
      properties:
        modules: { type: array, items: { $ref: '#/components/schemas/Module' } }
    CompanySettings:
      type: object
      required:
        [
          timeZone,
          currencyDefault,
          leaveYearStartMonth,
          defaultEntitledDays,
          carryOverLimitDays,
          isLeaveYearLocked,
          holidayCalendars,
        ]
      properties:
        timeZone: { type: string }
        currencyDefault: { type: string }
        leaveYearStartMonth: { type: integer, format: int32 }
        defaultEntitledDays: { $ref: '#/components/schemas/LeaveDays' }
        carryOverLimitDays: { $ref: '#/components/schemas/LeaveDays' }
        isLeaveYearLocked:
          { type: boolean, description: True once leave or an allowance is stored. }
        holidayCalendars:
          {
            type: array,
            description: The default calendar comes first.,
            items: { $ref: '#/components/schemas/HolidayCalendarRef' },
          }
    CompanySettingsInput:
      type: object
      additionalProperties: false
      required:
        [
          timeZone,
          currencyDefault,
          leaveYearStartMonth,
          defaultEntitledDays,
          carryOverLimitDays,
          defaultAppliesFrom,
        ]
      properties:
        timeZone: { type: string, minLength: 1, maxLength: 100, example: Europe/London }
        currencyDefault: { type: string, pattern: '^[A-Z]{3}$', example: GBP }
        leaveYearStartMonth: { type: integer, format: int32, minimum: 1, maximum: 12 }
        defaultEntitledDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
        carryOverLimitDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
        defaultAppliesFrom:
          {
            type: string,
            description: The first leave year that a changed defaultEntitledDays applies to.,
            enum: [current_year, next_year],
          }
    TimeZoneList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    AuditEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
    AuditEntry:
      type: object
      required: [id, action, details, createdAt]
      properties:
        id: { type: string }
        action: { type: string }
        actorName: { type: string, description: Absent for a job or an operator. }
        employeeName: { type: string, description: The employee whom the action concerns. }
        relatedName: { type: string, description: 'A second employee, such as the new manager.' }
        details: { type: object, additionalProperties: { type: string } }
        createdAt: { type: string, format: date-time }
    HomeSetupSummary:
      type: object
      required: [hasBranding, hasPeople, hasInvites]
      properties:
        hasBranding: { type: boolean }
        hasPeople: { type: boolean }
        hasInvites: { type: boolean }
