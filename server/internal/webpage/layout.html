<!doctype html>
<html lang="{{.View.Locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{.View.Title}} · {{with .View.Brand}}{{.Name}}{{else}}Staffnook{{end}}</title>
<link rel="icon" href="data:,">
<style>{{.Style}}</style>
</head>
<body>
<header class="brand">
  {{with .View.Brand}}
  {{if .LogoURL}}<img class="logo" src="{{.LogoURL}}" alt="">{{end}}
  {{.Name}}
  {{else}}
  <svg width="36" height="36" viewBox="0 0 64 64" aria-hidden="true">
    <rect width="64" height="64" rx="18" fill="#4F46E5"/>
    <path d="M16 51V29a16 16 0 0 1 32 0v22z" fill="#FFFFFF"/>
    <circle cx="32" cy="30" r="5.5" fill="#4F46E5"/>
    <path d="M23 52v-4a9 9 0 0 1 18 0v4z" fill="#4F46E5"/>
  </svg>
  Staffnook
  {{end}}
</header>
<main>{{template "body" .View.Data}}</main>
<script>{{.Script}}</script>
</body>
</html>
