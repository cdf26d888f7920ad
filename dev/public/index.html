<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Saylight</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script>
      globalThis.sqlite3Ready = import('/sqlite/sqlite3.mjs').then(module =>
        module.default(),
      );
    </script>
    <script src="/preview.js"></script>
  </body>
</html>
