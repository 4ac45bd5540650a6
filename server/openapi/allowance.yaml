paths:
  /allowances:
    get:
      operationId: listAllowances
      summary: Lists the balances of current employees in one leave year, by name.
      x-roles: [hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/LeaveYear'
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AllowanceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /allowances/{id}:
    get:
      operationId: getAllowance
      summary: Returns the balance and the requests of the employee `id` in one leave year.
      x-roles: [hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/LeaveYear'
      responses:
        '200':
          description: The employee's leave year.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AllowanceDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setAllowance
      summary: Sets an employee's allowance for one leave year, even below what they have booked.
      x-roles: [hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/LeaveYear'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AllowanceInput' } } }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
  /allowances/{id}/planner:
    get:
      operationId: getEmployeePlanner
      summary: Returns what the app needs to preview leave for the employee `id`.
      x-roles: [hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The employee's schedule for the previous, current and next leave year.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeavePlanner' } } }
        default: { $ref: '#/components/responses/Error' }
  /allowances/{id}/leave-requests:
    post:
      operationId: recordLeave
      summary: Stores approved leave for the employee `id`.
      description: Refuses as `createLeaveRequest` does, and the caller's own leave with 403.
      x-roles: [hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/RecordedLeaveInput' } } }
      responses:
        '201':
          description: The approved request.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}/cancel-on-behalf:
    post:
      operationId: cancelLeaveOnBehalf
      summary: Cancels another employee's pending or approved request, whatever its dates.
      description: Refuses any other status with 409 `not_cancellable`, and the caller's own request with 403.
      x-roles: [hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/LeaveCancellation' } } }
      responses:
        '204': { description: Cancelled. }
        default: { $ref: '#/components/responses/Error' }
  /allowance-changes/bulk:
    post:
      operationId: setAllowancesInBulk
      summary: Sets the entitled days of many employees in one leave year.
      x-roles: [hr_admin]
      x-module: leave
      x-timeout-seconds: 30
      parameters:
        - $ref: '#/components/parameters/LeaveYear'
        - $ref: '#/components/parameters/Preview'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/BulkAllowanceInput' } } }
      responses:
        '200':
          description: The employees whose entitled days change.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AllowanceChangeList' } } }
        default: { $ref: '#/components/responses/Error' }
  /allowance-changes/carry-over:
    post:
      operationId: carryOverAllowances
      summary: Sets this leave year's carried days to what was left of the previous one, up to the company's limit.
      x-roles: [hr_admin]
      x-module: leave
      x-timeout-seconds: 30
      parameters:
        - $ref: '#/components/parameters/Preview'
      responses:
        '200':
          description: The employees whose carried days change.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AllowanceChangeList' } } }
        default: { $ref: '#/components/responses/Error' }
  /allowance-exports:
    post:
      operationId: exportAllowances
      summary: Exports the balances or the leave of one leave year as CSV.
      x-roles: [hr_admin]
      x-module: leave
      x-timeout-seconds: 30
      parameters:
        - $ref: '#/components/parameters/LeaveYear'
        - {
            name: content,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/AllowanceExportContent' },
          }
      responses:
        '200':
          description: The link to the file.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileLink' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    LeaveYear:
      name: yearStart
      in: query
      description: Any date in the leave year. Defaults to today.
      schema: { type: string, format: date }
  schemas:
    AllowanceExportContent: { type: string, enum: [balances, leave] }
    OnBehalfReason:
      {
        type: string,
        minLength: 1,
        maxLength: 2000,
        pattern: '\S',
        example: Taken before we used the app,
      }
    AllowanceSummary:
      type: object
      required: [id, fullName, balance]
      properties:
        id: { type: string, format: uuid, description: The employee's id. }
        fullName: { type: string }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
    AllowanceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AllowanceSummary' } }
        nextCursor: { type: string }
    ProRataSuggestion:
      type: object
      description: Present if the employment starts or ends within the leave year.
      required: [days, fullYearDays, startDate, endDate]
      properties:
        days: { $ref: '#/components/schemas/LeaveDays' }
        fullYearDays: { $ref: '#/components/schemas/LeaveDays' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
    AllowanceDetail:
      type: object
      required: [employee, balance, requests, today]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
        proRata: { $ref: '#/components/schemas/ProRataSuggestion' }
        requests:
          type: array
          description: The latest 1,000, latest start date first.
          items: { $ref: '#/components/schemas/LeaveRequest' }
        today: { type: string, format: date }
    AllowanceInput:
      type: object
      additionalProperties: false
      required: [entitledDays, carriedDays]
      properties:
        entitledDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
        carriedDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
    RecordedLeaveInput:
      type: object
      additionalProperties: false
      required: [startDate, endDate, reason]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfStart: { type: boolean, x-go-type-skip-optional-pointer: true }
        halfEnd: { type: boolean, x-go-type-skip-optional-pointer: true }
        reason: { $ref: '#/components/schemas/OnBehalfReason' }
    LeaveCancellation:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/OnBehalfReason' }
    BulkAllowanceRule:
      type: string
      description: >-
        `everyone`, `matching` (who now has `currentDays`) and `joiners` (who starts within the year) get
        `entitledDays`, pro rata for part of a year or week except with `matching`. `previous_year` repeats the entitled
        days of those who were employed for all of the previous year.
      enum: [everyone, matching, joiners, previous_year]
    BulkAllowanceInput:
      type: object
      additionalProperties: false
      required: [rule]
      properties:
        rule: { $ref: '#/components/schemas/BulkAllowanceRule' }
        entitledDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
        currentDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
    AllowanceChange:
      type: object
      required: [employee, previousDays, days, remainingDays]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        previousDays: { $ref: '#/components/schemas/LeaveDays' }
        days: { $ref: '#/components/schemas/LeaveDays' }
        remainingDays: { $ref: '#/components/schemas/LeaveDays' }
        unusedDays: { $ref: '#/components/schemas/LeaveDays' }
    AllowanceChangeList:
      type: object
      required: [employeeCount, overdrawnCount, items]
      properties:
        employeeCount: { type: integer }
        overdrawnCount:
          { type: integer, description: Those of them whose balance is negative afterwards. }
        limitDays: { $ref: '#/components/schemas/LeaveDays' }
        items:
          type: array
          description: The first 200 by name, those with a negative balance first. A carry-over adds `unusedDays` and `limitDays`.
          items: { $ref: '#/components/schemas/AllowanceChange' }
