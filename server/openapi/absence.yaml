paths:
  /absences:
    get:
      operationId: listAbsences
      summary: Lists sickness, unpaid leave and parental leave, latest start date first.
      x-roles: [employee, manager, hr_admin]
      x-module: sickness
      parameters:
        - name: scope
          in: query
          description: >-
            Defaults to `mine`. `team` is a manager's reports, or everyone else for an HR admin.
            `review`, for HR admins, is sickness with `unreviewedDays`.
          schema: { $ref: '#/components/schemas/AbsenceScope' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of absences. Only `mine` includes rejected and cancelled ones.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAbsence
      summary: Reports the caller sick, or requests unpaid or parental leave.
      description: >-
        Refuses with 422 `end_before_start`, `end_date_required`, `sickness_in_future`,
        `absence_too_long`, `outside_employment`, `no_working_days`, `absence_overlap` or `leave_overlap`.
      x-roles: [employee, manager, hr_admin]
      x-module: sickness
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewAbsence' } } }
      responses:
        '201':
          description: The new absence, or the one that already has this `clientId`.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /absences/{id}:
    get:
      operationId: getAbsence
      summary: Returns an absence to its owner, the owner's approver or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: sickness
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The absence, with what the caller may do.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateSickness
      summary: Marks the return from sickness, or corrects its dates. For its owner or an HR admin.
      description: Refuses another type, or a withdrawn report, with 409 `absence_not_editable`.
      x-roles: [employee, manager, hr_admin]
      x-module: sickness
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SicknessDates' } } }
      responses:
        '200':
          description: The changed absence.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /absences/{id}/withdraw:
    post:
      operationId: withdrawAbsence
      summary: Cancels an absence. For its owner or an HR admin.
      description: >-
        Refuses with 409 `absence_not_editable` if it is neither pending nor approved, or if it is
        the caller's own approved unpaid or parental leave and has started.
      x-roles: [employee, manager, hr_admin]
      x-module: sickness
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The cancelled absence.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /absences/{id}/review:
    post:
      operationId: reviewSickness
      summary: Decides whether the holiday days within another employee's sickness are refunded.
      description: Refuses with 409 `review_outdated` unless `days` equals `unreviewedDays`.
      x-roles: [hr_admin]
      x-module: sickness
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SicknessReview' } } }
      responses:
        '200':
          description: The reviewed absence.
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceDetail' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AbsenceType: { type: string, enum: [sickness, unpaid, parental] }
    AbsenceScope: { type: string, enum: [mine, team, review] }
    NewAbsence:
      type: object
      additionalProperties: false
      required: [clientId, type, startDate]
      properties:
        clientId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/AbsenceType' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: Optional for sickness only. }
        note: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
    SicknessDates:
      type: object
      additionalProperties: false
      required: [startDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: The last day of sickness. }
    SicknessReview:
      type: object
      additionalProperties: false
      required: [isRefunded, days]
      properties:
        isRefunded: { type: boolean }
        days: { type: number, format: double, minimum: 0.5, maximum: 1100 }
    Absence:
      type: object
      required: [id, employee, type, status, startDate, days, createdAt]
      properties:
        id: { type: string, format: uuid }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        type: { $ref: '#/components/schemas/AbsenceType' }
        status: { $ref: '#/components/schemas/LeaveStatus' }
        startDate: { type: string, format: date }
        endDate:
          { type: string, format: date, description: Absent while the employee is still sick. }
        days: { type: integer, description: Working days; up to today for an open end. }
        note: { type: string }
        decidedByName: { type: string }
        decisionReason: { type: string }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        unreviewedDays:
          { type: number, format: double, description: Holiday days that wait for HR's review. }
        refundedDays: { type: number, format: double, description: Holiday days that HR gave back. }
        retainedDays:
          { type: number, format: double, description: Holiday days that HR left as holiday. }
    AbsenceList:
      type: object
      required: [items, today]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Absence' } }
        nextCursor: { type: string }
        today: { type: string, format: date }
    AbsenceDetail:
      type: object
      required: [absence, canEdit, canWithdraw, canReview, today]
      properties:
        absence: { $ref: '#/components/schemas/Absence' }
        canEdit: { type: boolean }
        canWithdraw: { type: boolean }
        canReview: { type: boolean }
        today: { type: string, format: date }
    HomeAbsenceSummary:
      type: object
      required: [reviewCount]
      properties:
        reviewCount:
          { type: integer, description: Sickness during holiday that the caller can review. }
        openSickness: { $ref: '#/components/schemas/OpenSickness' }
    OpenSickness:
      type: object
      required: [id, startDate]
      properties:
        id: { type: string, format: uuid }
        startDate: { type: string, format: date }
