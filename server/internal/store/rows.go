package store

import "github.com/google/uuid"

// ConvertRows applies convert to each row. The result is never nil, so it encodes as a JSON array.
func ConvertRows[Row, Result any](rows []Row, convert func(Row) Result) []Result {
	results := make([]Result, len(rows))
	for index, row := range rows {
		results[index] = convert(row)
	}
	return results
}

// Groups holds child rows by their parent's ID.
type Groups[Row any] map[uuid.UUID][]Row

// GroupRows groups rows by getParentID, keeping their order.
func GroupRows[Row any](rows []Row, getParentID func(Row) uuid.UUID) Groups[Row] {
	groups := Groups[Row]{}
	for _, row := range rows {
		parentID := getParentID(row)
		groups[parentID] = append(groups[parentID], row)
	}
	return groups
}

// Get returns the rows of parentID. The result is never nil, so it encodes as a JSON array.
func (g Groups[Row]) Get(parentID uuid.UUID) []Row {
	if rows, exists := g[parentID]; exists {
		return rows
	}
	return []Row{}
}
