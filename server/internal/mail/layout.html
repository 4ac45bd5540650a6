<!doctype html>
<html lang="{{.Labels.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Subject}}</title>
</head>
{{/* Mail clients drop style sheets and flexbox, hence tables and inline styles. */}}
<body style="margin:0;padding:24px 16px;background:#F4F5F7;color:#101828;font:15px/22px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word">
  <tr>
    <td style="padding:20px 24px;border-radius:12px 12px 0 0;background:{{.PrimaryColor}};color:{{.OnPrimaryColor}};font-size:17px;font-weight:600">
      {{- if .LogoID}}<img src="{{print .PublicURL "/logos/" .LogoID}}" alt="" height="36" style="margin-right:12px;border-radius:8px;background:#FFFFFF;vertical-align:middle">{{end -}}
      {{.BrandName -}}
    </td>
  </tr>
  <tr>
    <td style="padding:28px 24px;border:1px solid #E4E7EC;border-top:0;border-radius:0 0 12px 12px;background:#FFFFFF">
      <h1 style="margin:0;font-size:24px;line-height:30px;letter-spacing:-0.5px">{{.Heading}}</h1>
      {{range .Paragraphs}}
      <p style="margin:12px 0 0;color:#475467;white-space:pre-line">{{.}}</p>
      {{end}}
      {{if .ActionPath}}
      <p style="margin:24px 0 0"><a href="{{print .PublicURL .ActionPath}}" style="display:inline-block;padding:13px 24px;border-radius:12px;background:{{.PrimaryColor}};color:{{.OnPrimaryColor}};font-weight:600;text-decoration:none">{{.ActionLabel}}</a></p>
      {{end}}
      {{if .Code}}
      <p style="margin:24px 0 8px;color:#475467;font-size:13px">{{.Labels.CodeHint}}</p>
      <p style="margin:0;padding:13px 8px;border-radius:10px;background:#F2F4F7;font:600 17px/22px ui-monospace,Menlo,Consolas,monospace;text-align:center">{{.Code}}</p>
      {{end}}
      {{if .Footnote}}
      <p style="margin:24px 0 0;color:#667085;font-size:13px;line-height:18px">{{.Footnote}}</p>
      {{end}}
    </td>
  </tr>
  <tr>
    <td style="padding:16px;color:#667085;font-size:12px;text-align:center">{{.Labels.Footer}}</td>
  </tr>
</table>
</body>
</html>
