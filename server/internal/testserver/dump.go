package testserver

import (
	"testing"
	"time"
)

// StartFromDump is Start on a database that dumpSQL fills first. The clock starts at dumpedAt, so the
// dump's sessions and Trash have not expired.
func StartFromDump(t testing.TB, dumpSQL string, dumpedAt time.Time, overrides ...Settings) *Server {
	t.Helper()
	deployment := newDeployment(t, overrides...)
	runSQL(t, deployment.environment["DATABASE_URL"], dumpSQL)
	deployment.AdvanceClock(time.Until(dumpedAt))
	return deployment.startFirstInstance()
}
