paths:
  /payslip-batch:
    get:
      operationId: getPayslipBatch
      summary: Returns the company's batch, if it has one, and a page of its review.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: The review.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PayslipBatchReview' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: savePayslipBatch
      summary: Starts a batch or changes its dates. Files arrive through the upload page, with the purpose `payslips`.
      x-roles: [hr_admin]
      x-module: payslips
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayDates' } } }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: discardPayslipBatch
      summary: Deletes everything in the batch that is not published.
      x-roles: [hr_admin]
      x-module: payslips
      responses:
        '204': { description: Discarded. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/table:
    put:
      operationId: remapPayslipTable
      summary: Reads the batch's table again with other columns or another date order.
      x-roles: [hr_admin]
      x-module: payslips
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipTableSettings' } } }
      responses:
        '204': { description: Read. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/skips:
    post:
      operationId: skipPayslipEmployee
      summary: Records that an employee gets no payslip in this batch.
      x-roles: [hr_admin]
      x-module: payslips
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipEmployeeChoice' } } }
      responses:
        '204': { description: Recorded. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/publish:
    post:
      operationId: publishPayslipBatch
      summary: Publishes every item that has no problem, all or none. 409 `batch_changed` if the revision is not current.
      x-roles: [hr_admin]
      x-module: payslips
      x-timeout-seconds: 60
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipBatchRevision' } } }
      responses:
        '200':
          description: The result.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PayslipPublication' } } }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/rows:
    post:
      operationId: createPayslipRow
      summary: Adds one employee's figures, and starts a batch if there is none.
      x-roles: [hr_admin]
      x-module: payslips
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayslipFigures' } } }
      responses:
        '204': { description: Added. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/rows/{id}:
    put:
      operationId: updatePayslipRow
      summary: Replaces a row's figures.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayslipFigures' } } }
      responses:
        '204': { description: Replaced. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePayslipRow
      summary: Removes a row.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/rows/{id}/employee:
    put:
      operationId: assignPayslipRow
      summary: Sets the employee of a row.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipEmployeeChoice' } } }
      responses:
        '204': { description: Set. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/rows/{id}/duplicate-action:
    put:
      operationId: resolvePayslipDuplicate
      summary: Sets what Publish does with the employee's payslip of the same pay date or period.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipDuplicateChoice' } } }
      responses:
        '204': { description: Set. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/files/{id}:
    delete:
      operationId: deletePayslipFile
      summary: Removes a file.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/files/{id}/employee:
    put:
      operationId: assignPayslipFile
      summary: Sets the employee of a file. Its text is still checked.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipEmployeeChoice' } } }
      responses:
        '204': { description: Set. }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/files/{id}/pdf-link:
    get:
      operationId: getPayslipFilePdfLink
      summary: Returns links to a file, and records that the caller has opened it.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The links.
          content: { application/json: { schema: { $ref: '#/components/schemas/PdfLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /payslip-batch/files/{id}/confirm:
    post:
      operationId: confirmPayslipFile
      summary: Accepts a file that the text check cannot verify. 409 `pdf_not_opened` until the caller has opened it.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PayslipBatchRevision' } } }
      responses:
        '204': { description: Confirmed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PayDates:
      type: object
      additionalProperties: false
      required: [payDate, periodStart, periodEnd]
      properties:
        payDate: { type: string, format: date }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
    PayAmount: { type: integer, format: int64, minimum: -1000000000000, maximum: 1000000000000 }
    PayslipFigures:
      type: object
      additionalProperties: false
      required: [employeeId, dates, currency, grossMinor, deductionsMinor, netMinor]
      properties:
        employeeId: { type: string, format: uuid }
        dates: { $ref: '#/components/schemas/PayDates' }
        currency: { type: string, pattern: '^[A-Z]{3}$', example: GBP }
        grossMinor: { $ref: '#/components/schemas/PayAmount' }
        deductionsMinor: { $ref: '#/components/schemas/PayAmount' }
        netMinor: { $ref: '#/components/schemas/PayAmount' }
    PayslipEmployeeChoice:
      type: object
      additionalProperties: false
      required: [employeeId]
      properties:
        employeeId: { type: string, format: uuid }
    PayslipDuplicateChoice:
      type: object
      additionalProperties: false
      required: [action]
      properties:
        action: { type: string, enum: [replace, keep] }
    PayslipBatchRevision:
      type: object
      additionalProperties: false
      required: [revision]
      properties:
        revision: { type: integer, format: int64, minimum: 1, maximum: 1000000000000 }
    PayslipPublication:
      type: object
      required: [publishedCount]
      properties:
        publishedCount: { type: integer }
    PayslipField:
      type: string
      enum:
        [
          employeeNumber,
          email,
          fullName,
          firstName,
          lastName,
          gross,
          deductions,
          net,
          payDate,
          periodStart,
          periodEnd,
          currency,
        ]
    PayslipColumn:
      type: object
      additionalProperties: false
      required: [field, columnIndex]
      properties:
        field: { $ref: '#/components/schemas/PayslipField' }
        columnIndex: { type: integer, minimum: 0, maximum: 249 }
    PayslipTableSettings:
      type: object
      additionalProperties: false
      required: [mapping]
      properties:
        mapping:
          { type: array, maxItems: 12, items: { $ref: '#/components/schemas/PayslipColumn' } }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
    PayslipTable:
      type: object
      required: [name, columnNames, mapping, isImported]
      properties:
        name: { type: string }
        columnNames: { type: array, items: { type: string } }
        mapping: { type: array, items: { $ref: '#/components/schemas/PayslipColumn' } }
        isImported:
          {
            type: boolean,
            description: False until HR has named the required columns and the date order.,
          }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
        dateQuestion: { $ref: '#/components/schemas/DateQuestion' }
    PayslipBatch:
      type: object
      required: [revision, dates, currency, fileCount, waitingCount, readyCount, problemCount]
      properties:
        revision: { type: integer, format: int64 }
        dates: { $ref: '#/components/schemas/PayDates' }
        currency: { type: string }
        table: { $ref: '#/components/schemas/PayslipTable' }
        fileCount: { type: integer }
        waitingCount:
          {
            type: integer,
            description: Files not yet processed. The review is empty until this is 0.,
          }
        readyCount: { type: integer }
        problemCount: { type: integer }
    PayslipProblem:
      type: string
      enum:
        [
          refused_file,
          several_employees,
          wrong_employee,
          unmatched_file,
          ambiguous_file,
          unmatched_row,
          ambiguous_row,
          duplicate_row,
          duplicate_file,
          invalid_row,
          sum_mismatch,
          missing_file,
          missing_figures,
          no_text,
          other_employee,
          name_not_found,
          net_not_found,
          already_published,
          missing_person,
        ]
    PayslipCellError:
      type: object
      required: [code, columnName, value]
      properties:
        code:
          {
            type: string,
            enum: [blank, not_amount, ambiguous_amount, not_date, not_currency, period_reversed],
          }
        columnName: { type: string }
        value: { type: string }
    PayslipBatchRow:
      type: object
      required: [id, rowNumber, label, dates, currency]
      properties:
        id: { type: string, format: uuid }
        rowNumber: { type: integer, description: 0 for figures that HR typed. }
        label: { type: string, description: The identifiers as the table has them. }
        dates: { $ref: '#/components/schemas/PayDates' }
        currency: { type: string }
        grossMinor: { $ref: '#/components/schemas/PayAmount' }
        deductionsMinor: { $ref: '#/components/schemas/PayAmount' }
        netMinor: { $ref: '#/components/schemas/PayAmount' }
        cellError: { $ref: '#/components/schemas/PayslipCellError' }
    PayslipBatchFile:
      type: object
      required: [id, name, isOpened]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        errorCode: { type: string }
        isOpened: { type: boolean, description: By the caller. }
    PayslipBatchItem:
      type: object
      description: Ready to publish if it has no problem.
      required: [id, suggestions]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: 'Of its file, or else its row, or else its employee.',
          }
        problem: { $ref: '#/components/schemas/PayslipProblem' }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        row: { $ref: '#/components/schemas/PayslipBatchRow' }
        file: { $ref: '#/components/schemas/PayslipBatchFile' }
        suggestions:
          type: array
          description: Up to 5 other employees whom it could belong to.
          items: { $ref: '#/components/schemas/PayslipSuggestion' }
    PayslipSuggestion:
      type: object
      required: [id, fullName, email]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
    PayslipBatchReview:
      type: object
      required: [items]
      properties:
        batch: { $ref: '#/components/schemas/PayslipBatch' }
        items:
          {
            type: array,
            description: Problems first.,
            items: { $ref: '#/components/schemas/PayslipBatchItem' },
          }
        nextCursor: { type: string }
