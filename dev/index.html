<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Dinnerwheel</title>
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel"></aside>
    <dialog id="share-sheet" aria-label="Shared text">
      <pre></pre>
      <form method="dialog"><button>Close</button></form>
    </dialog>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
