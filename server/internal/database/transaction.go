package database

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type commitCallbacksKey struct{}

// Transact runs write in a transaction. An error rolls it back; after a commit, the AfterCommit callbacks run in order.
func Transact(ctx context.Context, db *gorm.DB, write func(tx *gorm.DB) error) error {
	var callbacks []func()
	if err := db.WithContext(context.WithValue(ctx, commitCallbacksKey{}, &callbacks)).Transaction(write); err != nil {
		return err
	}
	for _, callback := range callbacks {
		callback()
	}
	return nil
}

// TransactValue is Transact for a write that produces a value.
func TransactValue[T any](ctx context.Context, db *gorm.DB, write func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := Transact(ctx, db, func(tx *gorm.DB) (err error) {
		result, err = write(tx)
		return err
	})
	return result, err
}

// AfterCommit runs callback once tx has committed, and never if it rolls back. tx must come from Transact.
func AfterCommit(tx *gorm.DB, callback func()) {
	callbacks, isTransaction := tx.Statement.Context.Value(commitCallbacksKey{}).(*[]func())
	if !isTransaction {
		panic("AfterCommit: tx does not come from Transact")
	}
	*callbacks = append(*callbacks, callback)
}

// ForUpdate makes the query lock the rows of its own table until the transaction ends.
// The lock does not block inserts that reference those rows.
func ForUpdate(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// AcquireLock waits for the advisory lock called name, and holds it until the transaction ends.
func AcquireLock(tx *gorm.DB, name string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}
