package source

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxHeaderLine is the last line on which the header may stand, below title rows.
const maxHeaderLine = 10

// delimiters are those that spreadsheets write.
var delimiters = []rune{',', ';', '\t'}

// lineEndReplacer also converts the lone carriage returns of Excel's "CSV (Macintosh)".
var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// tableRow holds the trimmed cells of one row by column name.
type tableRow map[string]string

// readTable calls visit with each non-empty row of a CSV file that has columnNames, in any order
// and letter case. The error of visit is returned with the path and the line number.
func readTable(path string, columnNames []string, visit func(tableRow) error) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	text, _, err := transform.String(unicode.BOMOverride(unicode.UTF8.NewDecoder()), string(content))
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	reader, header, err := findHeader(lineEndReplacer.Replace(text), columnNames)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
		if strings.TrimSpace(strings.Join(cells, "")) == "" {
			continue
		}
		line, _ := reader.FieldPos(0)
		if len(cells) < len(header) || strings.TrimSpace(strings.Join(cells[len(header):], "")) != "" {
			return fmt.Errorf("%s: row %d: %d cells, expected %d", path, line, len(cells), len(header))
		}
		row := tableRow{}
		for _, name := range columnNames {
			row[name] = strings.TrimSpace(cells[slices.Index(header, strings.ToLower(name))])
		}
		if err := visit(row); err != nil {
			return fmt.Errorf("%s: row %d: %w", path, line, err)
		}
	}
}

// findHeader returns the header in lower case, and a reader of the rows below it.
func findHeader(text string, columnNames []string) (*csv.Reader, []string, error) {
	fewestMissing := columnNames
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		for range maxHeaderLine {
			header, err := reader.Read()
			if err != nil {
				break
			}
			for index, cell := range header {
				header[index] = strings.ToLower(strings.TrimSpace(cell))
			}
			missing := slices.DeleteFunc(slices.Clone(columnNames), func(name string) bool {
				return slices.Contains(header, strings.ToLower(name))
			})
			if len(missing) == 0 {
				for header[len(header)-1] == "" {
					header = header[:len(header)-1]
				}
				return reader, header, nil
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, fmt.Errorf("no header with the columns %s; expected UTF-8 CSV delimited by commas, semicolons or tabs",
		strings.Join(fewestMissing, ", "))
}
