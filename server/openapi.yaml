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
    LeaveYear:
      name: yearStart
      in: query
      description: Any date in the leave year. Defaults to today.
      schema:
        type: string
        format: date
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
    CaseFollowUp:
      description: The case as its reporter sees it.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ReporterCase"
    CaseDetail:
      description: The case as its recipients see it.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/RecipientCase"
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
    AbsenceType:
      type: string
      enum:
        - sickness
        - unpaid
        - parental
    AbsenceScope:
      type: string
      enum:
        - mine
        - team
        - review
    NewAbsence:
      type: object
      additionalProperties: false
      required:
        - clientId
        - type
        - startDate
      properties:
        clientId:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/AbsenceType"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Optional for sickness only.
        note:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
    SicknessDates:
      type: object
      additionalProperties: false
      required:
        - startDate
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: The last day of sickness.
    SicknessReview:
      type: object
      additionalProperties: false
      required:
        - isRefunded
        - days
      properties:
        isRefunded:
          type: boolean
        days:
          type: number
          format: double
          minimum: 0.5
          maximum: 1100
    Absence:
      type: object
      required:
        - id
        - employee
        - type
        - status
        - startDate
        - days
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        type:
          $ref: "#/components/schemas/AbsenceType"
        status:
          $ref: "#/components/schemas/LeaveStatus"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Absent while the employee is still sick.
        days:
          type: integer
          description: Working days; up to today for an open end.
        note:
          type: string
        decidedByName:
          type: string
        decisionReason:
          type: string
        decidedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        unreviewedDays:
          type: number
          format: double
          description: Holiday days that wait for HR's review.
        refundedDays:
          type: number
          format: double
          description: Holiday days that HR gave back.
        retainedDays:
          type: number
          format: double
          description: Holiday days that HR left as holiday.
    AbsenceList:
      type: object
      required:
        - items
        - today
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Absence"
        nextCursor:
          type: string
        today:
          type: string
          format: date
    AbsenceDetail:
      type: object
      required:
        - absence
        - canEdit
        - canWithdraw
        - canReview
        - today
      properties:
        absence:
          $ref: "#/components/schemas/Absence"
        canEdit:
          type: boolean
        canWithdraw:
          type: boolean
        canReview:
          type: boolean
        today:
          type: string
          format: date
    HomeAbsenceSummary:
      type: object
      required:
        - reviewCount
      properties:
        reviewCount:
          type: integer
          description: Sickness during holiday that the caller can review.
        openSickness:
          $ref: "#/components/schemas/OpenSickness"
    OpenSickness:
      type: object
      required:
        - id
        - startDate
      properties:
        id:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
    AllowanceExportContent:
      type: string
      enum:
        - balances
        - leave
    OnBehalfReason:
      type: string
      minLength: 1
      maxLength: 2000
      pattern: \S
      example: Taken before we used the app
    AllowanceSummary:
      type: object
      required:
        - id
        - fullName
        - balance
      properties:
        id:
          type: string
          format: uuid
          description: The employee's id.
        fullName:
          type: string
        balance:
          $ref: "#/components/schemas/LeaveBalance"
    AllowanceList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AllowanceSummary"
        nextCursor:
          type: string
    ProRataSuggestion:
      type: object
      description: Present if the employment starts or ends within the leave year.
      required:
        - days
        - fullYearDays
        - startDate
        - endDate
      properties:
        days:
          $ref: "#/components/schemas/LeaveDays"
        fullYearDays:
          $ref: "#/components/schemas/LeaveDays"
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
    AllowanceDetail:
      type: object
      required:
        - employee
        - balance
        - requests
        - today
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        balance:
          $ref: "#/components/schemas/LeaveBalance"
        proRata:
          $ref: "#/components/schemas/ProRataSuggestion"
        requests:
          type: array
          description: The latest 1,000, latest start date first.
          items:
            $ref: "#/components/schemas/LeaveRequest"
        today:
          type: string
          format: date
    AllowanceInput:
      type: object
      additionalProperties: false
      required:
        - entitledDays
        - carriedDays
      properties:
        entitledDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
        carriedDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
    RecordedLeaveInput:
      type: object
      additionalProperties: false
      required:
        - startDate
        - endDate
        - reason
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfStart:
          type: boolean
          x-go-type-skip-optional-pointer: true
        halfEnd:
          type: boolean
          x-go-type-skip-optional-pointer: true
        reason:
          $ref: "#/components/schemas/OnBehalfReason"
    LeaveCancellation:
      type: object
      additionalProperties: false
      required:
        - reason
      properties:
        reason:
          $ref: "#/components/schemas/OnBehalfReason"
    BulkAllowanceRule:
      type: string
      description: "`everyone`, `matching` (who now has `currentDays`) and `joiners` (who starts within the year) get `entitledDays`, pro rata for part of a year or week except with `matching`. `previous_year` repeats the entitled days of those who were employed for all of the previous year."
      enum:
        - everyone
        - matching
        - joiners
        - previous_year
    BulkAllowanceInput:
      type: object
      additionalProperties: false
      required:
        - rule
      properties:
        rule:
          $ref: "#/components/schemas/BulkAllowanceRule"
        entitledDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
        currentDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
    AllowanceChange:
      type: object
      required:
        - employee
        - previousDays
        - days
        - remainingDays
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        previousDays:
          $ref: "#/components/schemas/LeaveDays"
        days:
          $ref: "#/components/schemas/LeaveDays"
        remainingDays:
          $ref: "#/components/schemas/LeaveDays"
        unusedDays:
          $ref: "#/components/schemas/LeaveDays"
    AllowanceChangeList:
      type: object
      required:
        - employeeCount
        - overdrawnCount
        - items
      properties:
        employeeCount:
          type: integer
        overdrawnCount:
          type: integer
          description: Those of them whose balance is negative afterwards.
        limitDays:
          $ref: "#/components/schemas/LeaveDays"
        items:
          type: array
          description: The first 200 by name, those with a negative balance first. A carry-over adds `unusedDays` and `limitDays`.
          items:
            $ref: "#/components/schemas/AllowanceChange"
    AnnouncementInput:
      type: object
      additionalProperties: false
      required:
        - title
        - body
        - isPinned
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 5000
        isPinned:
          type: boolean
    Announcement:
      type: object
      required:
        - id
        - title
        - body
        - isPinned
        - isUnread
        - isEdited
        - author
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        isPinned:
          type: boolean
        isUnread:
          type: boolean
          description: False once it is 30 days old.
        isEdited:
          type: boolean
        author:
          $ref: "#/components/schemas/EmployeeRef"
        createdAt:
          type: string
          format: date-time
    AnnouncementList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Announcement"
        nextCursor:
          type: string
    HomeAnnouncementsSummary:
      type: object
      description: The newest unread announcement. Absent if the caller has none.
      required:
        - unreadCount
        - id
        - title
        - excerpt
      properties:
        unreadCount:
          type: integer
        id:
          type: string
          format: uuid
        title:
          type: string
        excerpt:
          type: string
    ApprovalKind:
      type: string
      enum:
        - leave
        - expense
        - absence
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
    ApprovalVersion:
      description: Present for a kind whose requests can be edited. A decision that names an earlier version gets 409.
      type: integer
      format: int32
      minimum: 1
      maximum: 1000000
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
        version:
          $ref: "#/components/schemas/ApprovalVersion"
        leave:
          $ref: "#/components/schemas/LeaveApproval"
        expense:
          $ref: "#/components/schemas/ExpenseClaim"
        absence:
          $ref: "#/components/schemas/Absence"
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
      description: Pending requests in the scope, by kind. In the company scope, 100 means 100 or more.
      required:
        - leave
        - expense
      properties:
        leave:
          type: integer
        expense:
          type: integer
        absence:
          type: integer
          x-go-type-skip-optional-pointer: true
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
        version:
          $ref: "#/components/schemas/ApprovalVersion"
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
    ApprovalBatch:
      type: object
      additionalProperties: false
      required:
        - items
      properties:
        items:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: "#/components/schemas/ApprovalReference"
    ApprovalReference:
      type: object
      additionalProperties: false
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        version:
          $ref: "#/components/schemas/ApprovalVersion"
    ApprovalBatchResult:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ApprovalOutcome"
    ApprovalOutcome:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        errorCode:
          type: string
          description: Why the request was not approved. Absent if it was.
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
    AllowanceDaysInput:
      type: number
      format: double
      minimum: 0
      maximum: 366
      multipleOf: 0.5
    Branding:
      type: object
      required:
        - name
        - primaryColor
        - accentColor
      properties:
        name:
          type: string
        primaryColor:
          type: string
        accentColor:
          type: string
        logoId:
          type: string
          format: uuid
        logoUrl:
          type: string
          description: A path relative to the API's address.
    BrandingInput:
      type: object
      additionalProperties: false
      required:
        - name
        - primaryColor
        - accentColor
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        primaryColor:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
          example: "#0A7F5A"
        accentColor:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
          example: "#0A7F5A"
        logoId:
          type: string
          format: uuid
          description: The current logo, or a new upload. Omitting it removes the logo.
    LogoData:
      type: object
      required:
        - dataUri
      properties:
        dataUri:
          type: string
    ModuleInput:
      type: object
      additionalProperties: false
      required:
        - isEnabled
      properties:
        isEnabled:
          type: boolean
    CompanyModules:
      type: object
      required:
        - modules
      properties:
        modules:
          type: array
          items:
            $ref: "#/components/schemas/Module"
    CompanySettings:
      type: object
      required:
        - timeZone
        - currencyDefault
        - leaveYearStartMonth
        - defaultEntitledDays
        - carryOverLimitDays
        - isLeaveYearLocked
        - holidayCalendars
      properties:
        timeZone:
          type: string
        currencyDefault:
          type: string
        leaveYearStartMonth:
          type: integer
          format: int32
        defaultEntitledDays:
          $ref: "#/components/schemas/LeaveDays"
        carryOverLimitDays:
          $ref: "#/components/schemas/LeaveDays"
        isLeaveYearLocked:
          type: boolean
          description: True once leave or an allowance is stored.
        holidayCalendars:
          type: array
          description: The default calendar comes first.
          items:
            $ref: "#/components/schemas/HolidayCalendarRef"
    CompanySettingsInput:
      type: object
      additionalProperties: false
      required:
        - timeZone
        - currencyDefault
        - leaveYearStartMonth
        - defaultEntitledDays
        - carryOverLimitDays
        - defaultAppliesFrom
      properties:
        timeZone:
          type: string
          minLength: 1
          maxLength: 100
          example: Europe/London
        currencyDefault:
          type: string
          pattern: ^[A-Z]{3}$
          example: GBP
        leaveYearStartMonth:
          type: integer
          format: int32
          minimum: 1
          maximum: 12
        defaultEntitledDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
        carryOverLimitDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
        defaultAppliesFrom:
          type: string
          description: The first leave year that a changed defaultEntitledDays applies to.
          enum:
            - current_year
            - next_year
    TimeZoneList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    AuditEntryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
    AuditEntry:
      type: object
      required:
        - id
        - action
        - details
        - createdAt
      properties:
        id:
          type: string
        action:
          type: string
        actorName:
          type: string
          description: Absent for a job or an operator.
        employeeName:
          type: string
          description: The employee whom the action concerns.
        relatedName:
          type: string
          description: A second employee, such as the new manager.
        details:
          type: object
          additionalProperties:
            type: string
        createdAt:
          type: string
          format: date-time
    HomeSetupSummary:
      type: object
      required:
        - hasBranding
        - hasPeople
        - hasInvites
      properties:
        hasBranding:
          type: boolean
        hasPeople:
          type: boolean
        hasInvites:
          type: boolean
    PhoneNumber:
      type: string
      description: 3 to 20 digits, with an optional leading plus and common separators.
      maxLength: 40
      pattern: ^\(?\+?[ ()./-]*([0-9][ ()./-]*){3,20}$
      example: +44 20 7946 0123
    Colleague:
      type: object
      required:
        - id
        - fullName
        - email
        - isAway
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        jobTitle:
          type: string
        email:
          type: string
        phone:
          type: string
        photoUrl:
          type: string
          description: A link that needs no token and is valid for at least an hour.
        isAway:
          type: boolean
          description: Absent today, for any reason.
    ColleagueList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Colleague"
        nextCursor:
          type: string
    ColleagueDetail:
      type: object
      required:
        - colleague
        - reports
        - hasMoreReports
      properties:
        colleague:
          $ref: "#/components/schemas/Colleague"
        manager:
          $ref: "#/components/schemas/Colleague"
        reports:
          type: array
          description: The first 100 by name.
          items:
            $ref: "#/components/schemas/Colleague"
        hasMoreReports:
          type: boolean
    EmergencyContact:
      type: object
      additionalProperties: false
      required:
        - name
        - phone
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        relationship:
          type: string
          maxLength: 100
          x-go-type-skip-optional-pointer: true
        phone:
          $ref: "#/components/schemas/PhoneNumber"
    EmployeeContact:
      type: object
      properties:
        phone:
          type: string
        photoUrl:
          type: string
        emergencyContact:
          $ref: "#/components/schemas/EmergencyContact"
    PhoneInput:
      type: object
      additionalProperties: false
      properties:
        phone:
          $ref: "#/components/schemas/PhoneNumber"
    PhotoInput:
      type: object
      additionalProperties: false
      properties:
        photoId:
          type: string
          format: uuid
    PdfFile:
      type: object
      description: A PDF from the upload page.
      additionalProperties: false
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 255
    Document:
      type: object
      required:
        - id
        - title
        - file
        - requiresAcknowledgement
        - publishedAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        file:
          $ref: "#/components/schemas/PdfFile"
        requiresAcknowledgement:
          type: boolean
        publishedAt:
          type: string
          format: date-time
          description: When the PDF was added or last replaced.
        acknowledgedAt:
          type: string
          format: date-time
          description: Absent once HR asks again.
    DocumentList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Document"
    DocumentRef:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    DocumentInput:
      type: object
      additionalProperties: false
      required:
        - title
        - file
        - requiresAcknowledgement
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        file:
          $ref: "#/components/schemas/PdfFile"
        requiresAcknowledgement:
          type: boolean
        shouldAskAgain:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: With a new file it voids earlier acknowledgements.
    DocumentAcknowledgement:
      type: object
      additionalProperties: false
      required:
        - fileId
      properties:
        fileId:
          type: string
          format: uuid
          description: The PDF that the caller was shown.
    DocumentReader:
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
        jobTitle:
          type: string
        acknowledgedAt:
          type: string
          format: date-time
    DocumentReaderCounts:
      type: object
      description: Only on the first page.
      required:
        - employeeCount
        - acknowledgedCount
      properties:
        employeeCount:
          type: integer
        acknowledgedCount:
          type: integer
    DocumentReaderList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/DocumentReader"
        nextCursor:
          type: string
        counts:
          $ref: "#/components/schemas/DocumentReaderCounts"
    HomeDocumentsSummary:
      type: object
      required:
        - pendingCount
      properties:
        pendingCount:
          type: integer
          description: Documents that the caller has to acknowledge.
    EmployeeStatus:
      type: string
      enum:
        - invited
        - active
        - left
    EmployeeFilter:
      type: string
      description: "`current` is invited or active."
      enum:
        - all
        - current
        - invited
        - active
        - left
    WorkingDaysInput:
      type: array
      description: Days of the week, where 0 is Sunday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items:
        type: integer
        format: int32
        minimum: 0
        maximum: 6
    EmployeeSummary:
      type: object
      required:
        - id
        - fullName
        - email
        - role
        - status
        - startDate
        - reportCount
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        email:
          type: string
        employeeNumber:
          type: string
        jobTitle:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        status:
          $ref: "#/components/schemas/EmployeeStatus"
        startDate:
          type: string
          format: date
        manager:
          $ref: "#/components/schemas/EmployeeRef"
        reportCount:
          type: integer
    EmployeeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/EmployeeSummary"
        nextCursor:
          type: string
        counts:
          $ref: "#/components/schemas/EmployeeCounts"
    EmployeeCounts:
      type: object
      description: Of the whole company. Only on the first page of an unsearched list of all employees.
      required:
        - active
        - invited
        - left
      properties:
        active:
          type: integer
        invited:
          type: integer
        left:
          type: integer
    EmployeeDetail:
      type: object
      required:
        - employee
        - locale
        - workingDays
        - holidayCalendar
        - hasOpenInvite
        - balance
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeSummary"
        endDate:
          type: string
          format: date
        locale:
          $ref: "#/components/schemas/Locale"
        workingDays:
          $ref: "#/components/schemas/WorkingDays"
        holidayCalendar:
          $ref: "#/components/schemas/HolidayCalendarRef"
        hasOpenInvite:
          type: boolean
        balance:
          $ref: "#/components/schemas/LeaveBalance"
    HolidayCalendarRef:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
    EmployeeInput:
      type: object
      additionalProperties: false
      required:
        - fullName
        - email
        - role
        - startDate
        - locale
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          maxLength: 254
          example: alex@example.com
        employeeNumber:
          type: string
          maxLength: 50
        jobTitle:
          type: string
          maxLength: 200
        role:
          $ref: "#/components/schemas/Role"
        managerId:
          type: string
          format: uuid
          description: An employee named here becomes a manager.
        startDate:
          type: string
          format: date
        locale:
          $ref: "#/components/schemas/Locale"
    InviteInput:
      type: object
      description: entitledDays is for the leave year of suggestAllowance, and defaults to its suggestion.
      additionalProperties: false
      required:
        - employee
        - workingDays
        - holidayCalendarId
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeInput"
        workingDays:
          $ref: "#/components/schemas/WorkingDaysInput"
        holidayCalendarId:
          type: string
          format: uuid
        onboardingTemplateId:
          type: string
          format: uuid
        entitledDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
    DepartureInput:
      type: object
      additionalProperties: false
      required:
        - endDate
      properties:
        endDate:
          type: string
          format: date
        successorId:
          type: string
          format: uuid
          description: Takes over the reports. Without it their requests go to HR.
    ScheduleInput:
      type: object
      additionalProperties: false
      required:
        - workingDays
        - holidayCalendarId
      properties:
        workingDays:
          $ref: "#/components/schemas/WorkingDaysInput"
        holidayCalendarId:
          type: string
          format: uuid
    AllowanceSuggestion:
      type: object
      required:
        - entitledDays
        - yearEnd
      properties:
        entitledDays:
          $ref: "#/components/schemas/LeaveDays"
        yearEnd:
          type: string
          format: date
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
    ExpenseStatus:
      type: string
      enum:
        - draft
        - submitted
        - approved
        - rejected
        - paid
    ExpenseCategory:
      type: string
      enum:
        - travel
        - meals
        - accommodation
        - equipment
        - other
    ExpenseClaimInput:
      type: object
      description: A submitted claim also needs `category`, `amountMinor` and `description`.
      additionalProperties: false
      required:
        - clientId
        - status
        - date
        - currency
      properties:
        clientId:
          type: string
          format: uuid
        revision:
          description: Counts the edits that were sent under `clientId`. Defaults to 1.
          type: integer
          format: int32
          minimum: 1
          maximum: 1000000
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        status:
          type: string
          enum:
            - draft
            - submitted
        date:
          type: string
          format: date
        category:
          $ref: "#/components/schemas/ExpenseCategory"
        amountMinor:
          type: integer
          format: int64
          minimum: 1
          maximum: 10000000
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          example: GBP
        description:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
        receiptId:
          type: string
          format: uuid
          description: A new upload or the claim's current receipt.
        keepReceipt:
          description: Keeps the stored claim's receipt, for an app that does not know its id.
          type: boolean
          x-go-type-skip-optional-pointer: true
    ExpenseClaim:
      type: object
      required:
        - id
        - employeeId
        - clientId
        - status
        - date
        - currency
        - isDuplicate
        - updatedAt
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
        status:
          $ref: "#/components/schemas/ExpenseStatus"
        date:
          type: string
          format: date
        category:
          $ref: "#/components/schemas/ExpenseCategory"
        amountMinor:
          type: integer
          format: int64
        currency:
          type: string
        description:
          type: string
        receiptId:
          type: string
          format: uuid
        receiptPath:
          type: string
          description: The API path that returns the receipt's link.
        isDuplicate:
          type: boolean
          description: The employee has sent another claim with this date, amount and currency.
        submittedAt:
          type: string
          format: date-time
        decidedBy:
          type: string
          format: uuid
        decidedByName:
          type: string
        decidedAt:
          type: string
          format: date-time
        decisionReason:
          type: string
        previousRejection:
          type: string
          description: Why the claim was rejected before its last edit.
        paidAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    ExpenseTotal:
      type: object
      required:
        - currency
        - submittedMinor
        - approvedMinor
        - paidMinor
      properties:
        currency:
          type: string
        submittedMinor:
          type: integer
          format: int64
        approvedMinor:
          type: integer
          format: int64
        paidMinor:
          type: integer
          format: int64
    ExpenseClaimList:
      type: object
      required:
        - items
        - totals
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ExpenseClaim"
        nextCursor:
          type: string
        totals:
          type: array
          items:
            $ref: "#/components/schemas/ExpenseTotal"
    ExpensePayment:
      type: object
      required:
        - employee
        - currency
        - totalMinor
        - claimIds
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        currency:
          type: string
        totalMinor:
          type: integer
          format: int64
        claimIds:
          type: array
          items:
            type: string
            format: uuid
    ExpensePaymentList:
      type: object
      required:
        - items
        - isAtLimit
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ExpensePayment"
        isAtLimit:
          type: boolean
          description: More claims may follow once these are paid.
    ExpenseClaimSelection:
      type: object
      additionalProperties: false
      required:
        - claimIds
      properties:
        claimIds:
          type: array
          minItems: 1
          maxItems: 1000
          uniqueItems: true
          items:
            type: string
            format: uuid
    UploadPurpose:
      type: string
      enum:
        - receipt
        - onboarding
        - avatar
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
        - cases
        - expenses
        - surveys
        - announcements
        - onboarding
        - documents
      properties:
        approvals:
          type: integer
        cases:
          type: integer
        sickness:
          type: integer
          x-go-type-skip-optional-pointer: true
        expenses:
          type: integer
        surveys:
          type: integer
        announcements:
          type: integer
        onboarding:
          type: integer
        documents:
          type: integer
    HomeSummary:
      type: object
      description: A property is absent when its module is off or the caller's role does not have it.
      properties:
        hasUnreadNotifications:
          type: boolean
          description: Absent instead of false.
        leave:
          $ref: "#/components/schemas/HomeLeaveSummary"
        absence:
          $ref: "#/components/schemas/HomeAbsenceSummary"
        expenses:
          $ref: "#/components/schemas/HomeExpensesSummary"
        onboarding:
          $ref: "#/components/schemas/HomeOnboardingSummary"
        documents:
          $ref: "#/components/schemas/HomeDocumentsSummary"
        payslips:
          $ref: "#/components/schemas/HomePayslipsSummary"
        approvals:
          $ref: "#/components/schemas/HomeApprovalsSummary"
        setup:
          $ref: "#/components/schemas/HomeSetupSummary"
        team:
          $ref: "#/components/schemas/HomeTeamSummary"
        surveys:
          $ref: "#/components/schemas/HomeSurveysSummary"
        announcements:
          $ref: "#/components/schemas/HomeAnnouncementsSummary"
        whistle:
          $ref: "#/components/schemas/HomeWhistleSummary"
        cases:
          $ref: "#/components/schemas/HomeCasesSummary"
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
    HomeExpensesSummary:
      type: object
      required:
        - rejectedCount
        - submittedCount
        - approvedMinor
      properties:
        rejectedCount:
          type: integer
        submittedCount:
          type: integer
        approvedMinor:
          type: integer
          format: int64
          description: Not yet paid and in the company's currency.
    HomeApprovalsSummary:
      type: object
      required:
        - leaveCount
        - expenseCount
        - requesters
      properties:
        leaveCount:
          type: integer
        expenseCount:
          type: integer
        absenceCount:
          type: integer
          x-go-type-skip-optional-pointer: true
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
        cancellationReason:
          type: string
          description: Present if an HR admin cancelled it.
        isRecorded:
          type: boolean
          description: An HR admin, `decidedBy`, entered it as approved, for `decisionReason`.
          x-go-type-skip-optional-pointer: true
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
        cancelledByName:
          type: string
          description: The HR admin who cancelled it.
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
      description: What a colleague may see of holidays and absences, merged and cut at the first date shown.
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
        absenceType:
          $ref: "#/components/schemas/AbsenceType"
        isOpenEnded:
          type: boolean
          description: The employee is still sick, and `endDate` is today.
          x-go-type-skip-optional-pointer: true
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
    Notification:
      type: object
      required:
        - id
        - kind
        - itemId
        - params
        - isUnread
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          description: Not an enum, because an installed app must accept the kinds of a later server.
          example: leave_approved
        itemId:
          type: string
          format: uuid
          description: The record that it is about.
        params:
          type: object
          description: The values for the kind's text, such as actor, title, startDate and endDate.
          additionalProperties:
            type: string
          x-go-type: json.RawMessage
        isUnread:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          type: string
    MailCategory:
      type: string
      enum:
        - requests
        - decisions
        - cancellations
        - payments
        - payslips
        - tasks
        - surveys
        - announcements
    MailSettings:
      type: object
      required:
        - mutedCategories
      properties:
        mutedCategories:
          type: array
          items:
            $ref: "#/components/schemas/MailCategory"
    MailSettingChange:
      type: object
      additionalProperties: false
      required:
        - category
        - isEnabled
      properties:
        category:
          $ref: "#/components/schemas/MailCategory"
        isEnabled:
          type: boolean
    OnboardingTaskType:
      type: string
      enum:
        - read
        - upload
        - form
        - acknowledge
    OnboardingFieldType:
      type: string
      enum:
        - text
        - date
        - choice
        - yes_no
    OnboardingField:
      type: object
      additionalProperties: false
      required:
        - label
        - type
        - isRequired
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        type:
          $ref: "#/components/schemas/OnboardingFieldType"
        isRequired:
          type: boolean
        options:
          type: array
          description: Only for a choice.
          maxItems: 30
          x-go-type-skip-optional-pointer: true
          items:
            type: string
            minLength: 1
            maxLength: 100
    OnboardingTemplateTask:
      type: object
      description: A read or acknowledge task needs a description or a document. Only a form has fields.
      additionalProperties: false
      required:
        - title
        - type
        - offsetDays
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        type:
          $ref: "#/components/schemas/OnboardingTaskType"
        offsetDays:
          type: integer
          minimum: -90
          maximum: 730
          description: Days from the start date to the due date.
        description:
          type: string
          maxLength: 20000
          x-go-type-skip-optional-pointer: true
        document:
          $ref: "#/components/schemas/PdfFile"
        fields:
          type: array
          maxItems: 30
          x-go-type-skip-optional-pointer: true
          items:
            $ref: "#/components/schemas/OnboardingField"
    OnboardingTemplateInput:
      type: object
      additionalProperties: false
      required:
        - name
        - tasks
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        tasks:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: "#/components/schemas/OnboardingTemplateTask"
        revision:
          type: integer
          minimum: 1
          maximum: 2000000000
          description: An update is refused unless this is the stored revision.
    OnboardingTemplate:
      type: object
      required:
        - id
        - name
        - revision
        - tasks
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        revision:
          type: integer
        tasks:
          type: array
          items:
            $ref: "#/components/schemas/OnboardingTemplateTask"
    OnboardingTemplateSummary:
      type: object
      required:
        - id
        - name
        - taskCount
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        taskCount:
          type: integer
    OnboardingTemplateList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OnboardingTemplateSummary"
    OnboardingAssignment:
      type: object
      additionalProperties: false
      required:
        - employeeId
      properties:
        employeeId:
          type: string
          format: uuid
    OnboardingTask:
      type: object
      required:
        - id
        - title
        - type
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        type:
          $ref: "#/components/schemas/OnboardingTaskType"
        dueDate:
          type: string
          format: date
        completedAt:
          type: string
          format: date-time
        sendBackReason:
          type: string
          description: Present until the task is completed again.
    OnboardingChecklist:
      type: object
      required:
        - employee
        - startDate
        - today
        - items
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        startDate:
          type: string
          format: date
        today:
          type: string
          format: date
        items:
          type: array
          items:
            $ref: "#/components/schemas/OnboardingTask"
    OnboardingTaskDetail:
      type: object
      required:
        - task
        - employee
        - today
        - description
        - fields
        - answers
        - photos
      properties:
        task:
          $ref: "#/components/schemas/OnboardingTask"
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        today:
          type: string
          format: date
        description:
          type: string
        documentName:
          type: string
        fields:
          type: array
          items:
            $ref: "#/components/schemas/OnboardingField"
        answers:
          type: array
          items:
            type: string
        photos:
          type: array
          items:
            $ref: "#/components/schemas/OnboardingPhoto"
    OnboardingPhoto:
      type: object
      required:
        - id
        - url
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: Valid for 5 minutes.
    OnboardingCompletion:
      type: object
      description: A form has one answer for each field, in order. It is empty, text, a YYYY-MM-DD date, an option, `yes` or `no`.
      additionalProperties: false
      properties:
        answers:
          type: array
          maxItems: 30
          x-go-type-skip-optional-pointer: true
          items:
            type: string
            maxLength: 2000
        photoIds:
          type: array
          maxItems: 10
          uniqueItems: true
          x-go-type-skip-optional-pointer: true
          items:
            type: string
            format: uuid
    OnboardingSendBack:
      type: object
      additionalProperties: false
      required:
        - reason
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
    OnboardingProgress:
      type: object
      required:
        - employee
        - startDate
        - taskCount
        - doneCount
        - overdueCount
      properties:
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        startDate:
          type: string
          format: date
        taskCount:
          type: integer
        doneCount:
          type: integer
        overdueCount:
          type: integer
    OnboardingProgressList:
      type: object
      required:
        - items
        - today
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OnboardingProgress"
        nextCursor:
          type: string
        today:
          type: string
          format: date
    HomeOnboardingSummary:
      type: object
      required:
        - taskCount
        - doneCount
      properties:
        taskCount:
          type: integer
        doneCount:
          type: integer
    Payslip:
      type: object
      required:
        - id
        - employeeId
        - payDate
        - periodStart
        - periodEnd
        - grossMinor
        - deductionsMinor
        - netMinor
        - currency
        - yearToDate
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        payDate:
          type: string
          format: date
        periodStart:
          type: string
          format: date
        periodEnd:
          type: string
          format: date
        grossMinor:
          type: integer
          format: int64
        deductionsMinor:
          type: integer
          format: int64
        netMinor:
          type: integer
          format: int64
        currency:
          type: string
        previous:
          $ref: "#/components/schemas/PreviousPayslip"
        yearToDate:
          $ref: "#/components/schemas/PayslipYearToDate"
    PreviousPayslip:
      type: object
      description: The preceding payslip in the same currency.
      required:
        - periodEnd
        - netMinor
      properties:
        periodEnd:
          type: string
          format: date
        netMinor:
          type: integer
          format: int64
    PayslipYearToDate:
      type: object
      description: Totals in this currency from 1 January up to and including this payslip, by pay date.
      required:
        - payslipCount
        - grossMinor
        - deductionsMinor
        - netMinor
      properties:
        payslipCount:
          type: integer
          format: int64
        grossMinor:
          type: integer
          format: int64
        deductionsMinor:
          type: integer
          format: int64
        netMinor:
          type: integer
          format: int64
    PayslipList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Payslip"
        nextCursor:
          type: string
    PayslipDetail:
      type: object
      required:
        - payslip
        - employee
      properties:
        payslip:
          $ref: "#/components/schemas/Payslip"
        employee:
          $ref: "#/components/schemas/EmployeeRef"
    PublishedPayslip:
      type: object
      required:
        - id
        - employee
        - payDate
        - periodStart
        - periodEnd
        - netMinor
        - currency
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        payDate:
          type: string
          format: date
        periodStart:
          type: string
          format: date
        periodEnd:
          type: string
          format: date
        netMinor:
          type: integer
          format: int64
        currency:
          type: string
    PublishedPayslipList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PublishedPayslip"
        nextCursor:
          type: string
    HomePayslipsSummary:
      type: object
      description: The latest payslip. The app must not write it to unencrypted storage.
      required:
        - payDate
        - periodEnd
        - netMinor
        - currency
      properties:
        payDate:
          type: string
          format: date
        periodEnd:
          type: string
          format: date
        netMinor:
          type: integer
          format: int64
        currency:
          type: string
    PayDates:
      type: object
      additionalProperties: false
      required:
        - payDate
        - periodStart
        - periodEnd
      properties:
        payDate:
          type: string
          format: date
        periodStart:
          type: string
          format: date
        periodEnd:
          type: string
          format: date
    PayAmount:
      type: integer
      format: int64
      minimum: -1000000000000
      maximum: 1000000000000
    PayslipFigures:
      type: object
      additionalProperties: false
      required:
        - employeeId
        - dates
        - currency
        - grossMinor
        - deductionsMinor
        - netMinor
      properties:
        employeeId:
          type: string
          format: uuid
        dates:
          $ref: "#/components/schemas/PayDates"
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          example: GBP
        grossMinor:
          $ref: "#/components/schemas/PayAmount"
        deductionsMinor:
          $ref: "#/components/schemas/PayAmount"
        netMinor:
          $ref: "#/components/schemas/PayAmount"
    PayslipEmployeeChoice:
      type: object
      additionalProperties: false
      required:
        - employeeId
      properties:
        employeeId:
          type: string
          format: uuid
    PayslipDuplicateChoice:
      type: object
      additionalProperties: false
      required:
        - action
      properties:
        action:
          type: string
          enum:
            - replace
            - keep
    PayslipBatchRevision:
      type: object
      additionalProperties: false
      required:
        - revision
      properties:
        revision:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000000
    PayslipPublication:
      type: object
      required:
        - publishedCount
      properties:
        publishedCount:
          type: integer
    PayslipField:
      type: string
      enum:
        - employeeNumber
        - email
        - fullName
        - firstName
        - lastName
        - gross
        - deductions
        - net
        - payDate
        - periodStart
        - periodEnd
        - currency
    PayslipColumn:
      type: object
      additionalProperties: false
      required:
        - field
        - columnIndex
      properties:
        field:
          $ref: "#/components/schemas/PayslipField"
        columnIndex:
          type: integer
          minimum: 0
          maximum: 249
    PayslipTableSettings:
      type: object
      additionalProperties: false
      required:
        - mapping
      properties:
        mapping:
          type: array
          maxItems: 12
          items:
            $ref: "#/components/schemas/PayslipColumn"
        dateOrder:
          $ref: "#/components/schemas/DateOrder"
    PayslipTable:
      type: object
      required:
        - name
        - columnNames
        - mapping
        - isImported
      properties:
        name:
          type: string
        columnNames:
          type: array
          items:
            type: string
        mapping:
          type: array
          items:
            $ref: "#/components/schemas/PayslipColumn"
        isImported:
          type: boolean
          description: False until HR has named the required columns and the date order.
        dateOrder:
          $ref: "#/components/schemas/DateOrder"
        dateQuestion:
          $ref: "#/components/schemas/DateQuestion"
    PayslipBatch:
      type: object
      required:
        - revision
        - dates
        - currency
        - fileCount
        - waitingCount
        - readyCount
        - problemCount
      properties:
        revision:
          type: integer
          format: int64
        dates:
          $ref: "#/components/schemas/PayDates"
        currency:
          type: string
        table:
          $ref: "#/components/schemas/PayslipTable"
        fileCount:
          type: integer
        waitingCount:
          type: integer
          description: Files not yet processed. The review is empty until this is 0.
        readyCount:
          type: integer
        problemCount:
          type: integer
    PayslipProblem:
      type: string
      enum:
        - refused_file
        - several_employees
        - wrong_employee
        - unmatched_file
        - ambiguous_file
        - unmatched_row
        - ambiguous_row
        - duplicate_row
        - duplicate_file
        - invalid_row
        - sum_mismatch
        - missing_file
        - missing_figures
        - no_text
        - other_employee
        - name_not_found
        - net_not_found
        - already_published
        - missing_person
    PayslipCellError:
      type: object
      required:
        - code
        - columnName
        - value
      properties:
        code:
          type: string
          enum:
            - blank
            - not_amount
            - ambiguous_amount
            - not_date
            - not_currency
            - period_reversed
        columnName:
          type: string
        value:
          type: string
    PayslipBatchRow:
      type: object
      required:
        - id
        - rowNumber
        - label
        - dates
        - currency
      properties:
        id:
          type: string
          format: uuid
        rowNumber:
          type: integer
          description: 0 for figures that HR typed.
        label:
          type: string
          description: The identifiers as the table has them.
        dates:
          $ref: "#/components/schemas/PayDates"
        currency:
          type: string
        grossMinor:
          $ref: "#/components/schemas/PayAmount"
        deductionsMinor:
          $ref: "#/components/schemas/PayAmount"
        netMinor:
          $ref: "#/components/schemas/PayAmount"
        cellError:
          $ref: "#/components/schemas/PayslipCellError"
    PayslipBatchFile:
      type: object
      required:
        - id
        - name
        - isOpened
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        errorCode:
          type: string
        isOpened:
          type: boolean
          description: By the caller.
    PayslipBatchItem:
      type: object
      description: Ready to publish if it has no problem.
      required:
        - id
        - suggestions
      properties:
        id:
          type: string
          format: uuid
          description: Of its file, or else its row, or else its employee.
        problem:
          $ref: "#/components/schemas/PayslipProblem"
        employee:
          $ref: "#/components/schemas/EmployeeRef"
        row:
          $ref: "#/components/schemas/PayslipBatchRow"
        file:
          $ref: "#/components/schemas/PayslipBatchFile"
        suggestions:
          type: array
          description: Up to 5 other employees whom it could belong to.
          items:
            $ref: "#/components/schemas/PayslipSuggestion"
    PayslipSuggestion:
      type: object
      required:
        - id
        - fullName
        - email
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        email:
          type: string
    PayslipBatchReview:
      type: object
      required:
        - items
      properties:
        batch:
          $ref: "#/components/schemas/PayslipBatch"
        items:
          type: array
          description: Problems first.
          items:
            $ref: "#/components/schemas/PayslipBatchItem"
        nextCursor:
          type: string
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
    SetupStatus:
      type: object
      required:
        - isOpen
      properties:
        isOpen:
          type: boolean
    CompanySetupInput:
      type: object
      additionalProperties: false
      required:
        - name
        - timeZone
        - currencyDefault
        - leaveYearStartMonth
        - defaultEntitledDays
        - fullName
        - email
        - locale
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          pattern: \S
          example: Acme
        regionCode:
          type: string
          description: Of the public holidays. Without it the calendar starts empty.
          maxLength: 10
          example: GB-SCT
          x-go-type-skip-optional-pointer: true
        timeZone:
          type: string
          minLength: 1
          maxLength: 100
          example: Europe/London
        currencyDefault:
          type: string
          pattern: ^[A-Z]{3}$
          example: GBP
        leaveYearStartMonth:
          type: integer
          format: int32
          minimum: 1
          maximum: 12
        defaultEntitledDays:
          $ref: "#/components/schemas/AllowanceDaysInput"
        fullName:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          maxLength: 254
          example: alex@example.com
        locale:
          $ref: "#/components/schemas/Locale"
    SetupConfirmation:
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
          maxLength: 1000
    StaffField:
      type: string
      enum:
        - email
        - fullName
        - firstName
        - lastName
        - lastAndFirstName
        - employeeNumber
        - jobTitle
        - role
        - manager
        - startDate
        - entitledDays
        - carriedDays
        - workingDays
        - holidayCalendar
        - locale
        - status
        - endDate
    DateOrder:
      type: string
      enum:
        - day_first
        - month_first
        - year_first
    DateQuestion:
      type: object
      description: A date of the file that can be read in several orders.
      required:
        - example
        - readings
      properties:
        example:
          type: string
        readings:
          type: array
          items:
            $ref: "#/components/schemas/DateReading"
    DateReading:
      type: object
      required:
        - order
        - date
      properties:
        order:
          $ref: "#/components/schemas/DateOrder"
        date:
          type: string
          format: date
    StaffColumnMapping:
      type: object
      additionalProperties: false
      required:
        - field
        - columnIndex
      properties:
        field:
          $ref: "#/components/schemas/StaffField"
        columnIndex:
          type: integer
          minimum: 0
          maximum: 249
    StaffImportOptions:
      type: object
      additionalProperties: false
      required:
        - mapping
      properties:
        mapping:
          type: array
          maxItems: 17
          items:
            $ref: "#/components/schemas/StaffColumnMapping"
        dateOrder:
          $ref: "#/components/schemas/DateOrder"
    StaffImportState:
      type: object
      required:
        - uninvitedCount
      properties:
        uninvitedCount:
          type: integer
        draft:
          $ref: "#/components/schemas/StaffImportDraft"
    StaffImportDraft:
      type: object
      description: It has a preview once a column identifies people and any date question is answered.
      required:
        - id
        - fileName
        - rowCount
        - columns
        - options
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        sheetName:
          type: string
          description: Set if the workbook has other sheets.
        rowCount:
          type: integer
        columns:
          type: array
          items:
            $ref: "#/components/schemas/StaffImportColumn"
        options:
          $ref: "#/components/schemas/StaffImportOptions"
        dateQuestion:
          $ref: "#/components/schemas/DateQuestion"
        preview:
          $ref: "#/components/schemas/StaffImportPreview"
    StaffImportColumn:
      type: object
      required:
        - index
        - letter
        - header
        - example
      properties:
        index:
          type: integer
        letter:
          type: string
        header:
          type: string
        example:
          type: string
    StaffImportOutcome:
      type: string
      enum:
        - invalid
        - added
        - changed
        - skipped
        - unchanged
    StaffImportPreview:
      type: object
      required:
        - fingerprint
        - groups
      properties:
        fingerprint:
          type: string
        groups:
          type: array
          items:
            $ref: "#/components/schemas/StaffImportGroup"
        recount:
          $ref: "#/components/schemas/LeaveRecount"
    StaffImportGroup:
      type: object
      description: There is one for each outcome. items holds its first rows.
      required:
        - outcome
        - count
        - items
      properties:
        outcome:
          $ref: "#/components/schemas/StaffImportOutcome"
        count:
          type: integer
        items:
          type: array
          items:
            $ref: "#/components/schemas/StaffImportRow"
    StaffImportRowList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StaffImportRow"
        nextCursor:
          type: string
          nullable: true
    StaffImportRow:
      type: object
      required:
        - rowNumber
        - fullName
        - email
        - changes
        - problems
      properties:
        rowNumber:
          type: integer
          description: 0 for a promoted manager who has no row of their own.
        fullName:
          type: string
        email:
          type: string
        changes:
          type: array
          items:
            $ref: "#/components/schemas/StaffImportChange"
        problems:
          type: array
          items:
            $ref: "#/components/schemas/StaffImportProblem"
    StaffImportChange:
      type: object
      description: Dates are YYYY-MM-DD and working days are numbers with commas between. previous is empty for an added employee.
      required:
        - field
        - previous
        - value
      properties:
        field:
          $ref: "#/components/schemas/StaffField"
        previous:
          type: string
        value:
          type: string
    StaffImportProblem:
      type: object
      required:
        - code
        - field
        - value
      properties:
        code:
          type: string
        field:
          $ref: "#/components/schemas/StaffField"
        columnLetter:
          type: string
          description: Omitted if no column is mapped to the field.
        value:
          type: string
        otherRowNumber:
          type: integer
    StaffImportConfirmation:
      type: object
      additionalProperties: false
      required:
        - fingerprint
      properties:
        fingerprint:
          type: string
          maxLength: 64
    StaffImportResult:
      type: object
      required:
        - addedCount
        - changedCount
      properties:
        addedCount:
          type: integer
        changedCount:
          type: integer
    StaffInviteResult:
      type: object
      required:
        - invitedCount
      properties:
        invitedCount:
          type: integer
    SurveyStatus:
      type: string
      enum:
        - draft
        - scheduled
        - open
        - closed
    SurveyQuestionKind:
      type: string
      enum:
        - scale
        - single
        - multiple
        - text
    SurveyQuestion:
      type: object
      additionalProperties: false
      required:
        - id
        - kind
        - text
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 40
          description: Unique within the survey.
        kind:
          $ref: "#/components/schemas/SurveyQuestionKind"
        text:
          type: string
          minLength: 1
          maxLength: 300
        options:
          type: array
          description: At least two for `single` and `multiple`; ignored for the other kinds.
          maxItems: 20
          items:
            type: string
            minLength: 1
            maxLength: 100
          x-go-type-skip-optional-pointer: true
        isOptional:
          type: boolean
          x-go-type-skip-optional-pointer: true
    SurveyInput:
      type: object
      additionalProperties: false
      required:
        - title
        - anonymous
        - opensOn
        - closesOn
        - questions
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        anonymous:
          type: boolean
        opensOn:
          type: string
          format: date
          description: The first day in the company's time zone.
        closesOn:
          type: string
          format: date
          description: The last day in the company's time zone.
        questions:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/SurveyQuestion"
        isDraft:
          type: boolean
          x-go-type-skip-optional-pointer: true
    Survey:
      type: object
      required:
        - id
        - title
        - anonymous
        - status
        - opensAt
        - closesAt
        - opensOn
        - closesOn
        - questionCount
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        anonymous:
          type: boolean
        status:
          $ref: "#/components/schemas/SurveyStatus"
        opensAt:
          type: string
          format: date-time
        closesAt:
          type: string
          format: date-time
        opensOn:
          type: string
          format: date
        closesOn:
          type: string
          format: date
        questionCount:
          type: integer
        questions:
          type: array
          items:
            $ref: "#/components/schemas/SurveyQuestion"
          x-go-type-skip-optional-pointer: true
        isCompleted:
          type: boolean
          description: Whether the caller has taken part.
          x-go-type-skip-optional-pointer: true
        responseCount:
          type: integer
          description: Only in operations for HR admins.
    SurveyList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Survey"
        nextCursor:
          type: string
    SurveyAnswer:
      type: object
      additionalProperties: false
      required:
        - questionId
      properties:
        questionId:
          type: string
          maxLength: 40
        values:
          type: array
          description: Option indexes from 0, or one rating from 1 to 5.
          maxItems: 20
          items:
            type: integer
            minimum: 0
            maximum: 19
          x-go-type-skip-optional-pointer: true
        text:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
    SurveySubmission:
      type: object
      additionalProperties: false
      required:
        - answers
      properties:
        answers:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/SurveyAnswer"
    SurveyResults:
      type: object
      required:
        - survey
        - audienceCount
        - totals
      properties:
        survey:
          $ref: "#/components/schemas/Survey"
        audienceCount:
          type: integer
          description: Active employees now, or when the survey closed.
        hiddenReason:
          $ref: "#/components/schemas/SurveyHiddenReason"
        totals:
          type: array
          description: One for each question, in order; empty if `hiddenReason` is set.
          items:
            $ref: "#/components/schemas/SurveyQuestionTotals"
    SurveyHiddenReason:
      type: string
      enum:
        - not_closed
        - too_few_responses
    SurveyQuestionTotals:
      type: object
      required:
        - answerCount
        - counts
        - texts
      properties:
        answerCount:
          type: integer
        counts:
          type: array
          description: By option index, or by rating from 1 to 5.
          items:
            type: integer
        average:
          type: number
          format: double
        texts:
          type: array
          description: The first three free-text answers.
          items:
            $ref: "#/components/schemas/SurveyText"
    SurveyText:
      type: object
      required:
        - text
      properties:
        text:
          type: string
        fullName:
          type: string
          description: Only in a named survey.
    SurveyTextList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SurveyText"
        nextCursor:
          type: string
    HomeSurveysSummary:
      type: object
      required:
        - openCount
      properties:
        openCount:
          type: integer
          description: Open surveys that the caller has not completed.
        nextClosesOn:
          type: string
          format: date
    NewUploadSession:
      type: object
      additionalProperties: false
      required:
        - purpose
      properties:
        purpose:
          type: string
          maxLength: 50
          example: staff_import
        subjectId:
          type: string
          format: uuid
          description: The record that the files are for.
    UploadSessionLink:
      type: object
      required:
        - id
        - pagePath
      properties:
        id:
          type: string
          format: uuid
        pagePath:
          type: string
          description: Relative to the API. The fragment is the secret.
    UploadSession:
      type: object
      required:
        - id
        - status
        - fileCount
        - files
      properties:
        id:
          type: string
          format: uuid
        status:
          type: string
          enum:
            - open
            - complete
            - expired
        fileCount:
          type: integer
        files:
          type: array
          description: The first 20 files by name, once the session is complete.
          items:
            $ref: "#/components/schemas/UploadedFile"
    UploadedFile:
      type: object
      required:
        - id
        - name
        - sizeBytes
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        sizeBytes:
          type: integer
          format: int64
    CaseCategory:
      type: string
      enum:
        - safety
        - fraud
        - harassment
        - discrimination
        - data
        - environment
        - other
    CaseStatus:
      type: string
      enum:
        - received
        - investigating
        - closed
    CaseText:
      type: string
      minLength: 1
      maxLength: 20000
    CaseCredential:
      type: string
      minLength: 1
      maxLength: 40
      description: Case and separators are ignored.
    CaseReceipt:
      type: object
      required:
        - caseCode
        - pin
        - acknowledgeDueDate
      properties:
        caseCode:
          type: string
          description: 8 characters of Crockford base32.
        pin:
          type: string
          description: 16 digits.
        acknowledgeDueDate:
          type: string
          format: date
    CaseLookup:
      type: object
      additionalProperties: false
      required:
        - caseCode
        - pin
      properties:
        caseCode:
          $ref: "#/components/schemas/CaseCredential"
        pin:
          $ref: "#/components/schemas/CaseCredential"
    CaseReply:
      type: object
      additionalProperties: false
      required:
        - caseCode
        - pin
        - body
      properties:
        caseCode:
          $ref: "#/components/schemas/CaseCredential"
        pin:
          $ref: "#/components/schemas/CaseCredential"
        body:
          $ref: "#/components/schemas/CaseText"
    NewCaseMessage:
      type: object
      additionalProperties: false
      required:
        - body
        - isInternal
      properties:
        body:
          $ref: "#/components/schemas/CaseText"
        isInternal:
          type: boolean
    CaseStatusChange:
      type: object
      additionalProperties: false
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - investigating
            - closed
    NewCaseRecipient:
      type: object
      additionalProperties: false
      required:
        - employeeId
      properties:
        employeeId:
          type: string
          format: uuid
    CaseProgress:
      type: object
      required:
        - category
        - status
        - createdAt
        - feedbackDueDate
      properties:
        category:
          $ref: "#/components/schemas/CaseCategory"
        status:
          $ref: "#/components/schemas/CaseStatus"
        createdAt:
          type: string
          format: date
        acknowledgeDueDate:
          type: string
          format: date
          description: Absent once HR has replied or changed the status.
        feedbackDueDate:
          type: string
          format: date
    ReporterCase:
      type: object
      required:
        - today
        - category
        - status
        - createdAt
        - feedbackDueDate
        - isAnonymous
        - description
        - messages
      properties:
        today:
          type: string
          format: date
        category:
          $ref: "#/components/schemas/CaseCategory"
        status:
          $ref: "#/components/schemas/CaseStatus"
        createdAt:
          type: string
          format: date
        acknowledgeDueDate:
          type: string
          format: date
        feedbackDueDate:
          type: string
          format: date
        isAnonymous:
          type: boolean
        description:
          type: string
        messages:
          type: array
          items:
            $ref: "#/components/schemas/CaseMessage"
    CaseMessage:
      type: object
      required:
        - id
        - fromHr
        - body
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        fromHr:
          type: boolean
        body:
          type: string
        createdAt:
          type: string
          format: date
    CaseListItem:
      type: object
      required:
        - id
        - progress
        - excerpt
        - hasUnansweredReply
      properties:
        id:
          type: string
          format: uuid
        progress:
          $ref: "#/components/schemas/CaseProgress"
        excerpt:
          type: string
        hasUnansweredReply:
          type: boolean
    CaseList:
      type: object
      required:
        - today
        - counts
        - items
      properties:
        today:
          type: string
          format: date
        counts:
          $ref: "#/components/schemas/CaseCounts"
        items:
          type: array
          items:
            $ref: "#/components/schemas/CaseListItem"
        nextCursor:
          type: string
    CaseCounts:
      type: object
      required:
        - received
        - investigating
        - closed
      properties:
        received:
          type: integer
          format: int64
        investigating:
          type: integer
          format: int64
        closed:
          type: integer
          format: int64
    RecipientCase:
      type: object
      required:
        - id
        - today
        - progress
        - description
        - photoCount
        - recipients
        - entries
      properties:
        id:
          type: string
          format: uuid
        today:
          type: string
          format: date
        progress:
          $ref: "#/components/schemas/CaseProgress"
        reporterId:
          type: string
          format: uuid
          description: Absent for an anonymous report.
        reporterName:
          type: string
        description:
          type: string
        photoCount:
          type: integer
          format: int64
        recipients:
          type: array
          items:
            $ref: "#/components/schemas/EmployeeRef"
        entries:
          type: array
          items:
            $ref: "#/components/schemas/CaseEntry"
    CaseEntry:
      type: object
      required:
        - id
        - kind
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - reporter
            - hr
            - note
            - status_changed
            - recipient_added
        createdAt:
          type: string
          format: date
        authorName:
          type: string
          description: Absent for the reporter and the server's operator.
        body:
          type: string
        newStatus:
          $ref: "#/components/schemas/CaseStatus"
        recipientName:
          type: string
    CasePhoto:
      type: object
      required:
        - dataUri
      properties:
        dataUri:
          type: string
    HomeWhistleSummary:
      type: object
      description: The same for every employee of a company.
      required:
        - reportingKey
        - readers
      properties:
        reportingKey:
          type: string
          format: uuid
        readers:
          type: array
          items:
            $ref: "#/components/schemas/EmployeeRef"
    HomeCasesSummary:
      type: object
      required:
        - newCount
      properties:
        newCount:
          type: integer
          description: The caller's cases that nobody has acknowledged.
paths:
  /absences:
    get:
      operationId: listAbsences
      summary: Lists sickness, unpaid leave and parental leave, latest start date first.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: sickness
      parameters:
        - name: scope
          in: query
          description: Defaults to `mine`. `team` is a manager's reports, or everyone else for an HR admin. `review`, for HR admins, is sickness with `unreviewedDays`.
          schema:
            $ref: "#/components/schemas/AbsenceScope"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of absences. Only `mine` includes rejected and cancelled ones.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AbsenceList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createAbsence
      summary: Reports the caller sick, or requests unpaid or parental leave.
      description: Refuses with 422 `end_before_start`, `end_date_required`, `sickness_in_future`, `absence_too_long`, `outside_employment`, `no_working_days`, `absence_overlap` or `leave_overlap`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: sickness
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewAbsence"
      responses:
        "201":
          description: The new absence, or the one that already has this `clientId`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AbsenceDetail"
        default:
          $ref: "#/components/responses/Error"
  /absences/{id}:
    get:
      operationId: getAbsence
      summary: Returns an absence to its owner, the owner's approver or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: sickness
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The absence, with what the caller may do.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AbsenceDetail"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateSickness
      summary: Marks the return from sickness, or corrects its dates. For its owner or an HR admin.
      description: Refuses another type, or a withdrawn report, with 409 `absence_not_editable`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: sickness
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SicknessDates"
      responses:
        "200":
          description: The changed absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AbsenceDetail"
        default:
          $ref: "#/components/responses/Error"
  /absences/{id}/withdraw:
    post:
      operationId: withdrawAbsence
      summary: Cancels an absence. For its owner or an HR admin.
      description: Refuses with 409 `absence_not_editable` if it is neither pending nor approved, or if it is the caller's own approved unpaid or parental leave and has started.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: sickness
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The cancelled absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AbsenceDetail"
        default:
          $ref: "#/components/responses/Error"
  /absences/{id}/review:
    post:
      operationId: reviewSickness
      summary: Decides whether the holiday days within another employee's sickness are refunded.
      description: Refuses with 409 `review_outdated` unless `days` equals `unreviewedDays`.
      x-roles:
        - hr_admin
      x-module: sickness
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SicknessReview"
      responses:
        "200":
          description: The reviewed absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AbsenceDetail"
        default:
          $ref: "#/components/responses/Error"
  /allowances:
    get:
      operationId: listAllowances
      summary: Lists the balances of current employees in one leave year, by name.
      x-roles:
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/LeaveYear"
        - name: search
          in: query
          schema:
            type: string
            maxLength: 200
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AllowanceList"
        default:
          $ref: "#/components/responses/Error"
  /allowances/{id}:
    get:
      operationId: getAllowance
      summary: Returns the balance and the requests of the employee `id` in one leave year.
      x-roles:
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/LeaveYear"
      responses:
        "200":
          description: The employee's leave year.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AllowanceDetail"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: setAllowance
      summary: Sets an employee's allowance for one leave year, even below what they have booked.
      x-roles:
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/LeaveYear"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AllowanceInput"
      responses:
        "204":
          description: Stored.
        default:
          $ref: "#/components/responses/Error"
  /allowances/{id}/planner:
    get:
      operationId: getEmployeePlanner
      summary: Returns what the app needs to preview leave for the employee `id`.
      x-roles:
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The employee's schedule for the previous, current and next leave year.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeavePlanner"
        default:
          $ref: "#/components/responses/Error"
  /allowances/{id}/leave-requests:
    post:
      operationId: recordLeave
      summary: Stores approved leave for the employee `id`.
      description: Refuses as `createLeaveRequest` does, and the caller's own leave with 403.
      x-roles:
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordedLeaveInput"
      responses:
        "201":
          description: The approved request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
        default:
          $ref: "#/components/responses/Error"
  /leave-requests/{id}/cancel-on-behalf:
    post:
      operationId: cancelLeaveOnBehalf
      summary: Cancels another employee's pending or approved request, whatever its dates.
      description: Refuses any other status with 409 `not_cancellable`, and the caller's own request with 403.
      x-roles:
        - hr_admin
      x-module: leave
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveCancellation"
      responses:
        "204":
          description: Cancelled.
        default:
          $ref: "#/components/responses/Error"
  /allowance-changes/bulk:
    post:
      operationId: setAllowancesInBulk
      summary: Sets the entitled days of many employees in one leave year.
      x-roles:
        - hr_admin
      x-module: leave
      x-timeout-seconds: 30
      parameters:
        - $ref: "#/components/parameters/LeaveYear"
        - $ref: "#/components/parameters/Preview"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BulkAllowanceInput"
      responses:
        "200":
          description: The employees whose entitled days change.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AllowanceChangeList"
        default:
          $ref: "#/components/responses/Error"
  /allowance-changes/carry-over:
    post:
      operationId: carryOverAllowances
      summary: Sets this leave year's carried days to what was left of the previous one, up to the company's limit.
      x-roles:
        - hr_admin
      x-module: leave
      x-timeout-seconds: 30
      parameters:
        - $ref: "#/components/parameters/Preview"
      responses:
        "200":
          description: The employees whose carried days change.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AllowanceChangeList"
        default:
          $ref: "#/components/responses/Error"
  /allowance-exports:
    post:
      operationId: exportAllowances
      summary: Exports the balances or the leave of one leave year as CSV.
      x-roles:
        - hr_admin
      x-module: leave
      x-timeout-seconds: 30
      parameters:
        - $ref: "#/components/parameters/LeaveYear"
        - name: content
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/AllowanceExportContent"
      responses:
        "200":
          description: The link to the file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileLink"
        default:
          $ref: "#/components/responses/Error"
  /announcements:
    get:
      operationId: listAnnouncements
      summary: Lists announcements, pinned ones first and then the newest.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: announcements
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AnnouncementList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createAnnouncement
      summary: Posts an announcement to the whole company.
      x-roles:
        - hr_admin
      x-module: announcements
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AnnouncementInput"
      responses:
        "201":
          description: The new announcement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Announcement"
        default:
          $ref: "#/components/responses/Error"
  /announcements/{id}:
    get:
      operationId: getAnnouncement
      summary: Returns an announcement, without marking it as read.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: announcements
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The announcement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Announcement"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateAnnouncement
      summary: Edits, pins or unpins an announcement. It stays read for those who have read it.
      x-roles:
        - hr_admin
      x-module: announcements
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AnnouncementInput"
      responses:
        "200":
          description: The changed announcement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Announcement"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAnnouncement
      summary: Deletes an announcement for everyone.
      x-roles:
        - hr_admin
      x-module: announcements
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The announcement is deleted.
        default:
          $ref: "#/components/responses/Error"
  /announcements/{id}/read:
    post:
      operationId: markAnnouncementRead
      summary: Marks an announcement as read by the caller. Safe to repeat.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: announcements
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The announcement is read.
        default:
          $ref: "#/components/responses/Error"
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
          description: Pending leave starts soonest first, claims are oldest first, and decisions latest first.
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
  /approvals/approve:
    post:
      operationId: approveRequests
      summary: Approves several requests of any kind, each on its own.
      x-roles:
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApprovalBatch"
      responses:
        "200":
          description: One result for each request, in the same order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApprovalBatchResult"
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
  /company/branding:
    get:
      operationId: getBranding
      summary: Returns the company's brand.
      x-roles:
        - employee
        - manager
        - hr_admin
      responses:
        "200":
          description: The brand.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Branding"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateBranding
      summary: Replaces the company's brand.
      x-roles:
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BrandingInput"
      responses:
        "200":
          description: The brand.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Branding"
        default:
          $ref: "#/components/responses/Error"
  /logos/{id}:
    get:
      operationId: getLogo
      summary: Returns a company's current logo. It is public because mail shows it.
      security: []
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The logo.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/png:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /logos/{id}/data:
    get:
      operationId: getLogoData
      summary: Returns the logo in a form that the app can store for offline use.
      security: []
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The logo.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LogoData"
        default:
          $ref: "#/components/responses/Error"
  /company/modules/{module}:
    put:
      operationId: setModuleEnabled
      summary: Switches a module on or off. Its data is kept.
      x-roles:
        - hr_admin
      parameters:
        - name: module
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Module"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ModuleInput"
      responses:
        "200":
          description: The enabled modules.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompanyModules"
        default:
          $ref: "#/components/responses/Error"
  /company/settings:
    get:
      operationId: getCompanySettings
      summary: Returns the company's settings.
      x-roles:
        - hr_admin
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompanySettings"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateCompanySettings
      summary: Replaces the company's settings.
      description: Errors are 422 `leave_year_locked` and `default_below_booked`.
      x-roles:
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompanySettingsInput"
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CompanySettings"
        default:
          $ref: "#/components/responses/Error"
  /company/setup-checklist:
    delete:
      operationId: hideSetupChecklist
      summary: Removes the set-up checklist from Home.
      x-roles:
        - hr_admin
      responses:
        "204":
          description: The checklist is hidden.
        default:
          $ref: "#/components/responses/Error"
  /time-zones:
    get:
      operationId: listTimeZones
      summary: Lists the time zones that a company can choose.
      security: []
      responses:
        "200":
          description: IANA names.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeZoneList"
        default:
          $ref: "#/components/responses/Error"
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: Lists the company's audit log, newest first.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryList"
        default:
          $ref: "#/components/responses/Error"
  /me/data-export:
    post:
      operationId: exportMyData
      summary: Returns a link to a ZIP of what is held about the caller.
      description: It never contains whistle-blower cases or anonymous survey answers. The error is 429 `too_many_attempts`, after 5 exports in an hour.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-timeout-seconds: 120
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileLink"
        default:
          $ref: "#/components/responses/Error"
  /directory:
    get:
      operationId: listColleagues
      summary: Lists the company's current employees by name.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: directory
      parameters:
        - name: search
          in: query
          description: Starts of words in the name or job title.
          schema:
            type: string
            maxLength: 200
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ColleagueList"
        default:
          $ref: "#/components/responses/Error"
  /directory/{id}:
    get:
      operationId: getColleague
      summary: Returns a listed employee with their manager and reports.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: directory
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The colleague.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ColleagueDetail"
        default:
          $ref: "#/components/responses/Error"
  /me/contact:
    get:
      operationId: getMyContact
      summary: Returns the caller's phone, photo and emergency contact.
      x-roles:
        - employee
        - manager
        - hr_admin
      responses:
        "200":
          description: The details.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeContact"
        default:
          $ref: "#/components/responses/Error"
  /me/phone:
    put:
      operationId: setMyPhone
      summary: Sets the caller's phone number, or removes it if omitted.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PhoneInput"
      responses:
        "204":
          description: The change is saved.
        default:
          $ref: "#/components/responses/Error"
  /me/photo:
    put:
      operationId: setMyPhoto
      summary: Sets the caller's photo to an `avatar` upload, or removes it if omitted.
      description: The error is 422 `file_unavailable`.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PhotoInput"
      responses:
        "204":
          description: The change is saved.
        default:
          $ref: "#/components/responses/Error"
  /me/emergency-contact:
    put:
      operationId: setMyEmergencyContact
      summary: Sets the caller's emergency contact.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmergencyContact"
      responses:
        "204":
          description: The change is saved.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteMyEmergencyContact
      summary: Removes the caller's emergency contact.
      x-roles:
        - employee
        - manager
        - hr_admin
      responses:
        "204":
          description: The change is saved.
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/contact:
    get:
      operationId: getEmployeeContact
      summary: Returns an employee's phone, photo and emergency contact.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The details.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeContact"
        default:
          $ref: "#/components/responses/Error"
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns an employee's current photo. Its link is the photoUrl of another response.
      security: []
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: expires
          in: query
          required: true
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 253402300799
        - name: signature
          in: query
          required: true
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: The photo.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /documents:
    get:
      operationId: listDocuments
      summary: Lists all documents by title, with the caller's acknowledgements.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: documents
      responses:
        "200":
          description: At most 200 documents.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createDocument
      summary: Publishes a PDF from the upload page to the whole company.
      description: Errors are 422 `document_title_taken`, `too_many_documents` and `file_unavailable`.
      x-roles:
        - hr_admin
      x-module: documents
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentInput"
      responses:
        "201":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentRef"
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}:
    put:
      operationId: updateDocument
      summary: Renames a document, changes whether it needs acknowledging or replaces its PDF.
      description: Errors are 422 `document_title_taken` and `file_unavailable`.
      x-roles:
        - hr_admin
      x-module: documents
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentInput"
      responses:
        "204":
          description: The document is changed.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDocument
      summary: Deletes a document with its acknowledgements.
      x-roles:
        - hr_admin
      x-module: documents
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The document is deleted.
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}/pdf-link:
    get:
      operationId: getDocumentPdfLink
      summary: Returns links to a document's PDF.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: documents
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The links.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PdfLink"
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}/acknowledge:
    post:
      operationId: acknowledgeDocument
      summary: Records the caller's acknowledgement. A repeat keeps the first time.
      description: The error is 409 `document_changed`, if the PDF was replaced or needs no acknowledgement.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: documents
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentAcknowledgement"
      responses:
        "204":
          description: The document is acknowledged.
        default:
          $ref: "#/components/responses/Error"
  /documents/{id}/readers:
    get:
      operationId: listDocumentReaders
      summary: Lists by name the active employees who have, or have not, acknowledged a document.
      x-roles:
        - hr_admin
      x-module: documents
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: hasAcknowledged
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentReaderList"
        default:
          $ref: "#/components/responses/Error"
  /employees:
    get:
      operationId: listEmployees
      summary: Lists the company's employees by name.
      x-roles:
        - hr_admin
      parameters:
        - name: search
          in: query
          description: Starts of words in the name, email or employee number.
          schema:
            type: string
            maxLength: 200
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/EmployeeFilter"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: inviteEmployee
      summary: Adds an employee and mails their invite.
      description: Errors are 422 `invalid_email`, `email_taken`, `employee_number_taken`, `manager_unavailable` and `calendar_unavailable`.
      x-roles:
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InviteInput"
      responses:
        "201":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}:
    get:
      operationId: getEmployee
      summary: Returns one employee.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateEmployee
      summary: Replaces an employee's details. An omitted optional field is cleared.
      description: Errors are those of an invite, 409 `employee_left`, and 422 `email_locked`, `manager_cycle`, `has_reports`, `last_admin` and `leave_before_start`.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmployeeInput"
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteEmployee
      summary: Deletes an employee who has not accepted their invite.
      description: Errors are 409 `not_invited` and `employee_has_records`.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The employee is deleted.
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/schedule:
    put:
      operationId: updateSchedule
      summary: Sets the working days and the holiday calendar, and recounts the leave that has not started.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Preview"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleInput"
      responses:
        "200":
          description: The requests whose count changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRecount"
        default:
          $ref: "#/components/responses/Error"
  /allowance-suggestion:
    get:
      operationId: suggestAllowance
      summary: Returns the default allowance, pro rata for a start date and a working week of under five days.
      x-roles:
        - hr_admin
      parameters:
        - name: startDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: workingDayCount
          in: query
          required: true
          schema:
            type: integer
            format: int32
            minimum: 1
            maximum: 7
      responses:
        "200":
          description: The suggestion for the current leave year or, if later, that of startDate.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AllowanceSuggestion"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/invite:
    post:
      operationId: resendInvite
      summary: Mails a new invite, which replaces any earlier one.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: revokeInvite
      summary: Invalidates the invite and keeps the employee.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/departure:
    post:
      operationId: markEmployeeLeft
      summary: Ends access, cancels leave after endDate and reassigns the reports.
      description: Errors are 409 `employee_left`, and 422 `end_before_employment`, `manager_unavailable` and `last_admin`.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DepartureInput"
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: reinstateEmployee
      summary: Gives an employee who has left their access back.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeDetail"
        default:
          $ref: "#/components/responses/Error"
  /expenses:
    get:
      operationId: listExpenseClaims
      summary: Lists the caller's claims, latest date first.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      parameters:
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/ExpenseStatus"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of claims, with totals that ignore `status`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExpenseClaimList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createExpenseClaim
      summary: Saves a draft or submits a claim.
      description: A replay returns the stored claim. A higher `revision` of the same `clientId` edits it, or gets 409 `already_sent` once it is approved. Refuses with 422 `future_date`, `unknown_currency`, `receipt_required` or `file_unavailable`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExpenseClaimInput"
      responses:
        "201":
          description: The claim.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExpenseClaim"
        default:
          $ref: "#/components/responses/Error"
  /expenses/{id}:
    get:
      operationId: getExpenseClaim
      summary: Returns a claim to its owner or, unless it is a draft, to its approver or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The claim.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExpenseClaim"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateExpenseClaim
      summary: Replaces the caller's draft or rejected claim.
      description: A replay returns the stored claim. Refuses as `createExpenseClaim` does, and with 409 `claim_not_editable`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExpenseClaimInput"
      responses:
        "200":
          description: The claim.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExpenseClaim"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteExpenseClaim
      summary: Deletes the caller's draft or rejected claim, and its receipt.
      description: Refuses with 409 `claim_not_editable`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The claim is deleted.
        default:
          $ref: "#/components/responses/Error"
  /expenses/{id}/withdraw:
    post:
      operationId: withdrawClaim
      summary: Turns the caller's submitted claim into a draft.
      description: Refuses with 409 `claim_not_editable` once the claim is decided.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The draft.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExpenseClaim"
        default:
          $ref: "#/components/responses/Error"
  /expenses/{id}/receipt-link:
    get:
      operationId: getReceiptLink
      summary: Returns a link to the receipt, to those who may read the claim.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: expenses
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: A link to a JPEG.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileLink"
        default:
          $ref: "#/components/responses/Error"
  /expense-payments:
    get:
      operationId: listExpensePayments
      summary: Sums the 1,000 oldest approved claims by employee and currency.
      x-roles:
        - hr_admin
      x-module: expenses
      responses:
        "200":
          description: What is to be paid, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExpensePaymentList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: payExpenseClaims
      summary: Marks approved claims as paid, all of them or none.
      description: Refuses with 403 `own_payment`, or 409 `claims_changed` if one is not approved or is already paid.
      x-roles:
        - hr_admin
      x-module: expenses
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExpenseClaimSelection"
      responses:
        "204":
          description: The claims are paid.
        default:
          $ref: "#/components/responses/Error"
  /expense-payments/export:
    post:
      operationId: exportExpenseClaims
      summary: Exports approved or paid claims as CSV for payroll.
      description: Refuses with 409 `claims_changed` if a claim is neither approved nor paid.
      x-roles:
        - hr_admin
      x-module: expenses
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ExpenseClaimSelection"
      responses:
        "200":
          description: A link to the file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileLink"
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
      description: Refuses with 422 `end_before_start`, `invalid_half_day`, `crosses_leave_year` (`params.boundaryDate` is the first day of the next leave year), `no_working_days`, `outside_employment`, `leave_overlap`, `insufficient_allowance` or `days_carried_over`.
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
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications, newest first.
      x-roles:
        - employee
        - manager
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationList"
        default:
          $ref: "#/components/responses/Error"
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Marks all of the caller's notifications as read.
      x-roles:
        - employee
        - manager
        - hr_admin
      responses:
        "204":
          description: None is unread.
        default:
          $ref: "#/components/responses/Error"
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks one of the caller's notifications as read. Safe to repeat.
      x-roles:
        - employee
        - manager
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The notification is read.
        default:
          $ref: "#/components/responses/Error"
  /me/mail-settings:
    get:
      operationId: getMailSettings
      summary: Returns the categories of notification that the caller does not get by mail.
      x-roles:
        - employee
        - manager
        - hr_admin
      responses:
        "200":
          description: The caller's settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MailSettings"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateMailSettings
      summary: Switches the mail of one category on or off. The inbox is not affected.
      x-roles:
        - employee
        - manager
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailSettingChange"
      responses:
        "204":
          description: The setting is stored.
        default:
          $ref: "#/components/responses/Error"
  /onboarding-tasks:
    get:
      operationId: listOnboardingTasks
      summary: Returns the caller's checklist.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: onboarding
      responses:
        "200":
          description: Every task, by due date.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingChecklist"
        default:
          $ref: "#/components/responses/Error"
  /onboarding-tasks/{id}:
    get:
      operationId: getOnboardingTask
      summary: Returns a task to its owner or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The task with its content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingTaskDetail"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteOnboardingTask
      summary: Removes an open task from a checklist.
      description: The error is 409 `task_already_done`.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The task is removed.
        default:
          $ref: "#/components/responses/Error"
  /onboarding-tasks/{id}/complete:
    post:
      operationId: completeOnboardingTask
      summary: Completes one of the caller's tasks and records the time.
      description: Errors are 409 `task_already_done`, and 422 `photo_required`, `file_unavailable` and `validation_failed` with a field such as `answers.0`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OnboardingCompletion"
      responses:
        "204":
          description: The task is done.
        default:
          $ref: "#/components/responses/Error"
  /onboarding-tasks/{id}/send-back:
    post:
      operationId: sendBackOnboardingTask
      summary: Reopens a completed task. Its answers and photos are kept for correction.
      description: The error is 409 `task_not_done`.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OnboardingSendBack"
      responses:
        "204":
          description: The task is open.
        default:
          $ref: "#/components/responses/Error"
  /onboarding-tasks/{id}/pdf-link:
    get:
      operationId: getOnboardingTaskPdfLink
      summary: Returns links to a task's PDF, to its owner or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The links.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PdfLink"
        default:
          $ref: "#/components/responses/Error"
  /onboarding-checklists:
    get:
      operationId: listOnboardingChecklists
      summary: Lists the progress of current employees, latest assignment first.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - name: isFinished
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingProgressList"
        default:
          $ref: "#/components/responses/Error"
  /onboarding-checklists/{id}:
    get:
      operationId: getOnboardingChecklist
      summary: Returns the checklist of the employee with this id.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: Every task, by due date.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingChecklist"
        default:
          $ref: "#/components/responses/Error"
  /onboarding-templates:
    get:
      operationId: listOnboardingTemplates
      summary: Lists all templates by name.
      x-roles:
        - hr_admin
      x-module: onboarding
      responses:
        "200":
          description: At most 100 templates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingTemplateList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createOnboardingTemplate
      summary: Creates a template. It may use the PDFs of another template.
      description: Errors are 422 `template_name_taken`, `too_many_templates` and `file_unavailable`.
      x-roles:
        - hr_admin
      x-module: onboarding
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OnboardingTemplateInput"
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingTemplate"
        default:
          $ref: "#/components/responses/Error"
  /onboarding-templates/{id}:
    get:
      operationId: getOnboardingTemplate
      summary: Returns a template with its tasks.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingTemplate"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateOnboardingTemplate
      summary: Replaces a template. Tasks that are already assigned do not change.
      description: Errors are 409 `template_changed`, and 422 `template_name_taken` and `file_unavailable`.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OnboardingTemplateInput"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingTemplate"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteOnboardingTemplate
      summary: Deletes a template. Tasks that are already assigned stay.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The template is deleted.
        default:
          $ref: "#/components/responses/Error"
  /onboarding-templates/{id}/pdf-link:
    get:
      operationId: getOnboardingTemplatePdfLink
      summary: Returns links to the PDF of one of a template's tasks.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: taskIndex
          in: query
          required: true
          schema:
            type: integer
            minimum: 0
            maximum: 49
      responses:
        "200":
          description: The links.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PdfLink"
        default:
          $ref: "#/components/responses/Error"
  /onboarding-templates/{id}/assign:
    post:
      operationId: assignOnboardingTemplate
      summary: Copies a template's tasks to an employee's checklist.
      description: Errors are 409 `template_already_assigned`, and 422 `joiner_unavailable` and `checklist_full`.
      x-roles:
        - hr_admin
      x-module: onboarding
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OnboardingAssignment"
      responses:
        "204":
          description: The tasks are assigned.
        default:
          $ref: "#/components/responses/Error"
  /payslips:
    get:
      operationId: listPayslips
      summary: Lists the caller's payslips, newest first. An HR admin can name another employee.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: payslips
      parameters:
        - name: employeeId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of payslips.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayslipList"
        default:
          $ref: "#/components/responses/Error"
  /payslips/{id}:
    get:
      operationId: getPayslip
      summary: Returns a payslip to its owner or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The payslip.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayslipDetail"
        default:
          $ref: "#/components/responses/Error"
  /payslips/{id}/pdf-link:
    get:
      operationId: getPayslipPdfLink
      summary: Returns links to a payslip's PDF to its owner or an HR admin.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The links.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PdfLink"
        default:
          $ref: "#/components/responses/Error"
  /payslips/{id}/withdraw:
    post:
      operationId: withdrawPayslip
      summary: Deletes a payslip and its PDF, and records that in the audit log.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Withdrawn.
        default:
          $ref: "#/components/responses/Error"
  /published-payslips:
    get:
      operationId: listPublishedPayslips
      summary: Lists the company's payslips, newest pay date first.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of payslips.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublishedPayslipList"
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch:
    get:
      operationId: getPayslipBatch
      summary: Returns the company's batch, if it has one, and a page of its review.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The review.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayslipBatchReview"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: savePayslipBatch
      summary: Starts a batch or changes its dates. Files arrive through the upload page, with the purpose `payslips`.
      x-roles:
        - hr_admin
      x-module: payslips
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayDates"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: discardPayslipBatch
      summary: Deletes everything in the batch that is not published.
      x-roles:
        - hr_admin
      x-module: payslips
      responses:
        "204":
          description: Discarded.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/table:
    put:
      operationId: remapPayslipTable
      summary: Reads the batch's table again with other columns or another date order.
      x-roles:
        - hr_admin
      x-module: payslips
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipTableSettings"
      responses:
        "204":
          description: Read.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/skips:
    post:
      operationId: skipPayslipEmployee
      summary: Records that an employee gets no payslip in this batch.
      x-roles:
        - hr_admin
      x-module: payslips
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipEmployeeChoice"
      responses:
        "204":
          description: Recorded.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/publish:
    post:
      operationId: publishPayslipBatch
      summary: Publishes every item that has no problem, all or none. 409 `batch_changed` if the revision is not current.
      x-roles:
        - hr_admin
      x-module: payslips
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipBatchRevision"
      responses:
        "200":
          description: The result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayslipPublication"
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/rows:
    post:
      operationId: createPayslipRow
      summary: Adds one employee's figures, and starts a batch if there is none.
      x-roles:
        - hr_admin
      x-module: payslips
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipFigures"
      responses:
        "204":
          description: Added.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/rows/{id}:
    put:
      operationId: updatePayslipRow
      summary: Replaces a row's figures.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipFigures"
      responses:
        "204":
          description: Replaced.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deletePayslipRow
      summary: Removes a row.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/rows/{id}/employee:
    put:
      operationId: assignPayslipRow
      summary: Sets the employee of a row.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipEmployeeChoice"
      responses:
        "204":
          description: Set.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/rows/{id}/duplicate-action:
    put:
      operationId: resolvePayslipDuplicate
      summary: Sets what Publish does with the employee's payslip of the same pay date or period.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipDuplicateChoice"
      responses:
        "204":
          description: Set.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/files/{id}:
    delete:
      operationId: deletePayslipFile
      summary: Removes a file.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/files/{id}/employee:
    put:
      operationId: assignPayslipFile
      summary: Sets the employee of a file. Its text is still checked.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipEmployeeChoice"
      responses:
        "204":
          description: Set.
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/files/{id}/pdf-link:
    get:
      operationId: getPayslipFilePdfLink
      summary: Returns links to a file, and records that the caller has opened it.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The links.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PdfLink"
        default:
          $ref: "#/components/responses/Error"
  /payslip-batch/files/{id}/confirm:
    post:
      operationId: confirmPayslipFile
      summary: Accepts a file that the text check cannot verify. 409 `pdf_not_opened` until the caller has opened it.
      x-roles:
        - hr_admin
      x-module: payslips
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayslipBatchRevision"
      responses:
        "204":
          description: Confirmed.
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
  /setup:
    get:
      operationId: getSetupStatus
      summary: Says whether this server accepts a new company.
      security: []
      responses:
        "200":
          description: The status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetupStatus"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: requestCompanySetup
      summary: Mails the founder a link that creates the company. A known email gets the same response.
      description: Errors are 403 `setup_closed`, and 422 `invalid_email` and `unknown_region`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompanySetupInput"
      responses:
        "202":
          description: The mail is queued.
        default:
          $ref: "#/components/responses/Error"
  /setup/confirm:
    post:
      operationId: confirmCompanySetup
      summary: Creates the company and its first HR admin, and signs them in.
      description: Errors are 403 `setup_closed`, and 422 `invalid_code` and `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetupConfirmation"
      responses:
        "201":
          description: The founder's tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/Error"
  /staff-import:
    get:
      operationId: getStaffImport
      summary: Returns the caller's unconfirmed import with its preview.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      responses:
        "200":
          description: The state of the import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffImportState"
        default:
          $ref: "#/components/responses/Error"
  /staff-import/template:
    post:
      operationId: exportStaffTemplate
      summary: Returns a link to a CSV template in the caller's language.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileLink"
        default:
          $ref: "#/components/responses/Error"
  /staff-import/invites:
    post:
      operationId: inviteImportedStaff
      summary: Invites every imported employee who has had no invite.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      responses:
        "200":
          description: The invites are queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffInviteResult"
        default:
          $ref: "#/components/responses/Error"
  /staff-imports/{id}:
    delete:
      operationId: deleteStaffImport
      summary: Discards an import and its file.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The import is discarded.
        default:
          $ref: "#/components/responses/Error"
  /staff-imports/{id}/options:
    put:
      operationId: setStaffImportOptions
      summary: Replaces the column mapping and the date order.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StaffImportOptions"
      responses:
        "200":
          description: The import with its new preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffImportDraft"
        default:
          $ref: "#/components/responses/Error"
  /staff-imports/{id}/rows:
    get:
      operationId: listStaffImportRows
      summary: Lists the rows of the preview that have one outcome.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Cursor"
        - name: outcome
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/StaffImportOutcome"
      responses:
        "200":
          description: A page of 200 rows in file order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffImportRowList"
        default:
          $ref: "#/components/responses/Error"
  /staff-imports/{id}/confirmation:
    post:
      operationId: confirmStaffImport
      summary: Writes all of the preview, or nothing.
      x-roles:
        - hr_admin
      x-timeout-seconds: 60
      description: 409 `import_changed` if the preview is out of date; 422 `import_not_ready` if it has an invalid row or an open question.
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StaffImportConfirmation"
      responses:
        "200":
          description: The import is written. Nobody is invited yet.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffImportResult"
        default:
          $ref: "#/components/responses/Error"
  /surveys:
    get:
      operationId: listSurveys
      summary: Lists open surveys and those that the caller completed, latest closing time first.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page. A survey that the caller can answer has its questions, for offline use.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSurvey
      summary: Stores a draft, or publishes a survey.
      description: Refuses with 422 `closes_before_opening`, `closing_date_passed`, `questions_required` or `validation_failed`.
      x-roles:
        - hr_admin
      x-module: surveys
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SurveyInput"
      responses:
        "201":
          description: The new survey.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Survey"
        default:
          $ref: "#/components/responses/Error"
  /managed-surveys:
    get:
      operationId: listManagedSurveys
      summary: Lists the company's open, scheduled, draft and closed surveys, in that order.
      x-roles:
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page, with response counts and without questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyList"
        default:
          $ref: "#/components/responses/Error"
  /surveys/{id}:
    get:
      operationId: getSurvey
      summary: Returns a survey. Until it opens, it exists for HR admins only.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The survey with its questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Survey"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateSurvey
      summary: Replaces a draft or scheduled survey.
      description: Refuses as `createSurvey` does, and with 409 `survey_frozen` once it has opened.
      x-roles:
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SurveyInput"
      responses:
        "200":
          description: The changed survey.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Survey"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteSurvey
      summary: Deletes a draft or scheduled survey.
      description: Refuses with 409 `survey_frozen` once it has opened.
      x-roles:
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The survey is deleted.
        default:
          $ref: "#/components/responses/Error"
  /surveys/{id}/close:
    post:
      operationId: closeSurvey
      summary: Closes an open survey for good.
      description: Refuses any other survey with 409 `survey_not_open`.
      x-roles:
        - hr_admin
      x-module: surveys
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The survey is closed.
        default:
          $ref: "#/components/responses/Error"
  /surveys/{id}/responses:
    post:
      operationId: submitSurveyResponse
      summary: Stores the caller's one response.
      description: Takes no `clientId`, which would link an anonymous response to a device. A replay gets 409 `already_submitted`. Also refuses with 409 `survey_not_open`, and with 422 `answer_required` or `invalid_answer`.
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: surveys
      x-no-access-log: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SurveySubmission"
      responses:
        "204":
          description: The response is stored.
        default:
          $ref: "#/components/responses/Error"
  /surveys/{id}/results:
    get:
      operationId: getSurveyResults
      summary: Returns participation and, unless they are hidden, the totals of each question.
      x-roles:
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The results.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyResults"
        default:
          $ref: "#/components/responses/Error"
  /surveys/{id}/texts:
    get:
      operationId: listSurveyTexts
      summary: Lists the answers to one free-text question, sorted by text.
      description: Refuses with 409 `results_hidden`.
      x-roles:
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: questionId
          in: query
          required: true
          schema:
            type: string
            maxLength: 40
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of answers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyTextList"
        default:
          $ref: "#/components/responses/Error"
  /surveys/{id}/export:
    post:
      operationId: exportSurveyResults
      summary: Exports the totals of an anonymous survey, or the responses to a named one, as CSV.
      description: Refuses with 409 `results_hidden`.
      x-roles:
        - hr_admin
      x-module: surveys
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The link to the file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileLink"
        default:
          $ref: "#/components/responses/Error"
  /upload-sessions:
    post:
      operationId: createUploadSession
      summary: Opens the upload page for one purpose.
      description: The link expires 30 minutes after it was created, mailed or last received a file.
      x-roles:
        - hr_admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewUploadSession"
      responses:
        "201":
          description: The link to the page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UploadSessionLink"
        default:
          $ref: "#/components/responses/Error"
  /upload-sessions/{id}:
    get:
      operationId: getUploadSession
      summary: Tells the admin who opened the page whether its files have arrived.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UploadSession"
        default:
          $ref: "#/components/responses/Error"
  /upload-sessions/{id}/mail:
    post:
      operationId: mailUploadLink
      summary: Mails the caller a link to the page, which replaces any mailed earlier.
      description: 409 `upload_closed` if the session is complete or expired.
      x-roles:
        - hr_admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The mail is queued.
        default:
          $ref: "#/components/responses/Error"
  /whistle/cases:
    post:
      operationId: createCase
      summary: Files a report, and returns its code and PIN once.
      description: With `reportingKey` the report is anonymous, and the app sends no token. Without it the report is named, and needs a token. Errors are 422 `invalid_reporting_key`, `no_recipient`, `too_many_files`, `invalid_image` and `image_too_large`, and 413 `file_too_large`.
      security:
        - {}
        - bearerAuth: []
      x-roles:
        - employee
        - manager
        - hr_admin
      x-module: whistle
      x-no-access-log: true
      x-timeout-seconds: 300
      x-max-body-bytes: 5300000
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required:
                - category
                - description
                - recipientIds
              properties:
                reportingKey:
                  type: string
                  format: uuid
                category:
                  $ref: "#/components/schemas/CaseCategory"
                description:
                  $ref: "#/components/schemas/CaseText"
                recipientIds:
                  type: string
                  description: Comma-separated ids of readers from Home.
                photos:
                  type: array
                  maxItems: 5
                  items:
                    type: string
                    format: binary
      responses:
        "201":
          description: The credentials for following up.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CaseReceipt"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listCases
      summary: Lists the cases with one status of which the caller is a recipient.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - name: status
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/CaseStatus"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Open cases oldest first, closed cases latest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CaseList"
        default:
          $ref: "#/components/responses/Error"
  /whistle/lookup:
    post:
      operationId: lookUpCase
      summary: Returns a case to its reporter, also while the module is off.
      description: An unknown code and a wrong PIN both give 404 `wrong_code_or_pin`. After five of those the code gives 429 for 15 minutes.
      security: []
      x-no-access-log: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CaseLookup"
      responses:
        "200":
          $ref: "#/components/responses/CaseFollowUp"
        default:
          $ref: "#/components/responses/Error"
  /whistle/reply:
    post:
      operationId: replyToCase
      summary: Adds the reporter's reply.
      description: Has the errors of `lookUpCase`, and 409 `case_closed` and `thread_full`.
      security: []
      x-no-access-log: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CaseReply"
      responses:
        "200":
          $ref: "#/components/responses/CaseFollowUp"
        default:
          $ref: "#/components/responses/Error"
  /whistle/cases/{id}:
    get:
      operationId: getCase
      summary: Returns a case to one of its recipients. Any other admin gets 404.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          $ref: "#/components/responses/CaseDetail"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCase
      summary: Deletes a closed case with its messages and photos.
      description: 409 `case_open` unless it is closed.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /whistle/cases/{id}/photos/{index}:
    get:
      operationId: getCasePhoto
      summary: Returns a photo inline, so that no link to it exists and no image cache keeps it.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: index
          in: path
          required: true
          schema:
            type: integer
            format: int32
            minimum: 0
            maximum: 4
      responses:
        "200":
          description: The photo.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CasePhoto"
        default:
          $ref: "#/components/responses/Error"
  /whistle/cases/{id}/messages:
    post:
      operationId: createCaseMessage
      summary: Adds a reply, which also acknowledges the case, or an internal note.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewCaseMessage"
      responses:
        "200":
          $ref: "#/components/responses/CaseDetail"
        default:
          $ref: "#/components/responses/Error"
  /whistle/cases/{id}/status:
    put:
      operationId: setCaseStatus
      summary: Starts the investigation of a case, closes it or reopens it.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CaseStatusChange"
      responses:
        "200":
          $ref: "#/components/responses/CaseDetail"
        default:
          $ref: "#/components/responses/Error"
  /whistle/cases/{id}/recipients:
    post:
      operationId: addCaseRecipient
      summary: Lets another HR admin read the case.
      description: 422 `no_recipient` unless the employee is an active HR admin.
      x-roles:
        - hr_admin
      x-module: whistle
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewCaseRecipient"
      responses:
        "200":
          $ref: "#/components/responses/CaseDetail"
        default:
          $ref: "#/components/responses/Error"
