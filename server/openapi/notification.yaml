paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications, newest first.
      x-roles: [employee, manager, hr_admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Marks all of the caller's notifications as read.
      x-roles: [employee, manager, hr_admin]
      responses:
        '204': { description: None is unread. }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks one of the caller's notifications as read. Safe to repeat.
      x-roles: [employee, manager, hr_admin]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Error' }
  /me/mail-settings:
    get:
      operationId: getMailSettings
      summary: Returns the categories of notification that the caller does not get by mail.
      x-roles: [employee, manager, hr_admin]
      responses:
        '200':
          description: The caller's settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMailSettings
      summary: Switches the mail of one category on or off. The inbox is not affected.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MailSettingChange' } } }
      responses:
        '204': { description: The setting is stored. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Notification:
      type: object
      required: [id, kind, itemId, params, isUnread, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind:
          type: string
          description: Not an enum, because an installed app must accept the kinds of a later server.
          example: leave_approved
        itemId: { type: string, format: uuid, description: The record that it is about. }
        params:
          type: object
          description: The values for the kind's text, such as actor, title, startDate and endDate.
          additionalProperties: { type: string }
          # Passed through from PostgreSQL, without decoding it into a map for each row.
          x-go-type: json.RawMessage
        isUnread: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
    MailCategory:
      type: string
      enum: [requests, decisions, cancellations, payments, payslips, tasks, surveys, announcements]
    MailSettings:
      type: object
      required: [mutedCategories]
      properties:
        mutedCategories: { type: array, items: { $ref: '#/components/schemas/MailCategory' } }
    MailSettingChange:
      type: object
      additionalProperties: false
      required: [category, isEnabled]
      properties:
        category: { $ref: '#/components/schemas/MailCategory' }
        isEnabled: { type: boolean }
