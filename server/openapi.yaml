components:
  schemas:
    AgeDue:
      additionalProperties: false
      properties:
        age:
          enum:
            - days_0_30
            - days_31_60
            - days_61_90
            - days_over_90
          type: string
        amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        trip_count:
          format: int64
          type: integer
      required:
        - age
        - amount
        - trip_count
      type: object
    Attention:
      additionalProperties: false
      properties:
        due_amount:
          description: The amount of GET /dues
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        expiring_documents:
          description: Expired or expiring within 30 days, earliest first
          items:
            $ref: "#/components/schemas/ExpiringDocument"
          type: array
        overdue:
          $ref: "#/components/schemas/TripGroup"
          description: In progress past end_at
        rejected_count:
          description: Driver entries and status changes rejected in the last 7 days
          format: int64
          type: integer
        unassigned:
          $ref: "#/components/schemas/TripGroup"
          description: Unassigned, and starting before the end of tomorrow
        unclosed:
          $ref: "#/components/schemas/TripGroup"
          description: Completed and not closed
      required:
        - unassigned
        - overdue
        - unclosed
        - due_amount
        - rejected_count
        - expiring_documents
      type: object
    CashBalance:
      additionalProperties: false
      properties:
        balance:
          description: Negative when the member has spent their own money
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        member_id:
          format: uuid
          type: string
        name:
          type: string
        phone:
          type: string
        status:
          enum:
            - invited
            - active
            - deactivated
          type: string
      required:
        - member_id
        - name
        - phone
        - status
        - balance
      type: object
    CashMovement:
      additionalProperties: false
      properties:
        balance:
          description: The cash held after this movement. That of the newest one is the current balance
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        category:
          enum:
            - fuel
            - toll
            - parking
            - food
            - driver_allowance
            - repair
            - other
          type: string
        change:
          description: Signed; counted in balance unless voided
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        client_id:
          format: uuid
          type: string
        created_at:
          format: date-time
          type: string
        id:
          description: Of the entry or the transfer
          format: uuid
          type: string
        note:
          description: Empty for a trip entry
          type: string
        trip_id:
          format: uuid
          type: string
        trip_number:
          type: string
        type:
          enum:
            - payment
            - expense
            - refund
            - driver_advance
            - handover
            - adjustment
          type: string
        void_reason:
          type: string
        voided:
          type: boolean
      required:
        - id
        - client_id
        - type
        - change
        - balance
        - note
        - created_at
        - voided
      type: object
    CashSummary:
      additionalProperties: false
      properties:
        held_amount:
          description: The sum of the positive balances
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        members:
          description: Assignable members and everyone who has held cash, largest balance first
          items:
            $ref: "#/components/schemas/CashBalance"
          type: array
        owed_amount:
          description: What the office owes to drivers with a negative balance
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - held_amount
        - owed_amount
        - members
      type: object
    CashTransfer:
      additionalProperties: false
      properties:
        amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        created_at:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        member_id:
          format: uuid
          type: string
        note:
          type: string
        type:
          enum:
            - driver_advance
            - handover
            - adjustment
          type: string
        void_reason:
          type:
            - string
            - "null"
        voided:
          type: boolean
      required:
        - id
        - member_id
        - type
        - amount
        - note
        - created_at
        - voided
        - void_reason
      type: object
    CategoryExpense:
      additionalProperties: false
      properties:
        amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        category:
          enum:
            - fuel
            - toll
            - parking
            - food
            - driver_allowance
            - repair
            - other
          type: string
      required:
        - category
        - amount
      type: object
    CreateCashTransferRequest:
      additionalProperties: false
      properties:
        amount:
          description: Positive, except that an adjustment is signed
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        client_id:
          format: uuid
          type: string
        member_id:
          format: uuid
          type: string
        note:
          description: Required for an adjustment, as its reason
          maxLength: 500
          type: string
        type:
          enum:
            - driver_advance
            - handover
            - adjustment
          type: string
      required:
        - client_id
        - member_id
        - type
        - amount
      type: object
    CustomerDue:
      additionalProperties: false
      properties:
        amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        customer_id:
          format: uuid
          type: string
        due_since:
          description: When the oldest trip ended or was cancelled
          format: date-time
          type: string
        name:
          type: string
        phone:
          type: string
        trip_count:
          format: int64
          type: integer
      required:
        - customer_id
        - name
        - phone
        - amount
        - trip_count
        - due_since
      type: object
    Dashboard:
      additionalProperties: false
      properties:
        attention:
          $ref: "#/components/schemas/Attention"
        date:
          description: Today
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        first_steps:
          $ref: "#/components/schemas/FirstSteps"
        month:
          $ref: "#/components/schemas/EarningsTotals"
          description: The current calendar month
        quotations:
          $ref: "#/components/schemas/QuotationCounts"
        recent_days:
          description: The last 7 days, ending today
          items:
            $ref: "#/components/schemas/EarningsBucket"
          type: array
        today:
          $ref: "#/components/schemas/TripCounts"
          description: Trips that touch today or are in progress
      required:
        - date
        - today
        - month
        - recent_days
        - quotations
        - attention
        - first_steps
      type: object
    Dues:
      additionalProperties: false
      properties:
        ages:
          description: Every age, newest first
          items:
            $ref: "#/components/schemas/AgeDue"
          type: array
        amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        trip_count:
          format: int64
          type: integer
      required:
        - amount
        - trip_count
        - ages
      type: object
    Earnings:
      additionalProperties: false
      properties:
        buckets:
          items:
            $ref: "#/components/schemas/EarningsBucket"
          type: array
        cancellation_fees:
          description: Charged on the trips cancelled in the period; revenue only once paid
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        categories:
          description: Largest amount first
          items:
            $ref: "#/components/schemas/CategoryExpense"
          type: array
        expenses:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        granularity:
          description: day for a period of up to 31 days
          enum:
            - day
            - month
          type: string
        net:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        payments:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        refunds:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        revenue:
          description: Payments less refunds
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        trip_count:
          description: Trips with a payment, refund or expense in the period
          format: int64
          type: integer
        vehicles:
          description: Longest distance first
          items:
            $ref: "#/components/schemas/VehicleDistance"
          type: array
      required:
        - payments
        - refunds
        - cancellation_fees
        - trip_count
        - granularity
        - buckets
        - categories
        - vehicles
        - revenue
        - expenses
        - net
      type: object
    EarningsBucket:
      additionalProperties: false
      properties:
        expenses:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        from:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        net:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        revenue:
          description: Payments less refunds
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        to:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
      required:
        - from
        - to
        - revenue
        - expenses
        - net
      type: object
    EarningsTotals:
      additionalProperties: false
      properties:
        expenses:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        net:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        revenue:
          description: Payments less refunds
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - revenue
        - expenses
        - net
      type: object
    ErrorCode:
      enum:
        - forbidden
        - internal
        - malformed_request
        - member_deactivated
        - no_organization
        - not_found
        - rate_limited
        - too_large
        - unauthenticated
        - unavailable
        - validation_failed
      type: string
    ExpiringDocument:
      additionalProperties: false
      properties:
        expiry_date:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        holder_id:
          description: A member for a licence, otherwise a vehicle
          format: uuid
          type: string
        holder_name:
          type: string
        kind:
          enum:
            - licence
            - insurance
            - permit
            - fitness
            - pollution
          type: string
      required:
        - kind
        - holder_id
        - holder_name
        - expiry_date
      type: object
    FieldError:
      additionalProperties: false
      properties:
        field:
          description: Path of the field, such as items[2].qty
          type: string
        message:
          type: string
      required:
        - field
        - message
      type: object
    FirstSteps:
      additionalProperties: false
      properties:
        has_booking:
          description: A quotation or a trip
          type: boolean
        has_customer:
          type: boolean
        has_driver:
          description: An invited driver counts
          type: boolean
        has_vehicle:
          type: boolean
      required:
        - has_vehicle
        - has_driver
        - has_customer
        - has_booking
      type: object
    Health:
      additionalProperties: false
      properties:
        status:
          enum:
            - ok
          type: string
      required:
        - status
      type: object
    PageCashMovement:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/CashMovement"
          type: array
        next_cursor:
          description: Null on the last page
          type:
            - string
            - "null"
      required:
        - items
        - next_cursor
      type: object
    PageCustomerDue:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/CustomerDue"
          type: array
        next_cursor:
          description: Null on the last page
          type:
            - string
            - "null"
      required:
        - items
        - next_cursor
      type: object
    PageTripEarnings:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/TripEarnings"
          type: array
        next_cursor:
          description: Null on the last page
          type:
            - string
            - "null"
      required:
        - items
        - next_cursor
      type: object
    Problem:
      additionalProperties: false
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        detail:
          description: Technical description, not meant for end users
          type: string
        errors:
          items:
            $ref: "#/components/schemas/FieldError"
          type: array
        params:
          description: ErrorParams gives the shape for each code
        status:
          format: int64
          type: integer
        title:
          type: string
      required:
        - title
        - status
        - code
        - detail
        - params
      type: object
    QuotationCounts:
      additionalProperties: false
      properties:
        accepted_count:
          format: int64
          type: integer
        expiring_count:
          description: Draft and sent, valid until today or tomorrow
          format: int64
          type: integer
        open_count:
          description: Draft, sent and accepted
          format: int64
          type: integer
      required:
        - open_count
        - accepted_count
        - expiring_count
      type: object
    TripCounts:
      additionalProperties: false
      properties:
        cancelled:
          format: int64
          type: integer
        closed:
          format: int64
          type: integer
        completed:
          format: int64
          type: integer
        in_progress:
          format: int64
          type: integer
        scheduled:
          format: int64
          type: integer
        unassigned:
          format: int64
          type: integer
      required:
        - unassigned
        - scheduled
        - in_progress
        - completed
        - closed
        - cancelled
      type: object
    TripEarnings:
      additionalProperties: false
      properties:
        customer_name:
          type: string
        drop:
          type: string
        expenses:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        last_entry_at:
          description: The trip's last payment, refund or expense in the period
          format: date-time
          type: string
        net:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        number:
          type: string
        pickup:
          type: string
        revenue:
          description: Payments less refunds
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        status:
          enum:
            - unassigned
            - scheduled
            - in_progress
            - completed
            - closed
            - cancelled
          type: string
        trip_id:
          format: uuid
          type: string
      required:
        - trip_id
        - number
        - status
        - customer_name
        - pickup
        - drop
        - last_entry_at
        - revenue
        - expenses
        - net
      type: object
    TripGroup:
      additionalProperties: false
      properties:
        first:
          $ref: "#/components/schemas/TripHeadline"
        trip_count:
          format: int64
          type: integer
      required:
        - trip_count
      type: object
    TripHeadline:
      additionalProperties: false
      properties:
        drop:
          type: string
        end_at:
          format: date-time
          type: string
        has_driver:
          type: boolean
        id:
          format: uuid
          type: string
        number:
          type: string
        pickup:
          type: string
        start_at:
          format: date-time
          type: string
      required:
        - id
        - number
        - pickup
        - drop
        - start_at
        - end_at
        - has_driver
      type: object
    VehicleDistance:
      additionalProperties: false
      properties:
        distance_km:
          format: int64
          type: integer
        reg_no:
          type: string
        vehicle_id:
          format: uuid
          type: string
      required:
        - vehicle_id
        - reg_no
        - distance_km
      type: object
    VoidCashTransferRequest:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          minLength: 1
          type: string
      required:
        - reason
      type: object
  securitySchemes:
    bearer:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  title: Tourmile API
  version: 1.0.0
