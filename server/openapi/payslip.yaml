paths:
  /payslips:
    get:
      operationId: listPayslips
      summary: Lists the caller's payslips, newest first. An HR admin can name another employee.
      x-roles: [employee, manager, hr_admin]
      x-module: payslips
      parameters:
        - { name: employeeId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of payslips.
          content: { application/json: { schema: { $ref: '#/components/schemas/PayslipList' } } }
        default: { $ref: '#/components/responses/Error' }
  /payslips/{id}:
    get:
      operationId: getPayslip
      summary: Returns a payslip to its owner or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The payslip.
          content: { application/json: { schema: { $ref: '#/components/schemas/PayslipDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /payslips/{id}/pdf-link:
    get:
      operationId: getPayslipPdfLink
      summary: Returns links to a payslip's PDF to its owner or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The links.
          content: { application/json: { schema: { $ref: '#/components/schemas/PdfLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /payslips/{id}/withdraw:
    post:
      operationId: withdrawPayslip
      summary: Deletes a payslip and its PDF, and records that in the audit log.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204': { description: Withdrawn. }
        default: { $ref: '#/components/responses/Error' }
  /published-payslips:
    get:
      operationId: listPublishedPayslips
      summary: Lists the company's payslips, newest pay date first.
      x-roles: [hr_admin]
      x-module: payslips
      parameters: [$ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: A page of payslips.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PublishedPayslipList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Payslip:
      type: object
      required:
        [
          id,
          employeeId,
          payDate,
          periodStart,
          periodEnd,
          grossMinor,
          deductionsMinor,
          netMinor,
          currency,
          yearToDate,
        ]
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        payDate: { type: string, format: date }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        grossMinor: { type: integer, format: int64 }
        deductionsMinor: { type: integer, format: int64 }
        netMinor: { type: integer, format: int64 }
        currency: { type: string }
        previous: { $ref: '#/components/schemas/PreviousPayslip' }
        yearToDate: { $ref: '#/components/schemas/PayslipYearToDate' }
    PreviousPayslip:
      type: object
      description: The preceding payslip in the same currency.
      required: [periodEnd, netMinor]
      properties:
        periodEnd: { type: string, format: date }
        netMinor: { type: integer, format: int64 }
    PayslipYearToDate:
      type: object
      description: Totals in this currency from 1 January up to and including this payslip, by pay date.
      required: [payslipCount, grossMinor, deductionsMinor, netMinor]
      properties:
        payslipCount: { type: integer, format: int64 }
        grossMinor: { type: integer, format: int64 }
        deductionsMinor: { type: integer, format: int64 }
        netMinor: { type: integer, format: int64 }
    PayslipList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payslip' } }
        nextCursor: { type: string }
    PayslipDetail:
      type: object
      required: [payslip, employee]
      properties:
        payslip: { $ref: '#/components/schemas/Payslip' }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
    PublishedPayslip:
      type: object
      required: [id, employee, payDate, periodStart, periodEnd, netMinor, currency]
      properties:
        id: { type: string, format: uuid }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        payDate: { type: string, format: date }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        netMinor: { type: integer, format: int64 }
        currency: { type: string }
    PublishedPayslipList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublishedPayslip' } }
        nextCursor: { type: string }
    HomePayslipsSummary:
      type: object
      description: The latest payslip. The app must not write it to unencrypted storage.
      required: [payDate, periodEnd, netMinor, currency]
      properties:
        payDate: { type: string, format: date }
        periodEnd: { type: string, format: date }
        netMinor: { type: integer, format: int64 }
        currency: { type: string }
