<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sent mail · Staffnook</title>
<style>
  body { display: grid; grid-template-columns: minmax(220px, 340px) 1fr; height: 100vh; margin: 0; color: #101828; font: 15px/1.4 system-ui, sans-serif; }
  nav { overflow-y: auto; border-right: 1px solid #e4e7ec; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 16px; min-height: 44px; padding: 12px 20px; border-bottom: 1px solid #e4e7ec; }
  h1, h2 { margin: 0; font-size: 18px; }
  small { display: block; color: #475467; overflow-wrap: anywhere; }
  header a { color: #4f46e5; font-weight: 600; white-space: nowrap; }
  nav > a { display: block; padding: 12px 20px; border-bottom: 1px solid #e4e7ec; color: inherit; text-decoration: none; }
  nav > a[aria-current] { background: #eef0ff; }
  main { display: flex; flex-direction: column; }
  main p { margin: auto; color: #475467; }
  iframe { flex: 1; border: 0; }
</style>
<nav>
  <header><h1>Sent mail</h1><a href="/">Refresh</a></header>
  {{range .Messages}}
  <a href="?number={{.Number}}" {{if eq .Number $.Selected.Number}}aria-current="true"{{end}}>
    <strong>{{.Subject}}</strong>
    <small>{{.To}} · {{.ReceivedAt.Format "15:04:05"}}</small>
  </a>
  {{end}}
</nav>
<main>
  {{if .Messages}}
  <header>
    <div><h2>{{.Selected.Subject}}</h2><small>From {{.Selected.FromName}} to {{.Selected.To}}</small></div>
    {{with .PreviewLink}}<a href="{{.}}" target="_blank">Open the link in the preview</a>{{end}}
  </header>
  <iframe title="Message" sandbox="allow-top-navigation-by-user-activation" srcdoc="{{print `<base target="_top">` .Selected.HTML}}"></iframe>
  {{else}}
  <p>No mail yet. Tap “Email me a link” on the sign-in screen, then refresh.</p>
  {{end}}
</main>
</html>
