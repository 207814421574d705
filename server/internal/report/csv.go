package report

import (
	"database/sql"
	"encoding/csv"
	"io"
	"regexp"
	"strings"
	"time"

	"gorm.io/gorm"
)

// byteOrderMark makes Excel read the file as UTF-8, without which it garbles Indian scripts.
const byteOrderMark = "\uFEFF"

// column is one column of a CSV file.
type column struct {
	header string
	// expression is the SQL that produces the value.
	expression string
	// format turns a value that is not null into its cell.
	format func(value string, location *time.Location) (string, error)
}

// formulaStart matches where a spreadsheet would start a formula. Some locales also split cells at a semicolon or a tab.
var formulaStart = regexp.MustCompile(`(^|[;\t])([\s"]*[-=+@＝＋－＠])`)

// formatText keeps what a user typed from running as a formula.
func formatText(value string, _ *time.Location) (string, error) {
	return formulaStart.ReplaceAllString(value, "$1'$2"), nil
}

// formatPlain is for numbers and dates, which the spreadsheet should parse.
func formatPlain(value string, _ *time.Location) (string, error) {
	return value, nil
}

func formatTime(value string, location *time.Location) (string, error) {
	instant, err := time.Parse(time.RFC3339Nano, value)
	return instant.In(location).Format("2006-01-02 15:04"), err
}

// formatEnum turns in_progress into "In progress".
func formatEnum(value string, _ *time.Location) (string, error) {
	if value == "upi" {
		return "UPI", nil
	}
	return strings.ToUpper(value[:1]) + strings.ReplaceAll(value[1:], "_", " "), nil
}

// writeCSV selects columns from query and writes them row by row, so memory does not grow with the result.
func writeCSV(output io.Writer, query *gorm.DB, columns []column, location *time.Location) error {
	cells := make([]string, len(columns))
	expressions := make([]string, len(columns))
	values := make([]sql.NullString, len(columns))
	targets := make([]any, len(columns))
	for index, column := range columns {
		cells[index], expressions[index], targets[index] = column.header, column.expression, &values[index]
	}

	rows, err := query.Select(strings.Join(expressions, ", ")).Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()

	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(cells); err != nil {
		return err
	}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		if err := formatCells(cells, values, columns, location); err != nil {
			return err
		}
		if err := writer.Write(cells); err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatCells(cells []string, values []sql.NullString, columns []column, location *time.Location) (err error) {
	clear(cells)
	for index, value := range values {
		if !value.Valid {
			continue
		}
		if cells[index], err = columns[index].format(value.String, location); err != nil {
			return err
		}
	}
	return nil
}
