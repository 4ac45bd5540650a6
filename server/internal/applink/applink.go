// Package applink serves what the app's HTTPS links need: the association files that let the
// phone open them in the app, and a landing page for when it does not.
package applink

import (
	"encoding/json"
	"log/slog"
	"net/http"

	"staffnook/server/internal/config"
)

// Handler serves the link routes. It has no database access, so a GET cannot consume a code.
type Handler struct {
	settings config.AppLinks
	logger   *slog.Logger
}

// NewHandler returns a Handler for the apps that settings identify.
func NewHandler(settings config.AppLinks, logger *slog.Logger) *Handler {
	return &Handler{settings: settings, logger: logger}
}

// RegisterRoutes passes register the landing pages, and the association file of each configured platform.
func (h *Handler) RegisterRoutes(register func(pattern string, handler http.Handler)) {
	register("GET /link/{purpose}", http.HandlerFunc(h.serveCodeLanding))
	register("GET /open/", http.HandlerFunc(h.serveScreenLanding))
	if h.settings.IOSTeamID != "" {
		register("GET /.well-known/apple-app-site-association", http.HandlerFunc(h.serveAppleAssociation))
	}
	if len(h.settings.AndroidCertFingerprints) > 0 {
		register("GET /.well-known/assetlinks.json", http.HandlerFunc(h.serveAndroidAssociation))
	}
}

type object = map[string]any

func (h *Handler) serveAppleAssociation(w http.ResponseWriter, r *http.Request) {
	appIDs := []string{h.settings.IOSTeamID + "." + h.settings.IOSBundleID}
	h.writeJSON(w, r, object{
		"applinks": object{"details": []object{{
			"appIDs":     appIDs,
			"components": []object{{"/": "/link/*"}, {"/": "/open/*"}},
		}}},
		"webcredentials": object{"apps": appIDs},
	})
}

// Android takes the paths from the app's manifest.
func (h *Handler) serveAndroidAssociation(w http.ResponseWriter, r *http.Request) {
	h.writeJSON(w, r, []object{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": object{
			"namespace":                "android_app",
			"package_name":             h.settings.AndroidPackage,
			"sha256_cert_fingerprints": h.settings.AndroidCertFingerprints,
		},
	}})
}

func (h *Handler) writeJSON(w http.ResponseWriter, r *http.Request, body any) {
	w.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(w).Encode(body); err != nil {
		h.logger.WarnContext(r.Context(), "association file not sent", "pattern", r.Pattern)
	}
}
