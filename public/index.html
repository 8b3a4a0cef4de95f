<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Standbook</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* With large text or on a narrow phone, a German compound can be wider than its line. */
      @media (max-width: 20em) {
        html:lang(de) {
          hyphens: auto;
          hyphenate-limit-chars: 14 4 4;
        }
      }
      /* Shown while the scripts download, in the primary colour of theme/colors.ts. */
      #root:empty::before {
        content: 'Standbook';
        margin: auto;
        font:
          bold 28px system-ui,
          sans-serif;
        color: light-dark(#01589f, #00bfa5);
      }
    </style>
  </head>
  <body>
    <noscript>Standbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
