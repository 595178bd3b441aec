<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>Karaoke Request</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="too-old" class="cannot-run" hidden>
      <h1>This browser is too old</h1>
      <p>
        Karaoke Request needs Safari 15.4, Chrome 100 or something newer. On an iPhone, update iOS
        in Settings. On Android, update Chrome.
      </p>
      <p>Want to sing tonight? Tell the host your name and song, and they can add you.</p>
    </div>
    <noscript>
      <div class="cannot-run">
        <h1>JavaScript is switched off</h1>
        <p>Karaoke Request needs it. Switch it on for this site, then reload the page.</p>
      </div>
    </noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
