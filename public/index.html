<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#f0ebe3"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#24211d"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="/fonts/AtkinsonHyperlegibleNext-Regular.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="/fonts/AtkinsonHyperlegibleNext-Bold.ttf"
    />
    <title>%WEB_TITLE%</title>
    <style>
      @font-face {
        font-family: AtkinsonHyperlegibleNext-Regular;
        src: url(/fonts/AtkinsonHyperlegibleNext-Regular.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: AtkinsonHyperlegibleNext-Bold;
        src: url(/fonts/AtkinsonHyperlegibleNext-Bold.ttf);
        font-weight: 100 900;
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: light-dark(#faf7f2, #171512);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
