paths:
  /staff-import:
    get:
      operationId: getStaffImport
      summary: Returns the caller's unconfirmed import with its preview.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      responses:
        '200':
          description: The state of the import.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffImportState' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff-import/template:
    post:
      operationId: exportStaffTemplate
      summary: Returns a link to a CSV template in the caller's language.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      responses:
        '200':
          description: The link.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff-import/invites:
    post:
      operationId: inviteImportedStaff
      summary: Invites every imported employee who has had no invite.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      responses:
        '200':
          description: The invites are queued.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffInviteResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff-imports/{id}:
    delete:
      operationId: deleteStaffImport
      summary: Discards an import and its file.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204': { description: The import is discarded. }
        default: { $ref: '#/components/responses/Error' }
  /staff-imports/{id}/options:
    put:
      operationId: setStaffImportOptions
      summary: Replaces the column mapping and the date order.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StaffImportOptions' } } }
      responses:
        '200':
          description: The import with its new preview.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffImportDraft' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff-imports/{id}/rows:
    get:
      operationId: listStaffImportRows
      summary: Lists the rows of the preview that have one outcome.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
        - {
            name: outcome,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/StaffImportOutcome' },
          }
      responses:
        '200':
          description: A page of 200 rows in file order.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffImportRowList' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff-imports/{id}/confirmation:
    post:
      operationId: confirmStaffImport
      summary: Writes all of the preview, or nothing.
      x-roles: [hr_admin]
      x-timeout-seconds: 60
      description: 409 `import_changed` if the preview is out of date; 422 `import_not_ready` if it has an invalid row or an open question.
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StaffImportConfirmation' } } }
      responses:
        '200':
          description: The import is written. Nobody is invited yet.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffImportResult' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StaffField:
      type: string
      enum:
        [
          email,
          fullName,
          firstName,
          lastName,
          lastAndFirstName,
          employeeNumber,
          jobTitle,
          role,
          manager,
          startDate,
          entitledDays,
          carriedDays,
          workingDays,
          holidayCalendar,
          locale,
          status,
          endDate,
        ]
    DateOrder: { type: string, enum: [day_first, month_first, year_first] }
    DateQuestion:
      type: object
      description: A date of the file that can be read in several orders.
      required: [example, readings]
      properties:
        example: { type: string }
        readings: { type: array, items: { $ref: '#/components/schemas/DateReading' } }
    DateReading:
      type: object
      required: [order, date]
      properties:
        order: { $ref: '#/components/schemas/DateOrder' }
        date: { type: string, format: date }
    StaffColumnMapping:
      type: object
      additionalProperties: false
      required: [field, columnIndex]
      properties:
        field: { $ref: '#/components/schemas/StaffField' }
        columnIndex: { type: integer, minimum: 0, maximum: 249 }
    StaffImportOptions:
      type: object
      additionalProperties: false
      required: [mapping]
      properties:
        mapping:
          { type: array, maxItems: 17, items: { $ref: '#/components/schemas/StaffColumnMapping' } }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
    StaffImportState:
      type: object
      required: [uninvitedCount]
      properties:
        uninvitedCount: { type: integer }
        draft: { $ref: '#/components/schemas/StaffImportDraft' }
    StaffImportDraft:
      type: object
      description: It has a preview once a column identifies people and any date question is answered.
      required: [id, fileName, rowCount, columns, options]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        sheetName: { type: string, description: Set if the workbook has other sheets. }
        rowCount: { type: integer }
        columns: { type: array, items: { $ref: '#/components/schemas/StaffImportColumn' } }
        options: { $ref: '#/components/schemas/StaffImportOptions' }
        dateQuestion: { $ref: '#/components/schemas/DateQuestion' }
        preview: { $ref: '#/components/schemas/StaffImportPreview' }
    StaffImportColumn:
      type: object
      required: [index, letter, header, example]
      properties:
        index: { type: integer }
        letter: { type: string }
        header: { type: string }
        example: { type: string }
    StaffImportOutcome: { type: string, enum: [invalid, added, changed, skipped, unchanged] }
    StaffImportPreview:
      type: object
      required: [fingerprint, groups]
      properties:
        fingerprint: { type: string }
        groups: { type: array, items: { $ref: '#/components/schemas/StaffImportGroup' } }
        recount: { $ref: '#/components/schemas/LeaveRecount' }
    StaffImportGroup:
      type: object
      description: There is one for each outcome. items holds its first rows.
      required: [outcome, count, items]
      properties:
        outcome: { $ref: '#/components/schemas/StaffImportOutcome' }
        count: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/StaffImportRow' } }
    StaffImportRowList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffImportRow' } }
        nextCursor: { type: string, nullable: true }
    StaffImportRow:
      type: object
      required: [rowNumber, fullName, email, changes, problems]
      properties:
        rowNumber:
          { type: integer, description: 0 for a promoted manager who has no row of their own. }
        fullName: { type: string }
        email: { type: string }
        changes: { type: array, items: { $ref: '#/components/schemas/StaffImportChange' } }
        problems: { type: array, items: { $ref: '#/components/schemas/StaffImportProblem' } }
    StaffImportChange:
      type: object
      description: Dates are YYYY-MM-DD and working days are numbers with commas between. previous is empty for an added employee.
      required: [field, previous, value]
      properties:
        field: { $ref: '#/components/schemas/StaffField' }
        previous: { type: string }
        value: { type: string }
    StaffImportProblem:
      type: object
      required: [code, field, value]
      properties:
        code: { type: string }
        field: { $ref: '#/components/schemas/StaffField' }
        columnLetter: { type: string, description: Omitted if no column is mapped to the field. }
        value: { type: string }
        otherRowNumber: { type: integer }
    StaffImportConfirmation:
      type: object
      additionalProperties: false
      required: [fingerprint]
      properties:
        fingerprint: { type: string, maxLength: 64 }
    StaffImportResult:
      type: object
      required: [addedCount, changedCount]
      properties:
        addedCount: { type: integer }
        changedCount: { type: integer }
    StaffInviteResult:
      type: object
      required: [invitedCount]
      properties:
        invitedCount: { type: integer }
