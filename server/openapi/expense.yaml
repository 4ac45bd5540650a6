paths:
  /expenses:
    get:
      operationId: listExpenseClaims
      summary: Lists the caller's claims, latest date first.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ExpenseStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of claims, with totals that ignore `status`.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaimList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createExpenseClaim
      summary: Saves a draft or submits a claim.
      description: >-
        A replay returns the stored claim. A higher `revision` of the same `clientId` edits it, or gets
        409 `already_sent` once it is approved. Refuses with 422 `future_date`, `unknown_currency`,
        `receipt_required` or `file_unavailable`.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaimInput' } } }
      responses:
        '201':
          description: The claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaim' } } }
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}:
    get:
      operationId: getExpenseClaim
      summary: Returns a claim to its owner or, unless it is a draft, to its approver or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaim' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateExpenseClaim
      summary: Replaces the caller's draft or rejected claim.
      description: >-
        A replay returns the stored claim. Refuses as `createExpenseClaim` does, and with 409
        `claim_not_editable`.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaimInput' } } }
      responses:
        '200':
          description: The claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaim' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteExpenseClaim
      summary: Deletes the caller's draft or rejected claim, and its receipt.
      description: >-
        Refuses with 409 `claim_not_editable`.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The claim is deleted.
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}/withdraw:
    post:
      operationId: withdrawClaim
      summary: Turns the caller's submitted claim into a draft.
      description: >-
        Refuses with 409 `claim_not_editable` once the claim is decided.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The draft.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaim' } } }
        default: { $ref: '#/components/responses/Error' }
  /expenses/{id}/receipt-link:
    get:
      operationId: getReceiptLink
      summary: Returns a link to the receipt, to those who may read the claim.
      x-roles: [employee, manager, hr_admin]
      x-module: expenses
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: A link to a JPEG.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /expense-payments:
    get:
      operationId: listExpensePayments
      summary: Sums the 1,000 oldest approved claims by employee and currency.
      x-roles: [hr_admin]
      x-module: expenses
      responses:
        '200':
          description: What is to be paid, by name.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ExpensePaymentList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: payExpenseClaims
      summary: Marks approved claims as paid, all of them or none.
      description: >-
        Refuses with 403 `own_payment`, or 409 `claims_changed` if one is not approved or is already paid.
      x-roles: [hr_admin]
      x-module: expenses
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaimSelection' } } }
      responses:
        '204':
          description: The claims are paid.
        default: { $ref: '#/components/responses/Error' }
  /expense-payments/export:
    post:
      operationId: exportExpenseClaims
      summary: Exports approved or paid claims as CSV for payroll.
      description: >-
        Refuses with 409 `claims_changed` if a claim is neither approved nor paid.
      x-roles: [hr_admin]
      x-module: expenses
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ExpenseClaimSelection' } } }
      responses:
        '200':
          description: A link to the file.
          content: { application/json: { schema: { $ref: '#/components/schemas/FileLink' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ExpenseStatus: { type: string, enum: [draft, submitted, approved, rejected, paid] }
    ExpenseCategory: { type: string, enum: [travel, meals, accommodation, equipment, other] }
    ExpenseClaimInput:
      type: object
      description: A submitted claim also needs `category`, `amountMinor` and `description`.
      additionalProperties: false
      required: [clientId, status, date, currency]
      properties:
        clientId: { type: string, format: uuid }
        revision:
          description: Counts the edits that were sent under `clientId`. Defaults to 1.
          type: integer
          format: int32
          minimum: 1
          maximum: 1000000
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        status: { type: string, enum: [draft, submitted] }
        date: { type: string, format: date }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountMinor: { type: integer, format: int64, minimum: 1, maximum: 10000000 }
        currency: { type: string, pattern: '^[A-Z]{3}$', example: GBP }
        description: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        receiptId:
          { type: string, format: uuid, description: A new upload or the claim's current receipt. }
        keepReceipt:
          description: Keeps the stored claim's receipt, for an app that does not know its id.
          type: boolean
          x-go-type-skip-optional-pointer: true
    ExpenseClaim:
      type: object
      required: [id, employeeId, clientId, status, date, currency, isDuplicate, updatedAt]
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ExpenseStatus' }
        date: { type: string, format: date }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        description: { type: string }
        receiptId: { type: string, format: uuid }
        receiptPath: { type: string, description: The API path that returns the receipt's link. }
        isDuplicate:
          type: boolean
          description: The employee has sent another claim with this date, amount and currency.
        submittedAt: { type: string, format: date-time }
        decidedBy: { type: string, format: uuid }
        decidedByName: { type: string }
        decidedAt: { type: string, format: date-time }
        decisionReason: { type: string }
        previousRejection:
          { type: string, description: Why the claim was rejected before its last edit. }
        paidAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ExpenseTotal:
      type: object
      required: [currency, submittedMinor, approvedMinor, paidMinor]
      properties:
        currency: { type: string }
        submittedMinor: { type: integer, format: int64 }
        approvedMinor: { type: integer, format: int64 }
        paidMinor: { type: integer, format: int64 }
    ExpenseClaimList:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ExpenseClaim' } }
        nextCursor: { type: string }
        totals: { type: array, items: { $ref: '#/components/schemas/ExpenseTotal' } }
    ExpensePayment:
      type: object
      required: [employee, currency, totalMinor, claimIds]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        currency: { type: string }
        totalMinor: { type: integer, format: int64 }
        claimIds: { type: array, items: { type: string, format: uuid } }
    ExpensePaymentList:
      type: object
      required: [items, isAtLimit]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ExpensePayment' } }
        isAtLimit: { type: boolean, description: More claims may follow once these are paid. }
    ExpenseClaimSelection:
      type: object
      additionalProperties: false
      required: [claimIds]
      properties:
        claimIds:
          type: array
          minItems: 1
          maxItems: 1000
          uniqueItems: true
          items: { type: string, format: uuid }
