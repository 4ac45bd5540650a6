# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Staffnook API
  version: 0.1.0
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 500
    Preview:
      name: preview
      in: query
      description: Returns what would change, and stores nothing.
      schema:
        type: boolean
      x-go-type-skip-optional-pointer: true
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable identifier that the app translates.
        message:
          type: string
        fields:
          type: object
          description: Error code by request field.
          additionalProperties:
            type: string
        params:
          type: object
          description: Values for the translated message
          additionalProperties:
            type: string
        retryAfterSeconds:
          type: integer
    Role:
      type: string
      enum:
        - employee
        - manager
        - hr_admin
    Locale:
      type: string
      enum:
        - en
        - de
    Module:
      type: string
      enum:
        - leave
        - expenses
        - payslips
        - onboarding
        - surveys
        - whistle
        - sickness
        - directory
        - announcements
        - documents
    EmployeeRef:
      type: object
      required:
        - id
        - fullName
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
    ApprovalKind:
      type: string
      enum:
        - leave
    ApprovalState:
      type: string
      enum:
        - pending
        - decided
    ApprovalScope:
      type: string
      enum:
        - mine
        - company
    Approval:
      type: object
      description: Holds the one optional property that `kind` names.
      required:
        - id
        - kind
        - employee
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ApprovalKind"
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        createdAt:
          type: string
          format: date-time
        leave:
          $ref: "#/components/schemas/LeaveApproval"
    LeaveApproval:
      type: object
      required:
        - request
        - balance
        - overlaps
      properties:
        request:
          $ref: "#/components/schemas/LeaveRequest"
        balance:
          $ref: "#/components/schemas/LeaveBalance"
        overlaps:
          type: array
          description: Up to 20 pending or approved requests of colleagues with the same manager.
          items:
            $ref: "#/components/schemas/TeamLeave"
    ApprovalCounts:
      type: object
      description: Pending requests in the scope, by kind.
      required:
        - leave
      properties:
        leave:
          type: integer
    ApprovalList:
      type: object
      required:
        - items
        - counts
        - today
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Approval"
        nextCursor:
          type: string
        counts:
          $ref: "#/components/schemas/ApprovalCounts"
        today:
          type: string
          format: date
    ApprovalDetail:
      type: object
      required:
        - approval
        - canDecide
        - today
      properties:
        approval:
          $ref: "#/components/schemas/Approval"
        canDecide:
          type: boolean
        today:
          type: string
          format: date
    ApprovalDecision:
      type: object
      additionalProperties: false
      required:
        - decision
      properties:
        decision:
          type: string
          enum:
            - approve
            - reject
        reason:
          type: string
          maxLength: 2000
          description: Required to reject.
          x-go-type-skip-optional-pointer: true
    ApprovalResult:
      type: object
      required:
        - id
        - kind
        - status
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ApprovalKind"
        status:
          type: string
          enum:
            - approved
            - rejected
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
        - employeeId
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        employeeId:
          type: string
          format: uuid
    SignInInput:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
        password:
          type: string
    EmailInput:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
    LinkCodeInput:
      type: object
      additionalProperties: false
      required:
        - code
      properties:
        code:
          type: string
          maxLength: 500
    SetPasswordInput:
      type: object
      additionalProperties: false
      required:
        - token
        - password
      properties:
        token:
          type: string
          maxLength: 500
        password:
          type: string
          description: 10 characters to 72 bytes.
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 2000
    EventSubscription:
      type: object
      description: The first and only message from the app.
      required:
        - accessToken
      properties:
        accessToken:
          type: string
    Event:
      type: object
      required:
        - topic
      properties:
        topic:
          type: string
          description: What to refetch. `ready` confirms the token, and `all` means that events may have been lost.
        spreadMs:
          type: integer
          description: If present, wait a random time of up to this many milliseconds before refetching.
    UploadPurpose:
      type: string
      enum:
        - receipt
        - onboarding
        - sick_note
        - logo
    Upload:
      type: object
      required:
        - id
        - width
        - height
        - sizeBytes
      properties:
        id:
          type: string
          format: uuid
        width:
          type: integer
        height:
          type: integer
        sizeBytes:
          type: integer
    FileLink:
      type: object
      description: A link that needs no token and is valid for 5 minutes.
      required:
        - url
        - expiresAt
      properties:
        url:
          type: string
        expiresAt:
          type: string
          format: date-time
    HolidayRegion:
      type: object
      required:
        - code
        - name
        - timeZone
      properties:
        code:
          type: string
          description: ISO 3166-2, or the country code if it has one region.
        name:
          type: string
        timeZone:
          type: string
    HolidayCountry:
      type: object
      required:
        - code
        - name
        - currency
        - regions
      properties:
        code:
          type: string
        name:
          type: string
        currency:
          type: string
        regions:
          type: array
          items:
            $ref: "#/components/schemas/HolidayRegion"
    HolidayCountryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HolidayCountry"
    HolidayName:
      type: string
      minLength: 1
      maxLength: 100
      pattern: \S
      example: Bavaria
    NewHolidayCalendar:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/HolidayName"
        regionCode:
          type: string
          maxLength: 10
          example: DE-BY
          x-go-type-skip-optional-pointer: true
    HolidayCalendarRename:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/HolidayName"
    HolidayCalendar:
      type: object
      required:
        - id
        - name
        - isDefault
        - employeeCount
        - lacksNextYear
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        isDefault:
          type: boolean
        regionCode:
          type: string
        employeeCount:
          type: integer
          format: int32
          description: Without those who have left.
        lacksNextYear:
          type: boolean
          description: It has no date in the next calendar year.
    HolidayCalendarList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HolidayCalendar"
    CalendarHoliday:
      type: object
      required:
        - id
        - date
        - name
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        name:
          type: string
    HolidayCalendarDetail:
      type: object
      required:
        - calendar
        - holidays
        - today
      properties:
        calendar:
          $ref: "#/components/schemas/HolidayCalendar"
        holidays:
          type: array
          items:
            $ref: "#/components/schemas/CalendarHoliday"
        today:
          type: string
          format: date
    PublicHolidayInput:
      type: object
      additionalProperties: false
      required:
        - date
        - name
      properties:
        date:
          type: string
          format: date
        name:
          $ref: "#/components/schemas/HolidayName"
    RecountedLeave:
      type: object
      required:
        - id
        - employee
        - startDate
        - endDate
        - previousDays
        - days
        - remainingDays
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        previousDays:
          $ref: "#/components/schemas/LeaveDays"
        days:
          $ref: "#/components/schemas/LeaveDays"
        remainingDays:
          $ref: "#/components/schemas/LeaveDays"
    LeaveRecount:
      type: object
      required:
        - requestCount
        - overdrawnCount
        - items
      properties:
        requestCount:
          type: integer
        overdrawnCount:
          type: integer
          description: The employees whose balance is negative afterwards.
        items:
          type: array
          description: The first 50 requests, those with a negative balance first.
          items:
            $ref: "#/components/schemas/RecountedLeave"
    Home:
      type: object
      required:
        - today
        - employee
        - company
        - modules
        - badges
        - summary
        - away
      properties:
        today:
          type: string
          format: date
        employee:
          $ref: "#/components/schemas/HomeEmployee"
        company:
          $ref: "#/components/schemas/HomeCompany"
        modules:
          type: array
          items:
            $ref: "#/components/schemas/Module"
        badges:
          $ref: "#/components/schemas/HomeBadges"
        summary:
          $ref: "#/components/schemas/HomeSummary"
        away:
          type: array
          description: Up to 20 absences of colleagues and reports, from this Monday to Sunday.
          items:
            $ref: "#/components/schemas/AwayPeriod"
    HomeEmployee:
      type: object
      required:
        - id
        - fullName
        - email
        - role
        - locale
        - hasApprover
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        locale:
          $ref: "#/components/schemas/Locale"
        jobTitle:
          type: string
        manager:
          $ref: "#/components/schemas/EmployeeRef"
        hasApprover:
          type: boolean
          description: False for the only HR admin when they have no manager.
    HomeCompany:
      type: object
      required:
        - id
        - name
        - primaryColor
        - accentColor
        - timeZone
        - currencyDefault
        - leaveYearStartMonth
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        primaryColor:
          type: string
        accentColor:
          type: string
        logoUrl:
          type: string
          description: A path relative to the API's address.
        timeZone:
          type: string
        currencyDefault:
          type: string
        leaveYearStartMonth:
          type: integer
    HomeBadges:
      type: object
      description: The number of items that need the caller's action, by tile.
      required:
        - approvals
      properties:
        approvals:
          type: integer
    HomeSummary:
      type: object
      description: A property is absent when its module is off or the caller's role does not have it.
      properties:
        leave:
          $ref: "#/components/schemas/HomeLeaveSummary"
        approvals:
          $ref: "#/components/schemas/HomeApprovalsSummary"
        team:
          $ref: "#/components/schemas/HomeTeamSummary"
    HomeLeaveSummary:
      type: object
      required:
        - remainingDays
        - totalDays
        - bookedDays
        - pendingCount
      properties:
        remainingDays:
          $ref: "#/components/schemas/LeaveDays"
        totalDays:
          $ref: "#/components/schemas/LeaveDays"
        bookedDays:
          $ref: "#/components/schemas/LeaveDays"
        pendingCount:
          type: integer
          description: Pending requests in any leave year.
        nextStartDate:
          type: string
          format: date
          description: Of the next approved request after today.
    HomeApprovalsSummary:
      type: object
      required:
        - leaveCount
        - requesters
      properties:
        leaveCount:
          type: integer
        requesters:
          type: array
          description: The three employees who have waited longest.
          items:
            $ref: "#/components/schemas/EmployeeRef"
    HomeTeamSummary:
      type: object
      required:
        - awayTodayCount
      properties:
        awayTodayCount:
          type: integer
    LeaveStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
        - cancelled
    LeaveDays:
      type: number
      format: double
      description: A number of days in steps of 0.5.
    WorkingDays:
      type: array
      description: Days of the week, where 0 is Sunday.
      items:
        type: integer
        format: int32
        minimum: 0
        maximum: 6
    NewLeaveRequest:
      type: object
      additionalProperties: false
      required:
        - clientId
        - startDate
        - endDate
      properties:
        clientId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfStart:
          type: boolean
          description: The first day starts at noon.
          x-go-type-skip-optional-pointer: true
        halfEnd:
          type: boolean
          description: The last day ends at noon.
          x-go-type-skip-optional-pointer: true
        note:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
    LeaveRequest:
      type: object
      required:
        - id
        - employeeId
        - startDate
        - endDate
        - halfStart
        - halfEnd
        - days
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfStart:
          type: boolean
        halfEnd:
          type: boolean
        days:
          $ref: "#/components/schemas/LeaveDays"
        note:
          type: string
        status:
          $ref: "#/components/schemas/LeaveStatus"
        decidedBy:
          type: string
          format: uuid
        decidedByName:
          type: string
        decisionReason:
          type: string
        decidedAt:
          type: string
          format: date-time
        cancelledAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    LeaveBalance:
      type: object
      description: Approved days are taken once their request has started, and booked until then.
      required:
        - yearStart
        - yearEnd
        - entitledDays
        - carriedDays
        - takenDays
        - bookedDays
        - pendingDays
        - remainingDays
      properties:
        yearStart:
          type: string
          format: date
        yearEnd:
          type: string
          format: date
        entitledDays:
          $ref: "#/components/schemas/LeaveDays"
        carriedDays:
          $ref: "#/components/schemas/LeaveDays"
        takenDays:
          $ref: "#/components/schemas/LeaveDays"
        bookedDays:
          $ref: "#/components/schemas/LeaveDays"
        pendingDays:
          $ref: "#/components/schemas/LeaveDays"
        remainingDays:
          $ref: "#/components/schemas/LeaveDays"
    LeaveRequestList:
      type: object
      required:
        - items
        - balance
        - yearStarts
        - today
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LeaveRequest"
        nextCursor:
          type: string
        balance:
          $ref: "#/components/schemas/LeaveBalance"
        yearStarts:
          type: array
          description: The selectable leave years, earliest first. Includes this year and the next.
          items:
            type: string
            format: date
        today:
          type: string
          format: date
    LeaveRequestDetail:
      type: object
      required:
        - request
        - employee
        - balance
        - returnDate
        - canCancel
        - today
      properties:
        request:
          $ref: "#/components/schemas/LeaveRequest"
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        approver:
          $ref: "#/components/schemas/EmployeeRef"
        balance:
          $ref: "#/components/schemas/LeaveBalance"
        returnDate:
          type: string
          format: date
        canCancel:
          type: boolean
        today:
          type: string
          format: date
    PublicHoliday:
      type: object
      required:
        - date
        - name
      properties:
        date:
          type: string
          format: date
        name:
          type: string
    AwayPeriod:
      type: object
      description: What a colleague may see of an absence.
      required:
        - employee
        - startDate
        - endDate
        - halfStart
        - halfEnd
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfStart:
          type: boolean
        halfEnd:
          type: boolean
        returnDate:
          type: string
          format: date
          description: Present on Home only.
    PlannedLeave:
      type: object
      required:
        - id
        - startDate
        - endDate
        - halfStart
        - halfEnd
        - status
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfStart:
          type: boolean
        halfEnd:
          type: boolean
        status:
          $ref: "#/components/schemas/LeaveStatus"
    LeavePlanner:
      type: object
      required:
        - today
        - workingDays
        - leaveYearStartMonth
        - employmentStartDate
        - publicHolidays
        - balances
        - requests
        - colleaguesAway
      properties:
        today:
          type: string
          format: date
        workingDays:
          $ref: "#/components/schemas/WorkingDays"
        leaveYearStartMonth:
          type: integer
        employmentStartDate:
          type: string
          format: date
        employmentEndDate:
          type: string
          format: date
        publicHolidays:
          type: array
          items:
            $ref: "#/components/schemas/PublicHoliday"
        balances:
          type: array
          items:
            $ref: "#/components/schemas/LeaveBalance"
        requests:
          type: array
          description: The caller's pending and approved requests.
          items:
            $ref: "#/components/schemas/PlannedLeave"
        colleaguesAway:
          type: array
          description: The next 500 periods, from today.
          items:
            $ref: "#/components/schemas/AwayPeriod"
    TeamLeave:
      type: object
      description: What an approver sees of a request in a list of other people's leave.
      required:
        - id
        - employee
        - startDate
        - endDate
        - halfStart
        - halfEnd
        - days
        - status
        - workingDays
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfStart:
          type: boolean
        halfEnd:
          type: boolean
        days:
          $ref: "#/components/schemas/LeaveDays"
        status:
          $ref: "#/components/schemas/LeaveStatus"
        workingDays:
          $ref: "#/components/schemas/WorkingDays"
    TeamCalendar:
      type: object
      required:
        - month
        - today
        - teamSize
        - leave
        - publicHolidays
      properties:
        month:
          type: string
        today:
          type: string
          format: date
        teamSize:
          type: integer
        leave:
          type: array
          items:
            $ref: "#/components/schemas/TeamLeave"
        publicHolidays:
          type: array
          description: From the caller's calendar.
          items:
            $ref: "#/components/schemas/PublicHoliday"
    PdfLink:
      type: object
      description: Links to a PDF. They need no token and are valid for 5 minutes.
      required:
        - url
        - viewerUrl
        - expiresAt
      properties:
        url:
          type: string
          description: Saves the file.
        viewerUrl:
          type: string
          description: A page that shows the file; 410 once expired.
        expiresAt:
          type: string
          format: date-time
    ProfileInput:
      type: object
      additionalProperties: false
      required:
        - locale
      properties:
        locale:
          $ref: "#/components/schemas/Locale"
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
        newPassword:
          type: string
          description: 10 characters to 72 bytes.
    EmailChangeInput:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
        password:
          type: string
