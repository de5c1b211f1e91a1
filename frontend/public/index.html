<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        line-break: strict;
        word-break: auto-phrase;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScriptを有効にしてください。 Please turn JavaScript on.</noscript>
    <div id="root"></div>
    <div id="splash" aria-hidden="true"></div>
  </body>
</html>
