<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f6d09f" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The page colours of src/theme.ts, painted before any script has arrived. */
      html {
        background: #f6d09f;
        color-scheme: light;
      }
      html[data-theme='dark'] {
        background: #1f1512;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/first-paint.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
