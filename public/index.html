<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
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
      /* Shown until the app has drawn its first screen. */
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 16px;
        background: #0d0d0d;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      #splash h1 {
        margin: 0;
        color: #ffd700;
      }
      #splash button {
        border: 0;
        padding: 14px 32px;
        border-radius: 999px;
        background: #00e5ff;
        color: #0d0d0d;
        font:
          700 1rem system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <h1>Pileup Trainer</h1>
      <p>Copy Morse callsigns when many stations call at once.</p>
      <noscript>This app needs JavaScript. Turn it on and reload.</noscript>
      <div id="not-loaded" role="alert" hidden>
        <p>The app has not loaded.</p>
        <button>Retry</button>
      </div>
    </div>
    <!-- The server allows this script by its hash, in server/http/headers.ts. -->
    <script>
      {
        const notice = document.getElementById('not-loaded');
        const show = () => (notice.hidden = false);
        const showIfScript = ({ target }) =>
          (target === window || target.tagName === 'SCRIPT') && show();
        addEventListener('error', showIfScript, true);
        setTimeout(show, 30000);
        notice.querySelector('button').onclick = () => location.reload();
      }
    </script>
  </body>
</html>
