paths:
  /onboarding-tasks:
    get:
      operationId: listOnboardingTasks
      summary: Returns the caller's checklist.
      x-roles: [employee, manager, hr_admin]
      x-module: onboarding
      responses:
        '200':
          description: Every task, by due date.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingChecklist' } } }
        default: { $ref: '#/components/responses/Error' }
  /onboarding-tasks/{id}:
    get:
      operationId: getOnboardingTask
      summary: Returns a task to its owner or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The task with its content.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingTaskDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOnboardingTask
      summary: Removes an open task from a checklist.
      description: >-
        The error is 409 `task_already_done`.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The task is removed.
        default: { $ref: '#/components/responses/Error' }
  /onboarding-tasks/{id}/complete:
    post:
      operationId: completeOnboardingTask
      summary: Completes one of the caller's tasks and records the time.
      description: >-
        Errors are 409 `task_already_done`, and 422 `photo_required`, `file_unavailable` and `validation_failed` with a field such as `answers.0`.
      x-roles: [employee, manager, hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OnboardingCompletion' } } }
      responses:
        '204':
          description: The task is done.
        default: { $ref: '#/components/responses/Error' }
  /onboarding-tasks/{id}/send-back:
    post:
      operationId: sendBackOnboardingTask
      summary: Reopens a completed task. Its answers and photos are kept for correction.
      description: >-
        The error is 409 `task_not_done`.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OnboardingSendBack' } } }
      responses:
        '204':
          description: The task is open.
        default: { $ref: '#/components/responses/Error' }
  /onboarding-tasks/{id}/pdf-link:
    get:
      operationId: getOnboardingTaskPdfLink
      summary: Returns links to a task's PDF, to its owner or an HR admin.
      x-roles: [employee, manager, hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The links.
          content: { application/json: { schema: { $ref: '#/components/schemas/PdfLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /onboarding-checklists:
    get:
      operationId: listOnboardingChecklists
      summary: Lists the progress of current employees, latest assignment first.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - { name: isFinished, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/OnboardingProgressList' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /onboarding-checklists/{id}:
    get:
      operationId: getOnboardingChecklist
      summary: Returns the checklist of the employee with this id.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: Every task, by due date.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingChecklist' } } }
        default: { $ref: '#/components/responses/Error' }
  /onboarding-templates:
    get:
      operationId: listOnboardingTemplates
      summary: Lists all templates by name.
      x-roles: [hr_admin]
      x-module: onboarding
      responses:
        '200':
          description: At most 100 templates.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/OnboardingTemplateList' } },
            }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOnboardingTemplate
      summary: Creates a template. It may use the PDFs of another template.
      description: >-
        Errors are 422 `template_name_taken`, `too_many_templates` and `file_unavailable`.
      x-roles: [hr_admin]
      x-module: onboarding
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OnboardingTemplateInput' } } }
      responses:
        '201':
          description: The template.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /onboarding-templates/{id}:
    get:
      operationId: getOnboardingTemplate
      summary: Returns a template with its tasks.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The template.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateOnboardingTemplate
      summary: Replaces a template. Tasks that are already assigned do not change.
      description: >-
        Errors are 409 `template_changed`, and 422 `template_name_taken` and `file_unavailable`.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OnboardingTemplateInput' } } }
      responses:
        '200':
          description: The template.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOnboardingTemplate
      summary: Deletes a template. Tasks that are already assigned stay.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The template is deleted.
        default: { $ref: '#/components/responses/Error' }
  /onboarding-templates/{id}/pdf-link:
    get:
      operationId: getOnboardingTemplatePdfLink
      summary: Returns links to the PDF of one of a template's tasks.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
        - {
            name: taskIndex,
            in: query,
            required: true,
            schema: { type: integer, minimum: 0, maximum: 49 },
          }
      responses:
        '200':
          description: The links.
          content: { application/json: { schema: { $ref: '#/components/schemas/PdfLink' } } }
        default: { $ref: '#/components/responses/Error' }
  /onboarding-templates/{id}/assign:
    post:
      operationId: assignOnboardingTemplate
      summary: Copies a template's tasks to an employee's checklist.
      description: >-
        Errors are 409 `template_already_assigned`, and 422 `joiner_unavailable` and `checklist_full`.
      x-roles: [hr_admin]
      x-module: onboarding
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OnboardingAssignment' } } }
      responses:
        '204':
          description: The tasks are assigned.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    OnboardingTaskType: { type: string, enum: [read, upload, form, acknowledge] }
    OnboardingFieldType: { type: string, enum: [text, date, choice, yes_no] }
    OnboardingField:
      type: object
      additionalProperties: false
      required: [label, type, isRequired]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        type: { $ref: '#/components/schemas/OnboardingFieldType' }
        isRequired: { type: boolean }
        options:
          {
            type: array,
            description: Only for a choice.,
            maxItems: 30,
            x-go-type-skip-optional-pointer: true,
            items: { type: string, minLength: 1, maxLength: 100 },
          }
    OnboardingTemplateTask:
      type: object
      description: A read or acknowledge task needs a description or a document. Only a form has fields.
      additionalProperties: false
      required: [title, type, offsetDays]
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        type: { $ref: '#/components/schemas/OnboardingTaskType' }
        offsetDays:
          {
            type: integer,
            minimum: -90,
            maximum: 730,
            description: Days from the start date to the due date.,
          }
        description: { type: string, maxLength: 20000, x-go-type-skip-optional-pointer: true }
        document: { $ref: '#/components/schemas/PdfFile' }
        fields:
          {
            type: array,
            maxItems: 30,
            x-go-type-skip-optional-pointer: true,
            items: { $ref: '#/components/schemas/OnboardingField' },
          }
    OnboardingTemplateInput:
      type: object
      additionalProperties: false
      required: [name, tasks]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        tasks:
          {
            type: array,
            minItems: 1,
            maxItems: 50,
            items: { $ref: '#/components/schemas/OnboardingTemplateTask' },
          }
        revision:
          {
            type: integer,
            minimum: 1,
            maximum: 2000000000,
            description: An update is refused unless this is the stored revision.,
          }
    OnboardingTemplate:
      type: object
      required: [id, name, revision, tasks]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        revision: { type: integer }
        tasks: { type: array, items: { $ref: '#/components/schemas/OnboardingTemplateTask' } }
    OnboardingTemplateSummary:
      type: object
      required: [id, name, taskCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        taskCount: { type: integer }
    OnboardingTemplateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OnboardingTemplateSummary' } }
    OnboardingAssignment:
      type: object
      additionalProperties: false
      required: [employeeId]
      properties:
        employeeId: { type: string, format: uuid }
    OnboardingTask:
      type: object
      required: [id, title, type, dueDate]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        type: { $ref: '#/components/schemas/OnboardingTaskType' }
        dueDate: { type: string, format: date }
        completedAt: { type: string, format: date-time }
        sendBackReason: { type: string, description: Present until the task is completed again. }
    OnboardingChecklist:
      type: object
      required: [employee, startDate, today, items]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        startDate: { type: string, format: date }
        today: { type: string, format: date }
        items: { type: array, items: { $ref: '#/components/schemas/OnboardingTask' } }
    OnboardingTaskDetail:
      type: object
      required: [task, employee, today, description, fields, answers, photos]
      properties:
        task: { $ref: '#/components/schemas/OnboardingTask' }
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        today: { type: string, format: date }
        description: { type: string }
        documentName: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/OnboardingField' } }
        answers: { type: array, items: { type: string } }
        photos: { type: array, items: { $ref: '#/components/schemas/OnboardingPhoto' } }
    OnboardingPhoto:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: Valid for 5 minutes. }
    OnboardingCompletion:
      type: object
      description: A form has one answer for each field, in order. It is empty, text, a YYYY-MM-DD date, an option, `yes` or `no`.
      additionalProperties: false
      properties:
        answers:
          {
            type: array,
            maxItems: 30,
            x-go-type-skip-optional-pointer: true,
            items: { type: string, maxLength: 2000 },
          }
        photoIds:
          {
            type: array,
            maxItems: 10,
            uniqueItems: true,
            x-go-type-skip-optional-pointer: true,
            items: { type: string, format: uuid },
          }
    OnboardingSendBack:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 2000 }
    OnboardingProgress:
      type: object
      required: [employee, startDate, taskCount, doneCount, overdueCount]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeRef' }
        startDate: { type: string, format: date }
        taskCount: { type: integer }
        doneCount: { type: integer }
        overdueCount: { type: integer }
    OnboardingProgressList:
      type: object
      required: [items, today]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OnboardingProgress' } }
        nextCursor: { type: string }
        today: { type: string, format: date }
    HomeOnboardingSummary:
      type: object
      required: [taskCount, doneCount]
      properties:
        taskCount: { type: integer }
        doneCount: { type: integer }
