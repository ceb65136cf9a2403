openapi: 3.0.3
info:
  title: Pennant API
  version: 1.0.0
  description: >-
    AI insights, label warnings and the purchase check for the Pennant app. There are no accounts.
    The server keeps no request body, answer, medication id, token or client address.

paths:
  /devices:
    post:
      operationId: registerDevice
      summary: Register an anonymous device
      description: Rate-limited by client address.
      responses:
        '201':
          description: The device is registered.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceRegistration'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        default:
          $ref: '#/components/responses/Failure'

  /devices/me:
    delete:
      operationId: deleteDevice
      summary: Forget the device and invalidate its token
      security:
        - deviceToken: []
      responses:
        '204':
          description: The device is deleted.
        '401':
          $ref: '#/components/responses/Unauthorized'
        default:
          $ref: '#/components/responses/Failure'

  /entitlement:
    put:
      operationId: updateEntitlement
      summary: Verify a store receipt and link its purchase to the device
      description: >-
        A genuine receipt of an expired or revoked purchase answers 200 with `active: false`.
        Send the receipt again after each renewal.
      security:
        - deviceToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntitlementRequest'
      responses:
        '200':
          description: The state of the purchase.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '422':
          description: '`invalid_receipt`: the receipt is forged, malformed, or for another app or product.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        default:
          $ref: '#/components/responses/Failure'

  /insights:
    post:
      operationId: createInsight
      summary: Generate an insight
      description: >-
        Limited per UTC day to 30 requests per device and 90 per purchase.
        A 5xx response uses no quota; a client disconnect does.
      security:
        - deviceToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InsightRequest'
      responses:
        '200':
          description: The answer.
          headers:
            X-RateLimit-Remaining:
              description: Requests left for this device in the current UTC day.
              required: true
              schema:
                type: integer
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insight'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '403':
          description: '`subscription_required`: the device has no active purchase. Call `PUT /entitlement`.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        default:
          $ref: '#/components/responses/Failure'

  /labels/{medicationId}:
    get:
      operationId: getLabel
      summary: Get a medication's plain-language label warnings
      parameters:
        - name: medicationId
          in: path
          required: true
          description: A key of labels/labels.json.
          schema:
            type: string
        - name: If-None-Match
          in: header
          schema:
            type: string
      responses:
        '200':
          description: The warnings.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Label'
        '304':
          description: '`If-None-Match` names the current version.'
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
        '404':
          description: '`not_found`: no label has this id.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        default:
          $ref: '#/components/responses/Failure'

  /healthz:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Failure'

components:
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

  headers:
    ETag:
      description: The version of the label.
      required: true
      schema:
        type: string

  responses:
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or of a deleted device. Register again.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    TooManyRequests:
      description: '`daily_limit_reached` from `/insights`, `rate_limited` from the other operations.'
      headers:
        Retry-After:
          description: Seconds until a request can succeed.
          required: true
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Failure:
      description: >-
        400 `invalid_request`, 413 `body_too_large`, 500 `internal_error`, 502 `model_unavailable`,
        503 `service_unavailable` or `store_unavailable`, 504 `model_timeout`.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers. The app shows its own text for each code.

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - subscription_required
        - not_found
        - method_not_allowed
        - body_too_large
        - invalid_receipt
        - daily_limit_reached
        - rate_limited
        - internal_error
        - model_unavailable
        - model_timeout
        - store_unavailable
        - service_unavailable

    DeviceRegistration:
      type: object
      required: [token]
      properties:
        token:
          type: string

    Store:
      type: string
      enum: [app_store, google_play]

    Plan:
      type: string
      enum: [monthly, yearly, trial, none]

    EntitlementRequest:
      type: object
      additionalProperties: false
      required: [store, receipt]
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          minLength: 1
          maxLength: 16384
          description: The App Store's signed transaction (JWS), or Google Play's purchase token.

    Entitlement:
      type: object
      required: [active, plan, expires_at]
      properties:
        active:
          type: boolean
        plan:
          $ref: '#/components/schemas/Plan'
        expires_at:
          type: string
          format: date-time
          nullable: true
          description: Null, with plan `none`, when the purchase is not active.

    Topic:
      type: string
      enum: [after_dose, food, side_effects]

    SideEffectKind:
      type: string
      enum:
        - nausea
        - heartburn
        - food_noise
        - suppressed_appetite
        - vomiting
        - constipation
        - diarrhea
        - fatigue
        - headache
        - abdominal_pain
        - injection_site_reaction
        - other

    SideEffect:
      type: object
      additionalProperties: false
      required: [kind, severity, days_ago]
      properties:
        kind:
          $ref: '#/components/schemas/SideEffectKind'
        severity:
          type: integer
          minimum: 1
          maximum: 5
        days_ago:
          type: integer
          minimum: 0
          maximum: 14

    InsightRequest:
      type: object
      additionalProperties: false
      required: [topic, medication, last_dose_mg, days_since_dose, side_effects]
      properties:
        topic:
          $ref: '#/components/schemas/Topic'
        medication:
          type: string
          nullable: true
          maxLength: 40
          description: >-
            A key of labels/labels.json, `other` for a medication outside the catalog, or null for a
            user who has not started one. Any other value is a 400.
        last_dose_mg:
          type: number
          format: double
          nullable: true
          minimum: 0
          exclusiveMinimum: true
          maximum: 50
          description: Null before the first dose.
        days_since_dose:
          type: integer
          nullable: true
          minimum: 0
          maximum: 36500
          description: Null before the first dose.
        side_effects:
          type: array
          maxItems: 100
          description: Entries of the last 14 days. With more than 100, send the newest.
          items:
            $ref: '#/components/schemas/SideEffect'

    Insight:
      type: object
      required: [text]
      properties:
        text:
          type: string
          description: Markdown. Empty when the model refused, was truncated or gave no answer.

    LabelWarning:
      type: object
      required: [title, text]
      properties:
        title:
          type: string
        text:
          type: string

    Label:
      type: object
      required: [warnings, updated_at]
      properties:
        warnings:
          type: array
          description: Plain text, most serious first.
          items:
            $ref: '#/components/schemas/LabelWarning'
        updated_at:
          type: string
          format: date
          description: The date on which the text was last current with the label.

    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          example: ok
