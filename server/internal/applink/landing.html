<section class="card">
  <div class="text">
    <h1>{{.Heading}}</h1>
    <p>{{.Text.Introduction}}</p>
  </div>
  {{if .HasCode}}<p id="missing-code" class="error" role="alert" hidden>{{.Text.MissingCode}}</p>{{end}}
  <a id="open-app" class="button" href="{{.AppURL}}">{{.Text.OpenApp}}</a>
</section>
{{if .HasCode}}
<section id="code-section" class="card" hidden>
  <div class="text">
    <h2>{{.Text.CodeHeading}}</h2>
    <p>{{.Text.CodeHint}}</p>
  </div>
  <code id="code"></code>
  <button id="copy-code" class="button secondary" type="button" aria-live="polite" data-copied-label="{{.Text.Copied}}">{{.Text.CopyCode}}</button>
</section>
{{end}}
<p class="caption">{{.Text.InstallHint}}</p>
