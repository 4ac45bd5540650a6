paths:
  /approvals:
    get:
      operationId: listApprovals
      summary: Lists requests of one kind that wait for the caller, or that the caller has decided.
      description: Refuses a kind whose module is off with 403 `module_disabled`.
      x-roles: [manager, hr_admin]
      parameters:
        - name: kind
          in: query
          description: Defaults to `leave`.
          schema: { $ref: '#/components/schemas/ApprovalKind' }
        - name: state
          in: query
          description: Defaults to `pending`.
          schema: { $ref: '#/components/schemas/ApprovalState' }
        - name: scope
          in: query
          description: Defaults to `mine`. `company`, for HR admins, lists everyone else's pending requests.
          schema: { $ref: '#/components/schemas/ApprovalScope' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Pending leave starts soonest first, claims are oldest first, and decisions latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalList' } } }
        default: { $ref: '#/components/responses/Error' }
  /approvals/{id}:
    get:
      operationId: getApproval
      summary: Returns a request of any kind to its approver, its decider or an HR admin.
      x-roles: [manager, hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request, with what is needed to decide it.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /approvals/{id}/decide:
    post:
      operationId: decideApproval
      summary: Approves or rejects a pending request of any kind.
      description: >-
        Refuses with 403 `own_request` or `access_denied`, 409 `already_decided`, or
        422 `reason_required`.
      x-roles: [manager, hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalDecision' } } }
      responses:
        '200':
          description: The request's new status.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /approvals/approve:
    post:
      operationId: approveRequests
      summary: Approves several requests of any kind, each on its own.
      x-roles: [manager, hr_admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalBatch' } } }
      responses:
        '200':
          description: One result for each request, in the same order.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ApprovalBatchResult' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ApprovalKind: { type: string, enum: [leave, expense, absence] }
    ApprovalState: { type: string, enum: [pending, decided] }
    ApprovalScope: { type: string, enum: [mine, company] }
    ApprovalVersion:
      description: >-
        Present for a kind whose requests can be edited. A decision that names an earlier version
        gets 409.
      type: integer
      format: int32
      minimum: 1
      maximum: 1000000
    Approval:
      type: object
      description: Holds the one optional property that `kind` names.
      required: [id, kind, employee, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        createdAt: { type: string, format: date-time }
        version: { $ref: '#/components/schemas/ApprovalVersion' }
        leave: { $ref: '#/components/schemas/LeaveApproval' }
        expense: { $ref: '#/components/schemas/ExpenseClaim' }
        absence: { $ref: '#/components/schemas/Absence' }
    LeaveApproval:
      type: object
      required: [request, balance, overlaps]
      properties:
        request: { $ref: '#/components/schemas/LeaveRequest' }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
        overlaps:
          type: array
          description: Up to 20 pending or approved requests of colleagues with the same manager.
          items: { $ref: '#/components/schemas/TeamLeave' }
    ApprovalCounts:
      type: object
      description: Pending requests in the scope, by kind. In the company scope, 100 means 100 or more.
      required: [leave, expense]
      properties:
        leave: { type: integer }
        expense: { type: integer }
        absence: { type: integer, x-go-type-skip-optional-pointer: true }
    ApprovalList:
      type: object
      required: [items, counts, today]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/ApprovalCounts' }
        today: { type: string, format: date }
    ApprovalDetail:
      type: object
      required: [approval, canDecide, today]
      properties:
        approval: { $ref: '#/components/schemas/Approval' }
        canDecide: { type: boolean }
        today: { type: string, format: date }
    ApprovalDecision:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { type: string, enum: [approve, reject] }
        version: { $ref: '#/components/schemas/ApprovalVersion' }
        reason:
          {
            type: string,
            maxLength: 2000,
            description: Required to reject.,
            x-go-type-skip-optional-pointer: true,
          }
    ApprovalResult:
      type: object
      required: [id, kind, status]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        status: { type: string, enum: [approved, rejected] }
    ApprovalBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/ApprovalReference' }
    ApprovalReference:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { type: string, format: uuid }
        version: { $ref: '#/components/schemas/ApprovalVersion' }
    ApprovalBatchResult:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ApprovalOutcome' } }
    ApprovalOutcome:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        errorCode:
          { type: string, description: Why the request was not approved. Absent if it was. }
