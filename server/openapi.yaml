components:
  schemas:
    Activity:
      additionalProperties: false
      properties:
        action:
          enum:
            - create
            - update
            - status
            - void
            - delete
            - reject
          type: string
        actor_id:
          description: Null for a scheduled job
          format: uuid
          type:
            - string
            - "null"
        actor_name:
          type:
            - string
            - "null"
        at:
          format: date-time
          type: string
        diff:
          additionalProperties:
            $ref: "#/components/schemas/FieldChange"
          description: A reference such as driver_id is followed by driver, which holds the names
          type: object
        entity:
          enum:
            - organization
            - member
            - customer
            - vehicle
            - rate
            - quotation
            - trip
            - entry
            - cash_transfer
            - invoice
          type: string
        entity_id:
          format: uuid
          type: string
        entity_label:
          description: The record's name or number at the time
          type: string
        id:
          format: int64
          type: integer
        trip_id:
          format: uuid
          type:
            - string
            - "null"
        trip_number:
          type:
            - string
            - "null"
      required:
        - id
        - actor_id
        - actor_name
        - entity
        - entity_id
        - entity_label
        - trip_id
        - trip_number
        - action
        - diff
        - at
      type: object
    AddPingsRequest:
      additionalProperties: false
      properties:
        pings:
          items:
            $ref: "#/components/schemas/Ping"
          maxItems: 500
          minItems: 1
          type: array
      required:
        - pings
      type: object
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
    AssignmentConflictParams:
      additionalProperties: false
      properties:
        end_at:
          format: date-time
          type: string
        name:
          description: The driver's name or the vehicle's registration number.
          type: string
        resource:
          enum:
            - driver
            - vehicle
          type: string
        start_at:
          format: date-time
          type: string
        trip_id:
          format: uuid
          type: string
        trip_number:
          type: string
      required:
        - resource
        - name
        - trip_id
        - trip_number
        - start_at
        - end_at
      type: object
    AssignmentRequest:
      additionalProperties: false
      properties:
        driver_id:
          format: uuid
          type:
            - string
            - "null"
        vehicle_id:
          format: uuid
          type:
            - string
            - "null"
      required:
        - driver_id
        - vehicle_id
      type: object
    AssignmentWarning:
      additionalProperties: false
      properties:
        code:
          enum:
            - licence_expires
            - too_few_seats
            - insurance_expires
            - permit_expires
            - fitness_expires
            - pollution_expires
          type: string
        expiry_date:
          description: Set for every code except too_few_seats.
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
      required:
        - code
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
    Availability:
      additionalProperties: false
      properties:
        drivers:
          description: By name.
          items:
            $ref: "#/components/schemas/DriverOption"
          type: array
        vehicles:
          description: By registration number.
          items:
            $ref: "#/components/schemas/VehicleOption"
          type: array
      required:
        - drivers
        - vehicles
      type: object
    BookingDefaults:
      additionalProperties: false
      properties:
        recent_places:
          description: Pickup and drop places, most recent first.
          items:
            type: string
          type: array
        tax_pct:
          description: The organization's default rate or, if that is 0, the last one used.
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        vehicle_types:
          description: The types of the active vehicles.
          items:
            type: string
          type: array
      required:
        - tax_pct
        - recent_places
        - vehicle_types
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
    CodeLimitParams:
      additionalProperties: false
      properties:
        retry_after_seconds:
          format: int64
          type: integer
      required:
        - retry_after_seconds
      type: object
    CodeRequest:
      additionalProperties: false
      properties:
        email:
          maxLength: 254
          type: string
      required:
        - email
      type: object
    Contact:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        name:
          type: string
        phone:
          type: string
      required:
        - id
        - name
        - phone
      type: object
    ConvertQuotationRequest:
      additionalProperties: false
      properties:
        confirm_unaccepted:
          description: Required to convert a quotation that is only sent.
          type: boolean
        driver_id:
          format: uuid
          type:
            - string
            - "null"
        vehicle_id:
          format: uuid
          type:
            - string
            - "null"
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
    CreateCustomerRequest:
      additionalProperties: false
      properties:
        address:
          maxLength: 500
          type: string
        client_id:
          format: uuid
          type: string
        email:
          maxLength: 254
          type:
            - string
            - "null"
        name:
          maxLength: 120
          minLength: 1
          type: string
        notes:
          maxLength: 2000
          type: string
        phone:
          maxLength: 30
          minLength: 1
          type: string
        state_code:
          maxLength: 2
          type: string
        tax_id:
          maxLength: 40
          type:
            - string
            - "null"
      required:
        - name
        - phone
      type: object
    CreateEntryRequest:
      additionalProperties: false
      properties:
        amount:
          description: Expense, payment and refund only, and required there.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        cash_member_id:
          description: The driver whose cash moved, or null for the office. Defaults to the author if they drive the trip, for an expense or a cash payment.
          format: uuid
          type:
            - string
            - "null"
        category:
          description: Expense only, and required there.
          enum:
            - fuel
            - toll
            - parking
            - food
            - driver_allowance
            - repair
            - other
          type: string
        client_id:
          description: Identifies the action, so that a retry stores nothing twice.
          format: uuid
          type: string
        created_at:
          description: The device's time. An implausible one becomes the server's.
          format: date-time
          type: string
        lat:
          format: double
          maximum: 90
          minimum: -90
          type:
            - number
            - "null"
        lng:
          format: double
          maximum: 180
          minimum: -180
          type:
            - number
            - "null"
        method:
          description: Payment and refund only, and required there.
          enum:
            - cash
            - upi
            - card
            - bank
            - other
          type: string
        odometer:
          description: Required on an odometer entry.
          format: int64
          maximum: 9999999
          minimum: 0
          type: integer
        place:
          description: Required on a checkpoint.
          maxLength: 200
          type: string
        text:
          description: Required on a note.
          maxLength: 2000
          type: string
        type:
          enum:
            - odometer
            - checkpoint
            - expense
            - payment
            - refund
            - note
            - photo
          type: string
      required:
        - type
        - client_id
      type: object
    CreateMemberRequest:
      additionalProperties: false
      properties:
        can_drive:
          type: boolean
        client_id:
          format: uuid
          type: string
        email:
          maxLength: 254
          type: string
        licence_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        licence_no:
          maxLength: 40
          type: string
        name:
          maxLength: 120
          type: string
        phone:
          maxLength: 30
          type: string
        role:
          enum:
            - owner
            - admin
            - driver
          type: string
      required:
        - role
      type: object
    CreateOrganizationRequest:
      additionalProperties: false
      properties:
        client_id:
          format: uuid
          type: string
        currency:
          description: ISO 4217 code
          maxLength: 3
          minLength: 3
          type: string
        name:
          maxLength: 120
          minLength: 1
          type: string
        owner_name:
          maxLength: 120
          type: string
        timezone:
          description: IANA time zone
          maxLength: 64
          minLength: 1
          type: string
      required:
        - name
        - currency
        - timezone
      type: object
    CreateQuotationRequest:
      additionalProperties: false
      properties:
        client_id:
          format: uuid
          type: string
        customer_id:
          format: uuid
          type: string
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        drop:
          maxLength: 200
          minLength: 1
          type: string
        end_at:
          description: After start_at, by at most 366 days.
          format: date-time
          type: string
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          maxItems: 100
          minItems: 1
          type: array
        pax:
          format: int64
          maximum: 999
          minimum: 1
          type: integer
        pickup:
          maxLength: 200
          minLength: 1
          type: string
        start_at:
          format: date-time
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        valid_until:
          description: The last valid day, in the organization's time zone.
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        vehicle_type:
          maxLength: 60
          type: string
      required:
        - valid_until
        - customer_id
        - pickup
        - drop
        - start_at
        - end_at
        - pax
        - items
      type: object
    CreateSavedRateRequest:
      additionalProperties: false
      properties:
        client_id:
          format: uuid
          type: string
        description:
          maxLength: 200
          minLength: 1
          type: string
        rate:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        vehicle_type:
          maxLength: 60
          type:
            - string
            - "null"
      required:
        - description
        - rate
      type: object
    CreateTripRequest:
      additionalProperties: false
      properties:
        client_id:
          format: uuid
          type: string
        customer_id:
          format: uuid
          type: string
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        driver_id:
          format: uuid
          type:
            - string
            - "null"
        drop:
          maxLength: 200
          minLength: 1
          type: string
        end_at:
          description: After start_at, by at most 366 days.
          format: date-time
          type: string
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          maxItems: 100
          minItems: 1
          type: array
        pax:
          format: int64
          maximum: 999
          minimum: 1
          type: integer
        pickup:
          maxLength: 200
          minLength: 1
          type: string
        start_at:
          format: date-time
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        vehicle_id:
          format: uuid
          type:
            - string
            - "null"
        vehicle_type:
          maxLength: 60
          type: string
      required:
        - customer_id
        - pickup
        - drop
        - start_at
        - end_at
        - pax
        - items
      type: object
    CreateVehicleRequest:
      additionalProperties: false
      properties:
        active:
          description: Deactivating takes the vehicle off its trips that have not started.
          type: boolean
        client_id:
          format: uuid
          type: string
        fitness_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        insurance_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        odometer_km:
          format: int64
          maximum: 9999999
          minimum: 0
          type: integer
        permit_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        pollution_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        reg_no:
          maxLength: 20
          minLength: 1
          type: string
        seats:
          format: int64
          maximum: 200
          minimum: 1
          type: integer
        type:
          maxLength: 60
          minLength: 1
          type: string
      required:
        - reg_no
        - type
        - seats
        - odometer_km
      type: object
    CreditNote:
      additionalProperties: false
      properties:
        date:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        number:
          type: string
        reason:
          type: string
      required:
        - number
        - date
        - reason
      type: object
    CreditNoteRequest:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          minLength: 1
          type: string
      required:
        - reason
      type: object
    Customer:
      additionalProperties: false
      properties:
        address:
          type: string
        archived:
          type: boolean
        created_at:
          format: date-time
          type: string
        due_amount:
          description: Owed on completed and cancelled trips. Absent in lists.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        email:
          type:
            - string
            - "null"
        id:
          format: uuid
          type: string
        name:
          type: string
        notes:
          type: string
        phone:
          type: string
        state_code:
          description: Two-digit GST state code, or empty.
          type: string
        tax_id:
          type:
            - string
            - "null"
        updated_at:
          format: date-time
          type: string
      required:
        - id
        - name
        - phone
        - email
        - tax_id
        - address
        - state_code
        - notes
        - archived
        - created_at
        - updated_at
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
    DeletionPreview:
      additionalProperties: false
      properties:
        organizations:
          items:
            $ref: "#/components/schemas/Departure"
          type: array
      required:
        - organizations
      type: object
    Departure:
      additionalProperties: false
      properties:
        member_id:
          format: uuid
          type: string
        org_id:
          format: uuid
          type: string
        org_name:
          type: string
        outcome:
          description: "delete: nobody else is active. blocked: another member must become Owner first"
          enum:
            - leave
            - delete
            - blocked
          type: string
      required:
        - org_id
        - org_name
        - outcome
        - member_id
      type: object
    DriverOption:
      additionalProperties: false
      properties:
        conflict:
          $ref: "#/components/schemas/TripConflict"
          description: The earliest overlapping trip. Absent when free.
        id:
          format: uuid
          type: string
        name:
          type: string
        phone:
          type: string
        warnings:
          items:
            $ref: "#/components/schemas/AssignmentWarning"
          type: array
      required:
        - id
        - name
        - phone
        - warnings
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
    Entry:
      additionalProperties: false
      properties:
        amount:
          description: Also a price_change's new amount, a cancellation's fee and a closure's write-off.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type:
            - string
            - "null"
        author_id:
          format: uuid
          type: string
        author_name:
          type: string
        cash_member_id:
          description: The driver whose cash moved; null for the office.
          format: uuid
          type:
            - string
            - "null"
        category:
          enum:
            - fuel
            - toll
            - parking
            - food
            - driver_allowance
            - repair
            - other
          type:
            - string
            - "null"
        client_id:
          format: uuid
          type: string
        created_at:
          description: When the device captured the entry.
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        lat:
          format: double
          type:
            - number
            - "null"
        lng:
          format: double
          type:
            - number
            - "null"
        method:
          enum:
            - cash
            - upi
            - card
            - bank
            - other
          type:
            - string
            - "null"
        odometer:
          format: int64
          type:
            - integer
            - "null"
        photo_key:
          type:
            - string
            - "null"
        place:
          type:
            - string
            - "null"
        previous_amount:
          description: Set on a price_change.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type:
            - string
            - "null"
        previous_odometer:
          description: Set on an odometer_correction.
          format: int64
          type:
            - integer
            - "null"
        reading:
          description: Set on an odometer_correction.
          enum:
            - start
            - end
          type:
            - string
            - "null"
        received_at:
          description: When the server stored the entry.
          format: date-time
          type: string
        status:
          description: The new status, on a status entry.
          enum:
            - unassigned
            - scheduled
            - in_progress
            - completed
            - closed
            - cancelled
          type:
            - string
            - "null"
        text:
          type:
            - string
            - "null"
        trip_id:
          format: uuid
          type: string
        type:
          enum:
            - status
            - odometer
            - checkpoint
            - expense
            - payment
            - refund
            - note
            - photo
            - price_change
            - odometer_correction
          type: string
        void_reason:
          type:
            - string
            - "null"
        voided:
          type: boolean
        voided_at:
          format: date-time
          type:
            - string
            - "null"
      required:
        - id
        - trip_id
        - client_id
        - author_id
        - author_name
        - type
        - status
        - amount
        - previous_amount
        - category
        - method
        - cash_member_id
        - odometer
        - previous_odometer
        - reading
        - place
        - text
        - photo_key
        - lat
        - lng
        - created_at
        - received_at
        - voided
        - void_reason
        - voided_at
      type: object
    ErrorCode:
      enum:
        - assignment_conflict
        - client_id_in_use
        - code_expired
        - code_limit_reached
        - code_wrong
        - currency_locked
        - customer_archived
        - driver_unavailable
        - duplicate_member_email
        - duplicate_reg_no
        - email_undeliverable
        - entry_not_voidable
        - forbidden
        - gstin_state_mismatch
        - internal
        - invalid_organization_gstin
        - invalid_quotation_status
        - invoice_exists
        - last_owner
        - malformed_request
        - member_already_joined
        - member_deactivated
        - member_not_joined
        - no_organization
        - no_pending_invitation
        - not_found
        - odometer_below_start
        - odometer_below_vehicle
        - odometer_too_high
        - other_trip_in_progress
        - payment_refunded
        - quotation_unaccepted
        - rate_limited
        - refund_exceeds_paid
        - too_large
        - trip_cancelled
        - trip_closed
        - trip_ended
        - trip_in_progress
        - trip_invoiced
        - trip_not_billable
        - trip_not_started
        - trip_reassigned
        - trip_unassigned
        - unauthenticated
        - unavailable
        - validation_failed
        - vehicle_changed
        - vehicle_inactive
        - write_off_unconfirmed
      type: string
    ErrorParams:
      additionalProperties: false
      properties:
        assignment_conflict:
          $ref: "#/components/schemas/AssignmentConflictParams"
        client_id_in_use:
          $ref: "#/components/schemas/NoParams"
        code_expired:
          $ref: "#/components/schemas/NoParams"
        code_limit_reached:
          $ref: "#/components/schemas/CodeLimitParams"
        code_wrong:
          $ref: "#/components/schemas/NoParams"
        currency_locked:
          $ref: "#/components/schemas/NoParams"
        customer_archived:
          $ref: "#/components/schemas/NoParams"
        driver_unavailable:
          $ref: "#/components/schemas/NoParams"
        duplicate_member_email:
          $ref: "#/components/schemas/NoParams"
        duplicate_reg_no:
          $ref: "#/components/schemas/NoParams"
        email_undeliverable:
          $ref: "#/components/schemas/NoParams"
        entry_not_voidable:
          $ref: "#/components/schemas/NoParams"
        forbidden:
          $ref: "#/components/schemas/NoParams"
        gstin_state_mismatch:
          $ref: "#/components/schemas/NoParams"
        internal:
          $ref: "#/components/schemas/NoParams"
        invalid_organization_gstin:
          $ref: "#/components/schemas/NoParams"
        invalid_quotation_status:
          $ref: "#/components/schemas/QuotationStatusParams"
        invoice_exists:
          $ref: "#/components/schemas/NoParams"
        last_owner:
          $ref: "#/components/schemas/LastOwnerParams"
        malformed_request:
          $ref: "#/components/schemas/NoParams"
        member_already_joined:
          $ref: "#/components/schemas/NoParams"
        member_deactivated:
          $ref: "#/components/schemas/NoParams"
        member_not_joined:
          $ref: "#/components/schemas/NoParams"
        no_organization:
          $ref: "#/components/schemas/NoParams"
        no_pending_invitation:
          $ref: "#/components/schemas/NoParams"
        not_found:
          $ref: "#/components/schemas/NoParams"
        odometer_below_start:
          $ref: "#/components/schemas/OdometerParams"
        odometer_below_vehicle:
          $ref: "#/components/schemas/OdometerParams"
        odometer_too_high:
          $ref: "#/components/schemas/OdometerParams"
        other_trip_in_progress:
          $ref: "#/components/schemas/OtherTripParams"
        payment_refunded:
          $ref: "#/components/schemas/PaidAmountParams"
        quotation_unaccepted:
          $ref: "#/components/schemas/NoParams"
        rate_limited:
          $ref: "#/components/schemas/NoParams"
        refund_exceeds_paid:
          $ref: "#/components/schemas/PaidAmountParams"
        too_large:
          $ref: "#/components/schemas/NoParams"
        trip_cancelled:
          $ref: "#/components/schemas/NoParams"
        trip_closed:
          $ref: "#/components/schemas/NoParams"
        trip_ended:
          $ref: "#/components/schemas/NoParams"
        trip_in_progress:
          $ref: "#/components/schemas/NoParams"
        trip_invoiced:
          $ref: "#/components/schemas/NoParams"
        trip_not_billable:
          $ref: "#/components/schemas/NoParams"
        trip_not_started:
          $ref: "#/components/schemas/NoParams"
        trip_reassigned:
          $ref: "#/components/schemas/NoParams"
        trip_unassigned:
          $ref: "#/components/schemas/NoParams"
        unauthenticated:
          $ref: "#/components/schemas/NoParams"
        unavailable:
          $ref: "#/components/schemas/NoParams"
        validation_failed:
          $ref: "#/components/schemas/NoParams"
        vehicle_changed:
          $ref: "#/components/schemas/NoParams"
        vehicle_inactive:
          $ref: "#/components/schemas/NoParams"
        write_off_unconfirmed:
          $ref: "#/components/schemas/WriteOffParams"
      required:
        - assignment_conflict
        - client_id_in_use
        - code_expired
        - code_limit_reached
        - code_wrong
        - currency_locked
        - customer_archived
        - driver_unavailable
        - duplicate_member_email
        - duplicate_reg_no
        - email_undeliverable
        - entry_not_voidable
        - forbidden
        - gstin_state_mismatch
        - internal
        - invalid_organization_gstin
        - invalid_quotation_status
        - invoice_exists
        - last_owner
        - malformed_request
        - member_already_joined
        - member_deactivated
        - member_not_joined
        - no_organization
        - no_pending_invitation
        - not_found
        - odometer_below_start
        - odometer_below_vehicle
        - odometer_too_high
        - other_trip_in_progress
        - payment_refunded
        - quotation_unaccepted
        - rate_limited
        - refund_exceeds_paid
        - too_large
        - trip_cancelled
        - trip_closed
        - trip_ended
        - trip_in_progress
        - trip_invoiced
        - trip_not_billable
        - trip_not_started
        - trip_reassigned
        - trip_unassigned
        - unauthenticated
        - unavailable
        - validation_failed
        - vehicle_changed
        - vehicle_inactive
        - write_off_unconfirmed
      type: object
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
    FieldChange:
      additionalProperties: false
      properties:
        after: {}
        before: {}
      required:
        - before
        - after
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
    Invoice:
      additionalProperties: false
      properties:
        amounts:
          $ref: "#/components/schemas/InvoiceAmounts"
        balance_due:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        credit_note:
          $ref: "#/components/schemas/CreditNote"
        customer:
          $ref: "#/components/schemas/InvoiceParty"
        customer_id:
          format: uuid
          type: string
        customer_name:
          type: string
        id:
          format: uuid
          type: string
        issue_date:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          type: array
        journey:
          $ref: "#/components/schemas/InvoiceJourney"
        number:
          type: string
        paid_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        place_of_supply:
          type: string
        reverse_charge:
          type: boolean
        sac:
          type: string
        supplier:
          $ref: "#/components/schemas/InvoiceParty"
        tax_scheme:
          enum:
            - plain
            - cgst_sgst
            - igst
          type: string
        terms:
          type: string
        total:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        trip_id:
          format: uuid
          type: string
        trip_number:
          type: string
        written_off_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - id
        - number
        - issue_date
        - trip_id
        - trip_number
        - customer_id
        - customer_name
        - total
        - paid_amount
        - written_off_amount
        - balance_due
        - tax_scheme
        - place_of_supply
        - sac
        - reverse_charge
        - amounts
        - supplier
        - customer
        - journey
        - items
        - terms
      type: object
    InvoiceAmounts:
      additionalProperties: false
      properties:
        cgst:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        igst:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        round_off:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        sgst:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        subtotal:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        tax_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        taxable_value:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        total:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - subtotal
        - discount
        - taxable_value
        - tax_pct
        - cgst
        - sgst
        - igst
        - tax_amount
        - round_off
        - total
      type: object
    InvoiceContent:
      additionalProperties: false
      properties:
        amounts:
          $ref: "#/components/schemas/InvoiceAmounts"
        customer:
          $ref: "#/components/schemas/InvoiceParty"
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          type: array
        journey:
          $ref: "#/components/schemas/InvoiceJourney"
        place_of_supply:
          type: string
        reverse_charge:
          type: boolean
        sac:
          type: string
        supplier:
          $ref: "#/components/schemas/InvoiceParty"
        tax_scheme:
          enum:
            - plain
            - cgst_sgst
            - igst
          type: string
        terms:
          type: string
      required:
        - tax_scheme
        - place_of_supply
        - sac
        - reverse_charge
        - amounts
        - supplier
        - customer
        - journey
        - items
        - terms
      type: object
    InvoiceJourney:
      additionalProperties: false
      properties:
        cancelled:
          type: boolean
        distance_km:
          format: int64
          type:
            - integer
            - "null"
        drop:
          type: string
        end_at:
          format: date-time
          type: string
        pickup:
          type: string
        start_at:
          format: date-time
          type: string
        vehicle_reg_no:
          type: string
      required:
        - pickup
        - drop
        - start_at
        - end_at
        - cancelled
        - vehicle_reg_no
        - distance_km
      type: object
    InvoiceParty:
      additionalProperties: false
      properties:
        address:
          type: string
        name:
          type: string
        phone:
          type: string
        state_code:
          type: string
        tax_id:
          type: string
      required:
        - name
        - address
        - phone
        - tax_id
        - state_code
      type: object
    InvoiceRequest:
      additionalProperties: false
      properties:
        client_id:
          format: uuid
          type: string
        place_of_supply:
          description: Defaults to the customer's state, then the supplier's
          maxLength: 2
          type: string
        reverse_charge:
          description: The customer pays the tax to the government, so the trip's tax_pct must be 0
          type: boolean
        trip_id:
          format: uuid
          type: string
      required:
        - trip_id
      type: object
    InvoiceSummary:
      additionalProperties: false
      properties:
        balance_due:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        credit_note:
          $ref: "#/components/schemas/CreditNote"
        customer_id:
          format: uuid
          type: string
        customer_name:
          type: string
        id:
          format: uuid
          type: string
        issue_date:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        number:
          type: string
        paid_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        total:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        trip_id:
          format: uuid
          type: string
        trip_number:
          type: string
        written_off_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - id
        - number
        - issue_date
        - trip_id
        - trip_number
        - customer_id
        - customer_name
        - total
        - paid_amount
        - written_off_amount
        - balance_due
      type: object
    LastOwnerParams:
      additionalProperties: false
      properties:
        organization_name:
          type: string
      required:
        - organization_name
      type: object
    LineItem:
      additionalProperties: false
      properties:
        description:
          maxLength: 200
          minLength: 1
          type: string
        qty:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        rate:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - description
        - qty
        - rate
      type: object
    Member:
      additionalProperties: false
      properties:
        can_drive:
          description: Always true for a Driver
          type: boolean
        created_at:
          format: date-time
          type: string
        email:
          description: Null for a driver who was added by name
          type:
            - string
            - "null"
        id:
          format: uuid
          type: string
        licence_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        licence_no:
          type:
            - string
            - "null"
        location_sharing:
          type: boolean
        name:
          description: Empty until it is set
          type: string
        org_id:
          format: uuid
          type: string
        phone:
          type: string
        role:
          enum:
            - owner
            - admin
            - driver
          type: string
        status:
          enum:
            - invited
            - active
            - deactivated
          type: string
        user_id:
          description: Null until the member has signed in
          format: uuid
          type:
            - string
            - "null"
      required:
        - id
        - org_id
        - user_id
        - email
        - name
        - phone
        - role
        - status
        - can_drive
        - location_sharing
        - licence_no
        - licence_expiry
        - created_at
      type: object
    Membership:
      additionalProperties: false
      properties:
        member_id:
          format: uuid
          type: string
        org_id:
          format: uuid
          type: string
        org_name:
          type: string
        role:
          enum:
            - owner
            - admin
            - driver
          type: string
      required:
        - org_id
        - org_name
        - member_id
        - role
      type: object
    NoParams:
      additionalProperties: false
      type: object
    OdometerCorrectionRequest:
      additionalProperties: false
      properties:
        client_id:
          format: uuid
          type: string
        end_odo:
          description: Only once the trip has ended.
          format: int64
          maximum: 9999999
          minimum: 0
          type: integer
        reason:
          maxLength: 500
          minLength: 1
          type: string
        start_odo:
          format: int64
          maximum: 9999999
          minimum: 0
          type: integer
      required:
        - client_id
        - reason
      type: object
    OdometerParams:
      additionalProperties: false
      properties:
        limit_km:
          format: int64
          type: integer
      required:
        - limit_km
      type: object
    Organization:
      additionalProperties: false
      properties:
        address:
          type: string
        created_at:
          format: date-time
          type: string
        currency:
          type: string
        currency_locked:
          description: True once the organization has a quotation or trip
          type: boolean
        default_tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        gstin:
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
        phone:
          type: string
        sac_code:
          type: string
        state_code:
          description: Two-digit GST state code
          type: string
        terms:
          type: string
        timezone:
          type: string
        upi_address:
          type: string
      required:
        - id
        - currency_locked
        - created_at
        - name
        - currency
        - timezone
        - address
        - phone
        - gstin
        - state_code
        - sac_code
        - upi_address
        - default_tax_pct
        - terms
      type: object
    OtherTripParams:
      additionalProperties: false
      properties:
        resource:
          enum:
            - driver
            - vehicle
          type: string
        trip_number:
          type: string
      required:
        - resource
        - trip_number
      type: object
    PageActivity:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Activity"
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
    PageCustomer:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Customer"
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
    PageEntry:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Entry"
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
    PageInvoiceSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/InvoiceSummary"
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
    PageMember:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Member"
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
    PageQuotation:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Quotation"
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
    PageSavedRate:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/SavedRate"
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
    PageTrip:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Trip"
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
    PageVehicle:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Vehicle"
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
    PaidAmountParams:
      additionalProperties: false
      properties:
        paid_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - paid_amount
      type: object
    Photo:
      additionalProperties: false
      properties:
        photo_key:
          type: string
      required:
        - photo_key
      type: object
    PhotoForm:
      additionalProperties: false
      properties:
        client_id:
          description: The client_id of the entry
          format: uuid
          type: string
        file:
          contentMediaType: application/octet-stream
          description: A JPEG image
          format: binary
          maxLength: 1048576
          type: string
        trip_id:
          format: uuid
          type: string
      required:
        - file
        - trip_id
        - client_id
      type: object
    Ping:
      additionalProperties: false
      properties:
        lat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        lng:
          format: double
          maximum: 180
          minimum: -180
          type: number
        recorded_at:
          format: date-time
          type: string
        speed_kmh:
          description: Null or negative when unknown
          format: double
          type:
            - number
            - "null"
      required:
        - lat
        - lng
        - recorded_at
      type: object
    PingReceipt:
      additionalProperties: false
      properties:
        stored_count:
          format: int64
          type: integer
        trip_status:
          description: The app stops tracking unless this is in_progress
          enum:
            - unassigned
            - scheduled
            - in_progress
            - completed
            - closed
            - cancelled
          type: string
      required:
        - stored_count
        - trip_status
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
    Quotation:
      additionalProperties: false
      properties:
        created_at:
          format: date-time
          type: string
        customer:
          $ref: "#/components/schemas/Contact"
        customer_id:
          format: uuid
          type: string
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        drop:
          type: string
        end_at:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          type: array
        number:
          type: string
        pax:
          format: int64
          type: integer
        pickup:
          type: string
        start_at:
          format: date-time
          type: string
        status:
          enum:
            - draft
            - sent
            - accepted
            - rejected
            - expired
            - converted
          type: string
        subtotal:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        total:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        trip_id:
          format: uuid
          type:
            - string
            - "null"
        updated_at:
          format: date-time
          type: string
        valid_until:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        vehicle_type:
          description: The requested type; empty for any.
          type: string
      required:
        - id
        - number
        - status
        - items
        - valid_until
        - trip_id
        - created_at
        - updated_at
        - customer_id
        - customer
        - pickup
        - drop
        - start_at
        - end_at
        - vehicle_type
        - pax
        - discount
        - tax_pct
        - subtotal
        - total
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
    QuotationStatusParams:
      additionalProperties: false
      properties:
        status:
          enum:
            - draft
            - sent
            - accepted
            - rejected
            - expired
            - converted
          type: string
      required:
        - status
      type: object
    QuotationStatusRequest:
      additionalProperties: false
      properties:
        status:
          enum:
            - sent
            - accepted
            - rejected
          type: string
      required:
        - status
      type: object
    RefreshRequest:
      additionalProperties: false
      properties:
        org_id:
          description: The organization to switch to
          format: uuid
          type: string
      type: object
    SavedRate:
      additionalProperties: false
      properties:
        description:
          type: string
        id:
          format: uuid
          type: string
        rate:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        vehicle_type:
          description: Null if the rate applies to any vehicle.
          type:
            - string
            - "null"
      required:
        - id
        - description
        - rate
        - vehicle_type
      type: object
    Session:
      additionalProperties: false
      properties:
        member:
          $ref: "#/components/schemas/Member"
        memberships:
          description: The organizations in which the user is active
          items:
            $ref: "#/components/schemas/Membership"
          type: array
        organization:
          $ref: "#/components/schemas/Organization"
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
      required:
        - token
        - user
        - memberships
      type: object
    Trail:
      additionalProperties: false
      properties:
        pings:
          description: At most 500, evenly sampled, with the first and the last
          items:
            $ref: "#/components/schemas/Ping"
          type: array
      required:
        - pings
      type: object
    Trip:
      additionalProperties: false
      properties:
        agreed_amount:
          description: The price's total, or cancellation_fee once cancelled.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        balance_due:
          description: Negative when the customer is in credit.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        cancellation_fee:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        cancelled_at:
          format: date-time
          type:
            - string
            - "null"
        closed_at:
          format: date-time
          type:
            - string
            - "null"
        created_at:
          format: date-time
          type: string
        customer:
          $ref: "#/components/schemas/Contact"
        customer_id:
          format: uuid
          type: string
        distance_km:
          format: int64
          type:
            - integer
            - "null"
        driver:
          $ref: "#/components/schemas/Contact"
        driver_id:
          format: uuid
          type:
            - string
            - "null"
        drop:
          type: string
        end_at:
          format: date-time
          type: string
        end_odo:
          format: int64
          type:
            - integer
            - "null"
        ended_at:
          format: date-time
          type:
            - string
            - "null"
        expense_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        id:
          format: uuid
          type: string
        invoice_id:
          description: The live invoice. Single trip, office only.
          format: uuid
          type: string
        last_lat:
          format: double
          type:
            - number
            - "null"
        last_lng:
          format: double
          type:
            - number
            - "null"
        last_loc_at:
          format: date-time
          type:
            - string
            - "null"
        location_shared:
          type: boolean
        number:
          type: string
        paid_amount:
          description: Payments less refunds.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        pax:
          format: int64
          type: integer
        pickup:
          type: string
        price:
          $ref: "#/components/schemas/TripPrice"
          description: Single trip, office only.
        quotation_id:
          description: Single trip, office only.
          format: uuid
          type: string
        signature:
          description: SVG path data. Single trip only.
          type: string
        start_at:
          format: date-time
          type: string
        start_odo:
          format: int64
          type:
            - integer
            - "null"
        started_at:
          format: date-time
          type:
            - string
            - "null"
        status:
          enum:
            - unassigned
            - scheduled
            - in_progress
            - completed
            - closed
            - cancelled
          type: string
        updated_at:
          format: date-time
          type: string
        vehicle:
          $ref: "#/components/schemas/TripVehicle"
        vehicle_id:
          format: uuid
          type:
            - string
            - "null"
        vehicle_type:
          description: The requested type; empty for any.
          type: string
        warnings:
          description: Single trip, office only. Empty after the start.
          items:
            $ref: "#/components/schemas/AssignmentWarning"
          type: array
        written_off_amount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - id
        - number
        - status
        - driver_id
        - vehicle_id
        - agreed_amount
        - cancellation_fee
        - paid_amount
        - expense_amount
        - written_off_amount
        - balance_due
        - start_odo
        - end_odo
        - distance_km
        - started_at
        - ended_at
        - closed_at
        - cancelled_at
        - location_shared
        - last_lat
        - last_lng
        - last_loc_at
        - created_at
        - updated_at
        - customer_id
        - customer
        - pickup
        - drop
        - start_at
        - end_at
        - vehicle_type
        - pax
      type: object
    TripConflict:
      additionalProperties: false
      properties:
        end_at:
          format: date-time
          type: string
        start_at:
          format: date-time
          type: string
        trip_id:
          format: uuid
          type: string
        trip_number:
          type: string
      required:
        - trip_id
        - trip_number
        - start_at
        - end_at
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
    TripLocation:
      additionalProperties: false
      properties:
        lat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        lng:
          format: double
          maximum: 180
          minimum: -180
          type: number
        recorded_at:
          format: date-time
          type: string
        speed_kmh:
          description: Null or negative when unknown
          format: double
          type:
            - number
            - "null"
        trip_id:
          format: uuid
          type: string
      required:
        - trip_id
        - lat
        - lng
        - recorded_at
      type: object
    TripPrice:
      additionalProperties: false
      properties:
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          type: array
        subtotal:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        total:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - items
        - discount
        - tax_pct
        - subtotal
        - total
      type: object
    TripRemoval:
      additionalProperties: false
      properties:
        trip_id:
          format: uuid
          type: string
      required:
        - trip_id
      type: object
    TripStatusRequest:
      additionalProperties: false
      properties:
        cancellation_fee:
          description: "On cancelling: the fee, including tax."
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        client_id:
          description: Identifies the action, so that a retry stores nothing twice.
          format: uuid
          type: string
        confirm_write_off:
          description: Required to close with a balance due, which is written off.
          type: boolean
        created_at:
          description: The device's time. An implausible one becomes the server's.
          format: date-time
          type: string
        lat:
          format: double
          maximum: 90
          minimum: -90
          type:
            - number
            - "null"
        lng:
          format: double
          maximum: 180
          minimum: -180
          type:
            - number
            - "null"
        odometer:
          description: Required to start and to end.
          format: int64
          maximum: 9999999
          minimum: 0
          type: integer
        shorten_end_at:
          description: "On closing a trip that ended early: moves end_at back to ended_at."
          type: boolean
        signature:
          description: "On ending: the guest's signature as SVG path data."
          maxLength: 16000
          pattern: ^[ML0-9 ]*$
          type: string
        status:
          enum:
            - in_progress
            - completed
            - closed
            - cancelled
          type: string
        text:
          description: "Required to cancel: the reason."
          maxLength: 2000
          type: string
        vehicle_id:
          description: "On starting: the vehicle that the reading is from."
          format: uuid
          type: string
      required:
        - status
        - client_id
      type: object
    TripVehicle:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        odometer_km:
          format: int64
          type: integer
        reg_no:
          type: string
        seats:
          format: int64
          type: integer
        type:
          type: string
      required:
        - id
        - reg_no
        - type
        - seats
        - odometer_km
      type: object
    UpdateCustomerRequest:
      additionalProperties: false
      properties:
        address:
          maxLength: 500
          type: string
        archived:
          type: boolean
        email:
          maxLength: 254
          type:
            - string
            - "null"
        name:
          maxLength: 120
          minLength: 1
          type: string
        notes:
          maxLength: 2000
          type: string
        phone:
          maxLength: 30
          minLength: 1
          type: string
        state_code:
          maxLength: 2
          type: string
        tax_id:
          maxLength: 40
          type:
            - string
            - "null"
      type: object
    UpdateMemberRequest:
      additionalProperties: false
      properties:
        can_drive:
          type: boolean
        email:
          description: Only until the member has signed in; sends an invitation
          maxLength: 254
          type: string
        licence_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        licence_no:
          maxLength: 40
          type:
            - string
            - "null"
        name:
          maxLength: 120
          type: string
        phone:
          maxLength: 30
          type: string
        role:
          enum:
            - owner
            - admin
            - driver
          type: string
        status:
          enum:
            - active
            - deactivated
          type: string
      type: object
    UpdateOrganizationRequest:
      additionalProperties: false
      properties:
        address:
          maxLength: 500
          type: string
        currency:
          maxLength: 3
          minLength: 3
          type: string
        default_tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        gstin:
          maxLength: 30
          type: string
        name:
          maxLength: 120
          minLength: 1
          type: string
        phone:
          maxLength: 30
          type: string
        sac_code:
          maxLength: 8
          pattern: ^([0-9]{4,8})?$
          patternDescription: 4 to 8 digits
          type: string
        state_code:
          description: Taken from gstin when that is set
          maxLength: 2
          type: string
        terms:
          maxLength: 2000
          type: string
        timezone:
          maxLength: 64
          minLength: 1
          type: string
        upi_address:
          maxLength: 100
          pattern: ^([A-Za-z0-9._-]+@[A-Za-z][A-Za-z0-9.-]*)?$
          patternDescription: a UPI address, such as name@bank
          type: string
      type: object
    UpdateProfileRequest:
      additionalProperties: false
      properties:
        location_sharing:
          description: Whether sharing is on and permitted on the member's phone
          type: boolean
        name:
          maxLength: 120
          minLength: 1
          type: string
        phone:
          maxLength: 30
          type: string
      type: object
    UpdateQuotationRequest:
      additionalProperties: false
      properties:
        customer_id:
          format: uuid
          type: string
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        drop:
          maxLength: 200
          minLength: 1
          type: string
        end_at:
          description: After start_at, by at most 366 days.
          format: date-time
          type: string
        items:
          items:
            $ref: "#/components/schemas/LineItem"
          maxItems: 100
          minItems: 1
          type: array
        pax:
          format: int64
          maximum: 999
          minimum: 1
          type: integer
        pickup:
          maxLength: 200
          minLength: 1
          type: string
        start_at:
          format: date-time
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        valid_until:
          description: The last valid day, in the organization's time zone.
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type: string
        vehicle_type:
          maxLength: 60
          type: string
      required:
        - valid_until
        - customer_id
        - pickup
        - drop
        - start_at
        - end_at
        - pax
        - items
      type: object
    UpdateSavedRateRequest:
      additionalProperties: false
      properties:
        description:
          maxLength: 200
          minLength: 1
          type: string
        rate:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        vehicle_type:
          maxLength: 60
          type:
            - string
            - "null"
      required:
        - description
        - rate
      type: object
    UpdateTripRequest:
      additionalProperties: false
      properties:
        cancellation_fee:
          description: The only editable field of a cancelled trip.
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        customer_id:
          description: Until the start.
          format: uuid
          type: string
        discount:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
        drop:
          maxLength: 200
          minLength: 1
          type: string
        end_at:
          format: date-time
          type: string
        items:
          description: Replaces all lines.
          items:
            $ref: "#/components/schemas/LineItem"
          maxItems: 100
          minItems: 1
          type: array
        pax:
          description: Until the start.
          format: int64
          maximum: 999
          minimum: 1
          type: integer
        pickup:
          maxLength: 200
          minLength: 1
          type: string
        start_at:
          description: Until the start.
          format: date-time
          type: string
        tax_pct:
          pattern: ^[0-9]{1,6}(\.[0-9]{1,2})?$
          patternDescription: a decimal number below 1000000 with at most two places
          type: string
        vehicle_type:
          description: Until the start.
          maxLength: 60
          type: string
      type: object
    UpdateVehicleRequest:
      additionalProperties: false
      properties:
        active:
          description: Deactivating takes the vehicle off its trips that have not started.
          type: boolean
        fitness_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        insurance_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        odometer_km:
          format: int64
          maximum: 9999999
          minimum: 0
          type: integer
        permit_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        pollution_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        reg_no:
          maxLength: 20
          minLength: 1
          type: string
        seats:
          format: int64
          maximum: 200
          minimum: 1
          type: integer
        type:
          maxLength: 60
          minLength: 1
          type: string
      type: object
    User:
      additionalProperties: false
      properties:
        email:
          type: string
        id:
          format: uuid
          type: string
      required:
        - id
        - email
      type: object
    Vehicle:
      additionalProperties: false
      properties:
        active:
          type: boolean
        fitness_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        id:
          format: uuid
          type: string
        insurance_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        odometer_km:
          format: int64
          type: integer
        permit_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        pollution_expiry:
          format: date
          pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
          patternDescription: a date from 2000-01-01 to 2999-12-31
          type:
            - string
            - "null"
        reg_no:
          type: string
        seats:
          format: int64
          type: integer
        type:
          type: string
      required:
        - id
        - reg_no
        - type
        - seats
        - odometer_km
        - active
        - insurance_expiry
        - permit_expiry
        - fitness_expiry
        - pollution_expiry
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
    VehicleOption:
      additionalProperties: false
      properties:
        conflict:
          $ref: "#/components/schemas/TripConflict"
          description: The earliest overlapping trip. Absent when free.
        id:
          format: uuid
          type: string
        odometer_km:
          format: int64
          type: integer
        reg_no:
          type: string
        seats:
          format: int64
          type: integer
        type:
          type: string
        warnings:
          items:
            $ref: "#/components/schemas/AssignmentWarning"
          type: array
      required:
        - id
        - reg_no
        - type
        - seats
        - odometer_km
        - warnings
      type: object
    VerifyRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 20
          minLength: 1
          type: string
        email:
          maxLength: 254
          type: string
      required:
        - email
        - code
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
    VoidEntryRequest:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          minLength: 1
          type: string
      required:
        - reason
      type: object
    WriteOffParams:
      additionalProperties: false
      properties:
        balance_due:
          pattern: ^-?[0-9]{1,14}(\.[0-9]{1,2})?$
          patternDescription: a decimal amount with at most two places
          type: string
      required:
        - balance_due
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
  /activity:
    get:
      operationId: listActivity
      parameters:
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
        - explode: false
          in: query
          name: trip_id
          schema:
            format: uuid
            type: string
        - description: The member who acted
          explode: false
          in: query
          name: member_id
          schema:
            description: The member who acted
            format: uuid
            type: string
        - description: reject lists the driver entries that the server refused
          explode: false
          in: query
          name: action
          schema:
            description: reject lists the driver entries that the server refused
            enum:
              - create
              - update
              - status
              - void
              - delete
              - reject
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageActivity"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the audit log, newest first
      x-access: office
  /auth/refresh:
    post:
      operationId: refreshSession
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Renew the token, accept invitations or switch organization
      x-access: user
  /auth/request-code:
    post:
      operationId: requestCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Mail a sign-in code
      x-access: public
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Revoke the session
      x-access: user
  /auth/verify:
    post:
      operationId: verifyCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Exchange a sign-in code for a session
      x-access: public
  /booking-defaults:
    get:
      operationId: getBookingDefaults
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BookingDefaults"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the suggested values for a new quotation or trip
      x-access: office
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
  /customers:
    get:
      operationId: listCustomers
      parameters:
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
        - description: Part of the name or phone number.
          explode: false
          in: query
          name: q
          schema:
            description: Part of the name or phone number.
            maxLength: 100
            type: string
        - description: Customers with this number, however either is written.
          explode: false
          in: query
          name: phone
          schema:
            description: Customers with this number, however either is written.
            maxLength: 30
            type: string
        - description: Lists the archived customers instead of the others.
          explode: false
          in: query
          name: archived
          schema:
            description: Lists the archived customers instead of the others.
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageCustomer"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List customers
      x-access: office
    post:
      operationId: createCustomer
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCustomerRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Customer"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Customer"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a customer
      x-access: office
  /customers/{id}:
    get:
      operationId: getCustomer
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Customer"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a customer
      x-access: office
    patch:
      operationId: updateCustomer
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
              $ref: "#/components/schemas/UpdateCustomerRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Customer"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a customer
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
  /invoices:
    get:
      operationId: listInvoices
      parameters:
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
        - description: Searches the invoice number, trip number and customer name
          explode: false
          in: query
          name: q
          schema:
            description: Searches the invoice number, trip number and customer name
            maxLength: 100
            type: string
        - explode: false
          in: query
          name: status
          schema:
            enum:
              - unpaid
              - credited
            type: string
        - explode: false
          in: query
          name: trip_id
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageInvoiceSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List invoices, newest first
      x-access: office
    post:
      operationId: issueInvoice
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvoiceRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Issue the invoice of a trip that has ended or was cancelled with a fee
      x-access: office
  /invoices/{id}:
    get:
      operationId: getInvoice
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get an invoice
      x-access: office
  /invoices/{id}/credit-note:
    post:
      operationId: issueCreditNote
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
              $ref: "#/components/schemas/CreditNoteRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Reverse an invoice in full, so that its trip can be corrected and invoiced again
      x-access: office
  /me:
    delete:
      operationId: deleteAccount
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete the account, and any organization in which nobody else is active
      x-access: user
    get:
      operationId: getProfile
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the caller's member
      x-access: member
    patch:
      operationId: updateProfile
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateProfileRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Change the caller's name, phone or location sharing
      x-access: member
  /me/deletion:
    get:
      operationId: previewAccountDeletion
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionPreview"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Say what DELETE /me would do to each of the caller's organizations
      x-access: user
  /media:
    post:
      operationId: uploadPhoto
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/PhotoForm"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Photo"
          description: The entry already has its photo
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Photo"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Attach a photo to an entry
      x-access: member
  /media/{key}:
    get:
      operationId: getPhoto
      parameters:
        - in: path
          name: key
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            image/jpeg:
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
      summary: Get a photo
      x-access: member
  /members:
    get:
      operationId: listMembers
      parameters:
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
        - description: Part of the name, e-mail address or phone
          explode: false
          in: query
          name: q
          schema:
            description: Part of the name, e-mail address or phone
            maxLength: 100
            type: string
        - explode: false
          in: query
          name: status
          schema:
            enum:
              - invited
              - active
              - deactivated
            type: string
        - explode: false
          in: query
          name: role
          schema:
            enum:
              - owner
              - admin
              - driver
            type: string
        - description: True lists only Drivers, and the Owners and Admins who drive
          explode: false
          in: query
          name: can_drive
          schema:
            description: True lists only Drivers, and the Owners and Admins who drive
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageMember"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List members by name
      x-access: office
    post:
      operationId: createMember
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateMemberRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Invite a member by e-mail, or add a driver by name
      x-access: owner
  /members/{id}:
    get:
      operationId: getMember
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a member
      x-access: office
    patch:
      operationId: updateMember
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
              $ref: "#/components/schemas/UpdateMemberRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Change a member; an Admin may change only a driver's licence
      x-access: office
  /members/{id}/invitation:
    delete:
      operationId: revokeInvitation
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Revoke the invitation
      x-access: owner
    post:
      operationId: resendInvitation
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Send the invitation again
      x-access: owner
  /organization:
    get:
      operationId: getOrganization
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the organization's settings
      x-access: member
    patch:
      operationId: updateOrganization
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateOrganizationRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Change the organization's settings
      x-access: owner
  /organizations:
    post:
      operationId: createOrganization
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateOrganizationRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create an organization and become its Owner
      x-access: user
  /quotations:
    get:
      operationId: listQuotations
      parameters:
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
        - description: Part of the number, a place or the customer's name.
          explode: false
          in: query
          name: q
          schema:
            description: Part of the number, a place or the customer's name.
            maxLength: 100
            type: string
        - explode: false
          in: query
          name: customer_id
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: status
          schema:
            items:
              enum:
                - draft
                - sent
                - accepted
                - rejected
                - expired
                - converted
              type: string
            maxItems: 6
            type: array
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageQuotation"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List quotations
      x-access: office
    post:
      operationId: createQuotation
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateQuotationRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quotation"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quotation"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a quotation
      x-access: office
  /quotations/{id}:
    get:
      operationId: getQuotation
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quotation"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a quotation
      x-access: office
    put:
      operationId: updateQuotation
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
              $ref: "#/components/schemas/UpdateQuotationRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quotation"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a quotation
      x-access: office
  /quotations/{id}/convert:
    post:
      operationId: convertQuotation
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
              $ref: "#/components/schemas/ConvertQuotationRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Convert a quotation to a trip
      x-access: office
  /quotations/{id}/status:
    post:
      operationId: changeQuotationStatus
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
              $ref: "#/components/schemas/QuotationStatusRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Quotation"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Mark a quotation sent, accepted or rejected
      x-access: office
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
  /saved-rates:
    get:
      operationId: listSavedRates
      parameters:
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
                $ref: "#/components/schemas/PageSavedRate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List saved rates
      x-access: office
    post:
      operationId: createSavedRate
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateSavedRateRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedRate"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedRate"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a saved rate
      x-access: office
  /saved-rates/{id}:
    delete:
      operationId: deleteSavedRate
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a saved rate
      x-access: office
    put:
      operationId: updateSavedRate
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
              $ref: "#/components/schemas/UpdateSavedRateRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedRate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a saved rate
      x-access: office
  /trips:
    get:
      operationId: listTrips
      parameters:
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
        - description: Part of the number, a place or the customer's name.
          explode: false
          in: query
          name: q
          schema:
            description: Part of the number, a place or the customer's name.
            maxLength: 100
            type: string
        - explode: false
          in: query
          name: customer_id
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: status
          schema:
            items:
              enum:
                - unassigned
                - scheduled
                - in_progress
                - completed
                - closed
                - cancelled
              type: string
            maxItems: 6
            type: array
        - description: Trips that end on or after this date.
          explode: false
          in: query
          name: from
          schema:
            description: Trips that end on or after this date.
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
        - description: Trips that start on or before this date.
          explode: false
          in: query
          name: to
          schema:
            description: Trips that start on or before this date.
            format: date
            pattern: ^2[0-9]{3}-[0-9]{2}-[0-9]{2}$
            patternDescription: a date from 2000-01-01 to 2999-12-31
            type: string
        - explode: false
          in: query
          name: driver_id
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: vehicle_id
          schema:
            format: uuid
            type: string
        - description: "Each trip is in one of today, upcoming and past; current is the first two. due: completed or cancelled, with a balance."
          explode: false
          in: query
          name: view
          schema:
            description: "Each trip is in one of today, upcoming and past; current is the first two. due: completed or cancelled, with a balance."
            enum:
              - today
              - upcoming
              - current
              - past
              - overdue
              - due
            type: string
        - description: By start_at.
          explode: false
          in: query
          name: order
          schema:
            default: desc
            description: By start_at.
            enum:
              - asc
              - desc
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTrip"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List trips
      x-access: member
    post:
      operationId: createTrip
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTripRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a trip
      x-access: office
  /trips/{id}:
    get:
      operationId: getTrip
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a trip
      x-access: member
    patch:
      operationId: updateTrip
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
              $ref: "#/components/schemas/UpdateTripRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a trip
      x-access: office
  /trips/{id}/assignment:
    put:
      operationId: assignTrip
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
              $ref: "#/components/schemas/AssignmentRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Set a trip's driver and vehicle
      x-access: office
  /trips/{id}/availability:
    get:
      operationId: getTripAvailability
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Availability"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the drivers and vehicles for a trip
      x-access: office
  /trips/{id}/entries:
    get:
      operationId: listEntries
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
                $ref: "#/components/schemas/PageEntry"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a trip's timeline, oldest first
      x-access: member
    post:
      operationId: createEntry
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
              $ref: "#/components/schemas/CreateEntryRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entry"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entry"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Add an entry to a trip
      x-access: member
  /trips/{id}/entries/{client_id}/void:
    post:
      operationId: voidEntry
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: client_id
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoidEntryRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Entry"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Void an entry
      x-access: member
  /trips/{id}/invoice-preview:
    get:
      operationId: previewInvoice
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: place_of_supply
          schema:
            maxLength: 2
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvoiceContent"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Show the invoice that a trip would get, without issuing it
      x-access: office
  /trips/{id}/odometer-corrections:
    post:
      operationId: correctTripOdometer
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
              $ref: "#/components/schemas/OdometerCorrectionRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Correct a trip's start or end reading
      x-access: office
  /trips/{id}/pings:
    get:
      operationId: getTrail
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the trip's downsampled trail
      x-access: member
    post:
      operationId: addPings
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
              $ref: "#/components/schemas/AddPingsRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PingReceipt"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Store a batch of positions from the trip's driver
      x-access: member
  /trips/{id}/status:
    post:
      operationId: changeTripStatus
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
              $ref: "#/components/schemas/TripStatusRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Start, end, close or cancel a trip
      x-access: member
  /vehicles:
    get:
      operationId: listVehicles
      parameters:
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
        - description: Part of the registration number or type.
          explode: false
          in: query
          name: q
          schema:
            description: Part of the registration number or type.
            maxLength: 100
            type: string
        - description: Leaves out the inactive vehicles.
          explode: false
          in: query
          name: active
          schema:
            description: Leaves out the inactive vehicles.
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageVehicle"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List vehicles
      x-access: office
    post:
      operationId: createVehicle
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateVehicleRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
          description: "The client_id is known: the original row"
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a vehicle
      x-access: office
  /vehicles/{id}:
    get:
      operationId: getVehicle
      parameters:
        - in: path
          name: id
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a vehicle
      x-access: office
    patch:
      operationId: updateVehicle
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
              $ref: "#/components/schemas/UpdateVehicleRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a vehicle
      x-access: office
x-error-params:
  $ref: "#/components/schemas/ErrorParams"
x-events:
  trip:entry:
    $ref: "#/components/schemas/Entry"
  trip:location:
    $ref: "#/components/schemas/TripLocation"
  trip:removed:
    $ref: "#/components/schemas/TripRemoval"
  trip:status:
    $ref: "#/components/schemas/Trip"
  trip:void:
    $ref: "#/components/schemas/Entry"