openapi: 3.1.0
paths:
  /cash:
    get:
      operationId: getCashSummary
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CashSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the cash that each driver holds
      x-access: office
  /cash/members/{id}/ledger:
    get:
      operationId: listCashMovements
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
        - description: next_cursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: next_cursor of the previous page
            maxLength: 2048
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageCashMovement"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a member's cash movements, newest first; a Driver reads only their own
      x-access: member
  /cash/transfers:
    post:
      operationId: createCashTransfer
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCashTransferRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CashTransfer"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CashTransfer"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Record a driver advance, a handover or an adjustment
      x-access: office
  /cash/transfers/{id}/void:
    post:
      operationId: voidCashTransfer
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoidCashTransferRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CashTransfer"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Void a cash transfer; idempotent
      x-access: office
  /dashboard:
    get:
      operationId: getDashboard
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dashboard"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get today's figures and what needs attention
      x-access: office
  /dues:
    get:
      operationId: getDues
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dues"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the total that customers owe, by age
      x-access: office
  /dues/customers:
    get:
      operationId: listCustomerDues
      parameters:
        - explode: false
          in: query
          name: age
          schema:
            enum:
              - days_0_30
              - days_31_60
              - days_61_90
              - days_over_90
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
        - description: next_cursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: next_cursor of the previous page
            maxLength: 2048
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageCustomerDue"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the customers who owe money, largest amount first
      x-access: office
  /earnings:
    get:
      operationId: getEarnings
      parameters:
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
        - description: Inclusive, and less than 1830 days after from
          explode: false
          in: query
          name: to
          required: true
          schema:
            description: Inclusive, and less than 1830 days after from
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Earnings"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a period's revenue, expenses and distances
      x-access: office
  /earnings/trips:
    get:
      operationId: listTripEarnings
      parameters:
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
        - description: Inclusive, and less than 1830 days after from
          explode: false
          in: query
          name: to
          required: true
          schema:
            description: Inclusive, and less than 1830 days after from
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
        - description: next_cursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: next_cursor of the previous page
            maxLength: 2048
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTripEarnings"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a period's earnings by trip, most recent money first
      x-access: office
  /exports/{kind}:
    get:
      operationId: exportCsv
      parameters:
        - in: path
          name: kind
          required: true
          schema:
            enum:
              - trips
              - entries
              - invoices
            type: string
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
        - description: Inclusive, and less than 1830 days after from
          explode: false
          in: query
          name: to
          required: true
          schema:
            description: Inclusive, and less than 1830 days after from
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
      responses:
        "200":
          content:
            text/csv:
              schema:
                type: string
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Download a period's records as CSV
      x-access: office
  /healthz:
    get:
      operationId: checkLiveness
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Check that the process is running
      x-access: public
  /readyz:
    get:
      operationId: checkReadiness
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Check that PostgreSQL answers
      x-access: public
