<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        margin: 0;
        background: #0d0d0d;
        color: #eaeaea;
      }
      /* Screens scroll by themselves, and a pull down must not reload a run. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>Pileup Trainer needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
