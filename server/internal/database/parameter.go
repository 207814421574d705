package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// NewArray binds values as one array parameter. GORM would expand a slice into one parameter per element.
func NewArray[T any](values []T) pgtype.Array[T] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}
	return pgtype.Array[T]{Elements: values, Dims: dimensions, Valid: true}
}

// registerUUIDEncoding makes pgx send a uuid.UUID as its 16 bytes. By default it formats the value as text,
// fails to encode that as binary, and parses it again.
func registerUUIDEncoding(_ context.Context, connection *pgx.Conn) error {
	typeMap := connection.TypeMap()
	typeMap.TryWrapEncodePlanFuncs = append(typeMap.TryWrapEncodePlanFuncs,
		func(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
			_, isUUID := value.(uuid.UUID)
			return &uuidEncodePlan{}, pgtype.UUID{}, isUUID
		})
	return nil
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

// SetNext implements pgtype.WrappedEncodePlanNextSetter.
func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

// Encode implements pgtype.EncodePlan.
func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
