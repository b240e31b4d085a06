<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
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
      /* This blue stands out on both white and navy. */
      :where(:focus-visible) {
        outline: 3px solid #3b82f6;
        outline-offset: -2px;
      }
      /* LaunchScreen's twin, shown until the bundle has loaded. */
      #launch {
        flex: 1;
        display: grid;
        place-content: center;
        background: #1e3a5f;
        color: #fff;
        font:
          600 24px/30px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="launch">Muniment<noscript>needs JavaScript</noscript></main>
    </div>
  </body>
</html>
