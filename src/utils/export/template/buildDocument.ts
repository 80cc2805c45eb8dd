import { type Markup, markup } from './markup';

/** Returns a self-contained document, whose content security policy blocks every script and request. */
export function buildDocument(title: string, styleSheet: Markup, body: Markup): string {
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta name="color-scheme" content="only light">
<title>${title}</title>
<style>${styleSheet}</style>
</head>
<body>${body}</body>
</html>`.html;
}
