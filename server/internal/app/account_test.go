package app_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeletingAnAccountErasesAllItsData(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	sketch, purgedTask := buildSketch(page), buildTask(tab)
	device.MustPush(sketch, buildSketchDoc(sketch), buildTask(tab), purgedTask)
	deleteAndPurge(device, purgedTask)
	attachFile(t, device, page, "content")
	requestCode(device, ownerEmail)

	require.Equal(t, http.StatusNoContent, device.Send(http.MethodDelete, "/account", nil).Status)

	tables, err := device.Server.DB.Migrator().GetTables()
	require.NoError(t, err)
	nonEmptyTables := slices.DeleteFunc(tables, func(table string) bool { return device.Server.CountRows(table) == 0 })
	assert.ElementsMatch(t, []string{"schema_migrations", "database_epoch", "rate_limit_events"}, nonEmptyTables)
	assert.Empty(t, listMediaFiles(t, device.Server))
}
