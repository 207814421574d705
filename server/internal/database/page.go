package database

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
)

// PageRequest holds the paging parameters. Embed it in the input of a list operation.
type PageRequest struct {
	Limit  int    `query:"limit" minimum:"1" maximum:"200" default:"50"`
	Cursor string `query:"cursor" maxLength:"2048" doc:"next_cursor of the previous page"`
}

// Page is one page of a list.
type Page[Item any] struct {
	Items      []Item  `json:"items"`
	NextCursor *string `json:"next_cursor" doc:"Null on the last page"`
}

// Order is the sort order of a list. It needs an index on the same columns.
type Order[Row any] struct {
	// Columns are non-null SQL expressions. The last one is unique.
	Columns []string
	// GetKey returns a row's values for Columns, without pointers.
	GetKey     func(Row) []any
	Descending bool
	// IgnoreCase sorts the string columns by lower(column).
	IgnoreCase bool
}

// FindPage runs query with keyset paging.
func FindPage[Row any](query *gorm.DB, request PageRequest, order Order[Row]) (Page[Row], error) {
	var zeroRow Row
	zeroKey := order.GetKey(zeroRow)
	columns, placeholders := order.buildExpressions(zeroKey)
	comparison, direction := ">", ""
	if order.Descending {
		comparison, direction = "<", " DESC"
	}

	if request.Cursor != "" {
		key, err := decodeCursor(request.Cursor, zeroKey)
		if err != nil {
			return Page[Row]{}, apierror.NewFieldProblem("cursor", "not a next_cursor of this list")
		}
		query = query.Where(fmt.Sprintf("(%s) %s (%s)", strings.Join(columns, ", "), comparison, strings.Join(placeholders, ", ")), key...)
	}

	var rows []Row
	// The extra row shows whether another page follows.
	err := PlanPerCall(query).Order(strings.Join(columns, direction+", ") + direction).Limit(request.Limit + 1).Find(&rows).Error
	if err != nil || len(rows) <= request.Limit {
		return Page[Row]{Items: rows}, err
	}
	rows = rows[:request.Limit]
	cursor, err := encodeCursor(order.GetKey(rows[len(rows)-1]))
	return Page[Row]{Items: rows, NextCursor: &cursor}, err
}

func (o Order[Row]) buildExpressions(key []any) (columns, placeholders []string) {
	for index, column := range o.Columns {
		placeholder := "?"
		if _, isString := key[index].(string); isString && o.IgnoreCase {
			column, placeholder = "lower("+column+")", "lower(?)"
		}
		columns = append(columns, column)
		placeholders = append(placeholders, placeholder)
	}
	return columns, placeholders
}

// MapPage converts the items of a page and keeps its cursor.
func MapPage[Row, Item any](page Page[Row], convert func(Row) Item) Page[Item] {
	items := make([]Item, len(page.Items))
	for index, row := range page.Items {
		items[index] = convert(row)
	}
	return Page[Item]{Items: items, NextCursor: page.NextCursor}
}
