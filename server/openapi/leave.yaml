paths:
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: Lists the caller's requests in one leave year, latest start date first.
      x-roles: [employee, manager, hr_admin]
      x-module: leave
      parameters:
        - name: yearStart
          in: query
          description: Any date in the leave year. Defaults to today.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of requests, with the balance of their leave year.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/LeaveRequestList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createLeaveRequest
      summary: Books leave for the caller.
      description: >-
        Refuses with 422 `end_before_start`, `invalid_half_day`, `crosses_leave_year`
        (`params.boundaryDate` is the first day of the next leave year), `no_working_days`,
        `outside_employment`, `leave_overlap`, `insufficient_allowance` or `days_carried_over`.
      x-roles: [employee, manager, hr_admin]
      x-module: leave
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewLeaveRequest' } } }
      responses:
        '201':
          description: The new request, or the one that already has this `clientId`.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: Returns a request to its owner, the owner's approver or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request, with the balance of its leave year.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/LeaveRequestDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancels the caller's pending request, or an approved one before its start date.
      description: Refuses any other request with 409 `not_cancellable`.
      x-roles: [employee, manager, hr_admin]
      x-module: leave
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The cancelled request.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeaveRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /leave-planner:
    get:
      operationId: getLeavePlanner
      summary: Returns everything that the app needs to preview a request offline.
      x-roles: [employee, manager, hr_admin]
      x-module: leave
      responses:
        '200':
          description: The caller's schedule for the previous, current and next leave year.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeavePlanner' } } }
        default: { $ref: '#/components/responses/Error' }
  /team-calendar:
    get:
      operationId: getTeamCalendar
      summary: Returns one month of leave of the employees whose requests go to the caller.
      x-roles: [manager, hr_admin]
      x-module: leave
      parameters:
        - name: month
          in: query
          description: YYYY-MM. Defaults to the current month.
          schema: { type: string, pattern: '^(19|20|21)\d\d-(0[1-9]|1[0-2])$' }
      responses:
        '200':
          description: Pending and approved leave that touches the month.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamCalendar' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LeaveStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    LeaveDays: { type: number, format: double, description: A number of days in steps of 0.5. }
    WorkingDays:
      type: array
      description: Days of the week, where 0 is Sunday.
      items: { type: integer, format: int32, minimum: 0, maximum: 6 }
    NewLeaveRequest:
      type: object
      additionalProperties: false
      required: [clientId, startDate, endDate]
      properties:
        clientId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfStart:
          {
            type: boolean,
            description: The first day starts at noon.,
            x-go-type-skip-optional-pointer: true,
          }
        halfEnd:
          {
            type: boolean,
            description: The last day ends at noon.,
            x-go-type-skip-optional-pointer: true,
          }
        note: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
    LeaveRequest:
      type: object
      required: [id, employeeId, startDate, endDate, halfStart, halfEnd, days, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfStart: { type: boolean }
        halfEnd: { type: boolean }
        days: { $ref: '#/components/schemas/LeaveDays' }
        note: { type: string }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        decidedBy: { type: string, format: uuid }
        decidedByName: { type: string }
        decisionReason: { type: string }
        decidedAt: { type: string, format: date-time }
        cancelledAt: { type: string, format: date-time }
        cancellationReason: { type: string, description: Present if an HR admin cancelled it. }
        isRecorded:
          type: boolean
          description: An HR admin, `decidedBy`, entered it as approved, for `decisionReason`.
          x-go-type-skip-optional-pointer: true
        createdAt: { type: string, format: date-time }
    LeaveBalance:
      type: object
      description: Approved days are taken once their request has started, and booked until then.
      required:
        [
          yearStart,
          yearEnd,
          entitledDays,
          carriedDays,
          takenDays,
          bookedDays,
          pendingDays,
          remainingDays,
        ]
      properties:
        yearStart: { type: string, format: date }
        yearEnd: { type: string, format: date }
        entitledDays: { $ref: '#/components/schemas/LeaveDays' }
        carriedDays: { $ref: '#/components/schemas/LeaveDays' }
        takenDays: { $ref: '#/components/schemas/LeaveDays' }
        bookedDays: { $ref: '#/components/schemas/LeaveDays' }
        pendingDays: { $ref: '#/components/schemas/LeaveDays' }
        remainingDays: { $ref: '#/components/schemas/LeaveDays' }
    LeaveRequestList:
      type: object
      required: [items, balance, yearStarts, today]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
        nextCursor: { type: string }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
        yearStarts:
          type: array
          description: The selectable leave years, earliest first. Includes this year and the next.
          items: { type: string, format: date }
        today: { type: string, format: date }
    LeaveRequestDetail:
      type: object
      required: [request, employee, balance, returnDate, canCancel, today]
      properties:
        request: { $ref: '#/components/schemas/LeaveRequest' }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        approver: { $ref: '#/components/schemas/EmployeeRef' }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
        returnDate: { type: string, format: date }
        canCancel: { type: boolean }
        cancelledByName: { type: string, description: The HR admin who cancelled it. }
        today: { type: string, format: date }
    PublicHoliday:
      type: object
      required: [date, name]
      properties:
        date: { type: string, format: date }
        name: { type: string }
    AwayPeriod:
      type: object
      description: What a colleague may see of holidays and absences, merged and cut at the first date shown.
      required: [employee, startDate, endDate, halfStart, halfEnd]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfStart: { type: boolean }
        halfEnd: { type: boolean }
        returnDate: { type: string, format: date, description: Present on Home only. }
    PlannedLeave:
      type: object
      required: [id, startDate, endDate, halfStart, halfEnd, status]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfStart: { type: boolean }
        halfEnd: { type: boolean }
        status: { $ref: '#/components/schemas/LeaveStatus' }
    LeavePlanner:
      type: object
      required:
        [
          today,
          workingDays,
          leaveYearStartMonth,
          employmentStartDate,
          publicHolidays,
          balances,
          requests,
          colleaguesAway,
        ]
      properties:
        today: { type: string, format: date }
        workingDays: { $ref: '#/components/schemas/WorkingDays' }
        leaveYearStartMonth: { type: integer }
        employmentStartDate: { type: string, format: date }
        employmentEndDate: { type: string, format: date }
        publicHolidays: { type: array, items: { $ref: '#/components/schemas/PublicHoliday' } }
        balances: { type: array, items: { $ref: '#/components/schemas/LeaveBalance' } }
        requests:
          type: array
          description: The caller's pending and approved requests.
          items: { $ref: '#/components/schemas/PlannedLeave' }
        colleaguesAway:
          type: array
          description: The next 500 periods, from today.
          items: { $ref: '#/components/schemas/AwayPeriod' }
    TeamLeave:
      type: object
      description: What an approver sees of a request in a list of other people's leave.
      required: [id, employee, startDate, endDate, halfStart, halfEnd, days, status, workingDays]
      properties:
        id: { type: string, format: uuid }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfStart: { type: boolean }
        halfEnd: { type: boolean }
        days: { $ref: '#/components/schemas/LeaveDays' }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        workingDays: { $ref: '#/components/schemas/WorkingDays' }
        absenceType: { $ref: '#/components/schemas/AbsenceType' }
        isOpenEnded:
          type: boolean
          description: The employee is still sick, and `endDate` is today.
          x-go-type-skip-optional-pointer: true
    TeamCalendar:
      type: object
      required: [month, today, teamSize, leave, publicHolidays]
      properties:
        month: { type: string }
        today: { type: string, format: date }
        teamSize: { type: integer }
        leave: { type: array, items: { $ref: '#/components/schemas/TeamLeave' } }
        publicHolidays:
          type: array
          description: From the caller's calendar.
          items: { $ref: '#/components/schemas/PublicHoliday' }
