{{range $index, $page := .Pages}}
<section aria-label="{{.Label}}">
  <div class="sheet" tabindex="0">
    <img src="{{.ImagePath}}" width="{{.Width}}" height="{{.Height}}" alt="{{.Label}}"{{if $index}} loading="lazy"{{end}}>
  </div>
  <p class="error" hidden>{{$.Text.PageFailed}}</p>
  {{if .Text}}
  <details>
    <summary><span class="caption">{{.Label}}</span>{{$.Text.ShowText}}</summary>
    <p class="card">{{.Text}}</p>
  </details>
  {{else}}
  <p class="caption">{{.Label}}</p>
  {{end}}
</section>
{{end}}
<nav>
  <button id="zoom-out" aria-label="{{.Text.ZoomOut}}" disabled>−</button>
  <button id="zoom-in" aria-label="{{.Text.ZoomIn}}">+</button>
</nav>
