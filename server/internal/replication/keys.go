package replication

import (
	"database/sql/driver"
	"strings"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// uuidArray binds validated UUIDs as one parameter, so that a statement is prepared once for lists
// of any length.
type uuidArray []string

// Value implements driver.Valuer.
func (a uuidArray) Value() (driver.Value, error) {
	return "{" + strings.Join(a, ",") + "}", nil
}

func groupIDsByEntity(keys []model.Key) map[api.Entity]uuidArray {
	ids := map[api.Entity]uuidArray{}
	isListed := make(map[model.Key]bool, len(keys))
	for _, key := range keys {
		if !isListed[key] {
			isListed[key] = true
			ids[key.Entity] = append(ids[key.Entity], key.ID)
		}
	}
	return ids
}

func listKeys(rows []model.Row) []model.Key {
	keys := make([]model.Key, len(rows))
	for index, row := range rows {
		keys[index] = row.Key()
	}
	return keys
}
