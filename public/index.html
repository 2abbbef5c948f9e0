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
      /* Shown until the app has drawn something, and late enough that a quick load never shows it. */
      #root:empty::before {
        content: '';
        width: 36px;
        height: 36px;
        margin: auto;
        border: 4px solid #946a3e;
        border-top-color: transparent;
        border-radius: 50%;
        opacity: 0;
        animation:
          appear 0s 1s forwards,
          spin 1s 1s linear infinite;
      }
      @keyframes appear {
        to {
          opacity: 1;
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        @keyframes spin {
          to {
            rotate: 1turn;
          }
        }
      }
    </style>
    <script src="/first-paint.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
