<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#B3172B" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f3f4, #131315);
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone. Without it, a list loses its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        /* The same, without restyling all that is inside. */
        @supports (content-visibility: hidden) {
          visibility: inherit;
          content-visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Local Bus Timetable needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
