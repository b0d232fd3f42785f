openapi: 3.1.0
info:
  title: Plekje
  version: 1.0.0
  description: |
    The API that the app calls, and the one call that the server makes to the operator's push relay.
    Days and times are Dutch. Unknown fields are ignored. Every call but the test alert is idempotent.

paths:
  /devices/{installId}:
    parameters:
      - { name: installId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      summary: Register a device, or report its token, plan or language
      description: |
        The only call that creates a device. A field that is left out stays as it was. Registering a
        token takes it from any other device.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceReport' }
      responses:
        '200':
          description: The plan now in force
          content:
            application/json:
              schema:
                type: object
                required: [plan, intervalSeconds]
                additionalProperties: false
                properties:
                  plan: { $ref: '#/components/schemas/Plan' }
                  intervalSeconds: { type: integer }
        '400': { $ref: '#/components/responses/Problem' }
        '413': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }
    delete:
      summary: Erase a device and all that belongs to it
      responses:
        '204': { description: 'Erased, or already gone' }
        '400': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }

  /monitors:
    get:
      summary: The device's monitors and what they have found, oldest first
      security: [installId: []]
      responses:
        '200':
          description: The monitors
          content:
            application/json:
              schema:
                type: object
                required: [serverTime, plan, intervalSeconds, monitors]
                additionalProperties: false
                properties:
                  serverTime: { type: string, format: date-time }
                  plan: { $ref: '#/components/schemas/Plan' }
                  intervalSeconds: { type: integer }
                  monitors: { type: array, items: { $ref: '#/components/schemas/Monitor' } }
        '401': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }

  /monitors/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      summary: Create or change a monitor
      description: |
        A save with an older `updatedAt` than the stored one changes nothing. An edit drops the matches
        that no longer fit. A monitor that a lapse has paused stays so through an edit, unless the plan
        has room for it; a newer save with the same settings is the user's own pause or resume.
      security: [installId: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MonitorSettings' }
      responses:
        '200':
          description: The monitor as it is stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Monitor' }
        '400': { $ref: '#/components/responses/Problem' }
        '401': { $ref: '#/components/responses/Problem' }
        '403': { $ref: '#/components/responses/Problem' }
        '404': { $ref: '#/components/responses/Problem' }
        '413': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }
    delete:
      summary: Remove a monitor
      security: [installId: []]
      responses:
        '204': { description: The device has no such monitor any more }
        '400': { $ref: '#/components/responses/Problem' }
        '401': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }

  /test-alerts:
    post:
      summary: Send the device a test, by the path that its alerts take
      description: Three a minute at most. A device without a push token gets a 400.
      security: [installId: []]
      responses:
        '202': { description: Queued }
        '400': { $ref: '#/components/responses/Problem' }
        '401': { $ref: '#/components/responses/Problem' }
        '429': { $ref: '#/components/responses/Problem' }
        '503': { $ref: '#/components/responses/Problem' }

  /health:
    get:
      summary: Whether the database answers and checks run
      responses:
        '200':
          description: Healthy
          content:
            application/json:
              schema: { const: { status: ok } }
        '503': { $ref: '#/components/responses/Problem' }

