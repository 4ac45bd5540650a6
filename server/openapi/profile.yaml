paths:
  /me:
    patch:
      operationId: updateProfile
      summary: Change the language of the app and of mail.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '204':
          description: Saved.
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password. Fails with wrong_password, password_too_short, password_too_long or too_many_attempts.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeInput' }
      responses:
        '204':
          description: Changed; every other sign-in is revoked.
        default: { $ref: '#/components/responses/Error' }
  /me/email:
    post:
      operationId: requestEmailChange
      summary: Mail a confirmation link to a new email. Fails with wrong_password, invalid_email or too_many_attempts.
      x-roles: [employee, manager, hr_admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChangeInput' }
      responses:
        '202':
          description: The same whether or not the new email is in use.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ProfileInput:
      type: object
      additionalProperties: false
      required: [locale]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { type: string, description: 10 characters to 72 bytes. }
    EmailChangeInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        password: { type: string }
