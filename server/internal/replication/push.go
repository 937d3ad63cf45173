package replication

import (
	"context"
	"fmt"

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
		isApplied, err := findAppliedMutations(tx, userID, mutationIDs)
		if err != nil {
			return err
		}
		notebook := merge.NewNotebook(userID, s.now())
		if err := newLoader(tx, userID, notebook).loadForMutations(mutations); err != nil {
			return err
		}

		var acceptedIDs uuidArray
		for index, entry := range entries {
			results[index] = applyEntry(notebook, entry, isApplied[entry.MutationID])
			if results[index].Status == api.MutationResultStatusAccepted {
				isApplied[entry.MutationID] = true
				acceptedIDs = append(acceptedIDs, entry.MutationID)
			}
		}

		if err := saveNotebook(tx, user, notebook); err != nil {
			return err
		}
		return tx.Exec("INSERT INTO applied_mutations (user_id, id) SELECT ?, unnest(?::uuid[])",
			userID, acceptedIDs).Error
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

func findAppliedMutations(tx *gorm.DB, userID string, mutationIDs uuidArray) (map[string]bool, error) {
	var appliedIDs []string
	err := scopeToUser(tx, userID).Table("applied_mutations").Where(matchIDsSQL, mutationIDs).Pluck("id", &appliedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load applied_mutations: %w", err)
	}
	isApplied := make(map[string]bool, len(mutationIDs))
	for _, id := range appliedIDs {
		isApplied[id] = true
	}
	return isApplied, nil
}
