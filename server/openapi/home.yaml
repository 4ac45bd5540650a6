paths:
  /home:
    get:
      operationId: getHome
      summary: Returns the caller, their company and everything that Home shows.
      x-roles: [employee, manager, hr_admin]
      responses:
        '200':
          description: The content of Home.
          content: { application/json: { schema: { $ref: '#/components/schemas/Home' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Home:
      type: object
      required: [today, employee, company, modules, badges, summary, away]
      properties:
        today: { type: string, format: date }
        employee: { $ref: '#/components/schemas/HomeEmployee' }
        company: { $ref: '#/components/schemas/HomeCompany' }
        modules: { type: array, items: { $ref: '#/components/schemas/Module' } }
        badges: { $ref: '#/components/schemas/HomeBadges' }
        summary: { $ref: '#/components/schemas/HomeSummary' }
        away:
          type: array
          description: Up to 20 absences of colleagues and reports, from this Monday to Sunday.
          items: { $ref: '#/components/schemas/AwayPeriod' }
    HomeEmployee:
      type: object
      required: [id, fullName, email, role, locale, hasApprover]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
        jobTitle: { type: string }
        manager: { $ref: '#/components/schemas/EmployeeRef' }
        hasApprover:
          { type: boolean, description: False for the only HR admin when they have no manager. }
    HomeCompany:
      type: object
      required:
        [id, name, primaryColor, accentColor, timeZone, currencyDefault, leaveYearStartMonth]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        primaryColor: { type: string }
        accentColor: { type: string }
        logoUrl: { type: string, description: A path relative to the API's address. }
        timeZone: { type: string }
        currencyDefault: { type: string }
        leaveYearStartMonth: { type: integer }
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
        approvals: { type: integer }
        cases: { type: integer }
        sickness: { type: integer, x-go-type-skip-optional-pointer: true }
        expenses: { type: integer }
        surveys: { type: integer }
        announcements: { type: integer }
        onboarding: { type: integer }
        documents: { type: integer }
    HomeSummary:
      type: object
      description: A property is absent when its module is off or the caller's role does not have it.
      properties:
        hasUnreadNotifications: { type: boolean, description: Absent instead of false. }
        leave: { $ref: '#/components/schemas/HomeLeaveSummary' }
        absence: { $ref: '#/components/schemas/HomeAbsenceSummary' }
        expenses: { $ref: '#/components/schemas/HomeExpensesSummary' }
        onboarding: { $ref: '#/components/schemas/HomeOnboardingSummary' }
        documents: { $ref: '#/components/schemas/HomeDocumentsSummary' }
        payslips: { $ref: '#/components/schemas/HomePayslipsSummary' }
        approvals: { $ref: '#/components/schemas/HomeApprovalsSummary' }
        setup: { $ref: '#/components/schemas/HomeSetupSummary' }
        team: { $ref: '#/components/schemas/HomeTeamSummary' }
        surveys: { $ref: '#/components/schemas/HomeSurveysSummary' }
        announcements: { $ref: '#/components/schemas/HomeAnnouncementsSummary' }
        whistle: { $ref: '#/components/schemas/HomeWhistleSummary' }
        cases: { $ref: '#/components/schemas/HomeCasesSummary' }
    HomeLeaveSummary:
      type: object
      required: [remainingDays, totalDays, bookedDays, pendingCount]
      properties:
        remainingDays: { $ref: '#/components/schemas/LeaveDays' }
        totalDays: { $ref: '#/components/schemas/LeaveDays' }
        bookedDays: { $ref: '#/components/schemas/LeaveDays' }
        pendingCount: { type: integer, description: Pending requests in any leave year. }
        nextStartDate:
          { type: string, format: date, description: Of the next approved request after today. }
    HomeExpensesSummary:
      type: object
      required: [rejectedCount, submittedCount, approvedMinor]
      properties:
        rejectedCount: { type: integer }
        submittedCount: { type: integer }
        approvedMinor:
          { type: integer, format: int64, description: Not yet paid and in the company's currency. }
    HomeApprovalsSummary:
      type: object
      required: [leaveCount, expenseCount, requesters]
      properties:
        leaveCount: { type: integer }
        expenseCount: { type: integer }
        absenceCount: { type: integer, x-go-type-skip-optional-pointer: true }
        requesters:
          type: array
          description: The three employees who have waited longest.
          items: { $ref: '#/components/schemas/EmployeeRef' }
    HomeTeamSummary:
      type: object
      required: [awayTodayCount]
      properties:
        awayTodayCount: { type: integer }
