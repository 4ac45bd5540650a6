package contract

import "staffnook/server/internal/apitest"

func init() {
	fixturesByPath["/expenses/{id}"] = func(s *scenario) string {
		claim := s.server.CreateClaim(s.caller, apitest.Claim{ReceiptID: s.server.UploadReceipt(s.caller)})
		return "/expenses/" + claim.ID.String()
	}
}
