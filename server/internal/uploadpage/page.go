package uploadpage

import (
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"slices"
	"strings"

	"staffnook/server/internal/api"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/webpage"
)

type pageData struct {
	// Status is empty if the session could not be read.
	Status     api.UploadSessionStatus
	Text       map[string]string
	Heading    string
	Hint       string
	Accept     string
	Limits     string
	IsMultiple bool
	FileCount  int32
	// RulesJSON lets the script refuse a file without sending it.
	RulesJSON string
}

type fileRule struct {
	MaxBytes int64  `json:"maxBytes"`
	Message  string `json:"message"`
}

func (h *Handler) servePage(w http.ResponseWriter, r *http.Request) {
	view := webpage.View{Locale: webpage.SelectLocale(r)}
	data := pageData{}
	httpStatus := http.StatusOK

	link, err := h.loadLink(r.Context(), r.PathValue("id"))
	switch {
	case postgres.IsNoRows(err):
		data.Status = api.UploadSessionStatusExpired
	case err != nil:
		h.deps.Logger.ErrorContext(r.Context(), "upload page failed", "error", err)
		httpStatus = http.StatusServiceUnavailable
	default:
		view.Brand = link.brand
		if link.admin != nil {
			view.Locale = string(link.admin.Locale)
		}
		if link.status == api.UploadSessionStatusOpen {
			data = describePurpose(link.purpose, link.admin.Locale)
			data.FileCount = link.session.FileCount
		}
		data.Status = link.status
	}

	data.Text = make(map[string]string, len(pageTexts))
	for key, text := range pageTexts {
		data.Text[key] = text.Translate(api.Locale(view.Locale))
	}
	view.Title, view.Body = pageTitle.Translate(api.Locale(view.Locale)), buildPage(data)
	if err := page.Render(w, httpStatus, view); err != nil {
		h.deps.Logger.ErrorContext(r.Context(), "upload page failed", "error", err)
		w.WriteHeader(http.StatusInternalServerError)
	}
}

func describePurpose(purpose *Purpose, locale api.Locale) pageData {
	extensions := purpose.listExtensions()
	rules := map[string]fileRule{}
	typesBySize := map[int64][]string{}
	for _, extension := range extensions {
		maxBytes := purpose.MaxBytesByExtension[extension]
		rules[extension] = fileRule{MaxBytes: maxBytes, Message: fileTooLargeText.fill(formatSize(maxBytes)).Translate(locale)}
		typesBySize[maxBytes] = append(typesBySize[maxBytes], formatExtension(extension))
	}
	var limits []string
	for _, maxBytes := range slices.Sorted(maps.Keys(typesBySize)) {
		limits = append(limits, typeLimitText.fill(strings.Join(typesBySize[maxBytes], ", "), formatSize(maxBytes)).Translate(locale))
	}
	rulesJSON, _ := json.Marshal(map[string]any{ // Strings and integers always encode.
		"byExtension":      rules,
		"wrongTypeMessage": describeWrongType(purpose).Translate(locale),
	})
	return pageData{
		Heading:    purpose.Heading.Translate(locale),
		Hint:       purpose.Hint.Translate(locale),
		Accept:     strings.Join(extensions, ","),
		Limits:     strings.Join(limits, " · "),
		IsMultiple: purpose.MaxFileCount > 1,
		RulesJSON:  string(rulesJSON),
	}
}

func describeWrongType(purpose *Purpose) Text {
	var names []string
	for _, extension := range purpose.listExtensions() {
		names = append(names, formatExtension(extension))
	}
	return wrongTypeText.fill(strings.Join(names, ", "))
}

// pageResponse is the answer to a request of the page's script.
type pageResponse struct {
	Status    api.UploadSessionStatus `json:"status,omitempty"`
	FileCount int32                   `json:"fileCount"`
	// Message is the reason for a refusal, in the admin's language.
	Message string `json:"message,omitempty"`
}

// handlePageRequest checks the link's code, and then runs receive, which updates the link.
func (h *Handler) handlePageRequest(receive func(w http.ResponseWriter, r *http.Request, link *link) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		link, err := h.loadLink(r.Context(), r.PathValue("id"))
		if err == nil {
			if !link.acceptsCode(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")) {
				link.status = api.UploadSessionStatusExpired
			}
			if link.status != api.UploadSessionStatusOpen {
				writeJSON(w, http.StatusGone, pageResponse{Status: link.status})
				return
			}
			err = receive(w, r, link)
		}

		refusal, isRefusal := errors.AsType[Refusal](err)
		switch {
		case err == nil:
			writeJSON(w, http.StatusOK, pageResponse{Status: link.status, FileCount: link.session.FileCount})
		case isRefusal:
			writeJSON(w, http.StatusUnprocessableEntity, pageResponse{Message: refusal.Translate(link.admin.Locale)})
		case postgres.IsNoRows(err):
			writeJSON(w, http.StatusGone, pageResponse{Status: api.UploadSessionStatusExpired})
		default:
			h.deps.Logger.ErrorContext(r.Context(), "upload failed", "route", r.Pattern, "error", err)
			writeJSON(w, http.StatusServiceUnavailable, pageResponse{})
		}
	}
}

func writeJSON(w http.ResponseWriter, status int, body pageResponse) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // Fails only if the client has disconnected.
}
