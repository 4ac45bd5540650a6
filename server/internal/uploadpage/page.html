{{if eq .Status "open"}}
<section id="open" class="card" data-rules="{{.RulesJSON}}" data-waiting="{{.Text.waiting}}" data-uploading="{{.Text.uploading}}" data-uploaded="{{.Text.uploaded}}" data-failed="{{.Text.failed}}" data-one-file-only="{{.Text.oneFileOnly}}">
  <div class="text">
    <h1>{{.Heading}}</h1>
    <p>{{.Hint}}</p>
  </div>
  <label id="drop-zone">
    <input id="file-input" type="file" accept="{{.Accept}}" {{if .IsMultiple}}multiple{{end}}>
    <svg class="symbol branded" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 15V4M7.5 8.5 12 4l4.5 4.5M4 14v6h16v-6"/></svg>
    <span class="button">{{if .IsMultiple}}{{.Text.chooseFiles}}{{else}}{{.Text.chooseFile}}{{end}}</span>
    <span class="drop-hint">{{if .IsMultiple}}{{.Text.dropFiles}}{{else}}{{.Text.dropFile}}{{end}}</span>
    <span class="caption">{{.Limits}}</span>
  </label>
  <p id="error" class="error" role="alert" hidden></p>
  <div id="finish-section" class="text" {{if not .FileCount}}hidden{{end}}>
    <button id="finish" class="button" type="button">{{.Text.finish}}</button>
    <p class="caption" role="status">{{.Text.received}} <span id="file-count">{{.FileCount}}</span></p>
  </div>
  <ul id="files"></ul>
  <p class="caption">{{.Text.privacy}}</p>
  <template id="file-row">
    <li>
      <span class="name"></span>
      <progress max="1" value="0" aria-label="{{.Text.uploading}}" hidden></progress>
      <span class="result" aria-live="polite"></span>
      <button class="button secondary" type="button" hidden>{{.Text.retry}}</button>
    </li>
  </template>
</section>
{{end}}
<section id="complete" class="card notice" {{if ne .Status "complete"}}hidden{{end}}>
  <svg class="symbol success" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5"/></svg>
  <h1 tabindex="-1">{{.Text.completeTitle}}</h1>
  <p>{{.Text.completeHint}}</p>
</section>
<section id="expired" class="card notice" {{if ne .Status "expired"}}hidden{{end}}>
  <svg class="symbol" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>
  <h1 tabindex="-1">{{.Text.expiredTitle}}</h1>
  <p>{{.Text.expiredHint}}</p>
</section>
{{if not .Status}}
<section class="card notice">
  <h1>{{.Text.unavailable}}</h1>
  <p>{{.Text.unavailableTip}}</p>
</section>
{{end}}
