components:
  schemas:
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
