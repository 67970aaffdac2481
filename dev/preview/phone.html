<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vestline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <aside id="system" aria-label="Phone system"></aside>
    <main id="app"></main>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
