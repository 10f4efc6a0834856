<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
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
      /* Inside the edge, where a card's rounded corners cannot cut it off. */
      :focus-visible {
        outline-offset: -2px;
      }
      input {
        text-overflow: ellipsis;
      }
      #announcements {
        clip-path: inset(50%);
        position: fixed;
        top: 0;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="es">Badator necesita JavaScript.</p>
      <p lang="eu">Badatorrek JavaScript behar du.</p>
      <p lang="en">Badator needs JavaScript.</p>
    </noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
