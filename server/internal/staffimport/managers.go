package staffimport

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/table"
)

// linkManagers resolves each manager cell among the file's rows and the stored employees, and gives
// the manager role to those who are named.
func (p *plan) linkManagers() {
	entriesByID := map[uuid.UUID]*entry{}
	for _, e := range p.entries {
		if !e.isSkipped {
			entriesByID[e.planned.ID] = e
			p.peopleByID[e.planned.ID] = &e.planned
		}
	}
	index := buildManagerIndex(p.peopleByID)
	for _, e := range slices.Clone(p.entries) {
		cell := e.getCell(api.StaffFieldManager)
		if cell == "" || e.isSkipped {
			continue
		}
		candidates := index.findCandidates(cell)
		if len(candidates) == 0 {
			e.addProblem(api.StaffFieldManager, "manager_not_found")
			continue
		}
		if len(candidates) > 1 {
			e.addProblem(api.StaffFieldManager, "manager_ambiguous")
			continue
		}
		manager := candidates[0]
		e.planned.ManagerID = &manager.ID
		if entriesByID[manager.ID] == nil && manager.Role == db.EmployeeRoleEmployee {
			entriesByID[manager.ID] = &entry{stored: manager, planned: *manager}
			p.entries = append(p.entries, entriesByID[manager.ID])
		}
		if managerEntry := entriesByID[manager.ID]; managerEntry != nil {
			managerEntry.raiseRole(db.EmployeeRoleManager)
		}
	}

	for id := range findCycleMembers(p.peopleByID) {
		if e := entriesByID[id]; e != nil && e.getCell(api.StaffFieldManager) != "" {
			e.addProblem(api.StaffFieldManager, "manager_cycle")
		}
	}
}

// managerIndex finds current employees by email, employee number or name.
type managerIndex struct {
	byEmail, byNumber, byName map[string][]*person
}

func buildManagerIndex(peopleByID map[uuid.UUID]*person) managerIndex {
	index := managerIndex{byEmail: map[string][]*person{}, byNumber: map[string][]*person{}, byName: map[string][]*person{}}
	for _, candidate := range peopleByID {
		if candidate.hasLeft {
			continue
		}
		name := table.NormalizeName(candidate.FullName)
		index.byEmail[candidate.Email] = append(index.byEmail[candidate.Email], candidate)
		index.byNumber[candidate.EmployeeNumber] = append(index.byNumber[candidate.EmployeeNumber], candidate)
		index.byName[name] = append(index.byName[name], candidate)
	}
	return index
}

func (i managerIndex) findCandidates(cell string) []*person {
	if strings.Contains(cell, "@") {
		return i.byEmail[auth.NormalizeEmail(cell)]
	}
	if candidates := i.byNumber[cell]; len(candidates) > 0 {
		return candidates
	}
	return i.byName[table.NormalizeName(reverseName(cell))]
}

// findCycleMembers returns everyone who would be their own manager at some depth. It visits each person once.
func findCycleMembers(peopleByID map[uuid.UUID]*person) map[uuid.UUID]bool {
	members, visited := map[uuid.UUID]bool{}, map[uuid.UUID]bool{}
	for startID := range peopleByID {
		var chain []uuid.UUID
		nextID := &startID
		for nextID != nil && !visited[*nextID] {
			visited[*nextID] = true
			chain = append(chain, *nextID)
			nextID = peopleByID[*nextID].ManagerID
		}
		if nextID == nil {
			continue
		}
		// The walk met an earlier walk, or itself. Only the latter is a cycle.
		if cycleStart := slices.Index(chain, *nextID); cycleStart >= 0 {
			for _, id := range chain[cycleStart:] {
				members[id] = true
			}
		}
	}
	return members
}
