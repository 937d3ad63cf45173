package replication

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/api"
	"daybinder/server/internal/merge"
)

// Push applies the entries in order, in one transaction, and returns a result for each.
func (s *Service) Push(ctx context.Context, userID string, entries []Entry) ([]api.MutationResult, error) {
	var mutationIDs uuidArray
	var mutations []merge.Mutation
	for _, entry := range entries {
		if entry.Err == nil {
			mutationIDs = append(mutationIDs, entry.MutationID)
			mutations = append(mutations, entry.Mutation)
		}
	}

	results := make([]api.MutationResult, len(entries))
	err := s.accounts.Write(ctx, userID, func(tx *gorm.DB, user *account.User) error {
		unappliedIDs, err := recordMutationIDs(tx, userID, mutationIDs)
		if err != nil {
			return err
		}
		notebook := merge.NewNotebook(userID, s.now())
		if err := newLoader(tx, userID, notebook).loadForMutations(mutations); err != nil {
			return err
		}

		for index, entry := range entries {
			results[index] = applyEntry(notebook, entry, !unappliedIDs[entry.MutationID])
			if results[index].Status == api.MutationResultStatusAccepted {
				delete(unappliedIDs, entry.MutationID)
			}
		}

		// The ids that remain were rejected, and the app may retry them.
		if err := deleteMutationIDs(tx, userID, slices.Collect(maps.Keys(unappliedIDs))); err != nil {
			return err
		}
		return saveNotebook(tx, user, notebook)
	})
	if err != nil {
		return nil, fmt.Errorf("push %d mutations: %w", len(entries), err)
	}
	return results, nil
}

func applyEntry(notebook *merge.Notebook, entry Entry, isDuplicate bool) api.MutationResult {
	result := api.MutationResult{MutationID: entry.MutationID, Status: api.MutationResultStatusAccepted}
	switch {
	case entry.Err != nil:
		result.Error = &api.Rejection{Code: api.RejectionCodeInvalid, Message: entry.Err.Error()}
	case isDuplicate:
		result.Status = api.MutationResultStatusDuplicate
	default:
		result.Error = notebook.Apply(entry.Mutation)
	}
	if result.Error != nil {
		result.Status = api.MutationResultStatusRejected
	}
	return result
}

// recordMutationIDs inserts the ids into applied_mutations, and returns those that were not there.
func recordMutationIDs(tx *gorm.DB, userID string, mutationIDs uuidArray) (map[string]bool, error) {
	var insertedIDs []string
	err := tx.Raw("INSERT INTO applied_mutations (user_id, id) SELECT ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING RETURNING id",
		userID, mutationIDs).Scan(&insertedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("record mutation ids: %w", err)
	}
	isInserted := make(map[string]bool, len(insertedIDs))
	for _, id := range insertedIDs {
		isInserted[id] = true
	}
	return isInserted, nil
}

func deleteMutationIDs(tx *gorm.DB, userID string, mutationIDs uuidArray) error {
	if len(mutationIDs) == 0 {
		return nil
	}
	return tx.Exec("DELETE FROM applied_mutations WHERE user_id = ? AND "+matchIDsSQL, userID, mutationIDs).Error
}