webhooks:
  pushRelay:
    post:
      summary: Hand pushes to the relay at PUSH_RELAY_URL
      description: |
        Any other answer, or none within 10 s, is retried: after 1 s at first, and never after more
        than 30 s. A message can so arrive twice, under the same id; the relay sends an id once.
      security: [{}, relayToken: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [messages]
              additionalProperties: false
              properties:
                messages:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { $ref: '#/components/schemas/Message' }
      responses:
        '200':
          description: The relay has the messages. The server forgets the tokens that it names.
          content:
            application/json:
              schema:
                type: object
                required: [invalidTokens]
                properties:
                  invalidTokens: { type: array, items: { type: string } }

components:
  securitySchemes:
    installId: { type: http, scheme: bearer, description: The installId of a registered device }
    relayToken: { type: http, scheme: bearer, description: 'PUSH_RELAY_TOKEN, if it is set' }

  responses:
    Problem:
      description: |
        RFC 9457 problem details. By status, `code` is: 400 `invalid` (with `field`), 401
        `unknown_device`, 403 `plan_limit` (Free's one running monitor, or 200 in all), 404
        `not_found` (also for another device's monitor), 413 `too_large` (over 16 KB), 429
        `rate_limited` (with Retry-After), 503 `unavailable`.
      content:
        application/problem+json:
          schema:
            type: object
            required: [type, title, status, code, detail]
            additionalProperties: false
            properties:
              type: { type: string }
              title: { type: string }
              status: { type: integer }
              code:
                enum:
                  [
                    invalid,
                    unknown_device,
                    plan_limit,
                    not_found,
                    too_large,
                    rate_limited,
                    unavailable,
                  ]
              detail: { type: string }
              field: { type: string }

  schemas:
    Id: { type: string, format: uuid }
    Plan: { enum: [free, pro] }
    WindowTime:
      type: [string, 'null']
      pattern: '^([01]\d|2[0-3]):(00|15|30|45)$'
    SlotStart:
      description: Always with Amsterdam's offset, so that its digits are Dutch time.
      type: string
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d:00\+0[12]:00$'

    DeviceReport:
      type: object
      properties:
        pushToken: { type: [string, 'null'], pattern: '^[ -~]{1,4096}$' }
        plan: { $ref: '#/components/schemas/Plan' }
        planExpiresAt: { type: [string, 'null'], format: date-time }
        planRenews: { type: boolean, description: Pro then lasts 35 days past planExpiresAt. }
        locale: { type: [string, 'null'], description: A language tag. All but Dutch get English. }

    MonitorSettings:
      type: object
      required: [serviceId, locationIds, dateFrom, dateTo, active]
      properties:
        serviceId: { type: string, description: From domain/catalogue.json. }
        locationIds: { type: array, minItems: 1, items: { type: string } }
        dateFrom: { type: string, format: date }
        dateTo: { type: string, format: date, description: At most two years after dateFrom. }
        timeFrom:
          $ref: '#/components/schemas/WindowTime'
          description: Both ends or neither. A start after the end means outside those hours.
        timeTo: { $ref: '#/components/schemas/WindowTime', description: Not included. }
        persons:
          type: integer
          minimum: 1
          maximum: 6
          default: 1
          description: More than 1 only up to the service's maxPersons.
        weekdays:
          type: array
          minItems: 1
          items: { type: integer, minimum: 1, maximum: 7 }
          description: Monday is 1. All by default. At least one date in the range must be on one.
        active: { type: boolean }
        createdAt: { type: string, format: date-time, description: Now by default; set once. }
        updatedAt: { type: string, format: date-time, description: Now by default. }

    Monitor:
      $ref: '#/components/schemas/MonitorSettings'
      unevaluatedProperties: false
      required:
        [
          id,
          authority,
          timeFrom,
          timeTo,
          persons,
          weekdays,
          createdAt,
          updatedAt,
          status,
          pausedReason,
          lastCheckedAt,
          nearestOutsideDate,
          otherSlotCount,
          degradedLocationIds,
          matches,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authority: { enum: [IND, DEN_HAAG, ROTTERDAM, UTRECHT] }
        status: { enum: [searching, found, paused, expired] }
        pausedReason: { enum: [pro_ended, null] }
        lastCheckedAt:
          type: [string, 'null']
          format: date-time
          description: The last check on its own plan that read at least one of its locations.
        nearestOutsideDate:
          type: [string, 'null']
          format: date
          description: Null while a slot lies inside the range. A tie goes to the earlier date.
        otherSlotCount:
          type: integer
          description: Slots inside the range that the window or the weekdays rule out.
        degradedLocationIds: { type: array, items: { type: string } }
        matches:
          description: Open ones first, earliest first; then those that have gone, newest first.
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Match' }

    Match:
      type: object
      required: [id, monitorId, slotKey, locationId, slotStart, foundAt, notified, open]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        monitorId: { $ref: '#/components/schemas/Id' }
        slotKey: { type: string, description: 'serviceId|locationId|slotStart' }
        locationId: { type: string }
        slotStart: { $ref: '#/components/schemas/SlotStart' }
        foundAt:
          type: string
          format: date-time
          description: When the slot was seen to open, or the monitor's first match if that is later.
        notified: { type: boolean, description: The relay has taken an alert that counts it. }
        open: { type: boolean, description: 'It is still to come, and not known to have gone.' }

    Message:
      type: object
      required: [id, token, priority, expiresAt, title, body, data]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id', description: The same on every retry. }
        token: { type: string }
        priority: { enum: [high, normal], description: Notices are normal. }
        expiresAt: { type: string, format: date-time, description: An hour after sending. }
        title: { type: string }
        body: { type: string }
        data:
          description: What the phone hands to the app.
          oneOf:
            - title: A slot
              type: object
              required: [service, location, slotStart, monitorId, matchId]
              additionalProperties: false
              properties:
                service: { type: string }
                location: { type: string }
                slotStart: { $ref: '#/components/schemas/SlotStart' }
                monitorId: { $ref: '#/components/schemas/Id' }
                matchId: { $ref: '#/components/schemas/Id' }
            - title: A test or a notice
              type: object
              required: [kind]
              additionalProperties: false
              properties:
                kind: { enum: [test, expired, outage, pro_ended] }
                monitorId: { $ref: '#/components/schemas/Id', description: For expired and outage. }
