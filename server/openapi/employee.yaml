paths:
  /employees:
    get:
      operationId: listEmployees
      summary: Lists the company's employees by name.
      x-roles: [hr_admin]
      parameters:
        - {
            name: search,
            in: query,
            description: 'Starts of words in the name, email or employee number.',
            schema: { type: string, maxLength: 200 },
          }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/EmployeeFilter' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteEmployee
      summary: Adds an employee and mails their invite.
      description: >-
        Errors are 422 `invalid_email`, `email_taken`, `employee_number_taken`, `manager_unavailable` and `calendar_unavailable`.
      x-roles: [hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteInput' } } }
      responses:
        '201':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}:
    get:
      operationId: getEmployee
      summary: Returns one employee.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEmployee
      summary: Replaces an employee's details. An omitted optional field is cleared.
      description: >-
        Errors are those of an invite, 409 `employee_left`, and 422 `email_locked`, `manager_cycle`, `has_reports`, `last_admin` and `leave_before_start`.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeInput' } } }
      responses:
        '200':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEmployee
      summary: Deletes an employee who has not accepted their invite.
      description: >-
        Errors are 409 `not_invited` and `employee_has_records`.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: The employee is deleted.
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/schedule:
    put:
      operationId: updateSchedule
      summary: Sets the working days and the holiday calendar, and recounts the leave that has not started.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Preview' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleInput' } } }
      responses:
        '200':
          description: The requests whose count changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRecount' } } }
        default: { $ref: '#/components/responses/Error' }
  /allowance-suggestion:
    get:
      operationId: suggestAllowance
      summary: Returns the default allowance, pro rata for a start date and a working week of under five days.
      x-roles: [hr_admin]
      parameters:
        - { name: startDate, in: query, required: true, schema: { type: string, format: date } }
        - {
            name: workingDayCount,
            in: query,
            required: true,
            schema: { type: integer, format: int32, minimum: 1, maximum: 7 },
          }
      responses:
        '200':
          description: The suggestion for the current leave year or, if later, that of startDate.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/AllowanceSuggestion' } } }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/invite:
    post:
      operationId: resendInvite
      summary: Mails a new invite, which replaces any earlier one.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeInvite
      summary: Invalidates the invite and keeps the employee.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/departure:
    post:
      operationId: markEmployeeLeft
      summary: Ends access, cancels leave after endDate and reassigns the reports.
      description: >-
        Errors are 409 `employee_left`, and 422 `end_before_employment`, `manager_unavailable` and `last_admin`.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DepartureInput' } } }
      responses:
        '200':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: reinstateEmployee
      summary: Gives an employee who has left their access back.
      x-roles: [hr_admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: The employee.
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeDetail' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EmployeeStatus: { type: string, enum: [invited, active, left] }
    EmployeeFilter:
      {
        type: string,
        description: '`current` is invited or active.',
        enum: [all, current, invited, active, left],
      }
    WorkingDaysInput:
      {
        type: array,
        description: 'Days of the week, where 0 is Sunday.',
        minItems: 1,
        maxItems: 7,
        uniqueItems: true,
        items: { type: integer, format: int32, minimum: 0, maximum: 6 },
      }
    EmployeeSummary:
      type: object
      required: [id, fullName, email, role, status, startDate, reportCount]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
        employeeNumber: { type: string }
        jobTitle: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/EmployeeStatus' }
        startDate: { type: string, format: date }
        manager: { $ref: '#/components/schemas/EmployeeRef' }
        reportCount: { type: integer }
    EmployeeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EmployeeSummary' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/EmployeeCounts' }
    EmployeeCounts:
      type: object
      description: Of the whole company. Only on the first page of an unsearched list of all employees.
      required: [active, invited, left]
      properties:
        active: { type: integer }
        invited: { type: integer }
        left: { type: integer }
    EmployeeDetail:
      type: object
      required: [employee, locale, workingDays, holidayCalendar, hasOpenInvite, balance]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeSummary' }
        endDate: { type: string, format: date }
        locale: { $ref: '#/components/schemas/Locale' }
        workingDays: { $ref: '#/components/schemas/WorkingDays' }
        holidayCalendar: { $ref: '#/components/schemas/HolidayCalendarRef' }
        hasOpenInvite: { type: boolean }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
    HolidayCalendarRef:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    EmployeeInput:
      type: object
      additionalProperties: false
      required: [fullName, email, role, startDate, locale]
      properties:
        fullName: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, maxLength: 254, example: alex@example.com }
        employeeNumber: { type: string, maxLength: 50 }
        jobTitle: { type: string, maxLength: 200 }
        role: { $ref: '#/components/schemas/Role' }
        managerId:
          { type: string, format: uuid, description: An employee named here becomes a manager. }
        startDate: { type: string, format: date }
        locale: { $ref: '#/components/schemas/Locale' }
    InviteInput:
      type: object
      description: entitledDays is for the leave year of suggestAllowance, and defaults to its suggestion.
      additionalProperties: false
      required: [employee, workingDays, holidayCalendarId]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeInput' }
        workingDays: { $ref: '#/components/schemas/WorkingDaysInput' }
        holidayCalendarId: { type: string, format: uuid }
        onboardingTemplateId: { type: string, format: uuid }
        entitledDays: { $ref: '#/components/schemas/AllowanceDaysInput' }
    DepartureInput:
      type: object
      additionalProperties: false
      required: [endDate]
      properties:
        endDate: { type: string, format: date }
        successorId:
          {
            type: string,
            format: uuid,
            description: Takes over the reports. Without it their requests go to HR.,
          }
    ScheduleInput:
      type: object
      additionalProperties: false
      required: [workingDays, holidayCalendarId]
      properties:
        workingDays: { $ref: '#/components/schemas/WorkingDaysInput' }
        holidayCalendarId: { type: string, format: uuid }
    AllowanceSuggestion:
      type: object
      required: [entitledDays, yearEnd]
      properties:
        entitledDays: { $ref: '#/components/schemas/LeaveDays' }
        yearEnd: { type: string, format: date }
