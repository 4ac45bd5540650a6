paths:
  /holiday-regions:
    get:
      operationId: listHolidayRegions
      summary: Lists the countries and regions whose public holidays can be imported.
      description: Public, because company set-up needs it before anyone can sign in.
      security: []
      parameters:
        - { name: locale, in: query, schema: { $ref: '#/components/schemas/Locale' } }
      responses:
        '200':
          description: The countries and their regions, each sorted by name.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/HolidayCountryList' } } }
        default: { $ref: '#/components/responses/Error' }
  /holiday-calendars:
    get:
      operationId: listHolidayCalendars
      summary: Lists the company's calendars, the default first.
      x-roles: [hr_admin]
      responses:
        '200':
          description: Every calendar.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/HolidayCalendarList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createHolidayCalendar
      summary: Adds a calendar, with the dates of `regionCode` or empty.
      description: Refuses with 422 `calendar_name_taken` or `unknown_region`.
      x-roles: [hr_admin]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/NewHolidayCalendar' } } }
      responses:
        '201':
          description: The new calendar.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/HolidayCalendarDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /holiday-calendars/{id}:
    get:
      operationId: getHolidayCalendar
      summary: Returns a calendar with all its dates.
      x-roles: [hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The calendar.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/HolidayCalendarDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: renameHolidayCalendar
      summary: Renames a calendar.
      description: Refuses with 422 `calendar_name_taken`.
      x-roles: [hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/HolidayCalendarRename' } } }
      responses:
        '204': { description: Renamed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteHolidayCalendar
      summary: Deletes a calendar that is not the default and that no current employee has.
      description: Refuses any other with 409 `calendar_in_use`.
      x-roles: [hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /holiday-calendars/{id}/make-default:
    post:
      operationId: setDefaultHolidayCalendar
      summary: Makes a calendar the one that new employees get. Current employees keep theirs.
      x-roles: [hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: It is the default. }
        default: { $ref: '#/components/responses/Error' }
  /holiday-calendars/{id}/holidays:
    post:
      operationId: createPublicHoliday
      summary: Adds a date, and recounts the requests that have not started.
      description: Refuses with 422 `holiday_date_taken`.
      x-roles: [hr_admin]
      x-timeout-seconds: 30
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Preview'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PublicHolidayInput' } } }
      responses:
        '200':
          description: The requests whose count changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRecount' } } }
        default: { $ref: '#/components/responses/Error' }
  /public-holidays/{id}:
    put:
      operationId: updatePublicHoliday
      summary: Moves or renames a date, and recounts the requests that have not started.
      description: Refuses with 422 `holiday_date_taken`.
      x-roles: [hr_admin]
      x-timeout-seconds: 30
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Preview'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PublicHolidayInput' } } }
      responses:
        '200':
          description: The requests whose count changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRecount' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePublicHoliday
      summary: Removes a date, and recounts the requests that have not started.
      x-roles: [hr_admin]
      x-timeout-seconds: 30
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Preview'
      responses:
        '200':
          description: The requests whose count changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRecount' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    Preview:
      name: preview
      in: query
      description: Returns what would change, and stores nothing.
      schema: { type: boolean }
      x-go-type-skip-optional-pointer: true
  schemas:
    HolidayRegion:
      type: object
      required: [code, name, timeZone]
      properties:
        code: { type: string, description: 'ISO 3166-2, or the country code if it has one region.' }
        name: { type: string }
        timeZone: { type: string }
    HolidayCountry:
      type: object
      required: [code, name, currency, regions]
      properties:
        code: { type: string }
        name: { type: string }
        currency: { type: string }
        regions: { type: array, items: { $ref: '#/components/schemas/HolidayRegion' } }
    HolidayCountryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HolidayCountry' } }
    HolidayName: { type: string, minLength: 1, maxLength: 100, pattern: '\S', example: Bavaria }
    NewHolidayCalendar:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/HolidayName' }
        regionCode:
          { type: string, maxLength: 10, example: DE-BY, x-go-type-skip-optional-pointer: true }
    HolidayCalendarRename:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/HolidayName' }
    HolidayCalendar:
      type: object
      required: [id, name, isDefault, employeeCount, lacksNextYear]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        isDefault: { type: boolean }
        regionCode: { type: string }
        employeeCount: { type: integer, format: int32, description: Without those who have left. }
        lacksNextYear: { type: boolean, description: It has no date in the next calendar year. }
    HolidayCalendarList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HolidayCalendar' } }
    CalendarHoliday:
      type: object
      required: [id, date, name]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        name: { type: string }
    HolidayCalendarDetail:
      type: object
      required: [calendar, holidays, today]
      properties:
        calendar: { $ref: '#/components/schemas/HolidayCalendar' }
        holidays: { type: array, items: { $ref: '#/components/schemas/CalendarHoliday' } }
        today: { type: string, format: date }
    PublicHolidayInput:
      type: object
      additionalProperties: false
      required: [date, name]
      properties:
        date: { type: string, format: date }
        name: { $ref: '#/components/schemas/HolidayName' }
    RecountedLeave:
      type: object
      required: [id, employee, startDate, endDate, previousDays, days, remainingDays]
      properties:
        id: { type: string, format: uuid }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        previousDays: { $ref: '#/components/schemas/LeaveDays' }
        days: { $ref: '#/components/schemas/LeaveDays' }
        remainingDays: { $ref: '#/components/schemas/LeaveDays' }
    LeaveRecount:
      type: object
      required: [requestCount, overdrawnCount, items]
      properties:
        requestCount: { type: integer }
        overdrawnCount:
          { type: integer, description: The employees whose balance is negative afterwards. }
        items:
          type: array
          description: The first 50 requests, those with a negative balance first.
          items: { $ref: '#/components/schemas/RecountedLeave' }
