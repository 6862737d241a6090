import Handlebars from 'handlebars';
import type { Email, EmailRow } from './email.model.js';

// Mail clients need tables and inline styles. There is no image, so opening an email fetches nothing.
export const renderEmailHtml = Handlebars.compile<Email>(`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F1F5F9">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;font:16px/24px 'DM Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#0F172A">
    <tr>
      <td style="padding:22px 24px;background:#132B66;border-radius:20px 20px 0 0;font-size:20px;font-weight:bold;color:#FFFFFF">
        <span style="display:inline-block;width:28px;height:14px;margin-right:6px;border-radius:14px 14px 0 0;background:#F5C451"></span>
        {{#if supplier}}{{supplier.name}}{{else}}Dawnrun{{/if}}
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px 12px;background:#FFFFFF;border-radius:0 0 20px 20px">
        <h1 style="margin:0 0 16px;font-size:24px;line-height:30px">{{heading}}</h1>
        {{#each paragraphs}}
        <p style="margin:0 0 16px">{{this}}</p>
        {{/each}}
        {{#if code}}
        <p style="margin:0 0 16px;padding:20px 8px;border-radius:14px;background:#EFF6FF;text-align:center;font:bold 26px/32px Menlo,Consolas,monospace;letter-spacing:2px;color:#1E3A8A">{{code}}</p>
        {{/if}}
        {{#if rows}}
        <table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px;font-size:15px;line-height:21px">
          {{#each rows}}
          <tr{{#if isTotal}} style="font-size:18px;font-weight:bold;color:#1E3A8A"{{/if}}>
            <td style="padding:10px 12px 10px 0;border-top:1px solid #E5EAF1">
              {{label}}
              {{#if detail}}<br><span style="font-size:13px;color:#475569">{{detail}}</span>{{/if}}
            </td>
            <td align="right" valign="top" style="padding:10px 0;border-top:1px solid #E5EAF1;font-weight:bold;white-space:nowrap">{{value}}</td>
          </tr>
          {{/each}}
        </table>
        {{/if}}
        {{#each closingParagraphs}}
        <p style="margin:0 0 16px;font-size:14px;line-height:21px;color:#475569">{{this}}</p>
        {{/each}}
      </td>
    </tr>
    <tr>
      <td align="center" style="padding:16px 24px;font-size:13px;line-height:19px;color:#475569">{{footer}}</td>
    </tr>
  </table>
</body>
</html>`);

function renderRowText({ label, detail, value }: EmailRow): string {
  return detail ? `${label} (${detail}): ${value}` : `${label}: ${value}`;
}

export function renderEmailText(email: Email): string {
  return [
    email.heading,
    ...email.paragraphs,
    email.code,
    email.rows?.map(renderRowText).join('\n'),
    ...(email.closingParagraphs ?? []),
    email.footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}