paths:
  /approvals:
    get:
      operationId: listApprovals
      summary: Lists requests of one kind that wait for the caller, or that the caller has decided.
      description: Refuses a kind whose module is off with 403 `module_disabled`.
      x-roles:
        - manager
        - hr_admin
      parameters:
        - name: kind
          in: query
          description: Defaults to `leave`.
          schema:
            $ref: "#/components/schemas/ApprovalKind"
        - name: state
          in: query
          description: Defaults to `pending`.
          schema:
            $ref: "#/components/schemas/ApprovalState"
        - name: scope
          in: query
          description: Defaults to `mine`. `company`, for HR admins, lists everyone else's pending requests.
          schema:
            $ref: "#/components/schemas/ApprovalScope"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Pending leave starts soonest first; decided requests are latest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApprovalList"
        default:
          $ref: "#/components/responses/Error"
  /approvals/{id}:
    get:
      operationId: getApproval
      summary: Returns a request of any kind to its approver, its decider or an HR admin.
      x-roles:
        - manager
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The request, with what is needed to decide it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApprovalDetail"
        default:
          $ref: "#/components/responses/Error"
  /approvals/{id}/decide:
    post:
      operationId: decideApproval
      summary: Approves or rejects a pending request of any kind.
      description: Refuses with 403 `own_request` or `access_denied`, 409 `already_decided`, or 422 `reason_required`.
      x-roles:
        - manager
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApprovalDecision"
      responses:
        "200":
          description: The request's new status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApprovalResult"
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in with a password. Fails with invalid_credentials or too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInInput"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/magic-link:
    post:
      operationId: requestMagicLink
      summary: Mail a sign-in link. Fails with too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailInput"
      responses:
        "202":
          description: The same for known and unknown emails.
        default:
          $ref: "#/components/responses/Error"
  /auth/magic-link/verify:
    post:
      operationId: verifyMagicLink
      summary: Sign in with the code of a magic link. Fails with invalid_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LinkCodeInput"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset link. Fails with too_many_attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailInput"
      responses:
        "202":
          description: The same for known and unknown emails.
        default:
          $ref: "#/components/responses/Error"
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Set a password with an invite or reset code. Fails with invalid_code, password_too_short or password_too_long.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetPasswordInput"
      responses:
        "200":
          description: Signed in; every earlier sign-in is revoked.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens. Fails with unauthenticated.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the sign-in of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The sign-in no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /auth/confirm-email:
    post:
      operationId: confirmEmailChange
      summary: Confirm a new email. Fails with invalid_code or email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LinkCodeInput"
      responses:
        "204":
          description: The email is changed.
        default:
          $ref: "#/components/responses/Error"
  /uploads:
    post:
      operationId: uploadImage
      summary: Stores an image, which a later request attaches to a record by its id.
      description: The image is a JPEG or PNG of at most 1600 px and under 1,000,000 bytes. It is stored upright and without metadata, and deleted unless it is attached within 7 days. Errors are 413 `file_too_large`, and 422 `file_required`, `too_many_files`, `invalid_image` and `image_too_large`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-timeout-seconds: 120
      x-max-body-bytes: 1100000
      parameters:
        - name: purpose
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/UploadPurpose"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The stored image.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Upload"
        default:
          $ref: "#/components/responses/Error"
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      x-no-access-log: true
      responses:
        "204":
          description: The process is running.
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Checks each dependency. A 503 names the failed ones in `fields`.
      security: []
      x-no-access-log: true
      responses:
        "204":
          description: Every dependency responds.
        default:
          $ref: "#/components/responses/Error"
  /holiday-regions:
    get:
      operationId: listHolidayRegions
      summary: Lists the countries and regions whose public holidays can be imported.
      description: Public, because company set-up needs it before anyone can sign in.
      security: []
      parameters:
        - name: locale
          in: query
          schema:
            $ref: "#/components/schemas/Locale"
      responses:
        "200":
          description: The countries and their regions, each sorted by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HolidayCountryList"
        default:
          $ref: "#/components/responses/Error"
  /holiday-calendars:
    get:
      operationId: listHolidayCalendars
      summary: Lists the company's calendars, the default first.
      x-roles:
        - hr_admin
      responses:
        "200":
          description: Every calendar.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HolidayCalendarList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createHolidayCalendar
      summary: Adds a calendar, with the dates of `regionCode` or empty.
      description: Refuses with 422 `calendar_name_taken` or `unknown_region`.
      x-roles:
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewHolidayCalendar"
      responses:
        "201":
          description: The new calendar.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HolidayCalendarDetail"
        default:
          $ref: "#/components/responses/Error"
  /holiday-calendars/{id}:
    get:
      operationId: getHolidayCalendar
      summary: Returns a calendar with all its dates.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The calendar.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HolidayCalendarDetail"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: renameHolidayCalendar
      summary: Renames a calendar.
      description: Refuses with 422 `calendar_name_taken`.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HolidayCalendarRename"
      responses:
        "204":
          description: Renamed.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteHolidayCalendar
      summary: Deletes a calendar that is not the default and that no current employee has.
      description: Refuses any other with 409 `calendar_in_use`.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /holiday-calendars/{id}/make-default:
    post:
      operationId: setDefaultHolidayCalendar
      summary: Makes a calendar the one that new employees get. Current employees keep theirs.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: It is the default.
        default:
          $ref: "#/components/responses/Error"
  /holiday-calendars/{id}/holidays:
    post:
      operationId: createPublicHoliday
      summary: Adds a date, and recounts the requests that have not started.
      description: Refuses with 422 `holiday_date_taken`.
      x-roles:
        - hr_admin
      x-timeout-seconds: 30
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Preview"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PublicHolidayInput"
      responses:
        "200":
          description: The requests whose count changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRecount"
        default:
          $ref: "#/components/responses/Error"
  /public-holidays/{id}:
    put:
      operationId: updatePublicHoliday
      summary: Moves or renames a date, and recounts the requests that have not started.
      description: Refuses with 422 `holiday_date_taken`.
      x-roles:
        - hr_admin
      x-timeout-seconds: 30
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Preview"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PublicHolidayInput"
      responses:
        "200":
          description: The requests whose count changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRecount"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deletePublicHoliday
      summary: Removes a date, and recounts the requests that have not started.
      x-roles:
        - hr_admin
      x-timeout-seconds: 30
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Preview"
      responses:
        "200":
          description: The requests whose count changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRecount"
        default:
          $ref: "#/components/responses/Error"
  /home:
    get:
      operationId: getHome
      summary: Returns the caller, their company and everything that Home shows.
      x-roles:
        - employee
        - manager
        - hr_admin
      responses:
        "200":
          description: The content of Home.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Home"
        default:
          $ref: "#/components/responses/Error"
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: Lists the caller's requests in one leave year, latest start date first.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: leave
      parameters:
        - name: yearStart
          in: query
          description: Any date in the leave year. Defaults to today.
          schema:
            type: string
            format: date
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of requests, with the balance of their leave year.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequestList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createLeaveRequest
      summary: Books leave for the caller.
      description: Refuses with 422 `end_before_start`, `invalid_half_day`, `crosses_leave_year` (`params.boundaryDate` is the first day of the next leave year), `no_working_days`, `outside_employment`, `leave_overlap` or `insufficient_allowance`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: leave
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewLeaveRequest"
      responses:
        "201":
          description: The new request, or the one that already has this `clientId`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
        default:
          $ref: "#/components/responses/Error"
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      summary: Returns a request to its owner, the owner's approver or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The request, with the balance of its leave year.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequestDetail"
        default:
          $ref: "#/components/responses/Error"
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Cancels the caller's pending request, or an approved one before its start date.
      description: Refuses any other request with 409 `not_cancellable`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The cancelled request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
        default:
          $ref: "#/components/responses/Error"
  /leave-planner:
    get:
      operationId: getLeavePlanner
      summary: Returns everything that the app needs to preview a request offline.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: leave
      responses:
        "200":
          description: The caller's schedule for the previous, current and next leave year.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeavePlanner"
        default:
          $ref: "#/components/responses/Error"
  /team-calendar:
    get:
      operationId: getTeamCalendar
      summary: Returns one month of leave of the employees whose requests go to the caller.
      x-roles:
        - manager
        - hr_admin
      x-module: leave
      parameters:
        - name: month
          in: query
          description: YYYY-MM. Defaults to the current month.
          schema:
            type: string
            pattern: ^(19|20|21)\d\d-(0[1-9]|1[0-2])$
      responses:
        "200":
          description: Pending and approved leave that touches the month.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamCalendar"
        default:
          $ref: "#/components/responses/Error"
  /me:
    patch:
      operationId: updateProfile
      summary: Change the language of the app and of mail.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Error"
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password. Fails with wrong_password, password_too_short, password_too_long or too_many_attempts.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChangeInput"
      responses:
        "204":
          description: Changed; every other sign-in is revoked.
        default:
          $ref: "#/components/responses/Error"
  /me/email:
    post:
      operationId: requestEmailChange
      summary: Mail a confirmation link to a new email. Fails with wrong_password, invalid_email or too_many_attempts.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailChangeInput"
      responses:
        "202":
          description: The same whether or not the new email is in use.
        default:
          $ref: "#/components/responses/Error"
